// Files through @dr.pogodin/react-native-fs, with the same behaviour on both systems.

import * as fs from '@dr.pogodin/react-native-fs'
import { fromByteArray, toByteArray } from 'base64-js'
import { Platform } from 'react-native'

import { AppError } from '#src/core/errors.js'

const APP_GROUP_ID = 'group.app.sheaf.files'
const VAULT_PATH_PATTERN = /\/(store|share)\/vault(\/|$)/

// Below this, a failed write is put down to a full disk: some calls report ENOENT whatever the cause.
const LOW_SPACE_BYTES = 1_000_000

// Base64 conversion runs on the JavaScript thread, where this many bytes take about 20 ms without a JIT.
const CHUNK_SIZE_BYTES = 192 * 1024

// A moved file keeps its protection class, so the class is set in both directions. Android ignores it.
function getProtection (path) {
  return { NSFileProtectionKey: VAULT_PATH_PATTERN.test(path) ? 'NSFileProtectionComplete' : 'NSFileProtectionCompleteUntilFirstUserAuthentication' }
}

async function runWrite (path, sizeBytes, write) {
  try {
    await write()
  } catch (error) {
    const isDiskFull = /ENOSPC|NSCocoaErrorDomain:640|NSPOSIXErrorDomain:28/.test(`${error.code} ${error.message}`) ||
      (await fs.getFSInfo()).freeSpace < sizeBytes + LOW_SPACE_BYTES
    throw isDiskFull ? new AppError('DISK_FULL', `no space left to write ${path}`, { cause: error }) : error
  }
}

// The library's code for a missing file differs by system and by call. `exists` cannot see a content:// URI.
async function runRead (path, read) {
  try {
    return await read()
  } catch (error) {
    const isMissing = path.startsWith('/') && !await fs.exists(path)
    throw isMissing ? new AppError('NOT_FOUND', `path ${path} does not exist`, { cause: error }) : error
  }
}

// Android would overwrite the destination, where iOS rejects.
async function transferFile (transfer, sourcePath, destinationPath) {
  if (await fs.exists(destinationPath)) throw new Error(`destinationPath ${destinationPath} already exists`)
  await runRead(sourcePath, () => runWrite(destinationPath, 0, () => transfer(sourcePath, destinationPath, getProtection(destinationPath))))
}

function toStat (entry) {
  return { sizeBytes: entry.isDirectory() ? 0 : Number(entry.size), modifiedAt: entry.mtime?.getTime() ?? 0, isDirectory: entry.isDirectory() }
}

async function statPath (path) {
  return toStat(await runRead(path, () => fs.stat(path)))
}

// A length of 0 reads to the end on iOS, and a read at the end rejects on Android.
async function getAvailableLength (path, { position, length }) {
  return Math.max(0, Math.min(length, (await statPath(path)).sizeBytes - position))
}

async function readBase64 (path, range) {
  const length = await getAvailableLength(path, range)
  return length > 0 ? runRead(path, () => fs.read(path, length, range.position, 'base64')) : ''
}

async function readBytes (path, range) {
  const bytes = new Uint8Array(await getAvailableLength(path, range))
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const length = Math.min(CHUNK_SIZE_BYTES, bytes.length - offset)
    const chunk = toByteArray(await runRead(path, () => fs.read(path, length, range.position + offset, 'base64')))
    if (chunk.length !== length) throw new Error(`readBytes: path ${path} returned ${chunk.length} of ${length} bytes`)
    bytes.set(chunk, offset)
  }
  return bytes
}

function writeBase64 (path, base64) {
  return runWrite(path, base64.length * 3 / 4, () => fs.writeFile(path, base64, { encoding: 'base64', ...getProtection(path) }))
}

function appendBase64 (path, base64) {
  return runWrite(path, base64.length * 3 / 4, () => fs.appendFile(path, base64, 'base64'))
}

async function writeBytes (path, bytes) {
  const encodeChunk = offset => fromByteArray(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES))
  await writeBase64(path, encodeChunk(0))
  for (let offset = CHUNK_SIZE_BYTES; offset < bytes.length; offset += CHUNK_SIZE_BYTES) await appendBase64(path, encodeChunk(offset))
}

export const fileSystem = {
  async getBaseDirectories () {
    const container = Platform.OS === 'ios' ? await fs.pathForGroup(APP_GROUP_ID) : fs.DocumentDirectoryPath
    return { storeDirectory: `${container}/store`, cacheDirectory: `${fs.CachesDirectoryPath}/sheaf` }
  },

  exists: fs.exists,
  stat: statPath,

  // iOS may report a child under /private/var when its parent was given as /var.
  async listDirectory (path) {
    const entries = await runRead(path, () => fs.readDir(path))
    return entries.map(entry => ({ name: entry.name, path: `${path}/${entry.name}`, ...toStat(entry) }))
  },

  makeDirectory (path, { isExcludedFromBackup } = {}) {
    const options = { ...getProtection(path), ...isExcludedFromBackup && { NSURLIsExcludedFromBackupKey: true } }
    return runWrite(path, 0, () => fs.mkdir(path, options))
  },

  readBase64,
  readBytes,
  writeBase64,
  writeBytes,

  /** `path` must exist: only a write sets the protection class. */
  appendBase64,

  /** On Android, `sourcePath` may be a content:// URI. */
  copyFile: (sourcePath, destinationPath) => transferFile(fs.copyFile, sourcePath, destinationPath),
  moveFile: (sourcePath, destinationPath) => transferFile(fs.moveFile, sourcePath, destinationPath),

  async remove (path) {
    if (await fs.exists(path)) await fs.unlink(path)
  },

  hashFile: path => runRead(path, () => fs.hash(path, 'sha256'))
}
