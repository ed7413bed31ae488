// Saves the playback position as it advances, so that resuming also works after the process was killed.

import { useEffect, useEffectEvent, useRef } from 'react'
import { useDispatch } from 'react-redux'

import { saveVideoPosition } from '#src/core/player/video-state.js'
import { useLibrary } from '#src/hooks/use-library.js'
import { showErrorToast } from '#src/store/toasts.js'

const SAVE_INTERVAL_MS = 5000

export function useSavedPosition ({ fileId, clock, isPlaying }) {
  const dispatch = useDispatch()
  const library = useLibrary()
  const hasFailedRef = useRef(false)

  const savePosition = useEffectEvent(async () => {
    const { positionMs, durationMs } = clock.getSnapshot()
    if (durationMs === 0) return
    try {
      await saveVideoPosition(library, { fileId, positionMs, durationMs })
    } catch (error) {
      // A full disk fails every save, and one toast is enough.
      if (!hasFailedRef.current) dispatch(showErrorToast(error))
      hasFailedRef.current = true
    }
  })

  // While paused, only a seek moves the clock, and each one is saved.
  useEffect(() => {
    let savedPositionMs = clock.getSnapshot().positionMs
    if (!isPlaying) savePosition()
    return clock.subscribe(() => {
      const { positionMs } = clock.getSnapshot()
      if (isPlaying && Math.abs(positionMs - savedPositionMs) < SAVE_INTERVAL_MS) return
      savedPositionMs = positionMs
      savePosition()
    })
  }, [clock, isPlaying])

  // The file's row shows the progress.
  useEffect(() => () => { savePosition().then(() => library.events.emit('itemsChanged')) }, [library])
}
