// Moves through the queue and keeps it in step with the library.

import { getFile } from '#src/core/library/get-items.js'
import { getAdjacentIndex, moveQueueEntry, removeFromQueue, shuffleQueue, unshuffleQueue } from '#src/core/player/queue.js'
import { showErrorToast, showToast } from '#src/store/toasts.js'

import { audioClock } from './clock.js'
import {
  audioClosed, pauseAudio, queueChanged, queueEnded, queueIndexSelected, selectAudio, setSleepTimer, shuffleToggled, trackDetailsLoaded, trackFailed
} from './slice.js'
import { saveAudioPosition, selectTrack } from './track-thunks.js'

const getCurrentFileId = ({ queue }) => queue?.fileIds[queue.index]

// Resolves with null for a file that was deleted or is on the other side of the vault boundary.
async function findQueuedFile (library, { fileId, isVault }) {
  try {
    const file = await getFile(library, { fileId })
    return file?.isVault === isVault ? file : null
  } catch (error) {
    if (error.code === 'VAULT_LOCKED') return null
    throw error
  }
}

export const selectQueueIndex = (index, { isPaused = false } = {}) => async (dispatch, getState, { library }) => {
  // Not awaited: the index changes at once, so that two quick skips advance twice.
  const positionSaved = dispatch(saveAudioPosition())
  dispatch(queueIndexSelected({ index, isPaused }))
  const audio = selectAudio(getState())
  const fileId = getCurrentFileId(audio)
  try {
    await positionSaved
    const file = await findQueuedFile(library, { fileId, isVault: audio.file.isVault })
    const latestAudio = selectAudio(getState())
    if (getCurrentFileId(latestAudio) !== fileId) return
    const options = { isPaused: latestAudio.isPaused }
    await dispatch(file ? selectTrack(file, options) : removeQueuedFiles([fileId], options))
  } catch (error) {
    dispatch(pauseAudio())
    dispatch(showErrorToast(error))
  }
}

// Removing the current file stops it and cues the next one; isPaused false plays that one instead.
export const removeQueuedFiles = (fileIds, { isPaused = true } = {}) => async (dispatch, getState) => {
  const audio = selectAudio(getState())
  if (!audio.queue) return
  const queue = removeFromQueue(audio.queue, fileIds)
  if (!queue) return dispatch(audioClosed())
  dispatch(queueChanged(queue))
  if (getCurrentFileId({ queue }) === getCurrentFileId(audio)) return
  const hasPassedEnd = audio.queue.fileIds.indexOf(getCurrentFileId({ queue })) < audio.queue.index
  await dispatch(selectQueueIndex(queue.index, { isPaused: isPaused || (hasPassedEnd && audio.repeatMode !== 'all') }))
}

// Picks up a rename, and a move out of the vault, which has no event of its own.
export const refreshCurrentFile = () => async (dispatch, getState, { library }) => {
  const { file: currentFile } = selectAudio(getState())
  if (!currentFile) return
  const file = await findQueuedFile(library, { fileId: currentFile.id, isVault: currentFile.isVault })
  await dispatch(file ? trackDetailsLoaded({ fileId: file.id, file }) : removeQueuedFiles([currentFile.id]))
}

export const handleTrackEnd = () => async (dispatch, getState) => {
  const { queue, repeatMode, sleepTimer } = selectAudio(getState())
  audioClock.update({ positionMs: audioClock.getSnapshot().durationMs })
  const isSleeping = sleepTimer?.type === 'endOfTrack'
  if (isSleeping) dispatch(setSleepTimer(null))

  const nextIndex = repeatMode === 'one' ? queue.index : getAdjacentIndex(queue, 1, repeatMode)
  if (nextIndex !== null) return dispatch(selectQueueIndex(nextIndex, { isPaused: isSleeping }))
  dispatch(saveAudioPosition())
  dispatch(queueEnded())
}

// The file leaves the queue, so that repeating a queue of unplayable files comes to an end.
export const handleTrackError = () => async (dispatch, getState) => {
  const { file, wasOpenedByUser } = selectAudio(getState())
  if (wasOpenedByUser) return dispatch(trackFailed())
  dispatch(showToast({ message: file.isVault ? 'Skipped a file that can’t be played.' : `Skipped “${file.name}”. It can’t be played.`, tone: 'error' }))
  await dispatch(removeQueuedFiles([file.id], { isPaused: false }))
}

export const toggleShuffle = () => (dispatch, getState) => {
  const { queue, isShuffled } = selectAudio(getState())
  dispatch(shuffleToggled(isShuffled ? unshuffleQueue(queue) : shuffleQueue(queue, Math.random)))
}

// By id, since the queue can advance while a menu is open or a row is held. The file stays behind the current one.
export const moveUpcomingFile = (fileId, offset) => (dispatch, getState) => {
  const { queue } = selectAudio(getState())
  const index = queue?.fileIds.indexOf(fileId)
  if (index > queue?.index) dispatch(queueChanged(moveQueueEntry(queue, index, Math.max(index + offset, queue.index + 1))))
}
