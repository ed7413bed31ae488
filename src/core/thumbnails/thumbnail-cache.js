// The size and the clearing of what can be generated again: thumbnails and converted previews.

import { clearThumbnailResults } from './thumbnail-requests.js'

// The vault's cache is included: only its total is reported, and clearing it exposes nothing.
function getCacheDirectories ({ paths }) {
  return [false, true].flatMap(isVault => [paths.getThumbnailDirectory({ isVault }), paths.getDerivedRoot({ isVault })])
}

async function getDirectorySize (fileSystem, path) {
  if (!await fileSystem.exists(path)) return 0
  let sizeBytes = 0
  for (const entry of await fileSystem.listDirectory(path)) {
    sizeBytes += entry.isDirectory ? await getDirectorySize(fileSystem, entry.path) : entry.sizeBytes
  }
  return sizeBytes
}

export async function getThumbnailCacheSize (library) {
  const directorySizes = await Promise.all(getCacheDirectories(library).map(path => getDirectorySize(library.fileSystem, path)))
  return directorySizes.reduce((sum, sizeBytes) => sum + sizeBytes, 0)
}

// Failed thumbnails return to 'pending' too: this is the one way to retry them.
export async function clearThumbnailCache (library) {
  await library.runExclusive(async () => {
    await library.database.executeBatch([{ sql: "UPDATE files SET thumbnail_state = 'pending' WHERE thumbnail_state <> 'pending'", params: [] }])
    for (const path of getCacheDirectories(library)) await library.fileSystem.remove(path)
  })
  clearThumbnailResults()
  await library.platform.imageCache.clear()
  library.events.emit('itemsChanged')
}
