// Private working directories for jobs. Launch recovery clears those that a crash leaves behind.

import { createId } from '#src/core/utilities/create-id.js'

export async function withStagingDirectory (library, { isVault }, task) {
  const stagingDirectory = `${library.paths.getStagingDirectory({ isVault })}/${createId()}`
  try {
    await library.fileSystem.makeDirectory(stagingDirectory)
    return await task(stagingDirectory)
  } finally {
    await library.fileSystem.remove(stagingDirectory)
  }
}
