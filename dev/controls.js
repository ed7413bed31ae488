// What the preview's controls panel and the Chromium tests can do to the simulated phone.

import { setFontScale } from './stand-ins/browser/text/font-scale.js'
import { createFakeShareTarget } from './stand-ins/share-target.js'

export function createControls (platform) {
  const shareTarget = createFakeShareTarget(platform)
  return {
    /** Takes { files: [{ name, bytes }], targetDirectoryId?, shouldOpen? }. */
    async shareFiles (share) {
      await shareTarget.shareFiles(share)
      platform.incomingFiles.notify()
    },
    /** Takes 'active' or 'background'. */
    setAppState: state => platform.appState.setState(state),
    /** Takes the system font size as a multiplier: 2 is 200% text. */
    setFontScale,
    setDiskFull: isFull => platform.fileSystem.setFreeBytes(isFull ? 0 : undefined),
    /** Takes 'success', 'cancelled', 'failed' or 'lockedOut'. */
    setUnlockResult (result) { platform.authenticator.result = result },
    setHasPasscode (isSet) { platform.deviceInfo.isPasscodeSet = isSet },
    setHasPhotoPermission (hasPermission) { platform.photoPicker.hasPermission = hasPermission }
  }
}
