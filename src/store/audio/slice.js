// The audio player's state. The playback position is in clock.js.

import { createSlice } from '@reduxjs/toolkit'

import { getAdjacentIndex } from '#src/core/player/queue.js'
import { vaultLocked } from '#src/store/vault/slice.js'

const NEXT_REPEAT_MODES = { off: 'all', all: 'one', one: 'off' }

const SESSION_STATE = {
  file: null,
  tags: null,
  coverArtPath: null,
  source: null,
  queue: null,
  // 'cued', 'loading', 'loaded', 'ended' or 'failed'. The engine is mounted while loading and loaded.
  status: 'cued',
  isPaused: true,
  // An unplayable file that the user opened shows the Unsupported card; one that the queue reached is skipped.
  wasOpenedByUser: false,
  startPositionMs: 0,
  seekRequest: null,
  // { type: 'deadline', deadlineAt } or { type: 'endOfTrack' }
  sleepTimer: null
}

// startCount is the engine's key: libVLC plays a file once for each mount.
const initialState = { ...SESSION_STATE, startCount: 0, rate: 1, repeatMode: 'off', isShuffled: false }

const closeSession = state => ({ ...state, ...SESSION_STATE })

export const audioSlice = createSlice({
  name: 'audio',
  initialState,
  reducers: {
    queueOpened (state, { payload: { source, queue } }) {
      Object.assign(state, { source, queue })
    },
    // Immer does not descend into a frozen object, which saves a pass over every file id.
    queueChanged (state, { payload: queue }) {
      state.queue = Object.freeze(queue)
    },
    // Precedes trackSelected, which has to wait for the file's record.
    queueIndexSelected (state, { payload: { index, isPaused } }) {
      state.queue.index = index
      state.isPaused = isPaused
      if (isPaused) state.status = 'cued'
    },
    trackSelected (state, { payload: { file, startPositionMs, isPaused, wasOpenedByUser } }) {
      if (file.id !== state.file?.id) Object.assign(state, { tags: null, coverArtPath: null })
      Object.assign(state, { file, startPositionMs, isPaused, wasOpenedByUser, seekRequest: null, status: isPaused ? 'cued' : 'loading' })
      state.startCount += 1
    },
    trackDetailsLoaded (state, { payload: { fileId, ...details } }) {
      if (fileId === state.file?.id) Object.assign(state, details)
    },
    trackLoaded (state) {
      if (state.status === 'loading') state.status = 'loaded'
    },
    trackFailed (state) {
      Object.assign(state, { status: 'failed', isPaused: true })
    },
    queueEnded (state) {
      Object.assign(state, { status: 'ended', isPaused: true, startPositionMs: 0, seekRequest: null })
    },
    pauseAudio (state) {
      state.isPaused = true
    },
    audioResumed (state) {
      state.isPaused = false
      if (!isEngineMounted(state)) Object.assign(state, { status: 'loading', startCount: state.startCount + 1 })
    },
    seekRequested (state, { payload: positionMs }) {
      if (isEngineMounted(state)) state.seekRequest = { positionMs }
      else Object.assign(state, { status: 'cued', startPositionMs: positionMs, seekRequest: null })
    },
    shuffleToggled (state, { payload: queue }) {
      Object.assign(state, { queue: Object.freeze(queue), isShuffled: !state.isShuffled })
    },
    cycleRepeatMode (state) {
      state.repeatMode = NEXT_REPEAT_MODES[state.repeatMode]
    },
    setAudioRate (state, { payload: rate }) {
      state.rate = rate
    },
    setSleepTimer (state, { payload: sleepTimer }) {
      state.sleepTimer = sleepTimer
    },
    audioClosed: closeSession
  },
  extraReducers: builder => builder.addCase(vaultLocked, state => state.file?.isVault ? closeSession(state) : state)
})

export const {
  audioClosed, audioResumed, cycleRepeatMode, pauseAudio, queueChanged, queueEnded, queueIndexSelected, queueOpened, seekRequested,
  setAudioRate, setSleepTimer, shuffleToggled, trackDetailsLoaded, trackFailed, trackLoaded, trackSelected
} = audioSlice.actions

export function isEngineMounted ({ status }) {
  return status === 'loading' || status === 'loaded'
}

export function hasNextTrack ({ queue, repeatMode }) {
  return queue !== null && getAdjacentIndex(queue, 1, repeatMode) !== null
}

export const selectAudio = state => state.audio
export const selectPlayingFileId = state => state.audio.status === 'failed' ? null : state.audio.file?.id ?? null
