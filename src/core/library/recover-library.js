// Launch recovery: finishes what a crash interrupted. Its cost depends on that work, not on the library's size.

import { completePendingDeletions } from './pending-deletions.js'
import { processPendingImports } from './pending-imports.js'
import { completePendingRelocations } from './pending-relocations.js'
import { recoverOrphans } from './recover-orphans.js'
import { restoreSalvagedTree } from './salvage-tree.js'
import { createSpaceReserve } from './space-reserve.js'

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

async function recoverScope (library, { findSalvagedFile, ...scope }) {
  const { fileSystem, paths } = library
  // Listed before staging is read: a share that is gone by then has written the rows of all these files.
  const pendingEntries = await fileSystem.listDirectory(paths.getPendingDirectory(scope))
  const isShareRunning = await clearStaleStaging(library, scope)
  if (!isShareRunning) await recoverOrphans(library, { ...scope, entries: pendingEntries, findSalvagedFile })
}

// The row exists from the creation of the database until every stored file has a row again.
async function recoverStoredFiles (library, { findSalvagedFile }) {
  const { database, fileSystem, paths } = library
  if ((await database.query('SELECT 1 FROM pending_store_scan')).length === 0) return
  for (const isVault of [false, true]) {
    const entries = await fileSystem.listDirectory(paths.getFilesDirectory({ isVault }))
    await recoverOrphans(library, { isVault, entries, findSalvagedFile })
  }
  await database.executeBatch([{ sql: 'DELETE FROM pending_store_scan' }])
}

/** `salvagedTree` is given when a damaged database has just been replaced. */
export async function recoverLibrary (library, { salvagedTree }) {
  let findSalvagedFile
  const steps = [
    () => library.runExclusive(() => completePendingRelocations(library)),
    () => library.runExclusive(() => completePendingDeletions(library)),
    () => library.fileSystem.remove(library.paths.getShareDirectory()),
    async () => { findSalvagedFile = salvagedTree && await restoreSalvagedTree(library, salvagedTree) },
    () => recoverScope(library, { isVault: false, findSalvagedFile }),
    () => recoverScope(library, { isVault: true, findSalvagedFile }),
    () => recoverStoredFiles(library, { findSalvagedFile }),
    () => processPendingImports(library, { skipsOpenRequests: true }),
    () => createSpaceReserve(library)
  ]
  // Neither a full disk nor one unreadable file may keep the library closed. A failed step leaves its work for the next launch.
  for (const runStep of steps) await Promise.allSettled([runStep()])
}
