// Lock-screen metadata and controls, audio focus, and playback in the background.

import { AppRegistry, NativeEventEmitter, NativeModules } from 'react-native'

const { SheafMediaSession } = NativeModules

// Android runs JavaScript timers in the background only during a headless task.
// BackgroundRuntime.kt starts and finishes this one, so its promise never settles.
AppRegistry.registerHeadlessTask('SheafPlayback', () => () => new Promise(() => {}))

export const mediaSession = {
  update ({ title, artist, artworkPath, durationMs, positionMs, rate, isPlaying, hasPrevious, hasNext }) {
    // Android throws on a missing or null number or boolean, so every key gets a value.
    SheafMediaSession.update({
      title: title ?? '',
      artist: artist ?? '',
      artworkPath: artworkPath ?? '',
      durationMs: durationMs ?? 0,
      positionMs: positionMs ?? 0,
      rate: rate ?? 1,
      isPlaying: Boolean(isPlaying),
      hasPrevious: Boolean(hasPrevious),
      hasNext: Boolean(hasNext)
    })
  },

  clear () {
    SheafMediaSession.clear()
  },

  subscribe (listener) {
    const subscription = new NativeEventEmitter(SheafMediaSession).addListener('SheafMediaCommand', listener)
    return () => subscription.remove()
  }
}
