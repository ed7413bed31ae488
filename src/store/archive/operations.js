// Compression as a job.

import { compressItems } from '#src/core/archive/compress-items.js'
import { runJob } from '#src/store/jobs.js'

/** Resolves with the new zip file. Rejects with CANCELLED when the user cancels. */
export function compressSelection ({ selection }) {
  return runJob({
    label: 'Compressing',
    isCancellable: true,
    run: ({ library, signal, onProgress }) => compressItems(library, { selection, signal, onProgress })
  })
}
