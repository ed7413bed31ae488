import { useSyncExternalStore } from 'react'

import { usePlatform } from './use-platform.js'

/** Returns 'active', 'inactive' or 'background'. */
export function useAppState () {
  const { appState } = usePlatform()
  return useSyncExternalStore(appState.subscribe, appState.getState)
}
