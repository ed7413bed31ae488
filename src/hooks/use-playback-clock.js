// Subscribes a view to a playback clock. selectValue must return a primitive or a stable reference.

import { useCallback, useSyncExternalStore } from 'react'

import { usePlatform } from './use-platform.js'

export function usePlaybackClock (clock, selectValue) {
  const { appState } = usePlatform()

  // In the background Android queues every view update, and would mount hours of them on return.
  const subscribe = useCallback(listener => {
    const notifyIfVisible = () => appState.getState() === 'background' || listener()
    const unsubscribers = [clock.subscribe(notifyIfVisible), appState.subscribe(notifyIfVisible)]
    return () => unsubscribers.forEach(unsubscribe => unsubscribe())
  }, [appState, clock])

  return useSyncExternalStore(subscribe, () => selectValue(clock.getSnapshot()))
}
