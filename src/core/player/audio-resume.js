// Audiobooks and podcasts resume where they stopped; songs always start from the beginning.

import { getResumePositionMs } from './resume-position.js'

const MIN_RESUMABLE_DURATION_MS = 10 * 60_000

export function isResumableAudio (durationMs) {
  return durationMs >= MIN_RESUMABLE_DURATION_MS
}

export function getAudioStartPositionMs (file) {
  return isResumableAudio(file.durationMs) ? getResumePositionMs(file) : 0
}
