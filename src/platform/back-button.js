// Android's back button and back gesture. On iOS the listener is never called.

import { BackHandler } from 'react-native'

export const backButton = {
  // When listener returns false, the system leaves the app.
  subscribe (listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener)
    return () => subscription.remove()
  }
}
