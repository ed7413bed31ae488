// Saves the playback position as it advances, so that resuming also works after the process was killed.

import { useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { saveVideoPosition } from '#src/core/player/video-state.js'
import { useLibrary } from '#src/hooks/use-library.js'
import { showErrorToast } from '#src/store/toasts.js'

const SAVE_INTERVAL_MS = 5000

export function useSavedPosition ({ fileId, clock, isPlaying }) {
  const dispatch = useDispatch()
  const library = useLibrary()

  useEffect(() => {
    let savedPositionMs = clock.getSnapshot().positionMs
    let hasFailed = false

    async function savePosition () {
      const { positionMs, durationMs } = clock.getSnapshot()
      if (durationMs === 0 || hasFailed) return
      savedPositionMs = positionMs
      try {
        await saveVideoPosition(library, { fileId, positionMs, durationMs })
      } catch (error) {
        // One toast is enough when the disk is full.
        hasFailed = true
        dispatch(showErrorToast(error))
      }
    }

    // While paused, only a seek moves the clock, and each one is saved.
    const unsubscribe = clock.subscribe(() => {
      if (!isPlaying || Math.abs(clock.getSnapshot().positionMs - savedPositionMs) >= SAVE_INTERVAL_MS) savePosition()
    })
    return () => {
      unsubscribe()
      // The file's row shows the progress.
      savePosition().then(() => library.events.emit('itemsChanged'))
    }
  }, [clock, dispatch, fileId, isPlaying, library])
}
