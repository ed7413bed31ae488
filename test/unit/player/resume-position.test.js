import { getResumePositionMs } from '#src/core/player/resume-position.js'

test.each([
  ['the middle of a film', 1_800_000, 3_600_000, 1_800_000],
  ['the first seconds', 4000, 3_600_000, 0],
  ['the last seconds', 3_595_000, 3_600_000, 0],
  ['the middle of a short clip', 8000, 16_000, 8000],
  ['a video that never played', null, null, 0]
])('getResumePositionMs for %s', (description, positionMs, durationMs, expectedMs) => {
  expect(getResumePositionMs({ positionMs, durationMs })).toBe(expectedMs)
})
