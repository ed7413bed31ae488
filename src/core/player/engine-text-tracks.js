// Tells a video's own subtitle tracks from the ASS scripts that the app added. libVLC appends a nameless track for
// each script and never removes one, so scripts are matched with new track ids in the order they were added.

export const INITIAL_TEXT_TRACKS = { isLoaded: false, embeddedTracks: [], scriptPaths: [], scriptTrackIds: [] }

export const SUBTITLES_OFF_TRACK_ID = -1

export function addScriptPath (state, scriptPath) {
  return { ...state, scriptPaths: [...state.scriptPaths, scriptPath] }
}

export function updateTextTracks (state, textTracks) {
  const scriptTrackIds = [...state.scriptTrackIds]
  const embeddedTracks = []
  for (const track of textTracks.filter(({ id }) => !state.scriptTrackIds.includes(id))) {
    const isNew = !state.embeddedTracks.some(({ id }) => id === track.id)
    // A transport stream can announce its own tracks late; those carry a language in brackets.
    const isScript = isNew && scriptTrackIds.length < state.scriptPaths.length && !track.name.endsWith(']')
    if (isScript) scriptTrackIds.push(track.id)
    else embeddedTracks.push(track)
  }
  return { ...state, isLoaded: true, embeddedTracks, scriptTrackIds }
}

// Returns undefined until the engine has reported the script's track.
export const getScriptTrackId = (state, scriptPath) => state.scriptTrackIds[state.scriptPaths.indexOf(scriptPath)]
