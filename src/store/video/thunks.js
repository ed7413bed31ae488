// Loads a subtitle file for a video. Each thunk resolves with the linked file, or with null after showing why not.

import { getUserMessage } from '#src/core/errors.js'
import { deleteItems } from '#src/core/library/delete-items.js'
import { getFile } from '#src/core/library/get-items.js'
import { importFromFiles } from '#src/store/library/operations.js'
import { showErrorToast, showToast } from '#src/store/toasts.js'

import { videoApi } from './endpoints.js'

export const showSubtitleFailure = (file, error) => showToast({ message: `Can’t read ${file.name}. ${getUserMessage(error)}`, tone: 'error' })

export function loadLibrarySubtitle ({ videoFile, subtitleFile }) {
  return async dispatch => {
    const { error } = await dispatch(videoApi.endpoints.linkSubtitle.initiate({ videoFile, subtitleFile }, { track: false }))
    if (error) dispatch(showSubtitleFailure(subtitleFile, error))
    return error ? null : subtitleFile
  }
}

// The picked file is imported beside the video, and removed again when it is not a subtitle file.
export function loadPickedSubtitle ({ videoFile }) {
  return async (dispatch, getState, { library }) => {
    try {
      const { fileIds, failures } = await dispatch(importFromFiles({ targetDirectoryId: videoFile.directoryId, allowsMultiple: false }))
      if (failures.length > 0) dispatch(showToast({ message: failures[0].message, tone: 'error' }))
      if (fileIds.length === 0) return null
      const subtitleFile = await dispatch(loadLibrarySubtitle({ videoFile, subtitleFile: await getFile(library, { fileId: fileIds[0] }) }))
      if (!subtitleFile) await deleteItems(library, { selection: { fileIds, directoryIds: [] } })
      return subtitleFile
    } catch (error) {
      dispatch(showErrorToast(error))
      return null
    }
  }
}
