// Drives a clock that runs in subtitle time. The engine reports its position four times a second, which would show
// a cue up to 250 ms late, so a timer advances the clock to each cue change that falls between two reports.

import { findNextCueChangeMs } from './cue-index.js'

// When reports stop for longer, playback has stalled and the cues wait for it.
const MAX_EXTRAPOLATION_MS = 600
// A report this far behind the timer is jitter; following it would make a cue flicker.
const MAX_JITTER_MS = 150

// Returns a function that stops it. `rate` is 0 while paused.
export function startCueClock ({ clock, cueClock, cueIndex, delayMs, rate }) {
  let timeoutId
  let extrapolatedMs = -Infinity

  function scheduleNextChange (timeMs, reportedMs) {
    const changeMs = findNextCueChangeMs(cueIndex, timeMs)
    if (changeMs - reportedMs > MAX_EXTRAPOLATION_MS * rate) return
    timeoutId = setTimeout(() => {
      extrapolatedMs = changeMs
      cueClock.update({ positionMs: changeMs })
      scheduleNextChange(changeMs, reportedMs)
    }, (changeMs - timeMs) / rate)
  }

  function followReport () {
    clearTimeout(timeoutId)
    const reportedMs = clock.getSnapshot().positionMs - delayMs
    const isJitter = reportedMs < extrapolatedMs && extrapolatedMs - reportedMs <= MAX_JITTER_MS
    if (!isJitter) extrapolatedMs = -Infinity
    const timeMs = isJitter ? extrapolatedMs : reportedMs
    cueClock.update({ positionMs: timeMs })
    scheduleNextChange(timeMs, reportedMs)
  }

  followReport()
  const unsubscribe = clock.subscribe(followReport)
  return () => {
    unsubscribe()
    clearTimeout(timeoutId)
  }
}
