// Removes the bytes of deleted files. Bytes are removed only when a committed row says so.

import { removeDerivedFiles } from './derived-files.js'
import { isVaultPath } from './paths.js'

const DELETION_BATCH_SIZE = 200

export async function completePendingDeletions (library) {
  const { database, fileSystem, paths } = library
  for (;;) {
    const rows = await database.query('SELECT * FROM pending_deletions LIMIT ?', [DELETION_BATCH_SIZE])
    if (rows.length === 0) return
    for (const row of rows) {
      await fileSystem.remove(paths.resolvePath(row.relative_path))
      await removeDerivedFiles(library, { id: row.file_id, isVault: isVaultPath(row.relative_path) })
    }
    await library.platform.imageCache.clear()
    await database.executeBatch([{
      sql: 'DELETE FROM pending_deletions WHERE file_id IN (SELECT value FROM json_each(?))',
      params: [JSON.stringify(rows.map(row => row.file_id))]
    }])
  }
}
