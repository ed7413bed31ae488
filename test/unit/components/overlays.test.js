import { act, fireEvent, renderHook, screen } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { PlayerScope } from '#src/components/common/player-scope.js'
import { OverlayProvider } from '#src/components/overlay/overlay-provider.js'
import { PortalHost } from '#src/components/overlay/portal-host.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { AppError } from '#src/core/errors.js'
import { createBackHandlers } from '#src/core/navigation/back-handlers.js'
import { NavigationContext } from '#src/hooks/use-navigation.js'
import { playerColors } from '#src/styles/palette.js'

const HIDDEN = { includeHiddenElements: true }

function renderOverlays ({ isPlayerScope = false } = {}) {
  const navigation = { backHandlers: createBackHandlers() }
  const wrapper = ({ children }) => (
    <NavigationContext value={navigation}>
      <GestureHandlerRootView>
        <PortalHost><OverlayProvider>{isPlayerScope ? <PlayerScope>{children}</PlayerScope> : children}</OverlayProvider></PortalHost>
      </GestureHandlerRootView>
    </NavigationContext>
  )
  const { result } = renderHook(useOverlays, { wrapper })
  return {
    pressBack: () => act(() => { navigation.backHandlers.runHandlers() }),
    open (functionName, options) {
      let promise
      act(() => { promise = result.current[functionName](options) })
      return promise
    }
  }
}

// Closing animations would otherwise finish outside act.
beforeEach(() => { jest.useFakeTimers() })

const pressButton = name => act(async () => fireEvent.press(screen.getByRole('button', { name })))

test.each([['Delete', true], ['Cancel', false]])('confirm resolves after %s with %s', async (buttonName, expected) => {
  const promise = renderOverlays().open('confirm', { title: 'Sure?', confirmLabel: 'Delete' })
  await pressButton(buttonName)
  expect(await promise).toBe(expected)
})

test('back closes only the top overlay', async () => {
  const { open, pressBack } = renderOverlays()
  open('showMenu', { title: 'Actions', options: [] })
  const promise = open('confirm', { title: 'Sure?' })
  pressBack()
  expect(await promise).toBe(false)
  expect(screen.getByText('Actions')).toBeOnTheScreen()
})

test('an overlay keeps the player scope of its caller', () => {
  renderOverlays({ isPlayerScope: true }).open('confirm', { title: 'Sure?' })
  expect(screen.getByText('Sure?')).toHaveStyle({ color: playerColors.text })
})

test('a menu calls the onSelect of the pressed option', async () => {
  const onSelect = jest.fn()
  renderOverlays().open('showMenu', { options: [{ label: 'Rename', onSelect }] })
  await pressButton('Rename')
  expect(onSelect).toHaveBeenCalledTimes(1)
})

test('a prompt keeps its text and shows the userMessage when onSubmit rejects', async () => {
  const onSubmit = () => Promise.reject(new AppError('INVALID_NAME', 'name has a slash', { userMessage: 'No slashes.' }))
  renderOverlays().open('promptText', { title: 'Rename', label: 'Name', onSubmit })
  fireEvent.changeText(screen.getByLabelText('Name'), 'a/b')
  await pressButton('Save')
  expect(screen.getByText('No slashes.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a/b')
})

test('a tap outside a prompt does not discard typed text', async () => {
  const promise = renderOverlays().open('promptText', { title: 'Rename', label: 'Name' })
  fireEvent.changeText(screen.getByLabelText('Name'), 'Work')
  fireEvent.press(screen.getByTestId('scrim', HIDDEN))
  await pressButton('Save')
  expect(await promise).toBe('Work')
})
