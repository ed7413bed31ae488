// Local midnight in epoch ms, read again on each render and whenever the app returns to the foreground.

import dayjs from 'dayjs'
import { useSyncExternalStore } from 'react'

import { useLibrary } from './use-library.js'

export function useStartOfToday () {
  const library = useLibrary()
  return useSyncExternalStore(library.platform.appState.subscribe, () => dayjs(library.getTime()).startOf('day').valueOf())
}
