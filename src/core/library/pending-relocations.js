// Moves bytes across the vault boundary after the rows have moved. Every step can be repeated after a crash.

import { eraseDeletedTokens } from '#src/core/search/erase-deleted-tokens.js'

import { removeDerivedFiles } from './derived-files.js'
import { drainJournal } from './drain-journal.js'
import { isVaultPath } from './paths.js'

async function relocateBytes (library, row) {
  const { fileSystem, paths } = library
  const sourcePath = paths.resolvePath(row.source_relative_path)
  if (await fileSystem.exists(sourcePath)) {
    const destinationPath = paths.resolvePath(row.destination_relative_path)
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
export function completePendingRelocations (library, { onProgress } = {}) {
  let hasFileEnteredVault = false
  return drainJournal(library.database, {
    tableName: 'pending_relocations',
    processRow (row) {
      hasFileEnteredVault ||= isVaultPath(row.destination_relative_path)
      return relocateBytes(library, row)
    },
    async finishJournal () {
      if (hasFileEnteredVault) await eraseTraces(library)
    },
    onProgress
  })
}
