// Generates a file's thumbnail unless it is cached or has failed before, and records the outcome.

import { writeDerivedFile } from '#src/core/library/derived-files.js'
import { getFile } from '#src/core/library/get-items.js'
import { updateFileMetadata } from '#src/core/library/update-file-metadata.js'

import { renderThumbnail } from './render-thumbnail.js'

// These say nothing about the file's content, so a later request tries again.
const TRANSIENT_ERROR_CODES = ['DISK_FULL', 'NOT_FOUND', 'VAULT_LOCKED', 'CANCELLED']
// The native thumbnailer has no error code for a full disk.
const MIN_FREE_BYTES = 5_000_000

async function isTransientFailure (library, { file, error }) {
  // A vault move removes the source from under a decoder, which then reports a decoding error.
  const currentFile = await getFile(library, { fileId: file.id })
  return TRANSIENT_ERROR_CODES.includes(error.code) ||
    currentFile?.relativePath !== file.relativePath ||
    await library.platform.deviceInfo.getFreeBytes() < MIN_FREE_BYTES
}

async function generateThumbnail (library, { file, outputPath }) {
  const changes = { thumbnailState: 'ready' }
  const onMetadata = metadata => Object.assign(changes, Object.fromEntries(Object.entries(metadata).filter(([, value]) => value)))
  try {
    await writeDerivedFile(library, { file, outputPath, write: path => renderThumbnail(library, { file, outputPath: path, onMetadata }) })
  } catch (error) {
    if (await isTransientFailure(library, { file, error })) throw error
    changes.thumbnailState = 'failed'
  }
  await updateFileMetadata(library, { fileId: file.id, ...changes })
  return { ...file, ...changes }
}

// Resolves with the current file record, whose thumbnailState is 'ready' or 'failed'; null when the file is gone.
export async function ensureThumbnail (library, { fileId }) {
  const file = await getFile(library, { fileId })
  if (!file || file.thumbnailState === 'failed') return file
  const outputPath = library.paths.getThumbnailPath(file)
  // The system may purge the cache directory at any time.
  if (file.thumbnailState === 'ready' && await library.fileSystem.exists(outputPath)) return file
  return generateThumbnail(library, { file, outputPath })
}
