// An in-memory SQLite with the phone adapter's interface, as strict as react-native-nitro-sqlite.

// The phone library runs the first statement of a string and silently ignores the rest.
function assertSingleStatement (sql) {
  const code = sql.replace(/--.*$|'[^']*'/gm, '').replace(/\bBEGIN\b.*\bEND\b/is, '')
  if (/;\s*\S/.test(code)) throw new Error(`sql holds more than one statement: ${sql}`)
}

// The phone library rejects a typed array or a bigint, and in a batch reads an array as further rows.
function toBoundValue (value) {
  if (value !== null && !['boolean', 'number', 'string'].includes(typeof value)) throw new TypeError(`a parameter has type ${typeof value}`)
  return typeof value === 'boolean' ? Number(value) : value
}

// The phone library reads text as a C string.
function toResultRow (row) {
  const resultRow = { ...row }
  for (const [name, value] of Object.entries(row)) {
    if (typeof value === 'string' && value.includes('\0')) resultRow[name] = value.slice(0, value.indexOf('\0'))
  }
  return resultRow
}

/** `sqlite3` is the initialized @sqlite.org/sqlite-wasm module, which is built without double-quoted strings. */
export function createMemoryDatabase (sqlite3) {
  let connection = new sqlite3.oo1.DB(':memory:')

  function execute ({ sql, params = [] }) {
    assertSingleStatement(sql)
    const bind = params.length > 0 ? params.map(toBoundValue) : undefined
    return connection.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' }).map(toResultRow)
  }

  return {
    async open () {
      if (!connection.isOpen()) connection = new sqlite3.oo1.DB(':memory:')
    },
    close: async () => connection.close(),
    query: async (sql, params) => execute({ sql, params }),
    async executeBatch (statements) {
      if (statements.length === 0) throw new Error('No SQL batch commands provided')
      connection.transaction(() => statements.forEach(execute))
    },

    // For tests only: the bytes of the database file.
    exportBytes: () => sqlite3.capi.sqlite3_js_db_export(connection)
  }
}
