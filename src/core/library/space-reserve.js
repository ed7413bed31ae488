// Deleting a file starts with a database write, which a completely full disk would refuse.
// A reserve file holds the space for that write.

const RESERVE_SIZE_BYTES = 3_000_000
const RESERVE_RELATIVE_PATH = 'space-reserve'

export async function createSpaceReserve ({ fileSystem, paths }) {
  const path = paths.resolvePath(RESERVE_RELATIVE_PATH)
  if (await fileSystem.exists(path)) return
  try {
    // Zero bytes, written as base64 because encoding them would block the JavaScript thread.
    await fileSystem.writeBase64(path, 'AAAA'.repeat(RESERVE_SIZE_BYTES / 3))
  } catch (error) {
    if (error.code !== 'DISK_FULL') throw error
    await fileSystem.remove(path)
  }
}

/** Runs `write`, and once more without the reserve if the disk is full. The next launch restores the reserve. */
export async function withReservedSpace ({ fileSystem, paths }, write) {
  try {
    await write()
  } catch (error) {
    if (error.code !== 'DISK_FULL') throw error
    await fileSystem.remove(paths.resolvePath(RESERVE_RELATIVE_PATH))
    await write()
  }
}
