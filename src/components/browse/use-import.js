// Runs the system pickers and reports the outcome, including denied access to photos.

import { useDispatch } from 'react-redux'

import { useReportOperation } from '#src/components/file/actions/use-report-operation.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { formatCount } from '#src/core/formats/format-values.js'
import { ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { importFromFiles, importFromPhotos } from '#src/store/library/operations.js'

export function useImport ({ directoryId, isVault }) {
  const dispatch = useDispatch()
  const { deviceInfo } = usePlatform()
  const { confirm } = useOverlays()
  const reportOperation = useReportOperation()

  function getSuccessMessage ({ fileIds }) {
    return `${formatCount(fileIds.length, 'file')} imported${directoryId === ROOT_DIRECTORY_ID ? ' to Inbox' : ''}`
  }

  async function explainDeniedPermission (error) {
    if (error.code !== 'PERMISSION_DENIED') throw error
    const shouldOpenSettings = await confirm({
      title: 'Sheaf can’t see your photos',
      message: 'Allow access to Photos in Settings to import them. Sheaf copies only the ones you pick, and they stay on this device.',
      cancelLabel: 'Not now',
      confirmLabel: 'Open Settings'
    })
    if (shouldOpenSettings) await deviceInfo.openSettings()
    return { isCancelled: true }
  }

  const reportImport = operation => reportOperation(operation, { pastParticiple: 'imported', isVault, getSuccessMessage })

  return {
    importFiles: () => reportImport(dispatch(importFromFiles({ targetDirectoryId: directoryId }))),
    importPhotos: () => reportImport(dispatch(importFromPhotos({ targetDirectoryId: directoryId })).catch(explainDeniedPermission))
  }
}
