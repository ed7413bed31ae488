// Counts a query's matches in each segment of a document. Only the counts are kept, so a huge file costs little memory.

const YIELD_INTERVAL_MS = 12

export function createMatchCounter ({ segmentCount, countMatches }) {
  const counts = new Array(segmentCount).fill(null)
  let lastYieldTimeMs = Date.now()
  let isCancelled = false

  async function getCount (segmentIndex) {
    if (counts[segmentIndex] !== null) return counts[segmentIndex]
    if (Date.now() - lastYieldTimeMs > YIELD_INTERVAL_MS) {
      await new Promise(resolve => setTimeout(resolve))
      lastYieldTimeMs = Date.now()
    }
    counts[segmentIndex] = await countMatches(segmentIndex)
    return counts[segmentIndex]
  }

  // Returns the match `step` (1 or -1) away from { segmentIndex, ordinal }, wrapping around, or null.
  async function findAdjacentMatch ({ segmentIndex, ordinal }, step) {
    const nextOrdinal = ordinal + step
    if (nextOrdinal >= 0 && nextOrdinal < await getCount(segmentIndex)) return { segmentIndex, ordinal: nextOrdinal }
    for (let distance = 1; distance <= segmentCount; distance++) {
      if (isCancelled) break
      const index = (segmentIndex + step * distance + segmentCount) % segmentCount
      const count = await getCount(index)
      if (count > 0) return { segmentIndex: index, ordinal: step > 0 ? 0 : count - 1 }
    }
    return null
  }

  async function countAll (onProgress) {
    for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex++) {
      if (isCancelled) return
      await getCount(segmentIndex)
      onProgress()
    }
  }

  const sumCounts = endIndex => counts.slice(0, endIndex).reduce((sum, count) => sum + count, 0)

  // matchNumber is 1-based. Both numbers can still grow until isComplete.
  const getSummary = match => ({
    matchCount: sumCounts(segmentCount),
    matchNumber: match ? sumCounts(match.segmentIndex) + match.ordinal + 1 : 0,
    isComplete: !counts.includes(null)
  })

  return { findAdjacentMatch, countAll, getSummary, cancel: () => { isCancelled = true } }
}
