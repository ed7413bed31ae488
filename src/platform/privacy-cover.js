// Hides the app's content from the app switcher: a cover view on iOS, FLAG_SECURE on Android.

import { NativeModules } from 'react-native'

const { SheafPrivacyCover } = NativeModules

export const privacyCover = {
  setEnabled (isEnabled) {
    SheafPrivacyCover.setEnabled(isEnabled)
  }
}
