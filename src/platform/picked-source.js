// Turns what a system picker returns into a source for importFiles.

import { fileSystem } from './file-system.js'

/** A file:// URI is the picker's temporary copy, which is moved. A content:// URI is the original, which is copied. */
export function createPickedSource ({ uri, name, sizeBytes }) {
  // Android's providers may report neither a name nor a size.
  const source = { name: name ?? '', sizeBytes: sizeBytes ?? undefined }
  if (!uri.startsWith('file://')) return { ...source, writeTo: path => fileSystem.copyFile(uri, path) }

  // For a package, such as an .rtfd, iOS reports no name and a URI that ends with a slash.
  const temporaryPath = decodeURIComponent(uri.slice('file://'.length)).replace(/\/$/, '')
  return {
    ...source,
    name: name ?? temporaryPath.split('/').at(-1),
    writeTo: path => fileSystem.moveFile(temporaryPath, path),
    release: () => fileSystem.remove(temporaryPath)
  }
}
