// Finds a query in one segment, including the matches that cross into a neighbouring segment.

const NO_OVERLAP = { before: '', after: '' }

// `before` and `after` are the adjoining text of the neighbours. A match belongs to the segment in which it starts:
// `ranges` holds those of this segment, and `continuedRanges` the end of one of the previous segment. All are clipped to `text`.
export function findSegmentRanges (findRanges, { text, overlap: { before, after } = NO_OVERLAP }) {
  const allRanges = findRanges(before + text + after)
    .map(({ start, end }) => ({ start: start - before.length, end: Math.min(end - before.length, text.length) }))
    .filter(({ start, end }) => start < text.length && end > 0)
  return {
    ranges: allRanges.filter(({ start }) => start >= 0),
    continuedRanges: allRanges.filter(({ start }) => start < 0).map(({ end }) => ({ start: 0, end }))
  }
}
