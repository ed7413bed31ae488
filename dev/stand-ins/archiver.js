// Stand-in for the patched zip library, over zip.js. Like the library, it leaves its partial output behind when it fails.

import { configure, ERR_INVALID_PASSWORD, ERR_INVALID_UNCOMPRESSED_SIZE, Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js'

import { AppError, throwIfCancelled } from '#src/core/errors.js'

configure({ useWebWorkers: false })

const DEFLATE64_METHOD = 9
const ERROR_CODES = { [ERR_INVALID_PASSWORD]: 'WRONG_PASSWORD', [ERR_INVALID_UNCOMPRESSED_SIZE]: 'SIZE_EXCEEDED' }

async function readEntry (entry, password) {
  if (entry.compressionMethod === DEFLATE64_METHOD) throw new AppError('ARCHIVE_FAILED', 'unknown compression method')
  try {
    return await entry.getData(new Uint8ArrayWriter(), { password, checkSignature: true })
  } catch (error) {
    throw new AppError(ERROR_CODES[error.message] ?? 'ARCHIVE_FAILED', error.message, { cause: error })
  }
}

export function createMemoryArchiver ({ fileSystem }) {
  async function listTree (directory) {
    const children = await fileSystem.listDirectory(directory)
    const descendants = await Promise.all(children.filter(child => child.isDirectory).map(child => listTree(child.path)))
    return [...children, ...descendants.flat()]
  }

  return {
    async compress ({ inputDirectory, archivePath, signal, onProgress }) {
      const writer = new ZipWriter(new Uint8ArrayWriter())
      const entries = await listTree(inputDirectory)
      for (const [index, { path, isDirectory }] of entries.entries()) {
        throwIfCancelled(signal)
        const reader = isDirectory ? undefined : new Uint8ArrayReader(fileSystem.getBytes(path))
        await writer.add(path.slice(inputDirectory.length + 1), reader, { directory: isDirectory })
        onProgress((index + 1) / entries.length)
      }
      await fileSystem.writeBytes(archivePath, await writer.close())
    },

    async extract ({ archivePath, entryIndexes, outputDirectory, password, signal, onProgress }) {
      if (entryIndexes.length === 0) throw new AppError('ARCHIVE_FAILED', 'entries must be a non-empty array')
      const reader = new ZipReader(new Uint8ArrayReader(fileSystem.getBytes(archivePath)), { filenameValidation: 'tolerant' })
      const entries = await reader.getEntries()
      const totalBytes = entryIndexes.reduce((sum, index) => sum + entries[index].uncompressedSize, 0)
      let writtenBytes = 0
      for (const index of entryIndexes) {
        // The library works on another thread, so the interface can draw and take a tap between entries.
        await new Promise(resolve => setTimeout(resolve))
        throwIfCancelled(signal)
        await fileSystem.writeBytes(`${outputDirectory}/${index}`, await readEntry(entries[index], password))
        writtenBytes += entries[index].uncompressedSize
        onProgress(writtenBytes / Math.max(totalBytes, 1))
      }
    }
  }
}
