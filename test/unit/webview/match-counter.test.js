import { findSubstringRanges } from '#src/core/search/find-match-ranges.js'
import { createMatchCounter } from '#src/webview/viewer/find/match-counter.js'

function createCounter (texts) {
  return createMatchCounter({ segmentCount: texts.length, countMatches: index => findSubstringRanges(texts[index], 'x').length })
}

test.each([
  ['within a segment', { segmentIndex: 0, ordinal: 0 }, 1, { segmentIndex: 0, ordinal: 1 }],
  ['over a segment without matches', { segmentIndex: 0, ordinal: 1 }, 1, { segmentIndex: 2, ordinal: 0 }],
  ['from the last match to the first', { segmentIndex: 2, ordinal: 2 }, 1, { segmentIndex: 0, ordinal: 0 }],
  ['from the first match back to the last', { segmentIndex: 0, ordinal: 0 }, -1, { segmentIndex: 2, ordinal: 2 }]
])('steps %s', async (description, match, step, expectedMatch) => {
  expect(await createCounter(['x x', '', 'x x x']).findAdjacentMatch(match, step)).toEqual(expectedMatch)
})

test('finds no match in a document without segments', async () => {
  expect(await createCounter([]).findAdjacentMatch({ segmentIndex: 0, ordinal: -1 }, 1)).toBeNull()
})

test('numbers a match across segments', async () => {
  const counter = createCounter(['x x', '', 'x x x'])
  await counter.countAll(jest.fn())
  expect(counter.getSummary({ segmentIndex: 2, ordinal: 1 })).toEqual({ matchNumber: 4, matchCount: 5, isComplete: true })
})

test('stops counting when cancelled', async () => {
  const counter = createCounter(['x', 'x', 'x'])
  await counter.countAll(counter.cancel)
  expect(counter.getSummary(null)).toMatchObject({ matchCount: 1, isComplete: false })
})
