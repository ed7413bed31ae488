// Assertions on the rows of a list, and libraries too large to import file by file.

import { setTimeout as sleep } from 'node:timers/promises'

import { seedFiles } from '#dev/automation/files.js'
import { getRowNames } from '#dev/automation/organize.js'

const POLL_INTERVAL_MS = 100
const TIMEOUT_MS = 30_000

/** Polls readNames() until it resolves with `expectedNames`. */
export async function expectNames (readNames, expectedNames) {
  const deadline = Date.now() + TIMEOUT_MS
  let names = await readNames()
  while (names.join('/') !== expectedNames.join('/') && Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS)
    names = await readNames()
  }
  expect(names).toEqual(expectedNames)
}

export const expectRowNames = (page, expectedNames) => expectNames(() => getRowNames(page), expectedNames)

export function queryDatabase (page, sql, params = []) {
  return page.evaluate(({ sql, params }) => window.sheaf.library.database.query(sql, params), { sql, params })
}

export function executeStatements (page, statements) {
  return page.evaluate(statements => {
    const { database, events } = window.sheaf.library
    return database.executeBatch(statements).then(() => events.emit('itemsChanged'))
  }, statements)
}

/** Returns SQL that defines numbers (number, label) for 1 to `count`; label has five digits. */
export const selectNumbers = count => `
  WITH RECURSIVE numbers (number, label) AS (
    SELECT 1, '00001' UNION ALL SELECT number + 1, printf('%05d', number + 1) FROM numbers WHERE number < ${count}
  )`

/** Inserts the rows "00001.bin" and so on, of 1 KB each and without bytes. */
export function seedFileRows (page, { fileCount, directoryId }) {
  return executeStatements(page, [{
    sql: `${selectNumbers(fileCount)}
      INSERT INTO files (id, directory_id, name, name_key, sort_key, name_tokens, extension, format, mime_type, type_group,
        size_bytes, relative_path, created_at, modified_at, imported_from, is_vault, index_state)
      SELECT label, ?, label || '.bin', label || '.bin', label, label, 'bin', 'unknown', 'application/octet-stream', 'other',
        1000, 'files/' || label || '.bin', number, number, 'picker', 0, 'unsupported'
      FROM numbers`,
    params: [directoryId]
  }])
}

export function seedNamedFiles (page, names, options) {
  return seedFiles(page, names.map(name => ({ name })), options)
}

/** Creates a collection of every file in the library, in name order. */
export function seedCollection (page, name) {
  return executeStatements(page, [
    { sql: "INSERT INTO collections VALUES ('collection', ?, ?, ?, 0)", params: [name, name, name] },
    { sql: "INSERT INTO collection_items SELECT 'collection', id, row_number() OVER (ORDER BY sort_key) FROM files", params: [] }
  ])
}
