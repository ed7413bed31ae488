// Schedules thumbnail generation for mounted rows. A row that scrolls away cancels its request, so visible rows come first.

import { createTaskQueue } from '#src/core/images/task-queue.js'

import { ensureThumbnail } from './ensure-thumbnail.js'

const THUMBNAIL_CONCURRENCY = 3
const MAX_RECENT_RESULT_COUNT = 2000

const thumbnailQueue = createTaskQueue({ concurrency: THUMBNAIL_CONCURRENCY })
// Generation does not refetch listings, so their records lag behind. These results stand in until the next fetch.
const recentResults = new Map()

// A vault move changes the path, and a rename can change the format. Either invalidates the thumbnail.
export function getThumbnailKey (file) {
  return `${file.relativePath}:${file.format}`
}

function cacheResult (key, { thumbnailState, width, height, durationMs }) {
  if (recentResults.size >= MAX_RECENT_RESULT_COUNT) recentResults.delete(recentResults.keys().next().value)
  recentResults.set(key, { thumbnailState, width, height, durationMs })
}

// Returns { thumbnailState, width, height, durationMs } without I/O.
export function getThumbnailStatus (file) {
  const recentResult = file.thumbnailState === 'pending' && recentResults.get(getThumbnailKey(file))
  return recentResult || file
}

export function clearThumbnailResults () {
  recentResults.clear()
}

// listener receives { value: file record } or { error }. Returns a function that cancels the request.
export function requestThumbnail (library, { file, listener }) {
  async function run () {
    const currentFile = await ensureThumbnail(library, { fileId: file.id })
    if (currentFile && !currentFile.isVault) cacheResult(getThumbnailKey(currentFile), currentFile)
    return currentFile
  }
  return thumbnailQueue.enqueue(getThumbnailKey(file), run, listener)
}
