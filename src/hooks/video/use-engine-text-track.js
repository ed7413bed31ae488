// The subtitle props of one mounted MediaView, for a built-in track, an ASS script, or neither.

import { useEffect, useState } from 'react'

import {
  addScriptPath, getScriptTrackId, INITIAL_TEXT_TRACKS, SUBTITLES_OFF_TRACK_ID, updateTextTracks
} from '#src/core/player/engine-text-tracks.js'

const ACKNOWLEDGE_MS = 50

export function useEngineTextTrack ({ embeddedTrackId, scriptPath }) {
  const [state, setState] = useState(INITIAL_TEXT_TRACKS)
  const [acknowledgedTrackId, setAcknowledgedTrackId] = useState()
  if (state.isLoaded && scriptPath && !state.scriptPaths.includes(scriptPath)) setState(addScriptPath(state, scriptPath))

  // The engine selects a script's track by itself. The prop takes that id for a moment, so that
  // the track that is selected by then reaches the native view as a change.
  const addedTrackId = state.scriptTrackIds.at(-1)
  useEffect(() => {
    const timeoutId = setTimeout(() => setAcknowledgedTrackId(addedTrackId), ACKNOWLEDGE_MS)
    return () => clearTimeout(timeoutId)
  }, [addedTrackId])

  const selectedTrackId = scriptPath ? getScriptTrackId(state, scriptPath) ?? addedTrackId : embeddedTrackId

  // Returns the video's own tracks.
  function acceptTextTracks (textTracks) {
    setState(current => updateTextTracks(current, textTracks))
    return updateTextTracks(state, textTracks).embeddedTracks
  }

  return {
    textTrackId: (addedTrackId === acknowledgedTrackId ? selectedTrackId : addedTrackId) ?? SUBTITLES_OFF_TRACK_ID,
    subtitlePath: state.scriptPaths.at(-1),
    acceptTextTracks
  }
}
