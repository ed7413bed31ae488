// The audio player's commands, for its screens and the lock screen alike.

import { listFileIds } from '#src/core/library/list-items.js'
import { createQueue, getAdjacentIndex, shuffleQueue } from '#src/core/player/queue.js'
import { showErrorToast } from '#src/store/toasts.js'

import { audioClock } from './clock.js'
import { selectQueueIndex } from './queue-thunks.js'
import { audioClosed, audioResumed, isEngineMounted, pauseAudio, queueChanged, queueOpened, seekRequested, selectAudio, setSleepTimer } from './slice.js'
import { saveAudioPosition, selectTrack } from './track-thunks.js'

// Later than this into a track, Previous returns to its start.
const RESTART_THRESHOLD_MS = 3000

// The file starts at once; the rest of the listing joins the queue when its ids have been read.
export const playAudio = ({ file, listing }) => async (dispatch, getState, { library }) => {
  const audio = selectAudio(getState())
  const source = { ...listing?.source ?? { type: 'directory', directoryId: file.directoryId } }
  const isCurrentFile = audio.file?.id === file.id && isEngineMounted(audio)
  dispatch(saveAudioPosition())
  dispatch(queueOpened({ source, queue: createQueue([], file.id) }))
  const trackStarted = dispatch(isCurrentFile ? resumeAudio() : selectTrack(file, { wasOpenedByUser: true }))

  try {
    const queue = createQueue(listing ? await listFileIds(library, { listing, typeGroup: 'audio' }) : [], file.id)
    const latestAudio = selectAudio(getState())
    if (latestAudio.source === source) dispatch(queueChanged(latestAudio.isShuffled ? shuffleQueue(queue, Math.random) : queue))
  } catch (error) {
    dispatch(showErrorToast(error))
  }
  await trackStarted
}

export const resumeAudio = () => (dispatch, getState) => {
  const audio = selectAudio(getState())
  if (!audio.file) return
  dispatch(checkSleepTimer())
  if (!isEngineMounted(audio)) audioClock.update({ positionMs: audio.startPositionMs })
  dispatch(audioResumed())
}

export const toggleAudio = () => (dispatch, getState) => dispatch(selectAudio(getState()).isPaused ? resumeAudio() : pauseAudio())

export const seekAudio = positionMs => dispatch => {
  audioClock.update({ positionMs })
  dispatch(seekRequested(positionMs))
}

export const skipToNext = () => async (dispatch, getState) => {
  const { queue, repeatMode } = selectAudio(getState())
  const index = getAdjacentIndex(queue, 1, repeatMode)
  if (index !== null) await dispatch(selectQueueIndex(index))
}

export const skipToPrevious = () => async (dispatch, getState) => {
  const { queue, repeatMode } = selectAudio(getState())
  const index = getAdjacentIndex(queue, -1, repeatMode)
  const shouldRestart = index === null || audioClock.getSnapshot().positionMs > RESTART_THRESHOLD_MS
  await dispatch(shouldRestart ? seekAudio(0) : selectQueueIndex(index))
}

export const closeAudio = () => dispatch => {
  dispatch(saveAudioPosition())
  dispatch(audioClosed())
}

// Vault audio ends with the player's page, and a failed file has nothing to continue with.
export const leaveAudioPlayer = () => (dispatch, getState) => {
  const { file, status } = selectAudio(getState())
  if (file?.isVault || status === 'failed') dispatch(closeAudio())
}

export const startSleepTimer = durationMs => (dispatch, getState, { library }) => {
  dispatch(setSleepTimer({ type: 'deadline', deadlineAt: library.getTime() + durationMs }))
}

export const checkSleepTimer = () => (dispatch, getState, { library }) => {
  const { sleepTimer } = selectAudio(getState())
  if (sleepTimer?.type !== 'deadline' || library.getTime() < sleepTimer.deadlineAt) return
  dispatch(setSleepTimer(null))
  dispatch(pauseAudio())
}
