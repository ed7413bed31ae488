// The result of an asynchronous task in component state, for data too large for the query cache, which freezes and scans it.

import { useEffect, useEffectEvent, useState } from 'react'

import { serializeError } from '#src/core/errors.js'

/**
 * Calls runTask(request, signal) whenever `request` changes identity, and not while it is null. Returns { request, data }
 * or { request, error } of the last task that settled before it was superseded, and { request: null } until then.
 */
export function useAsyncResult (request, runTask) {
  const [result, setResult] = useState({ request: null })
  const startTask = useEffectEvent(runTask)

  useEffect(() => {
    if (request === null) return
    const abortController = new AbortController()
    startTask(request, abortController.signal)
      .then(data => ({ data }), error => ({ error: serializeError(error) }))
      .then(outcome => { if (!abortController.signal.aborted) setResult({ request, ...outcome }) })
    return () => abortController.abort()
  }, [request])

  return result
}
