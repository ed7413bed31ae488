// The second half of the import path, shared by the app and the native share targets:
// a pending_imports row and its bytes become a file. Every step can be repeated after a crash.

import { detectFormat } from '#src/core/formats/detect-format.js'
import { splitIntoBatches } from '#src/core/utilities/split-into-batches.js'

import { findDirectory } from './get-items.js'
import { buildFilesInsert } from './item-statements.js'
import { sanitizeName } from './names.js'
import { getStoredRelativePath, isVaultPath } from './paths.js'
import { resolveNameConflicts } from './resolve-name-conflicts.js'
import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from './system-directories.js'

export const IMPORT_BATCH_SIZE = 50

function toPendingImport (row) {
  return {
    id: row.id,
    relativePath: row.relative_path,
    targetDirectoryId: row.target_directory_id,
    name: row.display_name,
    importedFrom: row.imported_from,
    shouldOpen: row.should_open === 1,
    createdAt: row.created_at,
    modifiedAt: row.modified_at
  }
}

export function getDestinationRelativePath ({ id, name, relativePath }) {
  return getStoredRelativePath({ id, name: sanitizeName(name), isVault: isVaultPath(relativePath) })
}

export function buildPendingImportsDelete (pendingImports) {
  return {
    sql: 'DELETE FROM pending_imports WHERE id IN (SELECT value FROM json_each(?))',
    params: [JSON.stringify(pendingImports.map(({ id }) => id))]
  }
}

// The target may have been deleted, or have crossed the vault boundary, since the row was written.
async function resolveTargetDirectoryId (library, { targetDirectoryId, isVault }) {
  const target = await findDirectory(library, { directoryId: targetDirectoryId })
  if (target?.isVault === isVault && target.id !== ROOT_DIRECTORY_ID) return target.id
  return isVault ? VAULT_DIRECTORY_ID : INBOX_DIRECTORY_ID
}

// Returns the file without its directory, or null when the bytes are at neither path.
async function storeBytes ({ fileSystem, paths }, pendingImport) {
  const relativePath = getDestinationRelativePath(pendingImport)
  const path = paths.resolvePath(relativePath)
  const pendingPath = paths.resolvePath(pendingImport.relativePath)
  if (!await fileSystem.exists(path)) {
    if (!await fileSystem.exists(pendingPath)) return null
    await fileSystem.moveFile(pendingPath, path)
  }
  const name = sanitizeName(pendingImport.name)
  const { sizeBytes } = await fileSystem.stat(path)
  return {
    ...pendingImport,
    ...await detectFormat(fileSystem, { name, path }),
    kind: 'file',
    name,
    relativePath,
    sizeBytes,
    isVault: isVaultPath(relativePath),
    modifiedAt: pendingImport.modifiedAt ?? pendingImport.createdAt
  }
}

/** Returns the ids of the new files. The caller holds the library lock. */
export async function completePendingImports (library, pendingImports) {
  const filesByDirectoryId = new Map()
  for (const pendingImport of pendingImports) {
    const file = await storeBytes(library, pendingImport)
    if (!file) continue
    const directoryId = await resolveTargetDirectoryId(library, file)
    filesByDirectoryId.set(directoryId, [...filesByDirectoryId.get(directoryId) ?? [], file])
  }

  const namedFiles = []
  for (const [directoryId, files] of filesByDirectoryId) {
    const names = await resolveNameConflicts(library, { directoryId, items: files })
    namedFiles.push(...files.map((file, index) => ({ ...file, directoryId, name: names[index] })))
  }
  const inserts = namedFiles.length > 0 ? [buildFilesInsert(namedFiles)] : []
  await library.database.executeBatch([...inserts, buildPendingImportsDelete(pendingImports)])
  return namedFiles.map(file => file.id)
}

/**
 * Completes what share targets and interrupted imports have left. Returns { fileIds, openFileId }, the latter
 * for "Open in Sheaf". Launch recovery runs before there is a screen, so it leaves those rows for the next call.
 */
export function processPendingImports (library, { skipsOpenRequests = false } = {}) {
  return library.runExclusive(async () => {
    const rows = await library.database.query('SELECT * FROM pending_imports ORDER BY rowid')
    const pendingImports = rows.map(toPendingImport).filter(({ shouldOpen }) => !(skipsOpenRequests && shouldOpen))
    const fileIds = []
    for (const batch of splitIntoBatches(pendingImports, IMPORT_BATCH_SIZE)) {
      fileIds.push(...await completePendingImports(library, batch))
      library.events.emit('itemsChanged')
    }
    const openRequest = pendingImports.findLast(({ id, shouldOpen }) => shouldOpen && fileIds.includes(id))
    return { fileIds, openFileId: openRequest?.id ?? null }
  })
}
