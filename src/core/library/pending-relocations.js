// Moves bytes across the vault boundary after the rows have moved. Every step can be repeated after a crash.

import { eraseDeletedTokens } from '#src/core/search/erase-deleted-tokens.js'

import { removeDerivedFiles } from './derived-files.js'
import { isVaultPath } from './paths.js'

const RELOCATION_BATCH_SIZE = 200

async function relocateBytes (library, row) {
  const { fileSystem, paths } = library
  const sourcePath = paths.resolvePath(row.source_relative_path)
  if (await fileSystem.exists(sourcePath)) {
    const destinationPath = paths.resolvePath(row.relative_path)
    await fileSystem.remove(destinationPath)
    await fileSystem.moveFile(sourcePath, destinationPath)
  }
  await removeDerivedFiles(library, { id: row.file_id, isVault: isVaultPath(row.source_relative_path) })
}

// Erases what remains outside the vault: staged share copies, cached images, index tokens, and old pages in the write-ahead log.
async function eraseTraces ({ database, fileSystem, paths, platform }) {
  await fileSystem.remove(paths.getShareDirectory())
  await platform.imageCache.clear()
  await eraseDeletedTokens({ database })
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)')
}

/** The caller holds the library lock. */
export async function completePendingRelocations (library) {
  const { database } = library
  for (;;) {
    const rows = await database.query(
      `SELECT file_id, source_relative_path, relative_path
       FROM pending_relocations CROSS JOIN files ON files.id = file_id LIMIT ?`,
      [RELOCATION_BATCH_SIZE]
    )
    if (rows.length === 0) return
    for (const row of rows) await relocateBytes(library, row)
    if (rows.some(row => isVaultPath(row.relative_path))) await eraseTraces(library)
    await database.executeBatch([{
      sql: 'DELETE FROM pending_relocations WHERE file_id IN (SELECT value FROM json_each(?))',
      params: [JSON.stringify(rows.map(row => row.file_id))]
    }])
  }
}
