import { Platform } from 'react-native'

import { deviceInfo } from '#src/platform/device-info.js'

jest.mock('@dr.pogodin/react-native-fs', () => ({ getFSInfo: async () => ({ freeSpace: 100 }) }))
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.0.0',
  getFreeDiskStorage: async storageType => storageType === 'important' ? 300 : 200
}))

afterEach(() => jest.restoreAllMocks())

test.each([['ios', 'purgeable space too', 300], ['android', 'the data partition only', 100]])('free space on %s counts %s', async (os, title, expected) => {
  jest.replaceProperty(Platform, 'OS', os)
  expect(await deviceInfo.getFreeBytes()).toBe(expected)
})
