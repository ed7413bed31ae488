// The system share sheet, through react-native-share.

import Share from 'react-native-share'

import { toFileUrl } from './file-url.js'

// The library rejects on dismissal unless failOnCancel is false.
async function openShareSheet (options) {
  await Share.open({ ...options, failOnCancel: false })
}

export const shareSheet = {
  shareFiles ({ paths }) {
    // On Android `urls` always means ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
    return openShareSheet(paths.length === 1 ? { url: toFileUrl(paths[0]) } : { urls: paths.map(toFileUrl) })
  },

  // showAppsToView adds Android's ACTION_VIEW handlers. The iOS sheet always lists the apps that can open the file.
  openInOtherApp ({ path, mimeType }) {
    return openShareSheet({ url: toFileUrl(path), type: mimeType, showAppsToView: true })
  }
}
