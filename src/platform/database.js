// SQLite through react-native-nitro-sqlite. Only its asynchronous calls are used, since a synchronous
// one throws while any other is pending, and only batches write, since `transaction` hides a full disk's error.

import { NitroSQLite, open } from 'react-native-nitro-sqlite'

// The location is relative to the App Group container on iOS and to filesDir on Android.
const CONNECTION_OPTIONS = { name: 'sheaf.db', location: 'store' }

let connection = null

// A reload of the JavaScript bundle loses `connection`, while the native one stays open and blocks a new one.
function openConnection () {
  try {
    return open(CONNECTION_OPTIONS)
  } catch (error) {
    if (!error.message.includes('is already open')) throw error
    NitroSQLite.native.close(CONNECTION_OPTIONS.name)
    return open(CONNECTION_OPTIONS)
  }
}

export const database = {
  async open () {
    connection ??= openConnection()
  },

  async close () {
    connection?.close()
    connection = null
  },

  async query (sql, params) {
    const { results } = await connection.executeAsync(sql, params)
    return results
  },

  async executeBatch (statements) {
    // The library reads an empty parameter array as "no rows to run for", and would skip the statement.
    await connection.executeBatchAsync(statements.map(({ sql, params }) => params?.length > 0 ? { query: sql, params } : { query: sql }))
  }
}
