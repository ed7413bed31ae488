import { DeviceEventEmitter, NativeModules } from 'react-native'

import { archiver } from '#src/platform/archiver.js'

// Only the native module is replaced, so the library's own argument handling runs.
const nativeModule = Object.fromEntries(['unzip', 'unzipWithPassword', 'zipFiles', 'cancel', 'addListener', 'removeListeners'].map(name => [name, jest.fn()]))
NativeModules.RNZipArchive = nativeModule

const extract = options => archiver.extract({ archivePath: '/a.zip', entryIndexes: [0, 2], outputDirectory: '/out', onProgress: () => {}, ...options })
const createNativeError = (code, message) => Object.assign(new Error(message), { code })

beforeEach(() => jest.resetAllMocks())

test('selects entries by index', async () => {
  await extract()
  expect(nativeModule.unzip).toHaveBeenCalledWith('/a.zip', '/out', 'UTF-8', ['0', '2'])
})

test('passes a password', async () => {
  await extract({ password: 'secret' })
  expect(nativeModule.unzipWithPassword).toHaveBeenCalledWith('/a.zip', '/out', 'secret', ['0', '2'])
})

test('compresses a directory as an array, which both systems can cancel', async () => {
  await archiver.compress({ inputDirectory: '/in', archivePath: '/a.zip', onProgress: () => {} })
  expect(nativeModule.zipFiles).toHaveBeenCalledWith(['/in'], '/a.zip', -1)
})

test('reports progress as a fraction', async () => {
  const onProgress = jest.fn()
  nativeModule.unzip.mockImplementation(async () => DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress: 0.5, filePath: '0' }))
  await extract({ onProgress })
  expect(onProgress.mock.calls).toEqual([[0.5]])
})

test('on cancellation, rejects only after native code has stopped', async () => {
  const abortController = new AbortController()
  nativeModule.unzip.mockImplementation(() => new Promise((resolve, reject) => {
    nativeModule.cancel.mockImplementation(() => reject(createNativeError('ERR_CANCELLED', 'native code stopped')))
    abortController.abort()
  }))
  await expect(extract({ signal: abortController.signal })).rejects.toMatchObject({ code: 'CANCELLED', message: 'native code stopped' })
})

test.each([
  ['ERR_WRONG_PASSWORD', 'Wrong Password', 'WRONG_PASSWORD'],
  ['ERR_UNZIP', 'entry exceeds its declared size', 'SIZE_EXCEEDED'],
  ['ERR_UNZIP', 'failed to write extracted file', 'DISK_FULL'],
  ['ERR_UNZIP', 'write failed: ENOSPC (No space left on device)', 'DISK_FULL'],
  ['ERR_CORRUPT_ARCHIVE', 'invalid distance', 'ARCHIVE_FAILED']
])('maps %s "%s" to %s', async (nativeCode, message, code) => {
  nativeModule.unzip.mockRejectedValue(createNativeError(nativeCode, message))
  await expect(extract()).rejects.toMatchObject({ code })
})
