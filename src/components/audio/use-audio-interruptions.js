// What stops audio from outside the player: library changes, the sleep timer, and backgrounding for a vault file.

import { useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { useLibrary } from '#src/hooks/use-library.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { refreshCurrentFile, removeQueuedFiles } from '#src/store/audio/queue-thunks.js'
import { pauseAudio } from '#src/store/audio/slice.js'
import { checkSleepTimer } from '#src/store/audio/thunks.js'
import { showErrorToast } from '#src/store/toasts.js'

export function useAudioInterruptions ({ file, sleepTimer }) {
  const dispatch = useDispatch()
  const library = useLibrary()
  const { appState } = usePlatform()
  const isVault = Boolean(file?.isVault)
  const deadlineAt = sleepTimer?.deadlineAt

  useEffect(() => {
    const removeFiles = ({ fileIds }) => dispatch(removeQueuedFiles(fileIds))
    const unsubscribers = [
      library.events.on('filesDeleted', removeFiles),
      library.events.on('filesMovedToVault', removeFiles),
      library.events.on('itemsChanged', () => dispatch(refreshCurrentFile()).catch(error => dispatch(showErrorToast(error))))
    ]
    return () => unsubscribers.forEach(unsubscribe => unsubscribe())
  }, [dispatch, library])

  useEffect(() => {
    if (isVault) return appState.subscribe(state => state === 'active' || dispatch(pauseAudio()))
  }, [appState, dispatch, isVault])

  // Progress events check the deadline during playback; this clears a timer that expires during a pause.
  useEffect(() => {
    if (!deadlineAt) return
    const timeoutId = setTimeout(() => dispatch(checkSleepTimer()), deadlineAt - library.getTime())
    return () => clearTimeout(timeoutId)
  }, [deadlineAt, dispatch, library])
}
