// Keeps the index up to date while the app is in the foreground.

import { eraseDeletedTokens } from './erase-deleted-tokens.js'
import { indexPendingFiles } from './index-pending-files.js'

// Leaves the JavaScript thread and the database idle between batches.
const BATCH_INTERVAL_MS = 50

/**
 * Calls onBatchIndexed after each batch. After onError it waits for the next change to the library,
 * such as a deletion that frees a full disk. Returns a function that stops it.
 */
export function startIndexer (library, { onBatchIndexed, onError }) {
  const { appState } = library.platform
  let abortController = new AbortController()
  let timerId = null
  let isRunning = false
  let hasWork = false

  async function runBatch () {
    hasWork = false
    try {
      await eraseDeletedTokens(library)
      if (await indexPendingFiles(library, { signal: abortController.signal }) > 0) {
        hasWork = true
        onBatchIndexed()
      }
    } catch (error) {
      onError(error)
    }
    isRunning = false
    if (hasWork) scheduleBatch()
  }

  function scheduleBatch () {
    hasWork = true
    if (isRunning || abortController.signal.aborted) return
    isRunning = true
    timerId = setTimeout(runBatch, BATCH_INTERVAL_MS)
  }

  function handleAppState (state) {
    if (state === 'background') abortController.abort()
    else if (abortController.signal.aborted) abortController = new AbortController()
    scheduleBatch()
  }

  const unsubscribers = [
    appState.subscribe(handleAppState),
    library.events.on('itemsChanged', scheduleBatch),
    library.events.on('searchIndexCleared', scheduleBatch)
  ]
  handleAppState(appState.getState())

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe()
    abortController.abort()
    clearTimeout(timerId)
  }
}
