// Removes the bytes of deleted files. Bytes are removed only when a committed row says so.

import { removeDerivedFiles } from './derived-files.js'
import { drainJournal } from './drain-journal.js'
import { isVaultPath } from './paths.js'

/** The caller holds the library lock. */
export function completePendingDeletions (library, { onProgress } = {}) {
  return drainJournal(library.database, {
    tableName: 'pending_deletions',
    async processRow (row) {
      await library.fileSystem.remove(library.paths.resolvePath(row.relative_path))
      await removeDerivedFiles(library, { id: row.file_id, isVault: isVaultPath(row.relative_path) })
    },
    finishJournal: () => library.platform.imageCache.clear(),
    onProgress
  })
}
