// Runs react-router on the app's own history, which has a stack for each tab, and handles Android back.

import { createContext, useEffect, useEffectEvent, useMemo, useReducer } from 'react'
import { Keyboard } from 'react-native'
import { createPath, parsePath, Router } from 'react-router-native'

import { createBackHandlers } from '#src/core/navigation/back-handlers.js'
import { canGoBack, createNavigationState, getTopEntry, reduceNavigation } from '#src/core/navigation/navigation-state.js'
import { createScrollPositions } from '#src/core/navigation/scroll-positions.js'
import { NavigationContext } from '#src/hooks/use-navigation.js'
import { usePlatform } from '#src/hooks/use-platform.js'

export const NavigationStateContext = createContext(null)

function createNavigation (dispatch) {
  const goBack = entryId => dispatch({ type: 'removeEntry', entryId })
  return {
    goBack,
    selectTab: tabPath => dispatch({ type: 'selectTab', tabPath }),
    backHandlers: createBackHandlers(),
    scrollPositions: createScrollPositions(),
    navigator: {
      createHref: createPath,
      push: (to, state) => dispatch({ type: 'navigate', location: { ...to, state } }),
      replace: (to, state) => dispatch({ type: 'navigate', location: { ...to, state }, isReplace: true }),
      go (delta) {
        for (let step = 0; step > delta; step--) goBack()
      }
    }
  }
}

export function NavigationProvider ({ initialPath, children }) {
  const { backButton } = usePlatform()
  const [state, dispatch] = useReducer(reduceNavigation, initialPath && parsePath(initialPath), createNavigationState)
  const navigation = useMemo(() => createNavigation(dispatch), [])
  const isCovered = state.fullScreenStack.length > 0

  const handleBackButton = useEffectEvent(() => {
    if (navigation.backHandlers.runHandlers()) return true
    if (canGoBack(state)) navigation.goBack()
    return canGoBack(state)
  })
  useEffect(() => backButton.subscribe(() => handleBackButton()), [backButton])

  // The covered page stays mounted, and its text field would keep the keyboard open.
  useEffect(() => {
    if (isCovered) Keyboard.dismiss()
  }, [isCovered])

  return (
    <NavigationContext value={navigation}>
      <NavigationStateContext value={state}>
        <Router location={getTopEntry(state).location} navigator={navigation.navigator}>{children}</Router>
      </NavigationStateContext>
    </NavigationContext>
  )
}
