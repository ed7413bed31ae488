// Prepares the store and the database at launch.

import { openDatabase } from '#src/core/database/open-database.js'

import { createPaths } from './paths.js'
import { recoverLibrary } from './recover-library.js'
import { createSpaceReserve } from './space-reserve.js'

async function createStoreDirectories ({ fileSystem, paths }) {
  await fileSystem.makeDirectory(paths.storeDirectory, { isExcludedFromBackup: true })
  for (const scope of [{ isVault: false }, { isVault: true }]) {
    await fileSystem.makeDirectory(paths.getFilesDirectory(scope))
    await fileSystem.makeDirectory(paths.getPendingDirectory(scope))
    await fileSystem.makeDirectory(paths.getStagingDirectory(scope))
  }
}

export async function openLibrary (library) {
  library.paths = createPaths(await library.fileSystem.getBaseDirectories())
  await createStoreDirectories(library)
  await openDatabase(library)
  try {
    await recoverLibrary(library)
    await createSpaceReserve(library)
  } catch (error) {
    // The library must open on a full disk, or the user could not free space. Recovery runs again at the next launch.
    if (error.code !== 'DISK_FULL') throw error
  }
}
