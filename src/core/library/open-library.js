// Prepares the store and the database at launch.

import { connectIfIntact, replaceDatabase } from '#src/core/database/open-database.js'

import { createPaths } from './paths.js'
import { recoverLibrary } from './recover-library.js'
import { readSalvagedTree } from './salvage-tree.js'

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
  const salvagedTree = await connectIfIntact(library) ? null : await readSalvagedTree(library)
  if (salvagedTree) await replaceDatabase(library)
  await recoverLibrary(library, { salvagedTree })
}
