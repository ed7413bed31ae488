// Drives a <video> element with libVLC's track handling and the event order of the MediaView adapter.

import { convertToWebVtt, openMedia } from './open-media.js'

const PROGRESS_INTERVAL_MS = 250

const toPublicTrack = ({ id, name }) => ({ id, name })

// getProps returns the current MediaView props, callbacks included.
export function createEngine ({ element, fileSystem, getProps, onTextTrackChange }) {
  let media = null
  let videoSize
  let audioTrack
  let textTracks = []
  let appliedProps = {}
  let isLoaded = false
  let isSwitchingSource = false
  let isFinished = false
  let positionMs = getProps().startPositionMs ?? 0

  const emit = (name, payload) => { if (!isFinished) getProps()[name]?.(payload) }
  const emitProgress = () => emit('onProgress', { positionMs, durationMs: media.durationMs })
  const emitLoad = () => emit('onLoad', {
    durationMs: media.durationMs,
    videoSize,
    audioTracks: media.audioTracks.map(toPublicTrack),
    textTracks: textTracks.map(toPublicTrack)
  })

  function finish (eventName, payload) {
    emit('onPlayingChange', false)
    emit(eventName, payload)
    isFinished = true
  }

  const fail = error => finish('onError', error)

  async function selectAudioTrack (track) {
    audioTrack = track
    const blob = await media.loadBlob(track)
    if (isFinished || audioTrack !== track) return
    isSwitchingSource = true
    URL.revokeObjectURL(element.src)
    element.src = URL.createObjectURL(blob)
    element.currentTime = positionMs / 1000
    element.dataset.audioTrackId = track?.id ?? -1
  }

  function selectTextTrack (track) {
    element.dataset.textTrackId = track?.id ?? -1
    onTextTrackChange(track)
  }

  async function addSubtitleFile (path) {
    const blob = await fileSystem.exists(path) && await convertToWebVtt(fileSystem.getBytes(path))
    if (!blob || isFinished) return
    const id = Math.max(0, ...[...media.audioTracks, ...textTracks].map(track => track.id)) + 1
    textTracks = [...textTracks, { id, name: `Track ${textTracks.length + 1}`, loadBlob: async () => blob }]
    selectTextTrack(textTracks.at(-1))
    emitLoad()
  }

  function setPaused (isPaused) {
    if (isPaused) return element.pause()
    // The browser refuses autoplay without a user gesture; any other rejection is a superseded request.
    element.play().catch(error => { if (error.name === 'NotAllowedError') emit('onPlayingChange', false) })
  }

  // Like the native view, acts on changed props only, ignores unknown track ids and does nothing after the end.
  function applyProps () {
    if (!isLoaded || isFinished) return
    const props = getProps()
    const previousProps = appliedProps
    const hasChanged = name => props[name] !== previousProps[name]
    appliedProps = props

    element.defaultPlaybackRate = element.playbackRate = props.rate ?? 1
    if (props.seekRequest && hasChanged('seekRequest')) {
      positionMs = Math.min(Math.max(props.seekRequest.positionMs, 0), media.durationMs)
      element.currentTime = positionMs / 1000
      emitProgress()
    }
    const requestedAudioTrack = media.audioTracks.find(track => track.id === props.audioTrackId)
    if (requestedAudioTrack && requestedAudioTrack !== audioTrack) selectAudioTrack(requestedAudioTrack).catch(fail)
    const requestedTextTrack = textTracks.find(track => track.id === props.textTrackId)
    if (hasChanged('textTrackId') && (requestedTextTrack || props.textTrackId === -1)) selectTextTrack(requestedTextTrack)
    if (props.subtitlePath && hasChanged('subtitlePath')) addSubtitleFile(props.subtitlePath).catch(fail)
    if (hasChanged('isPaused')) setPaused(props.isPaused)
  }

  element.onloadeddata = () => {
    isSwitchingSource = false
    setPaused(getProps().isPaused)
    if (isLoaded) return
    isLoaded = true
    if (element.videoWidth > 0) videoSize = { width: element.videoWidth, height: element.videoHeight }
    emitLoad()
    emitProgress()
    applyProps()
  }
  element.onplaying = () => emit('onPlayingChange', true)
  element.onpause = () => { if (!element.ended && !isSwitchingSource) emit('onPlayingChange', false) }
  element.onended = () => finish('onEnd')
  element.onerror = () => fail(new Error(`MediaView: ${element.error.message}`))

  const intervalId = setInterval(() => {
    if (!isLoaded || isSwitchingSource || element.paused || element.seeking) return
    positionMs = Math.round(element.currentTime * 1000)
    emitProgress()
  }, PROGRESS_INTERVAL_MS)

  openMedia(fileSystem, getProps().path).then(openedMedia => {
    media = openedMedia
    textTracks = media.textTracks
    return selectAudioTrack(media.audioTracks[0])
  }).catch(fail)

  function release () {
    isFinished = true
    clearInterval(intervalId)
    element.pause()
    URL.revokeObjectURL(element.src)
  }

  return { applyProps, release }
}
