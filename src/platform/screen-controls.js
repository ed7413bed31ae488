// The device settings that the video player changes: idle timer, brightness, volume, orientation and system bars.

import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { NativeModules } from 'react-native'
import OrientationDirector, { Orientation } from 'react-native-orientation-director'
import { VolumeManager } from 'react-native-volume-manager'

const { SheafScreen } = NativeModules

// On Android a negative brightness means "follow the system", so values must stay in range.
const clampLevel = level => Math.min(1, Math.max(0, level))

export const screenControls = {
  async setKeepAwake (isEnabled) {
    if (isEnabled) activateKeepAwake()
    else deactivateKeepAwake()
  },

  getBrightness () {
    return SheafScreen.getBrightness()
  },

  async setBrightness (brightness) {
    if (brightness === null) SheafScreen.restoreBrightness()
    else SheafScreen.setBrightness(clampLevel(brightness))
  },

  async getVolume () {
    const { volume } = await VolumeManager.getVolume()
    return volume
  },

  setVolume (volume) {
    return VolumeManager.setVolume(clampLevel(volume), { showUI: false })
  },

  async setOrientation (orientation) {
    if (orientation === null) OrientationDirector.unlock()
    else OrientationDirector.lockTo(Orientation[orientation])
  },

  /** Hides Android's navigation bar, or the home indicator on iOS. A swipe from the edge shows it for a moment. */
  async setImmersive (isImmersive) {
    SheafScreen.setImmersive(isImmersive)
  }
}
