// The transport state of one video. The position is in `clock`, outside React state.

import { useCallback, useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { createPlaybackClock } from '#src/core/player/playback-clock.js'
import { usePage } from '#src/hooks/use-page.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { pauseAudio, selectAudio } from '#src/store/audio/slice.js'

export const SKIP_MS = 10_000

// libVLC ignores seek and play after the end, so leaving that state mounts the engine again.
const restartEngine = (state, startPositionMs) => ({ engineKey: state.engineKey + 1, startPositionMs, seekRequest: null, isPaused: false, isEnded: false })

export function useVideoPlayback ({ startPositionMs, durationMs }) {
  const dispatch = useDispatch()
  const { appState } = usePlatform()
  const { isFocused } = usePage()
  const isAudioPaused = useSelector(state => selectAudio(state).isPaused)
  const [clock] = useState(() => createPlaybackClock({ positionMs: startPositionMs, durationMs }))
  const [state, setState] = useState(() => restartEngine({ engineKey: 0 }, startPositionMs))
  const isPlaying = !state.isPaused && isFocused

  const pause = useCallback(() => setState(current => ({ ...current, isPaused: true })), [])

  const seekTo = useCallback(targetMs => {
    const positionMs = Math.min(Math.max(targetMs, 0), clock.getSnapshot().durationMs || Infinity)
    clock.update({ positionMs })
    setState(current => current.isEnded ? restartEngine(current, positionMs) : { ...current, seekRequest: { positionMs } })
  }, [clock])

  function skipBy (offsetMs) {
    if (!state.isEnded || offsetMs < 0) seekTo(clock.getSnapshot().positionMs + offsetMs)
  }

  function togglePlayback () {
    if (state.isEnded) seekTo(0)
    else setState(current => ({ ...current, isPaused: !current.isPaused }))
  }

  // libVLC's last time event comes a little before the end.
  function handleEnd () {
    clock.update({ positionMs: clock.getSnapshot().durationMs })
    setState(current => ({ ...current, isPaused: true, isEnded: true }))
  }

  useEffect(() => appState.subscribe(appStateName => {
    if (appStateName === 'background') pause()
  }), [appState, pause])

  // A headphone button can resume the audio player at any time.
  useEffect(() => {
    if (isPlaying && !isAudioPaused) dispatch(pauseAudio())
  }, [dispatch, isAudioPaused, isPlaying])

  return { ...state, clock, isPlaying, pause, seekTo, skipBy, togglePlayback, handleEnd }
}
