// Rebuilds the search index, and reports the indexer's progress.

import { useDispatch } from 'react-redux'

import { useGetIndexStatusQuery, useRebuildSearchIndexMutation } from '#src/store/search/endpoints.js'
import { showErrorToast, showToast } from '#src/store/toasts.js'

const INITIAL_STATUS = { pendingCount: 0, fileCount: 0, progress: 0 }

export function useRebuildSearchIndex () {
  const dispatch = useDispatch()
  const { data: status = INITIAL_STATUS } = useGetIndexStatusQuery()
  const [clearIndex, { isLoading: isClearing }] = useRebuildSearchIndexMutation()

  async function rebuildSearchIndex () {
    const { error } = await clearIndex()
    // A small library is indexed again before its progress is seen.
    dispatch(error ? showErrorToast(error) : showToast({ message: 'Rebuilding the search index.' }))
  }

  return { ...status, progress: isClearing ? 0 : status.progress, isIndexing: isClearing || status.pendingCount > 0, rebuildSearchIndex }
}
