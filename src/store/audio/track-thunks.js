// Makes a file the current track, and stores what playback learns about it.
// These call core directly: RTK Query notifies on animation frames, which stop while the screen is locked.

import { updateFileMetadata } from '#src/core/library/update-file-metadata.js'
import { getAudioStartPositionMs, isResumableAudio } from '#src/core/player/audio-resume.js'
import { loadAudioTags, loadCoverArtPath } from '#src/core/player/audio-tags.js'
import { getResumePositionMs } from '#src/core/player/resume-position.js'

import { audioClock } from './clock.js'
import { selectAudio, trackDetailsLoaded, trackLoaded, trackSelected } from './slice.js'

// Playback works without tags or a stored position, so a full disk must not interrupt it.
const createWarningHandler = operationName => error => console.warn(`${operationName} failed: ${error.message}`)

const loadTrackDetails = file => async (dispatch, getState, { library }) => {
  const [tags, coverArtPath] = await Promise.all([
    loadAudioTags(library, { file }).catch(createWarningHandler('loadAudioTags')),
    loadCoverArtPath(library, { file }).catch(createWarningHandler('loadCoverArtPath'))
  ])
  dispatch(trackDetailsLoaded({ fileId: file.id, tags: tags ?? {}, coverArtPath: coverArtPath ?? null }))
}

export const selectTrack = (file, { isPaused = false, wasOpenedByUser = false } = {}) => dispatch => {
  const startPositionMs = getAudioStartPositionMs(file)
  audioClock.update({ positionMs: startPositionMs, durationMs: file.durationMs ?? 0 })
  dispatch(trackSelected({ file, startPositionMs, isPaused, wasOpenedByUser }))
  return dispatch(loadTrackDetails(file))
}

const storeMetadata = (metadata, { refreshesRows }) => async (dispatch, getState, { library }) => {
  const { file } = selectAudio(getState())
  await updateFileMetadata(library, { fileId: file.id, ...metadata }).catch(createWarningHandler('updateFileMetadata'))
  if (refreshesRows) library.events.emit('itemsChanged')
}

export const saveAudioPosition = ({ refreshesRows = true } = {}) => async (dispatch, getState) => {
  const snapshot = audioClock.getSnapshot()
  if (selectAudio(getState()).status !== 'loaded' || !isResumableAudio(snapshot.durationMs)) return
  await dispatch(storeMetadata({ positionMs: getResumePositionMs(snapshot) || null }, { refreshesRows }))
}

export const handleTrackLoad = ({ durationMs }) => async (dispatch, getState) => {
  const { file } = selectAudio(getState())
  dispatch(trackLoaded())
  if (!(durationMs > 0)) return
  audioClock.update({ durationMs })
  if (durationMs !== file.durationMs) await dispatch(storeMetadata({ durationMs }, { refreshesRows: !file.durationMs }))
}
