// Carries names and directories over from a damaged database to its replacement. Most of a database is
// the search index, so these rows are usually still readable.

import { splitIntoBatches } from '#src/core/utilities/split-into-batches.js'

import { createDirectories, DIRECTORY_BATCH_SIZE } from './create-directory.js'
import { sanitizeName } from './names.js'
import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from './system-directories.js'

const READ_BATCH_SIZE = 100
const MAX_CONSECUTIVE_FAILURES = 50
const SYSTEM_DIRECTORY_IDS = [ROOT_DIRECTORY_ID, INBOX_DIRECTORY_ID, VAULT_DIRECTORY_ID]

// Calls visitRow for each row that has a text name, and skips the ranges of rows that cannot be read.
async function readIntactRows (database, { columns, tableName, visitRow }) {
  let lastRowId = 0
  let failureCount = 0
  while (failureCount < MAX_CONSECUTIVE_FAILURES) {
    const sql = `SELECT rowid AS row_id, ${columns} FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?`
    const rows = await database.query(sql, [lastRowId, READ_BATCH_SIZE]).catch(() => null)
    if (rows?.length === 0) return
    for (const row of rows ?? []) if (typeof row.name === 'string') visitRow(row)
    // A damaged page can also return rows out of order, which must not restart the scan.
    const hasAdvanced = rows?.at(-1).row_id > lastRowId
    lastRowId = hasAdvanced ? rows.at(-1).row_id : lastRowId + READ_BATCH_SIZE
    failureCount = hasAdvanced ? 0 : failureCount + 1
  }
}

/** Returns what restoreSalvagedTree needs. Never rejects. */
export async function readSalvagedTree ({ database }) {
  const directoriesByParentId = new Map()
  const filesById = new Map()

  function addDirectory (directory) {
    if (SYSTEM_DIRECTORY_IDS.includes(directory.id)) return
    if (!directoriesByParentId.has(directory.parentId)) directoriesByParentId.set(directory.parentId, [])
    directoriesByParentId.get(directory.parentId).push(directory)
  }
  const addFile = file => filesById.set(file.id, file)

  await readIntactRows(database, { tableName: 'directories', columns: 'id, name, parent_id AS parentId', visitRow: addDirectory })
  for (const [tableName, columns] of [['files', 'name, directory_id'], ['pending_imports', 'display_name AS name, target_directory_id']]) {
    const dates = 'CAST(created_at AS INTEGER) AS createdAt, CAST(modified_at AS INTEGER) AS modifiedAt'
    await readIntactRows(database, { tableName, columns: `id, ${dates}, ${columns} AS directoryId`, visitRow: addFile })
  }
  return { directoriesByParentId, filesById }
}

/** Creates the directories. Returns findSalvagedFile(fileId), which gives { name, directoryId?, createdAt, modifiedAt } or undefined. */
export async function restoreSalvagedTree (library, { directoriesByParentId, filesById }) {
  // A Map visits the entries that are added during iteration, so this walks the tree from its roots.
  const newIdsByOldId = new Map(SYSTEM_DIRECTORY_IDS.map(id => [id, id]))
  for (const [oldId, parentId] of newIdsByOldId) {
    for (const batch of splitIntoBatches(directoriesByParentId.get(oldId) ?? [], DIRECTORY_BATCH_SIZE)) {
      const directories = await createDirectories(library, { parentId, names: batch.map(({ name }) => sanitizeName(name)) })
      directories.forEach(({ id }, index) => newIdsByOldId.set(batch[index].id, id))
    }
  }

  return function findSalvagedFile (fileId) {
    const file = filesById.get(fileId)
    return file && { ...file, directoryId: newIdsByOldId.get(file.directoryId) }
  }
}
