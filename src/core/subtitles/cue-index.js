// Finds the cues on screen at a given time in logarithmic time, however the cues overlap.

// `cues` is sorted by startMs. The array is read as a balanced search tree whose root is its middle element;
// maxEndTimes[i] is the latest endMs in the subtree rooted at i, so that a search can skip subtrees that have ended.
export function createCueIndex (cues) {
  const maxEndTimes = new Array(cues.length)
  function fillSubtree (lowIndex, highIndex) {
    if (lowIndex >= highIndex) return -Infinity
    const middleIndex = (lowIndex + highIndex) >>> 1
    maxEndTimes[middleIndex] = Math.max(cues[middleIndex].endMs, fillSubtree(lowIndex, middleIndex), fillSubtree(middleIndex + 1, highIndex))
    return maxEndTimes[middleIndex]
  }
  fillSubtree(0, cues.length)
  return { cues, maxEndTimes }
}

export function findActiveCues ({ cues, maxEndTimes }, timeMs) {
  const activeCues = []
  function searchSubtree (lowIndex, highIndex) {
    if (lowIndex >= highIndex) return
    const middleIndex = (lowIndex + highIndex) >>> 1
    if (maxEndTimes[middleIndex] <= timeMs) return
    searchSubtree(lowIndex, middleIndex)
    const cue = cues[middleIndex]
    if (cue.startMs > timeMs) return
    if (cue.endMs > timeMs) activeCues.push(cue)
    searchSubtree(middleIndex + 1, highIndex)
  }
  searchSubtree(0, cues.length)
  return activeCues
}

// Returns the index of the last cue that starts at or before timeMs, or -1.
export function findLastStartedCueIndex (cues, timeMs) {
  let lowIndex = 0
  let highIndex = cues.length
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1
    if (cues[middleIndex].startMs <= timeMs) lowIndex = middleIndex + 1
    else highIndex = middleIndex
  }
  return lowIndex - 1
}

// Returns the first time after timeMs at which a cue appears or disappears, or Infinity.
export function findNextCueChangeMs (cueIndex, timeMs) {
  const nextStartMs = cueIndex.cues[findLastStartedCueIndex(cueIndex.cues, timeMs) + 1]?.startMs ?? Infinity
  return findActiveCues(cueIndex, timeMs).reduce((changeMs, cue) => Math.min(changeMs, cue.endMs), nextStartMs)
}
