import { pick } from '@react-native-documents/picker'
import { Platform } from 'react-native'
import { launchImageLibrary } from 'react-native-image-picker'

import { documentPicker } from '#src/platform/document-picker.js'
import { fileSystem } from '#src/platform/file-system.js'
import { photoPicker } from '#src/platform/photo-picker.js'

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' }
}))
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }))
jest.mock('#src/platform/file-system.js', () => ({ fileSystem: { copyFile: jest.fn(), moveFile: jest.fn(), remove: jest.fn() } }))

beforeEach(() => jest.resetAllMocks())
afterEach(() => jest.restoreAllMocks())

async function pickDocument (uri) {
  pick.mockResolvedValue([{ uri, name: '100% é.pdf', size: 0 }])
  const [source] = await documentPicker.pickFiles({ allowsMultiple: true })
  return source
}

describe('documentPicker', () => {
  test('moves the temporary copy of iOS from its decoded path', async () => {
    await (await pickDocument('file:///tmp/100%25%20%C3%A9.pdf')).writeTo('/staged')
    expect(fileSystem.moveFile).toHaveBeenCalledWith('/tmp/100% é.pdf', '/staged')
  })

  test('copies the content URI of Android as it is', async () => {
    await (await pickDocument('content://documents/primary%3Aa.pdf')).writeTo('/staged')
    expect(fileSystem.copyFile).toHaveBeenCalledWith('content://documents/primary%3Aa.pdf', '/staged')
  })

  test('never releases the original behind a content URI', async () => {
    expect(await pickDocument('content://documents/1')).not.toHaveProperty('release')
  })

  test.each([['ios', 'import'], ['android', 'open']])('picks on %s in mode %s', async (os, mode) => {
    jest.replaceProperty(Platform, 'OS', os)
    await pickDocument('content://documents/1')
    expect(pick).toHaveBeenCalledWith({ mode, allowMultiSelection: true })
  })

  test('names an iOS package after its URI', async () => {
    pick.mockResolvedValue([{ uri: 'file:///tmp/My%20notes.rtfd/' }])
    expect(await documentPicker.pickFiles({ allowsMultiple: true })).toMatchObject([{ name: 'My notes.rtfd' }])
  })

  test('gives an Android document without a name an empty one', async () => {
    pick.mockResolvedValue([{ uri: 'content://documents/1', name: null, size: null }])
    expect(await documentPicker.pickFiles({ allowsMultiple: true })).toMatchObject([{ name: '', sizeBytes: undefined }])
  })

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('returns no sources for %s', async code => {
    pick.mockRejectedValue({ code })
    expect(await documentPicker.pickFiles({ allowsMultiple: true })).toEqual([])
  })
})

describe('photoPicker', () => {
  test('returns no sources when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true })
    expect(await photoPicker.pickPhotos()).toEqual([])
  })

  test('asks for the original bytes', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [] })
    await photoPicker.pickPhotos()
    expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'mixed', selectionLimit: 0, quality: 1, assetRepresentationMode: 'current' })
  })

  test('keeps the other assets when iOS fails to load one', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ fileName: 'IMG_1', errorMessage: 'no file' }, { uri: 'file:///tmp/2', fileName: 'IMG_2.heic' }] })
    expect(await photoPicker.pickPhotos()).toMatchObject([{ name: 'IMG_1' }, { name: 'IMG_2.heic' }])
  })

  test.each([
    ['Error Domain=NSItemProviderErrorDomain Code=-1000 "Cannot load representation"', 'PICKER_FAILED'],
    ['Error Domain=NSCocoaErrorDomain Code=640 "The file couldn’t be saved."', 'DISK_FULL']
  ])('fails the write of an asset with %s as %s', async (errorMessage, code) => {
    launchImageLibrary.mockResolvedValue({ assets: [{ fileName: 'IMG_1', errorMessage }] })
    const [source] = await photoPicker.pickPhotos()
    await expect(source.writeTo('/staged')).rejects.toMatchObject({ code })
  })

  test.each([
    [{ errorCode: 'permission' }, 'PERMISSION_DENIED'],
    [{ errorCode: 'others', errorMessage: 'write failed: ENOSPC (No space left on device)' }, 'DISK_FULL']
  ])('maps %j to %s', async (response, code) => {
    launchImageLibrary.mockResolvedValue(response)
    await expect(photoPicker.pickPhotos()).rejects.toMatchObject({ code })
  })
})
