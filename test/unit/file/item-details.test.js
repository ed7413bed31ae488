import { describeTimeLeft, preventBreaksWithinDetails } from '#src/components/file/item-details.js'

const MINUTE_MS = 60_000

test.each([
  [45, 18, '27 min left'],
  [45, 44.9, '1 min left'],
  [130, 10, '2 h left'],
  [130, 35, '1 h 35 min left'],
  [45, 0, null],
  [45, 45, null]
])('describes a %d-minute file at minute %d as %j', (durationMinutes, positionMinutes, expectedText) => {
  expect(describeTimeLeft({ durationMs: durationMinutes * MINUTE_MS, positionMs: positionMinutes * MINUTE_MS })).toBe(expectedText)
})

test('a detail line can break only after a separator', () => {
  expect(preventBreaksWithinDetails('45 KB · 30 Dec 2026').split(' ')).toEqual(['45\u00a0KB\u00a0·', '30\u00a0Dec\u00a02026'])
})
