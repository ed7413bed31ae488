// Compression and extraction as jobs.

import { compressItems } from '#src/core/archive/compress-items.js'
import { extractArchive } from '#src/core/archive/extract-archive.js'
import { runJob } from '#src/store/jobs.js'

/** Resolves with { id, name } of the new zip file. Rejects with CANCELLED when the user cancels. */
export function compressSelection ({ selection }) {
  return runJob({
    label: 'Compressing',
    isCancellable: true,
    run: ({ library, signal, onProgress }) => compressItems(library, {
      selection,
      signal,
      onStagingProgress: progress => onProgress(progress, 'Preparing'),
      onProgress
    })
  })
}

/** Takes the options of extractArchive. With `jobId`, the archive sheet can show this job's progress. */
export function extractArchiveFile ({ jobId, ...options }) {
  return runJob({
    id: jobId,
    label: 'Extracting',
    isCancellable: true,
    run: ({ library, signal, onProgress }) => extractArchive(library, {
      ...options,
      signal,
      onProgress,
      onImportProgress: progress => onProgress(progress, 'Saving')
    })
  })
}
