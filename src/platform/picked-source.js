// Turns what a system picker returns into a source for importFiles.

import { fileSystem } from './file-system.js'

/** A file:// URI is the picker's temporary copy, which is moved. A content:// URI is the original, which is copied. */
export function createPickedSource ({ uri, name, sizeBytes }) {
  // Android's providers may report neither a name nor a size.
  const source = { name: name ?? '', sizeBytes: sizeBytes ?? undefined }
  if (!uri.startsWith('file://')) return { ...source, writeTo: path => fileSystem.copyFile(uri, path) }

  const temporaryPath = decodeURIComponent(uri.slice('file://'.length))
  return { ...source, writeTo: path => fileSystem.moveFile(temporaryPath, path), release: () => fileSystem.remove(temporaryPath) }
}
