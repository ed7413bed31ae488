// Reports a pending import that native code wrote while the app is in the foreground.

import { NativeEventEmitter, NativeModules } from 'react-native'

const { SheafFiles } = NativeModules

export const incomingFiles = {
  subscribe (listener) {
    const subscription = new NativeEventEmitter(SheafFiles).addListener('SheafIncomingFiles', () => listener())
    return () => subscription.remove()
  }
}
