// A playback clock in subtitle time: the video's position less the delay, exact at each cue change.

import { useLayoutEffect, useState } from 'react'

import { createPlaybackClock } from '#src/core/player/playback-clock.js'
import { startCueClock } from '#src/core/subtitles/cue-clock.js'

// `rate` is 0 while paused.
export function useCueClock ({ clock, cueIndex, delayMs, rate }) {
  const [cueClock] = useState(createPlaybackClock)

  useLayoutEffect(() => {
    if (cueIndex) return startCueClock({ clock, cueClock, cueIndex, delayMs, rate })
  }, [clock, cueClock, cueIndex, delayMs, rate])

  return cueClock
}
