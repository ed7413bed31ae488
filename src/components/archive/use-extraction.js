// Runs an extraction from the archive sheet: the free-space check, the password prompt, the job and its report.

import { useEffect, useRef, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useReportOperation } from '#src/components/file/actions/use-report-operation.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { assertSpaceToExtract } from '#src/core/archive/extract-archive.js'
import { getUserMessage } from '#src/core/errors.js'
import { useLibrary } from '#src/hooks/use-library.js'
import { extractArchiveFile } from '#src/store/archive/operations.js'
import { cancelJob, inlineJobAttached, inlineJobDetached, selectJob } from '#src/store/jobs.js'
import { showErrorToast } from '#src/store/toasts.js'

function getSuccessMessage (directory, { skippedPhrases }) {
  return `Extracted to ${directory.name}${skippedPhrases.length > 0 ? `. Skipped ${skippedPhrases.join(' and ')}.` : ''}`
}

export function useExtraction ({ file, archive, onComplete }) {
  const dispatch = useDispatch()
  const library = useLibrary()
  const { promptText } = useOverlays()
  const reportOperation = useReportOperation()
  const jobId = `extract-${file.id}`
  const job = useSelector(state => selectJob(state, jobId))
  const [errorMessage, setErrorMessage] = useState(null)

  // The job goes on when the sheet is closed. The shell then shows its progress, and toasts its result.
  const isMountedRef = useRef(false)
  useEffect(() => {
    isMountedRef.current = true
    dispatch(inlineJobAttached(jobId))
    return () => {
      isMountedRef.current = false
      dispatch(inlineJobDetached(jobId))
    }
  }, [dispatch, jobId])

  const startJob = options => dispatch(extractArchiveFile({ jobId, file, archive, ...options }))

  // Resolves with null when the user gives up.
  async function startJobWithPassword (options, passwordError) {
    const password = await promptText({ title: 'Password required', label: 'Password', confirmLabel: 'Extract', isSecure: true, error: passwordError })
    if (password === undefined) return null
    if (password === '') return startJobWithPassword(options, 'Enter the password.')
    try {
      return await startJob({ ...options, password })
    } catch (error) {
      if (error.code !== 'WRONG_PASSWORD' || !isMountedRef.current) throw error
      return startJobWithPassword(options, getUserMessage(error))
    }
  }

  async function extractTo (targetDirectoryId) {
    setErrorMessage(null)
    try {
      await assertSpaceToExtract(library, { archive })
      const result = await (archive.isEncrypted ? startJobWithPassword : startJob)({ targetDirectoryId })
      if (!result) return
      if (isMountedRef.current) onComplete()
      reportOperation(result, { pastParticiple: 'extracted', isVault: file.isVault, getSuccessMessage: ({ directory }) => getSuccessMessage(directory, archive) })
    } catch (error) {
      if (error.code === 'CANCELLED') return
      if (isMountedRef.current) setErrorMessage(getUserMessage(error))
      else dispatch(showErrorToast(error))
    }
  }

  return { job, errorMessage, extractTo, cancel: () => dispatch(cancelJob(jobId)) }
}
