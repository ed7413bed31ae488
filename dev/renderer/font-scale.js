// The simulated system font size. A browser has none, so react-native-web always reports fontScale 1.

import { useSyncExternalStore } from 'react'
import { useWindowDimensions as useBrowserDimensions } from 'react-native-web'

const listeners = new Set()
let fontScale = 1

function subscribe (listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export function setFontScale (scale) {
  fontScale = scale
  listeners.forEach(listener => listener())
}

export const useFontScale = () => useSyncExternalStore(subscribe, () => fontScale)

export const useWindowDimensions = () => ({ ...useBrowserDimensions(), fontScale: useFontScale() })
