// Turns the pending_imports rows of share targets, interrupted imports and recovery into files.
// Every step can be repeated after a crash.

import { detectFormat } from '#src/core/formats/detect-format.js'

import { IMPORT_BATCH_SIZE, insertImportedFiles } from './insert-imported-files.js'
import { buildPendingImportsDelete } from './item-statements.js'
import { sanitizeName } from './names.js'
import { getStoredRelativePath, isVaultPath } from './paths.js'

// Returns the file for insertImportedFiles, or null when the bytes are at neither the row's path nor the stored one.
async function storeBytes ({ fileSystem, paths }, row) {
  const name = sanitizeName(row.display_name)
  const isVault = isVaultPath(row.relative_path)
  const relativePath = getStoredRelativePath({ id: row.id, name, isVault })
  const path = paths.resolvePath(relativePath)
  if (!await fileSystem.exists(path)) {
    const pendingPath = paths.resolvePath(row.relative_path)
    if (!await fileSystem.exists(pendingPath)) return null
    await fileSystem.moveFile(pendingPath, path)
  }
  return {
    ...await detectFormat(fileSystem, { name, path }),
    id: row.id,
    name,
    isVault,
    relativePath,
    sizeBytes: (await fileSystem.stat(path)).sizeBytes,
    targetDirectoryId: row.target_directory_id,
    importedFrom: row.imported_from,
    shouldOpen: row.should_open === 1,
    createdAt: row.created_at,
    modifiedAt: row.modified_at ?? row.created_at
  }
}

// Returns { files, errors }. A row whose bytes are missing is dropped; one that fails stays.
async function importRows (library, rows) {
  const results = await Promise.allSettled(rows.map(row => storeBytes(library, row)))
  const files = results.map(({ value }) => value).filter(Boolean)
  const missingRows = rows.filter((_, index) => results[index].value === null)
  if (missingRows.length > 0) await library.database.executeBatch([buildPendingImportsDelete(missingRows)])
  if (files.length > 0) {
    await insertImportedFiles(library, files)
    library.events.emit('itemsChanged')
  }
  return { files, errors: results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason) }
}

/**
 * Returns { openFileId } for "Open in Sheaf". Launch recovery runs before there is a screen, so it leaves those rows
 * for the next call. A file that cannot be read does not stop the others: its error is thrown at the end.
 */
export function processPendingImports (library, { skipsOpenRequests = false } = {}) {
  const readRowsAfter = rowId => library.database.query(
    `SELECT rowid, * FROM pending_imports WHERE rowid > ? ${skipsOpenRequests ? 'AND should_open = 0' : ''} ORDER BY rowid LIMIT ?`,
    [rowId, IMPORT_BATCH_SIZE]
  )

  return library.runExclusive(async () => {
    let openFileId = null
    let firstError = null
    for (let rows = await readRowsAfter(0); rows.length > 0; rows = await readRowsAfter(rows.at(-1).rowid)) {
      const { files, errors } = await importRows(library, rows)
      openFileId = files.findLast(file => file.shouldOpen)?.id ?? openFileId
      firstError ??= errors[0]
    }
    if (firstError) throw firstError
    return { openFileId }
  })
}
