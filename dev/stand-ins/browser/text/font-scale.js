// The simulated system font size. A browser has none, so react-native-web always reports fontScale 1.

import { useSyncExternalStore } from 'react'
import { Dimensions } from 'react-native'

let fontScale = 1

// This listener is registered before the app renders, so it amends the dimensions before any component receives them.
Dimensions.addEventListener('change', dimensions => { dimensions.window.fontScale = fontScale })

function subscribe (listener) {
  const subscription = Dimensions.addEventListener('change', listener)
  return () => subscription.remove()
}

export function setFontScale (scale) {
  fontScale = scale
  window.visualViewport.dispatchEvent(new Event('resize'))
}

export const useFontScale = () => useSyncExternalStore(subscribe, () => fontScale)
