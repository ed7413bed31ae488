// Launch recovery: finishes what a crash interrupted. Its cost depends on that work, not on the library's size.

import { completePendingDeletions } from './pending-deletions.js'
import { processPendingImports } from './pending-imports.js'
import { completePendingRelocations } from './pending-relocations.js'
import { recoverOrphans } from './recover-orphans.js'

const SHARE_STAGING_PREFIX = 'share-'
const STALE_SHARE_AGE_MS = 6 * 60 * 60 * 1000

// Returns whether a share target, which is another process, may still be writing.
async function clearStaleStaging (library, scope) {
  let isShareRunning = false
  for (const entry of await library.fileSystem.listDirectory(library.paths.getStagingDirectory(scope))) {
    if (entry.name.startsWith(SHARE_STAGING_PREFIX) && library.getTime() - entry.modifiedAt < STALE_SHARE_AGE_MS) isShareRunning = true
    else await library.fileSystem.remove(entry.path)
  }
  return isShareRunning
}

async function recoverScope (library, scope) {
  const { fileSystem, paths } = library
  // Listed before staging is read: a share that is gone by then has written the rows of all these files.
  const pendingEntries = await fileSystem.listDirectory(paths.getPendingDirectory(scope))
  const isShareRunning = await clearStaleStaging(library, scope)
  if (!isShareRunning) await recoverOrphans(library, { ...scope, entries: pendingEntries })
}

// The row exists from the creation of the database until every stored file has a row again.
async function recoverStoredFiles (library) {
  const { database, fileSystem, paths } = library
  if ((await database.query('SELECT 1 FROM pending_store_scan')).length === 0) return
  for (const isVault of [false, true]) {
    await recoverOrphans(library, { isVault, entries: await fileSystem.listDirectory(paths.getFilesDirectory({ isVault })) })
  }
  await database.executeBatch([{ sql: 'DELETE FROM pending_store_scan' }])
}

export async function recoverLibrary (library) {
  await library.runExclusive(() => completePendingRelocations(library))
  await completePendingDeletions(library)
  await library.fileSystem.remove(library.paths.getShareDirectory())
  await recoverScope(library, { isVault: false })
  await recoverScope(library, { isVault: true })
  await recoverStoredFiles(library)
  // A share that cannot be read must not keep the library closed. The app tries again, and reports, once it has a screen.
  await Promise.allSettled([processPendingImports(library, { skipsOpenRequests: true })])
}
