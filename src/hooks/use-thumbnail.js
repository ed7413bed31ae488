// A file's thumbnail, generated while the calling component is mounted.
// Returns { path, onError, width, height, durationMs }; path is null until there is a thumbnail.

import { useEffect, useEffectEvent, useState } from 'react'

import { hasThumbnailSource } from '#src/core/thumbnails/render-thumbnail.js'
import { getThumbnailKey, getThumbnailStatus, requestThumbnail } from '#src/core/thumbnails/thumbnail-requests.js'

import { useLibrary } from './use-library.js'

const INITIAL_STATE = { result: null, loadErrorCount: 0 }

export function useThumbnail (file) {
  const library = useLibrary()
  const key = getThumbnailKey(file)
  const [state, setState] = useState({ ...INITIAL_STATE, key })
  // A recycled row receives another file.
  if (state.key !== key) setState({ ...INITIAL_STATE, key })

  const { thumbnailState, width, height, durationMs } = state.result ?? getThumbnailStatus(file)
  // A ready thumbnail is displayed unchecked. One load error means that it was purged; a second, that it is unreadable.
  const isPurged = state.loadErrorCount === 1 && !state.result
  const isNeeded = hasThumbnailSource(file) && (thumbnailState === 'pending' || isPurged)
  const isAvailable = thumbnailState === 'ready' && !isPurged && state.loadErrorCount < 2

  const startRequest = useEffectEvent(() => {
    const handleOutcome = ({ value }) => setState(current => value && current.key === key ? { ...current, result: value } : current)
    return requestThumbnail(library, { file, listener: handleOutcome })
  })
  useEffect(() => isNeeded ? startRequest() : undefined, [key, isNeeded])

  return {
    path: isAvailable ? library.paths.getThumbnailPath(file) : null,
    onError: () => setState(current => ({ ...current, result: null, loadErrorCount: current.loadErrorCount + 1 })),
    width: file.width ?? width,
    height: file.height ?? height,
    durationMs: file.durationMs ?? durationMs
  }
}
