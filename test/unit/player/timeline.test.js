import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { createFakeAppState } from '#dev/stand-ins/device.js'
import { Timeline } from '#src/components/player/timeline.js'
import { createPlaybackClock } from '#src/core/player/playback-clock.js'
import { LibraryContext } from '#src/hooks/app-context.js'

function renderTimeline (snapshot) {
  const clock = createPlaybackClock(snapshot)
  const onSeek = jest.fn()
  const appState = createFakeAppState()
  render(
    <LibraryContext value={{ platform: { appState } }}>
      <GestureHandlerRootView><Timeline clock={clock} onSeek={onSeek} /></GestureHandlerRootView>
    </LibraryContext>
  )
  return { appState, clock, onSeek, slider: screen.getByLabelText('Playback position') }
}

test('follows the clock', () => {
  const { clock, slider } = renderTimeline({ positionMs: 0, durationMs: 242_000 })
  act(() => clock.update({ positionMs: 92_400 }))
  expect(slider).toHaveAccessibilityValue({ text: '1:32 of 4:02' })
})

test('defers an update in the background until the app is active', () => {
  const { appState, clock, slider } = renderTimeline({ positionMs: 0, durationMs: 242_000 })
  act(() => appState.setState('background'))
  act(() => clock.update({ positionMs: 92_400 }))
  expect(slider).toHaveAccessibilityValue({ text: '0:00 of 4:02' })
  act(() => appState.setState('active'))
  expect(slider).toHaveAccessibilityValue({ text: '1:32 of 4:02' })
})

test.each([
  ['increment', 30_000, 40_000],
  ['increment', 55_000, 60_000],
  ['decrement', 4000, 0]
])('the %s action at %i ms seeks to %i ms', (actionName, positionMs, expectedPositionMs) => {
  const { onSeek, slider } = renderTimeline({ positionMs, durationMs: 60_000 })
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } })
  expect(onSeek.mock.calls).toEqual([[expectedPositionMs]])
})
