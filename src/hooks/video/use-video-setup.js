// Reads what a player needs before its engine starts: the start position, the tracks to prefer and the subtitle files.

import { skipToken } from '@reduxjs/toolkit/query'
import { useState } from 'react'

import { getSubtitleFileKey } from '#src/core/player/describe-tracks.js'
import { useGetVideoStateQuery, useListSubtitlesQuery } from '#src/store/video/endpoints.js'

// `position` is a dialogue search result. It decides the subtitle file and the time, which that file's delay shifts.
function createSetup ({ resumePositionMs, trackChoices }, subtitles, position) {
  if (position?.timeMs === undefined) return { startPositionMs: resumePositionMs, choices: trackChoices, subtitles }
  const subtitle = subtitles.find(({ file }) => file.id === position.subtitleFileId)
  return {
    startPositionMs: Math.max(0, position.timeMs + (subtitle?.delayMs ?? 0)),
    choices: subtitle ? { ...trackChoices, subtitle: { key: getSubtitleFileKey(subtitle.file.id), language: subtitle.language, role: subtitle.role } } : trackChoices,
    subtitles
  }
}

// Returns { setup, error }. The setup is kept in state, because locking the vault empties the query cache.
export function useVideoSetup ({ file, position, previousChoices }) {
  const [setup, setSetup] = useState(null)
  const stateQuery = useGetVideoStateQuery(setup ? skipToken : { videoFile: file, previousChoices })
  const subtitlesQuery = useListSubtitlesQuery(setup ? skipToken : { videoFile: file })
  if (!setup && stateQuery.data && subtitlesQuery.data) setSetup(createSetup(stateQuery.data, subtitlesQuery.data, position))
  return { setup, error: stateQuery.error ?? subtitlesQuery.error }
}
