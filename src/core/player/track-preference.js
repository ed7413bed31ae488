// Chooses the audio and subtitle tracks from what the user chose before, or from the file when there is no choice.

import { isSameLanguage } from '#src/core/subtitles/languages.js'

const SUBTITLES_OFF = { isOff: true }

// What is stored for a track, or for null (subtitles off). `key` identifies the track within one video only.
export function toTrackChoice (track) {
  if (!track) return SUBTITLES_OFF
  const { key, language, role, title, detail } = track
  return { key, language, role, title, detail, isEmbedded: 'engineId' in track }
}

// A choice made for another video: its key means nothing here.
export const toInheritedChoice = choice => choice && { ...choice, key: null }

// `criteria` is ordered by importance. Each one narrows the tracks, unless it would leave none.
function findBestTrack (tracks, criteria) {
  const remainingTracks = criteria.reduce((candidates, criterion) => {
    const matches = candidates.filter(criterion)
    return matches.length > 0 ? matches : candidates
  }, tracks)
  return remainingTracks[0] ?? null
}

// Full and SDH subtitles can replace each other. Forced ones and commentaries replace nothing.
const isComplete = track => track.role === null || track.role === 'sdh'

function isSubstitute (track, choice) {
  const hasSameLanguage = choice.language ? isSameLanguage(track.language, choice.language) : !track.language && track.title === choice.title
  return hasSameLanguage && (track.role === choice.role || (isComplete(track) && choice.role !== 'forced'))
}

function selectPreferredTrack (tracks, choice) {
  return tracks.find(track => track.key === choice.key) ?? findBestTrack(tracks.filter(track => isSubstitute(track, choice)), [
    track => track.role === choice.role,
    track => track.language === choice.language,
    track => track.title === choice.title,
    track => track.detail === choice.detail
  ])
}

export function selectAudioTrack ({ tracks, choice }) {
  return (choice && selectPreferredTrack(tracks, choice)) ?? findBestTrack(tracks, [track => track.isDefault, track => track.role === null])
}

// A subtitle file beside the video is there to be shown. A built-in track is shown when the file asks for it,
// or when it translates audio in a foreign language.
function selectDefaultSubtitleTrack ({ tracks, audioLanguage, deviceLanguage }) {
  const isInDeviceLanguage = track => isSameLanguage(track.language, deviceLanguage)
  const fileTrack = findBestTrack(tracks.filter(track => track.subtitle), [
    isComplete, isInDeviceLanguage, track => !track.language, track => track.role === null, track => !track.title
  ])
  if (fileTrack) return fileTrack
  const isAudioForeign = Boolean(audioLanguage) && !isSameLanguage(audioLanguage, deviceLanguage)
  const translations = isAudioForeign ? tracks.filter(track => isComplete(track) && isInDeviceLanguage(track)) : []
  return findBestTrack(translations, [track => track.role === null]) ??
    tracks.find(track => track.role === 'forced' && isSameLanguage(track.language, audioLanguage)) ??
    tracks.find(track => track.isDefault) ??
    null
}

// Returns null for subtitles off.
export function selectSubtitleTrack ({ tracks, choice, audioLanguage, deviceLanguage }) {
  if (choice?.isOff) return null
  const preferredTrack = choice ? selectPreferredTrack(tracks, choice) : null
  // Someone who chose forced subtitles does not want every line.
  if (preferredTrack || choice?.role === 'forced') return preferredTrack
  return selectDefaultSubtitleTrack({ tracks, audioLanguage, deviceLanguage })
}
