import { Platform } from 'react-native'
import NativeShare from 'react-native-share/src/codegenSpec/NativeRNShare'

import { shareSheet } from '#src/platform/share-sheet.js'

// Only the native module is replaced, so the library's own option handling runs.
jest.mock('react-native-share', () => jest.requireActual('react-native-share/src/index.tsx'))
jest.mock('react-native-share/src/codegenSpec/NativeRNShare', () => ({
  __esModule: true,
  default: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() }
}))
jest.mock('react-native-device-info', () => ({ getBundleId: () => 'app.sheaf.files' }))

const getNativeOptions = () => NativeShare.open.mock.lastCall[0]

function getSharedPaths () {
  const { url, urls = [url] } = getNativeOptions()
  return urls.map(fileUrl => decodeURIComponent(new URL(fileUrl).pathname))
}

beforeEach(() => NativeShare.open.mockResolvedValue({ success: true, message: '' }))
afterEach(() => jest.restoreAllMocks())

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os))

  test('shares every path as a file URL', async () => {
    await shareSheet.shareFiles({ paths: ['/cache/a.txt', '/cache/b.txt'] })
    expect(getNativeOptions().urls).toEqual(['file:///cache/a.txt', 'file:///cache/b.txt'])
  })

  test('preserves a name that contains URL delimiters', async () => {
    await shareSheet.shareFiles({ paths: ['/cache/100% #1? 写真.jpg'] })
    expect(getSharedPaths()).toEqual(['/cache/100% #1? 写真.jpg'])
  })

  test('resolves when the sheet is dismissed', async () => {
    NativeShare.open.mockResolvedValue({ success: false, message: '' })
    await expect(shareSheet.shareFiles({ paths: ['/cache/a.txt'] })).resolves.toBeUndefined()
  })

  test('rejects when the native module fails', async () => {
    NativeShare.open.mockRejectedValue(new Error('activityError'))
    await expect(shareSheet.shareFiles({ paths: ['/cache/a.txt'] })).rejects.toThrow('activityError')
  })
})

describe('Android intents', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'))

  test('passes a single path as url, which selects ACTION_SEND', async () => {
    await shareSheet.shareFiles({ paths: ['/cache/a.txt'] })
    expect(getNativeOptions()).toMatchObject({ url: 'file:///cache/a.txt' })
    expect(getNativeOptions()).not.toHaveProperty('urls')
  })

  test('leaves Sheaf itself out of the chooser', async () => {
    await shareSheet.shareFiles({ paths: ['/cache/a.txt'] })
    expect(getNativeOptions().excludedActivityTypes).toEqual(['app.sheaf.files'])
  })

  test('requests the ACTION_VIEW handlers of mimeType for openInOtherApp', async () => {
    await shareSheet.openInOtherApp({ path: '/cache/a.psd', mimeType: 'image/vnd.adobe.photoshop' })
    expect(getNativeOptions()).toMatchObject({ url: 'file:///cache/a.psd', type: 'image/vnd.adobe.photoshop', showAppsToView: true })
  })
})
