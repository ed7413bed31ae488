// The audio queue as pure functions. A queue is { fileIds, index, unshuffledFileIds }: fileIds is the
// playback order, and unshuffledFileIds is the order to restore, or null while shuffle is off.

export function createQueue (fileIds, currentFileId) {
  const index = fileIds.indexOf(currentFileId)
  if (index === -1) return { fileIds: [currentFileId], index: 0, unshuffledFileIds: null }
  return { fileIds, index, unshuffledFileIds: null }
}

// Returns the index one step (1 or -1) away, or null past either end. Only repeatMode 'all' wraps around.
export function getAdjacentIndex ({ fileIds, index }, step, repeatMode) {
  const adjacentIndex = index + step
  if (adjacentIndex >= 0 && adjacentIndex < fileIds.length) return adjacentIndex
  return repeatMode === 'all' ? (adjacentIndex + fileIds.length) % fileIds.length : null
}

export function moveQueueEntry (queue, fromIndex, toIndex) {
  const isInRange = index => index >= 0 && index < queue.fileIds.length
  if (!isInRange(fromIndex) || !isInRange(toIndex)) return queue
  const fileIds = [...queue.fileIds]
  fileIds.splice(toIndex, 0, ...fileIds.splice(fromIndex, 1))
  return { ...queue, fileIds, index: fileIds.indexOf(queue.fileIds[queue.index]) }
}

// Fisher-Yates over every other file, so that each one plays once after the current file.
export function shuffleQueue (queue, getRandom) {
  const otherIds = [...queue.fileIds]
  const currentIds = otherIds.splice(queue.index, 1)
  for (let index = otherIds.length - 1; index > 0; index--) {
    const swapIndex = Math.floor(getRandom() * (index + 1))
    const fileId = otherIds[index]
    otherIds[index] = otherIds[swapIndex]
    otherIds[swapIndex] = fileId
  }
  return { fileIds: currentIds.concat(otherIds), index: 0, unshuffledFileIds: queue.unshuffledFileIds ?? queue.fileIds }
}

export function unshuffleQueue (queue) {
  return createQueue(queue.unshuffledFileIds ?? queue.fileIds, queue.fileIds[queue.index])
}

// A removed current file gives way to the next remaining one, or to the first. Returns null when none remains.
export function removeFromQueue (queue, removedFileIds) {
  const removedIds = new Set(removedFileIds)
  const isKept = fileId => !removedIds.has(fileId)
  const earlierIds = queue.fileIds.slice(0, queue.index).filter(isKept)
  const fileIds = earlierIds.concat(queue.fileIds.slice(queue.index).filter(isKept))
  if (fileIds.length === queue.fileIds.length) return queue
  if (fileIds.length === 0) return null
  return {
    fileIds,
    index: earlierIds.length % fileIds.length,
    unshuffledFileIds: queue.unshuffledFileIds?.filter(isKept) ?? null
  }
}
