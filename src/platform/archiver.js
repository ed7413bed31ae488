// Zip files through react-native-zip-archive. With the patch in patches/, it selects entries by their index
// in the central directory, writes each to a file named by that index, and stops at an entry's declared size.

import { cancel, subscribe, unzip, unzipWithPassword, zip } from 'react-native-zip-archive'

import { AppError, throwIfCancelled } from '#src/core/errors.js'
import { createMutex } from '#src/core/utilities/create-mutex.js'

// The library has one cancel flag and one progress event for all calls.
const runExclusive = createMutex()

function getErrorCode ({ code, message }) {
  if (code === 'ERR_CANCELLED') return 'CANCELLED'
  if (code === 'ERR_WRONG_PASSWORD') return 'WRONG_PASSWORD'
  if (message.includes('exceeds its declared size')) return 'SIZE_EXCEEDED'
  return /ENOSPC|failed to write extracted file/.test(message) ? 'DISK_FULL' : 'ARCHIVE_FAILED'
}

// The library's own `signal` option rejects while native code is still writing, so it is not used.
function runCall ({ signal, onProgress }, call) {
  return runExclusive(async () => {
    throwIfCancelled(signal)
    const subscription = subscribe(({ progress }) => onProgress(progress))
    signal?.addEventListener('abort', cancel)
    try {
      await call()
    } catch (error) {
      throw new AppError(getErrorCode(error), error.message, { cause: error })
    } finally {
      signal?.removeEventListener('abort', cancel)
      subscription.remove()
    }
  })
}

export const archiver = {
  /** Writes the contents of `inputDirectory` to a new archive. onProgress receives a fraction. */
  compress: ({ inputDirectory, archivePath, ...options }) => runCall(options, () => zip([inputDirectory], archivePath)),

  extract ({ archivePath, entryIndexes, outputDirectory, password, ...options }) {
    const entries = entryIndexes.map(String)
    return runCall(options, () => (
      password ? unzipWithPassword(archivePath, outputDirectory, password, entries) : unzip(archivePath, outputDirectory, entries)
    ))
  }
}
