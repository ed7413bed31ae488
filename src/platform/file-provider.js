// Tells the system's Files app that the directory tree has changed.

import { NativeModules } from 'react-native'

const { SheafFiles } = NativeModules

export const fileProvider = {
  signalChange () {
    SheafFiles.signalChange()
  }
}
