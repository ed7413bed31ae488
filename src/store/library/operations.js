// File operations as jobs. Each thunk resolves with the core function's result, whose `failures`
// the caller shows, and rejects when the whole operation fails.

import { copyItems } from '#src/core/library/copy-items.js'
import { deleteItems } from '#src/core/library/delete-items.js'
import { importFiles } from '#src/core/library/import-files.js'
import { moveItems } from '#src/core/library/move-items.js'
import { runJob } from '#src/store/jobs.js'

function importFromPicker ({ pickSources, importedFrom, targetDirectoryId }) {
  return async (dispatch, getState, { library }) => {
    const sources = await pickSources(library.platform)
    if (sources.length === 0) return { fileIds: [], failures: [], isCancelled: true }
    try {
      return await dispatch(runJob({
        label: 'Importing',
        isCancellable: true,
        run: ({ signal, onProgress }) => importFiles(library, { sources, targetDirectoryId, importedFrom, signal, onProgress })
      }))
    } finally {
      // A picker's temporary copy is still there if its import failed or was cancelled.
      for (const source of sources) await source.release?.()
    }
  }
}

export function importFromFiles ({ targetDirectoryId, allowsMultiple = true }) {
  const pickSources = ({ documentPicker }) => documentPicker.pickFiles({ allowsMultiple })
  return importFromPicker({ pickSources, importedFrom: 'picker', targetDirectoryId })
}

/** Rejects with PERMISSION_DENIED when the user has denied access to the photo library. */
export function importFromPhotos ({ targetDirectoryId }) {
  return importFromPicker({ pickSources: ({ photoPicker }) => photoPicker.pickPhotos(), importedFrom: 'photos', targetDirectoryId })
}

export function moveSelection ({ selection, targetDirectoryId }) {
  return runJob({ label: 'Moving', run: ({ library, onProgress }) => moveItems(library, { selection, targetDirectoryId, onProgress }) })
}

export function copySelection ({ selection, targetDirectoryId }) {
  return runJob({
    label: 'Copying',
    isCancellable: true,
    run: ({ library, signal, onProgress }) => copyItems(library, { selection, targetDirectoryId, signal, onProgress })
  })
}

export function deleteSelection ({ selection }) {
  return runJob({ label: 'Deleting', run: ({ library, onProgress }) => deleteItems(library, { selection, onProgress }) })
}
