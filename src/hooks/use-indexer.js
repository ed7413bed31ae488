// Runs the search indexer for as long as the calling component is mounted.

import { useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { getUserMessage } from '#src/core/errors.js'
import { startIndexer } from '#src/core/search/start-indexer.js'
import { invalidateSearchIndex } from '#src/store/search/endpoints.js'
import { showToast } from '#src/store/toasts.js'

import { useLibrary } from './use-library.js'

export function useIndexer () {
  const library = useLibrary()
  const dispatch = useDispatch()

  useEffect(() => startIndexer(library, {
    onBatchIndexed: () => dispatch(invalidateSearchIndex()),
    onError: error => dispatch(showToast({ message: `Indexing is paused. ${getUserMessage(error)}`, tone: 'error' }))
  }), [library, dispatch])
}
