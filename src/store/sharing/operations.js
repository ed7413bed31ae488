// Hands files to other apps. The job covers the staging only, so no progress shows behind the system sheet.

import { stageSharedFiles } from '#src/core/sharing/stage-shared-files.js'
import { runJob } from '#src/store/jobs.js'

function stageFiles (fileIds) {
  return runJob({
    label: 'Preparing',
    isCancellable: true,
    run: ({ library, signal, onProgress }) => stageSharedFiles(library, { fileIds, signal, onProgress })
  })
}

export function shareFiles ({ fileIds }) {
  return async (dispatch, getState, { library }) => {
    const paths = await dispatch(stageFiles(fileIds))
    await library.platform.shareSheet.shareFiles({ paths })
  }
}

export function openFileInOtherApp ({ file }) {
  return async (dispatch, getState, { library }) => {
    const [path] = await dispatch(stageFiles([file.id]))
    await library.platform.shareSheet.openInOtherApp({ path, mimeType: file.mimeType })
  }
}
