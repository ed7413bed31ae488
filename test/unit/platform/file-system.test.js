import { randomBytes } from 'node:crypto'
import * as fs from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'

import { fileSystem } from '#src/platform/file-system.js'

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/files',
  ...Object.fromEntries(
    ['appendFile', 'copyFile', 'exists', 'getFSInfo', 'hash', 'mkdir', 'moveFile', 'pathForGroup', 'read', 'readDir', 'stat', 'unlink', 'writeFile'].map(name => [name, jest.fn()])
  )
}))

const createNativeError = (code, message) => Object.assign(new Error(message), { code })

beforeEach(() => {
  jest.resetAllMocks()
  fs.getFSInfo.mockResolvedValue({ freeSpace: 1e10 })
  fs.pathForGroup.mockResolvedValue('/group')
  fs.stat.mockResolvedValue({ size: 10, mtime: new Date(5), isDirectory: () => false })
  fs.read.mockResolvedValue('AQI=')
})
afterEach(() => jest.restoreAllMocks())

test.each([['ios', '/group/store'], ['android', '/files/store']])('the store on %s is %s', async (os, storeDirectory) => {
  jest.replaceProperty(Platform, 'OS', os)
  expect(await fileSystem.getBaseDirectories()).toMatchObject({ storeDirectory })
})

test('a read is cut at the end of the file', async () => {
  expect(await fileSystem.readBytes('/a', { position: 8, length: 100 })).toEqual(new Uint8Array([1, 2]))
  expect(fs.read).toHaveBeenCalledWith('/a', 2, 8, 'base64')
})

test.each([['of length 0', { position: 0, length: 0 }], ['at the end', { position: 10, length: 4 }]])('a read %s does not reach the library', async (title, range) => {
  expect(await fileSystem.readBytes('/a', range)).toHaveLength(0)
  expect(fs.read).not.toHaveBeenCalled()
})

describe('a large range', () => {
  const content = randomBytes(1_000_000)
  const MAX_CHUNK_BASE64_LENGTH = 256 * 1024

  beforeEach(() => {
    fs.stat.mockResolvedValue({ size: content.length, isDirectory: () => false })
    fs.read.mockImplementation(async (path, length, position) => content.toString('base64', position, position + length))
  })

  const getWrittenChunks = () => [...fs.writeFile.mock.calls, ...fs.appendFile.mock.calls].map(([, base64]) => base64)

  test('is read whole', async () => {
    const bytes = await fileSystem.readBytes('/a', { position: 7, length: 900_000 })
    expect(content.subarray(7, 900_007).equals(bytes)).toBe(true)
  })

  test('is read in bounded chunks', async () => {
    await fileSystem.readBytes('/a', { position: 0, length: content.length })
    expect(Math.max(...fs.read.mock.calls.map(([, length]) => length * 4 / 3))).toBeLessThanOrEqual(MAX_CHUNK_BASE64_LENGTH)
  })

  test('is rejected when the file shrinks during the read', async () => {
    fs.read.mockResolvedValue('')
    await expect(fileSystem.readBytes('/a', { position: 0, length: 10 })).rejects.toThrow('returned 0 of 10 bytes')
  })

  test('is written whole', async () => {
    await fileSystem.writeBytes('/a', content)
    expect(Buffer.concat(getWrittenChunks().map(base64 => Buffer.from(base64, 'base64'))).equals(content)).toBe(true)
  })

  test('is written in bounded chunks', async () => {
    await fileSystem.writeBytes('/a', content)
    expect(Math.max(...getWrittenChunks().map(base64 => base64.length))).toBeLessThanOrEqual(MAX_CHUNK_BASE64_LENGTH)
  })

  test('is DISK_FULL when a later chunk finds no space on iOS', async () => {
    fs.appendFile.mockRejectedValue(createNativeError('RNFS:0', 'The operation couldn’t be completed.'))
    fs.getFSInfo.mockResolvedValue({ freeSpace: 0 })
    await expect(fileSystem.writeBytes('/a', content)).rejects.toMatchObject({ code: 'DISK_FULL' })
  })
})

test('writing no bytes creates an empty file', async () => {
  await fileSystem.writeBytes('/a', new Uint8Array())
  expect(fs.writeFile).toHaveBeenCalledWith('/a', '', expect.objectContaining({ encoding: 'base64' }))
})

test.each([
  ['/group/store/vault/1.jpg', 'NSFileProtectionComplete'],
  ['/caches/sheaf/share/vault/1/a.jpg', 'NSFileProtectionComplete'],
  ['/group/store/files/1.jpg', 'NSFileProtectionCompleteUntilFirstUserAuthentication']
])('a move to %s sets %s', async (path, protection) => {
  await fileSystem.moveFile('/source', path)
  expect(fs.moveFile).toHaveBeenCalledWith('/source', path, { NSFileProtectionKey: protection })
})

test('a move never overwrites', async () => {
  fs.exists.mockResolvedValue(true)
  await expect(fileSystem.moveFile('/a', '/b')).rejects.toThrow('already exists')
})

test.each([
  ['iOS', createNativeError('NSCocoaErrorDomain:640', 'The file couldn’t be saved.')],
  ['Android', createNativeError('RNFS', 'write failed: ENOSPC (No space left on device)')]
])('a full disk during a copy on %s is DISK_FULL', async (system, error) => {
  fs.exists.mockImplementation(async path => path === '/a')
  fs.copyFile.mockRejectedValue(error)
  await expect(fileSystem.copyFile('/a', '/b')).rejects.toMatchObject({ code: 'DISK_FULL' })
})

test('ENOENT from a write on a full disk is DISK_FULL', async () => {
  fs.writeFile.mockRejectedValue(createNativeError('ENOENT', 'ENOENT: no such file or directory'))
  fs.getFSInfo.mockResolvedValue({ freeSpace: 0 })
  await expect(fileSystem.writeBytes('/a', new Uint8Array(1))).rejects.toMatchObject({ code: 'DISK_FULL' })
})

test.each([
  ['stat', 'stat'],
  ['listDirectory', 'readDir'],
  ['hashFile', 'hash'],
  ['copyFile', 'copyFile'],
  ['moveFile', 'moveFile']
])('%s of a missing path is NOT_FOUND', async (methodName, libraryFunctionName) => {
  fs[libraryFunctionName].mockRejectedValue(createNativeError('NSCocoaErrorDomain:260', 'There is no such file.'))
  await expect(fileSystem[methodName]('/a', '/b')).rejects.toMatchObject({ code: 'NOT_FOUND' })
})

test('a full disk during a copy from a content URI is DISK_FULL', async () => {
  fs.copyFile.mockRejectedValue(createNativeError('RNFS', 'write failed: ENOSPC (No space left on device)'))
  await expect(fileSystem.copyFile('content://documents/1', '/b')).rejects.toMatchObject({ code: 'DISK_FULL' })
})

test('removing a missing path succeeds', async () => {
  fs.unlink.mockRejectedValue(createNativeError('ENOENT', 'ENOENT'))
  await expect(fileSystem.remove('/a')).resolves.toBeUndefined()
})

test('a listed child keeps the prefix of its directory', async () => {
  fs.readDir.mockResolvedValue([{ name: 'a', path: '/private/var/store/a', size: 1, mtime: null, isDirectory: () => false }])
  expect(await fileSystem.listDirectory('/var/store')).toMatchObject([{ path: '/var/store/a' }])
})
