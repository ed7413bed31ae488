// Returns reportOperation(promise, options), which tells the user how an operation ended and never rejects.

import { useDispatch } from 'react-redux'

import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { formatCount } from '#src/core/formats/format-values.js'
import { useLibrary } from '#src/hooks/use-library.js'
import { showErrorToast, showToast } from '#src/store/toasts.js'

import { FailuresDialog } from './failures-dialog.js'

export function useReportOperation () {
  const dispatch = useDispatch()
  const library = useLibrary()
  const { present } = useOverlays()

  function reportResult (result, { pastParticiple, getSuccessMessage, isVault }) {
    const failures = result?.failures ?? []
    // The vault may have locked while the job ran. No name from it is shown then.
    const canShowNames = !isVault || library.isVaultUnlocked

    if (failures.length > 0) {
      const title = `${formatCount(failures.length, 'item')} couldn’t be ${pastParticiple}`
      if (canShowNames) present(({ isOpen, close }) => <FailuresDialog isOpen={isOpen} onClose={close} title={title} failures={failures} />)
      else dispatch(showToast({ message: `${title}. ${failures[0].message}`, tone: 'error' }))
    } else if (getSuccessMessage && canShowNames && !result?.isCancelled) {
      dispatch(showToast({ message: getSuccessMessage(result) }))
    }
  }

  return async function reportOperation (operation, options = {}) {
    try {
      reportResult(await operation, options)
    } catch (error) {
      if (error.code !== 'CANCELLED') dispatch(showErrorToast(error))
    }
  }
}
