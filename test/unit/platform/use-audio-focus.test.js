// Audio focus follows playback, and interruptions arrive only while it is held.

import { renderHook } from '@testing-library/react-native'
import { DeviceEventEmitter, NativeModules } from 'react-native'

import { useAudioFocus } from '#src/platform/use-audio-focus.js'

function renderAudioFocus (onInterruption) {
  NativeModules.SheafMediaSession = { setForegroundPlaying: jest.fn(), addListener: jest.fn(), removeListeners: jest.fn() }
  return renderHook(isPlaying => useAudioFocus(isPlaying, onInterruption), { initialProps: true })
}

test('holds focus while playing and mounted', () => {
  const { rerender, unmount } = renderAudioFocus(jest.fn())

  rerender(false)
  rerender(true)
  unmount()

  expect(NativeModules.SheafMediaSession.setForegroundPlaying.mock.calls.flat()).toEqual([true, false, true, false])
})

test('reports an interruption only while playing', () => {
  const onInterruption = jest.fn()
  const { rerender } = renderAudioFocus(onInterruption)

  DeviceEventEmitter.emit('SheafAudioInterruption')
  rerender(false)
  DeviceEventEmitter.emit('SheafAudioInterruption')

  expect(onInterruption).toHaveBeenCalledTimes(1)
})
