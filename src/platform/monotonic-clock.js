// A clock that the user cannot set and that advances while the device sleeps.

import { NativeModules } from 'react-native'

const { SheafClock } = NativeModules

export const monotonicClock = {
  getTimeMs () {
    return SheafClock.getTimeMs()
  }
}
