// Turns the VLC wrapper's events, which differ by system, into MediaView's, and seeks through its seek prop.

import { useEffect, useEffectEvent, useRef, useState } from 'react'

const LOAD_TIMEOUT_MS = 15_000
// Just under Android's 250 ms polling interval. iOS reports up to 100 times a second.
const MIN_PROGRESS_INTERVAL_MS = 230
// For this long after a seek, a time far from the target predates the seek.
const SEEK_SETTLE_MS = 1000
const SEEK_TOLERANCE_MS = 1500
const MAX_SEEK_FRACTION = 0.99999
// Makes a repeated target a prop change. The native side rounds it away in a 32-bit float.
const SEEK_FRACTION_OFFSET = 1e-12
// From this libvlc_video_orient_t value on, the picture is displayed with its axes swapped.
const FIRST_TRANSPOSED_ORIENTATION = 4

const omitDisableTrack = (tracks = []) => tracks.filter(track => track.id !== -1)

// libVLC reports the coded size, before the sample aspect ratio and the rotation.
function getDisplaySize ({ width, height, orientation, sarNum, sarDen }) {
  const scaledWidth = sarNum > 0 && sarDen > 0 ? Math.round(width * sarNum / sarDen) : width
  return orientation >= FIRST_TRANSPOSED_ORIENTATION ? { width: height, height: scaledWidth } : { width: scaledWidth, height }
}

export function useVlcSession (props) {
  const { isPaused, seekRequest, startPositionMs } = props
  const [load, setLoad] = useState(null)
  const [wasPausedBySystem, setWasPausedBySystem] = useState(false)
  // ref.seek() uses setNativeProps, which Fabric would send again with every later update.
  const [seekFraction, setSeekFraction] = useState(-1)
  // Native events arrive in batches, before React has rendered the state above.
  const sessionRef = useRef({
    isLoaded: false,
    isFinished: false,
    durationMs: 0,
    progressAt: 0,
    seekCount: 0,
    lastSeek: null,
    pendingSeekMs: startPositionMs > 0 ? startPositionMs : null
  })

  function emit (eventName, payload) {
    if (!sessionRef.current.isFinished) props[eventName]?.(payload)
  }

  function finish (eventName, payload) {
    emit('onPlayingChange', false)
    emit(eventName, payload)
    sessionRef.current.isFinished = true
  }

  function fail (reason) {
    finish('onError', new Error(`MediaView: libVLC cannot play the file: ${reason}`))
  }

  function applyPendingSeek () {
    const session = sessionRef.current
    const { durationMs, pendingSeekMs } = session
    if (pendingSeekMs === null || durationMs === 0 || session.isFinished) return
    const positionMs = Math.min(Math.max(pendingSeekMs, 0), durationMs)
    session.pendingSeekMs = null
    session.lastSeek = { positionMs, requestedAt: Date.now() }
    session.seekCount += 1
    setSeekFraction(Math.min(positionMs / durationMs, MAX_SEEK_FRACTION) + session.seekCount * SEEK_FRACTION_OFFSET)
    // A paused seek produces no time event.
    emit('onProgress', { positionMs, durationMs })
  }

  function acceptLoad ({ duration, videoSize, audioTracks, textTracks }) {
    const session = sessionRef.current
    const isFirstLoad = !session.isLoaded
    session.isLoaded = true
    if (duration > 0) session.durationMs = duration
    const nextLoad = {
      durationMs: session.durationMs,
      videoSize: videoSize && getDisplaySize(videoSize),
      audioTracks: omitDisableTrack(audioTracks),
      textTracks: omitDisableTrack(textTracks)
    }
    setLoad(nextLoad)
    emit('onLoad', nextLoad)
    applyPendingSeek()
    if (isFirstLoad && !isPaused) emit('onPlayingChange', true)
  }

  // Android's first onLoad can be empty, and the track lists shrink to "Disable" at the end.
  function handleLoad (event) {
    const hasTracks = omitDisableTrack(event.audioTracks).length > 0 || event.videoSize?.width > 0
    if (hasTracks || (event.duration > 0 && !sessionRef.current.isLoaded)) acceptLoad(event)
  }

  function handleProgress ({ currentTime, duration }) {
    const session = sessionRef.current
    // The background player has no load event.
    if (!session.isLoaded && currentTime > 0) acceptLoad({ duration })
    if (!session.isLoaded) return
    if (duration > 0) session.durationMs = duration
    applyPendingSeek()

    const now = Date.now()
    const { lastSeek } = session
    const isStale = lastSeek && now - lastSeek.requestedAt < SEEK_SETTLE_MS && Math.abs(currentTime - lastSeek.positionMs) > SEEK_TOLERANCE_MS
    if (isStale || Math.abs(now - session.progressAt) < MIN_PROGRESS_INTERVAL_MS) return
    session.progressAt = now
    emit('onProgress', { positionMs: Math.max(currentTime, 0), durationMs: session.durationMs })
  }

  // libVLC "plays" random bytes to the end without an error, but reports no duration for them.
  function handleEnd (event) {
    if (!sessionRef.current.isLoaded && event?.duration > 0) acceptLoad(event)
    if (sessionRef.current.isLoaded) finish('onEnd')
    else fail('playback ended with duration 0')
  }

  // An iOS error dialog during playback can concern a single codec; type "Error" is the player's error state.
  function handleError (event) {
    if (event.type === 'Error' || !sessionRef.current.isLoaded) fail(event.message ?? 'error state')
  }

  function handlePaused () {
    if (!sessionRef.current.isLoaded) setWasPausedBySystem(true)
    emit('onPlayingChange', false)
  }

  function handlePlaying () {
    if (sessionRef.current.isLoaded && !isPaused) emit('onPlayingChange', true)
  }

  const requestSeek = useEffectEvent(positionMs => {
    sessionRef.current.pendingSeekMs = positionMs
    applyPendingSeek()
  })
  useEffect(() => {
    if (seekRequest) requestSeek(seekRequest.positionMs)
  }, [seekRequest])

  // onLoad never fires while paused, so a pause waits for it, unless Android has paused the player already.
  const isLoaded = load !== null
  const paused = Boolean(isPaused) && (isLoaded || wasPausedBySystem)

  const handleLoadTimeout = useEffectEvent(() => fail(`no load event within ${LOAD_TIMEOUT_MS} ms`))
  useEffect(() => {
    if (isLoaded || paused) return
    const timeoutId = setTimeout(() => handleLoadTimeout(), LOAD_TIMEOUT_MS)
    return () => clearTimeout(timeoutId)
  }, [isLoaded, paused])

  return {
    isLoaded,
    videoSize: load?.videoSize,
    vlcProps: {
      paused,
      seek: seekFraction,
      onLoad: handleLoad,
      onProgress: handleProgress,
      onPlaying: handlePlaying,
      onPaused: handlePaused,
      onEnd: handleEnd,
      onStopped: handleEnd,
      onError: handleError
    }
  }
}
