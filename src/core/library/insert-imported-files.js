// The last step of every import: files whose bytes are at their stored path get a row in place of their pending one.

import { forEachInSlices } from '#src/core/utilities/for-each-in-slices.js'
import { splitIntoBatches } from '#src/core/utilities/split-into-batches.js'

import { findDirectory } from './get-items.js'
import { buildFilesInsert, buildPendingImportsDelete } from './item-statements.js'
import { resolveNameConflicts } from './resolve-name-conflicts.js'
import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from './system-directories.js'

// The most files in one transaction.
export const IMPORT_BATCH_SIZE = 200

// Bounds the name keys that are computed at once on the JavaScript thread.
const ROWS_PER_STATEMENT = 50

// The target may have been deleted, or have crossed the vault boundary, since the import began.
async function groupByDirectoryId (library, files) {
  const targetsById = new Map()
  const filesByDirectoryId = new Map()
  for (const file of files) {
    const { targetDirectoryId, isVault } = file
    if (!targetsById.has(targetDirectoryId)) targetsById.set(targetDirectoryId, await findDirectory(library, { directoryId: targetDirectoryId }))
    const isTargetValid = targetsById.get(targetDirectoryId)?.isVault === isVault && targetDirectoryId !== ROOT_DIRECTORY_ID
    const fallbackDirectoryId = isVault ? VAULT_DIRECTORY_ID : INBOX_DIRECTORY_ID
    const directoryId = isTargetValid ? targetDirectoryId : fallbackDirectoryId
    if (!filesByDirectoryId.has(directoryId)) filesByDirectoryId.set(directoryId, [])
    filesByDirectoryId.get(directoryId).push(file)
  }
  return filesByDirectoryId
}

/** A file is a record for buildFilesInsert, with targetDirectoryId in place of directoryId. The caller holds the library lock. */
export async function insertImportedFiles (library, files) {
  const namedFiles = []
  for (const [directoryId, directoryFiles] of await groupByDirectoryId(library, files)) {
    const names = await resolveNameConflicts(library, { directoryId, items: directoryFiles.map(({ name }) => ({ kind: 'file', name })) })
    namedFiles.push(...directoryFiles.map((file, index) => ({ ...file, directoryId, name: names[index] })))
  }
  const statements = [buildPendingImportsDelete(files)]
  await forEachInSlices(splitIntoBatches(namedFiles, ROWS_PER_STATEMENT), batch => statements.push(buildFilesInsert(batch)))
  await library.database.executeBatch(statements)
}
