import { addScriptPath, getScriptTrackId, INITIAL_TEXT_TRACKS, updateTextTracks } from '#src/core/player/engine-text-tracks.js'

const EMBEDDED_TRACK = { id: 3, name: 'Track 1' }
const loadedState = updateTextTracks(INITIAL_TEXT_TRACKS, [EMBEDDED_TRACK])

test('matches appended tracks with scripts in order, and hides them', () => {
  const state = updateTextTracks(['/a.ass', '/b.ass'].reduce(addScriptPath, loadedState), [EMBEDDED_TRACK, { id: 4, name: 'Track 2' }, { id: 5, name: 'Track 3' }])
  expect([getScriptTrackId(state, '/a.ass'), getScriptTrackId(state, '/b.ass'), state.embeddedTracks]).toEqual([4, 5, [EMBEDDED_TRACK]])
})

test('treats a late track with a language as the video\'s own', () => {
  const lateTrack = { id: 4, name: 'DVB subtitles - [Danish]' }
  expect(updateTextTracks(addScriptPath(loadedState, '/a.ass'), [EMBEDDED_TRACK, lateTrack]).embeddedTracks).toEqual([EMBEDDED_TRACK, lateTrack])
})
