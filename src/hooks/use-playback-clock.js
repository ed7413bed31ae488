// Subscribes to a playback clock. selectValue must return a primitive or a stable reference.

import { useSyncExternalStore } from 'react'

export function usePlaybackClock (clock, selectValue) {
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.getSnapshot()))
}
