import { findMatchRanges, findSubstringRanges } from '#src/core/search/find-match-ranges.js'
import { findSegmentRanges } from '#src/webview/viewer/find/segment-ranges.js'

const findFerry = (before, text, after) => findSegmentRanges(source => findSubstringRanges(source, 'ferry'), { text, overlap: { before, after } })

test('counts a match that starts in the segment and ends after it', () => {
  expect(findFerry('', 'a fer', 'ry')).toEqual({ ranges: [{ start: 2, end: 5 }], continuedRanges: [] })
})

test('reports the end of a match that starts before the segment without counting it', () => {
  expect(findFerry('a fer', 'ry', '')).toEqual({ ranges: [], continuedRanges: [{ start: 0, end: 2 }] })
})

test('ignores matches that lie wholly in the overlap', () => {
  expect(findFerry('ferry', ' ', 'ferry')).toEqual({ ranges: [], continuedRanges: [] })
})

test('does not take the start of a segment for the start of a word', () => {
  const segment = { text: 'bour', overlap: { before: 'har', after: '' } }
  expect(findSegmentRanges(text => findMatchRanges(text, 'bour'), segment).ranges).toEqual([])
})
