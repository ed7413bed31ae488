// Loads the selected subtitle file, and decides whether the app or the engine draws it.

import { useEffect, useEffectEvent, useMemo } from 'react'
import { useDispatch } from 'react-redux'

import { isDrawnByEngine, writeEngineScript } from '#src/core/subtitles/engine-script.js'
import { loadSubtitles } from '#src/core/subtitles/load-subtitles.js'
import { useAsyncResult } from '#src/hooks/use-async-result.js'
import { useDebouncedValue } from '#src/hooks/use-debounced-value.js'
import { useLibrary } from '#src/hooks/use-library.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { showSubtitleFailure } from '#src/store/video/thunks.js'

// Each adjusted copy adds a track to the engine, so one is written only when the user stops tapping.
const ADJUSTMENT_DEBOUNCE_MS = 400

function useLoadedSubtitles (subtitle) {
  const library = useLibrary()
  // A new record of the same file must not load it again.
  const loadKey = subtitle ? `${subtitle.file.id}:${subtitle.encoding}` : null
  const result = useAsyncResult(loadKey, () => loadSubtitles(library, subtitle))
  const { data: content = null, error = null } = result.request === loadKey ? result : {}
  return { content, error }
}

// The previous copy of the same content stays selected until the next one is written.
function useEngineScript ({ subtitle, content, textScale }) {
  const library = useLibrary()
  const delayMs = subtitle?.delayMs
  const request = useMemo(() => content && { content, delayMs, textScale }, [content, delayMs, textScale])
  const debouncedRequest = useDebouncedValue(request, ADJUSTMENT_DEBOUNCE_MS)
  const result = useAsyncResult(
    debouncedRequest?.content === content ? debouncedRequest : request,
    activeRequest => writeEngineScript(library, { file: subtitle.file, ...activeRequest })
  )
  const { data: scriptPath = null, error } = result.request?.content === content ? result : {}
  return { scriptPath, hasFailed: Boolean(error) }
}

// `subtitle` is an entry of listSubtitles, or null.
export function useSubtitleContent ({ subtitle, textScale }) {
  const dispatch = useDispatch()
  const { deviceInfo } = usePlatform()
  const { content, error } = useLoadedSubtitles(subtitle)
  const isForEngine = content !== null && isDrawnByEngine(content, deviceInfo.os)
  const { scriptPath, hasFailed } = useEngineScript({ subtitle, content: isForEngine ? content : null, textScale })

  const showFailure = useEffectEvent(() => dispatch(showSubtitleFailure(subtitle.file, error)))
  useEffect(() => {
    if (error) showFailure()
  }, [error])

  return {
    cueIndex: content?.cueIndex ?? null,
    transcriptLines: content?.transcriptLines ?? null,
    scriptPath,
    // When the copy cannot be written, the app draws the dialogue without its styling.
    isDrawnByApp: content !== null && (!isForEngine || hasFailed),
    detectedEncoding: content?.encoding ?? null,
    isLoading: subtitle !== null && !content && !error,
    error
  }
}
