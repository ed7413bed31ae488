// Loads the selected subtitle file, and decides whether the app or the engine draws it.

import { skipToken } from '@reduxjs/toolkit/query'
import { useEffect, useEffectEvent, useMemo } from 'react'
import { useDispatch } from 'react-redux'

import { createCueIndex } from '#src/core/subtitles/cue-index.js'
import { isDrawnByEngine } from '#src/core/subtitles/engine-script.js'
import { useDebouncedValue } from '#src/hooks/use-debounced-value.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { useLoadSubtitlesQuery, useWriteEngineScriptQuery } from '#src/store/video/endpoints.js'
import { showSubtitleFailure } from '#src/store/video/thunks.js'

// Each adjusted copy adds a track to the engine, so one is written only when the user stops tapping.
const SETTLE_MS = 400

function useEngineScript ({ subtitle, content, textScale }) {
  const { file, delayMs } = subtitle ?? {}
  const request = useMemo(() => content && { file, script: content.script, encoding: content.encoding, delayMs, textScale }, [content, delayMs, file, textScale])
  const settledRequest = useDebouncedValue(request, SETTLE_MS)
  const activeRequest = request && (settledRequest?.script === request.script ? settledRequest : request)
  const { data, isError } = useWriteEngineScriptQuery(activeRequest ?? skipToken)
  return { scriptPath: request && !isError ? data ?? null : null, hasFailed: isError }
}

// `subtitle` is an entry of listSubtitles, or null.
export function useSubtitleContent ({ subtitle, textScale }) {
  const dispatch = useDispatch()
  const { deviceInfo } = usePlatform()
  const query = useLoadSubtitlesQuery(subtitle ? { file: subtitle.file, encoding: subtitle.encoding } : skipToken)
  const content = subtitle && query.currentData
  const error = subtitle && query.error

  const cueIndex = useMemo(() => content ? createCueIndex(content.cues) : null, [content])
  const isForEngine = useMemo(() => Boolean(content) && isDrawnByEngine(content, deviceInfo.os), [content, deviceInfo])
  const { scriptPath, hasFailed } = useEngineScript({ subtitle, content: isForEngine ? content : null, textScale })

  const showFailure = useEffectEvent(() => dispatch(showSubtitleFailure(subtitle.file, error)))
  useEffect(() => {
    if (error) showFailure()
  }, [error])

  return {
    cueIndex,
    scriptPath,
    // When the copy cannot be written, the app draws the dialogue without its styling.
    isDrawnByApp: Boolean(content) && (!isForEngine || hasFailed),
    detectedEncoding: content?.encoding ?? null,
    isLoading: Boolean(subtitle) && !content && !error,
    error: error ?? null
  }
}
