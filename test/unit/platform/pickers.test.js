import { pick } from '@react-native-documents/picker'
import { launchImageLibrary } from 'react-native-image-picker'

import { documentPicker } from '#src/platform/document-picker.js'
import { fileSystem } from '#src/platform/file-system.js'
import { photoPicker } from '#src/platform/photo-picker.js'

jest.mock('@react-native-documents/picker', () => ({ pick: jest.fn(), errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' } }))
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }))
jest.mock('#src/platform/file-system.js', () => ({ fileSystem: { copyFile: jest.fn(), moveFile: jest.fn(), remove: jest.fn() } }))

beforeEach(() => jest.resetAllMocks())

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

  test('returns no sources when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' })
    expect(await documentPicker.pickFiles({ allowsMultiple: true })).toEqual([])
  })
})

describe('photoPicker', () => {
  test('asks for the original bytes and returns no sources when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true })
    expect(await photoPicker.pickPhotos()).toEqual([])
    expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'mixed', selectionLimit: 0, quality: 1, assetRepresentationMode: 'current' })
  })

  test('gives an asset without a name an empty one', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/1', fileName: null }] })
    expect(await photoPicker.pickPhotos()).toMatchObject([{ name: '' }])
  })

  test.each([
    [{ errorCode: 'permission' }, 'PERMISSION_DENIED'],
    [{ errorCode: 'others', errorMessage: 'write failed: ENOSPC (No space left on device)' }, 'DISK_FULL']
  ])('maps %j to %s', async (response, code) => {
    launchImageLibrary.mockResolvedValue(response)
    await expect(photoPicker.pickPhotos()).rejects.toMatchObject({ code })
  })
})
