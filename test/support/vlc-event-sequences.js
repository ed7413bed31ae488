// What the VLC wrapper's native views send for event sequences observed in desktop libVLC 3.0, as [propName, nativeEvent].

export const DURATION_MS = 20_000

const DISABLE_TRACK = { id: -1, name: 'Disable' }
export const AUDIO_TRACKS = [{ id: 1, name: 'Track 1 - [English]' }, { id: 2, name: 'Commentary - [Japanese]' }]
export const TEXT_TRACKS = [{ id: 3, name: 'Track 1 - [English]' }, { id: 4, name: 'Signs - [French]' }]
export const VIDEO_SIZE = { width: 640, height: 360 }

const createLoadEvent = (textTracks = TEXT_TRACKS) => ['onVideoLoad', {
  duration: DURATION_MS,
  videoSize: VIDEO_SIZE,
  audioTracks: [DISABLE_TRACK, ...AUDIO_TRACKS],
  textTracks: [DISABLE_TRACK, ...textTracks]
}]

const createIosEvent = (name, fields) => [name, { target: 7, ...fields }]
const createIosTimeEvent = (name, currentTime, duration = DURATION_MS) =>
  createIosEvent(name, { currentTime, remainingTime: currentTime - duration, duration, position: currentTime / duration || 0 })
const IOS_OPENING = [createIosEvent('onVideoOpen'), createIosEvent('onVideoLoadStart'), createIosEvent('onVideoBuffering')]

const createAndroidEvent = (name, type, currentTime = 0, duration = DURATION_MS) =>
  [name, { type, isPlaying: type === 'Playing', currentTime, duration, position: currentTime / duration || 0 }]
const ANDROID_OPENING = [
  ['onVideoLoadStart', {}],
  ['onVideoLoad', { duration: 0 }],
  createAndroidEvent('onVideoProgress', undefined, -1, 0),
  createAndroidEvent('onVideoOpen', 'Opening', 0, 0)
]

export const SEQUENCES = {
  ios: {
    open: [...IOS_OPENING, createIosEvent('onVideoPlaying', { seekable: true, duration: DURATION_MS }), createIosEvent('onVideoBuffering')],
    load: textTracks => [createLoadEvent(textTracks)],
    progress: positionMs => [createIosTimeEvent('onVideoProgress', positionMs)],
    pause: [createIosEvent('onVideoPaused')],
    end: [createIosTimeEvent('onVideoEnded', 19_791), createIosEvent('onVideoStopped')],
    randomBytes: [
      ...IOS_OPENING,
      createIosEvent('onVideoPlaying', { seekable: false, duration: 0 }),
      createIosTimeEvent('onVideoEnded', 0, 0),
      createIosEvent('onVideoStopped')
    ],
    missingFile: [...IOS_OPENING, createIosEvent('onVideoError', { title: "Your input can't be opened", message: 'VLC is unable to open the MRL' })],
    errorState: [createIosEvent('onVideoError', { type: 'Error' })]
  },
  android: {
    open: [...ANDROID_OPENING, createAndroidEvent('onVideoPlaying', 'Playing'), createAndroidEvent('onVideoBuffering', 'Buffering')],
    load: textTracks => [createLoadEvent(textTracks)],
    progress: positionMs => [createAndroidEvent('onVideoProgress', undefined, positionMs)],
    pause: [createAndroidEvent('onVideoPaused', 'Paused')],
    end: [
      ['onVideoLoad', { duration: DURATION_MS, audioTracks: [DISABLE_TRACK], textTracks: [DISABLE_TRACK] }],
      createAndroidEvent('onVideoEnd', 'Ended', 19_791),
      createAndroidEvent('onVideoStopped', 'Stopped')
    ],
    randomBytes: [
      ...ANDROID_OPENING,
      createAndroidEvent('onVideoPlaying', 'Playing', 0, 0),
      createAndroidEvent('onVideoEnd', 'Ended', 0, 0),
      createAndroidEvent('onVideoStopped', 'Stopped', 0, 0)
    ],
    missingFile: [...ANDROID_OPENING, createAndroidEvent('onVideoError', 'Error', 0, 0), createAndroidEvent('onVideoStopped', 'Stopped', 0, 0)],
    errorState: [createAndroidEvent('onVideoError', 'Error')]
  }
}
