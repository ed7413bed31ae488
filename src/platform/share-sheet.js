// The system share sheet, through react-native-share.

import { Platform } from 'react-native'
import { getBundleId } from 'react-native-device-info'
import Share from 'react-native-share'

import { toFileUrl } from './file-url.js'

// The library rejects on dismissal unless failOnCancel is false.
async function openShareSheet (options) {
  // Android would list Sheaf's own share activity, which refuses the app's own files.
  const exclusion = Platform.OS === 'android' && { excludedActivityTypes: [getBundleId()] }
  await Share.open({ ...options, ...exclusion, failOnCancel: false })
}

export const shareSheet = {
  shareFiles ({ paths }) {
    // On Android `urls` always means ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
    return openShareSheet(paths.length === 1 ? { url: toFileUrl(paths[0]) } : { urls: paths.map(toFileUrl) })
  },

  // With the patch in patches/, showAppsToView makes Android's chooser list the ACTION_VIEW handlers.
  // The iOS sheet always lists the apps that can open the file.
  openInOtherApp ({ path, mimeType }) {
    return openShareSheet({ url: toFileUrl(path), type: mimeType, title: 'Open in', showAppsToView: true })
  }
}
