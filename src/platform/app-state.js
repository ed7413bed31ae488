// Whether the app is 'active', 'inactive' (iOS only) or in the 'background'.

import { AppState } from 'react-native'

export const appState = {
  getState: () => AppState.currentState,

  subscribe (listener) {
    const subscription = AppState.addEventListener('change', listener)
    return () => subscription.remove()
  }
}
