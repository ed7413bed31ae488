// The thumbnail cache for Settings. Returns { sizeBytes, clearCache }; sizeBytes is undefined until it is measured.
// Measuring lists every cached file, which is too slow for an endpoint.

import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { clearThumbnailCache, getThumbnailCacheSize } from '#src/core/thumbnails/thumbnail-cache.js'
import { showErrorToast } from '#src/store/toasts.js'

import { useLibrary } from './use-library.js'

export function useThumbnailCache () {
  const dispatch = useDispatch()
  const library = useLibrary()
  const [sizeBytes, setSizeBytes] = useState()

  useEffect(() => {
    getThumbnailCacheSize(library).then(setSizeBytes, error => dispatch(showErrorToast(error)))
  }, [dispatch, library])

  async function clearCache () {
    await clearThumbnailCache(library)
    setSizeBytes(0)
  }

  return { sizeBytes, clearCache }
}
