// Scans for duplicates while the calling page is focused, and again after the library changes.

import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { serializeError } from '#src/core/errors.js'
import { scanDuplicates } from '#src/core/storage/scan-duplicates.js'
import { invalidateDuplicates } from '#src/store/storage/endpoints.js'

import { useLibrary } from './use-library.js'
import { usePage } from './use-page.js'

const PROGRESS_INTERVAL_MS = 150

/** Returns { isScanning, progress?, unreadableCount?, error?, retry }. */
export function useDuplicateScan () {
  const library = useLibrary()
  const dispatch = useDispatch()
  const { isFocused } = usePage()
  const [scan, setScan] = useState({ isScanning: true })
  const [attemptCount, setAttemptCount] = useState(0)

  useEffect(() => {
    if (!isFocused) return
    const abortController = new AbortController()
    let isRunning = false
    let isStale = false
    let lastProgressAt = 0

    function onProgress (progress) {
      if (progress.completedCount > 0 && Math.abs(Date.now() - lastProgressAt) < PROGRESS_INTERVAL_MS) return
      lastProgressAt = Date.now()
      setScan({ isScanning: true, progress })
    }

    async function requestScan () {
      isStale = true
      if (isRunning) return
      isRunning = true
      while (isStale && !abortController.signal.aborted) {
        isStale = false
        const result = await scanDuplicates(library, { signal: abortController.signal, onProgress })
          .catch(error => ({ error: serializeError(error) }))
        dispatch(invalidateDuplicates())
        if (!abortController.signal.aborted) setScan({ isScanning: false, ...result })
      }
      isRunning = false
    }

    requestScan()
    const unsubscribe = library.events.on('itemsChanged', requestScan)
    return () => {
      unsubscribe()
      abortController.abort()
    }
  }, [library, dispatch, isFocused, attemptCount])

  return { ...scan, retry: () => setAttemptCount(count => count + 1) }
}
