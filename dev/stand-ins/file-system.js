// An in-memory file system with the phone adapter's interface, and the stricter behaviour of the two systems.

import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js'
import { fromByteArray, toByteArray } from 'base64-js'

import { AppError } from '#src/core/errors.js'
import { getParentPath } from '#src/core/library/paths.js'

const BASE_DIRECTORIES = { storeDirectory: '/device/store', cacheDirectory: '/device/cache' }
const DEFAULT_FREE_BYTES = 41_200_000_000
const MAX_NAME_BYTES = 255

const createDirectoryNode = () => ({ childPaths: new Set(), modifiedAt: Date.now() })
const getName = path => path.slice(path.lastIndexOf('/') + 1)
const toStat = ({ bytes, modifiedAt }) => ({ sizeBytes: bytes?.length ?? 0, modifiedAt, isDirectory: !bytes })

export function createMemoryFileSystem () {
  const nodes = new Map([['', createDirectoryNode()]])
  let freeBytes = DEFAULT_FREE_BYTES

  function getNode (path) {
    if (!nodes.has(path)) throw new AppError('NOT_FOUND', `path ${path} does not exist`)
    return nodes.get(path)
  }

  function getBytes (path) {
    const { bytes } = getNode(path)
    if (!bytes) throw new Error(`path ${path} is a directory`)
    return bytes
  }

  function addNode (path, node) {
    if (nodes.has(path)) throw new Error(`path ${path} already exists`)
    if (new TextEncoder().encode(getName(path)).length > MAX_NAME_BYTES) throw new Error(`the name of ${path} exceeds ${MAX_NAME_BYTES} bytes`)
    getNode(getParentPath(path)).childPaths.add(path)
    nodes.set(path, node)
    freeBytes -= node.bytes?.length ?? 0
  }

  function removeNode (path) {
    const node = nodes.get(path)
    if (!node) return
    for (const childPath of node.childPaths ?? []) removeNode(childPath)
    nodes.get(getParentPath(path)).childPaths.delete(path)
    nodes.delete(path)
    freeBytes += node.bytes?.length ?? 0
  }

  // As on Android, a write that fills the disk leaves a partial file.
  function addFile (path, bytes) {
    const hasSpace = bytes.length <= freeBytes
    addNode(path, { bytes: hasSpace ? bytes : bytes.subarray(0, freeBytes), modifiedAt: Date.now() })
    if (!hasSpace) throw new AppError('DISK_FULL', `no space left for ${bytes.length} bytes at ${path}`)
  }

  function setBytes (path, bytes) {
    if (nodes.get(path)?.bytes) removeNode(path)
    addFile(path, bytes)
  }

  function addDirectories (path) {
    if (nodes.has(path)) return
    addDirectories(getParentPath(path))
    addNode(path, createDirectoryNode())
  }

  function readRange (path, { position, length }) {
    if (!(Number.isInteger(position) && Number.isInteger(length) && position >= 0 && length >= 0)) {
      throw new RangeError(`position ${position} and length ${length} must be non-negative integers`)
    }
    return new Uint8Array(getBytes(path).subarray(position, position + length))
  }

  addDirectories(BASE_DIRECTORIES.cacheDirectory)

  return {
    getBaseDirectories: async () => BASE_DIRECTORIES,
    exists: async path => nodes.has(path),
    stat: async path => toStat(getNode(path)),
    listDirectory: async path => [...getNode(path).childPaths].map(childPath => (
      { name: getName(childPath), path: childPath, ...toStat(nodes.get(childPath)) }
    )),
    makeDirectory: async path => addDirectories(path),
    readBytes: async (path, range) => readRange(path, range),
    readBase64: async (path, range) => fromByteArray(readRange(path, range)),
    writeBytes: async (path, bytes) => setBytes(path, bytes),
    writeBase64: async (path, base64) => setBytes(path, toByteArray(base64)),
    appendBase64: async (path, base64) => setBytes(path, concatBytes(getBytes(path), toByteArray(base64))),
    copyFile: async (sourcePath, destinationPath) => addFile(destinationPath, getBytes(sourcePath)),
    async moveFile (sourcePath, destinationPath) {
      addNode(destinationPath, { ...getNode(sourcePath), bytes: getBytes(sourcePath) })
      removeNode(sourcePath)
    },
    remove: async path => removeNode(path),
    hashFile: async path => bytesToHex(sha256(getBytes(path))),

    // For other stand-ins and tests only.
    getBytes,
    setBytes,
    listFilePaths: () => [...nodes].filter(([, node]) => node.bytes).map(([path]) => path),
    getFreeBytes: () => freeBytes,
    setFreeBytes (byteCount = DEFAULT_FREE_BYTES) { freeBytes = byteCount }
  }
}
