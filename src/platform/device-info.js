// Facts about the device and the app.

import { getFSInfo } from '@dr.pogodin/react-native-fs'
import { Linking, Platform } from 'react-native'
import { getFreeDiskStorage, getVersion, isPinOrFingerprintSet } from 'react-native-device-info'

export const deviceInfo = {
  os: Platform.OS,
  appVersion: getVersion(),

  // On iOS, only "important" counts space that the system can purge. On Android, that library adds the system partition.
  getFreeBytes: async () => Platform.OS === 'ios' ? getFreeDiskStorage('important') : (await getFSInfo()).freeSpace,

  hasPasscode: () => isPinOrFingerprintSet(),
  openSettings: () => Linking.openSettings()
}
