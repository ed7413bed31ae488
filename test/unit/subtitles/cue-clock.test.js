import { createPlaybackClock } from '#src/core/player/playback-clock.js'
import { startCueClock } from '#src/core/subtitles/cue-clock.js'
import { createCueIndex } from '#src/core/subtitles/cue-index.js'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function startClocks ({ delayMs = 0, rate = 1 } = {}) {
  const clock = createPlaybackClock({ positionMs: 900 })
  const cueClock = createPlaybackClock()
  startCueClock({ clock, cueClock, cueIndex: createCueIndex([{ startMs: 1000, endMs: 3000 }]), delayMs, rate })
  return { clock, getCueTimeMs: () => cueClock.getSnapshot().positionMs }
}

test('subtracts the delay', () => {
  expect(startClocks({ delayMs: 300 }).getCueTimeMs()).toBe(600)
})

test.each([[1, 100], [2, 50]])('at rate %d reaches a cue between two reports after %d ms', (rate, waitMs) => {
  const { getCueTimeMs } = startClocks({ rate })
  jest.advanceTimersByTime(waitMs - 1)
  expect(getCueTimeMs()).toBe(900)
  jest.advanceTimersByTime(1)
  expect(getCueTimeMs()).toBe(1000)
})

test.each([['paused', 0, 900], ['stalled', 1, 1000]])('does not run on while %s', (description, rate, expectedMs) => {
  const { getCueTimeMs } = startClocks({ rate })
  jest.advanceTimersByTime(10_000)
  expect(getCueTimeMs()).toBe(expectedMs)
})

test.each([['ignores a report slightly behind it', 980, 1000], ['follows a seek backwards', 100, 100]])('%s', (description, positionMs, expectedMs) => {
  const { clock, getCueTimeMs } = startClocks()
  jest.advanceTimersByTime(100)
  clock.update({ positionMs })
  expect(getCueTimeMs()).toBe(expectedMs)
})
