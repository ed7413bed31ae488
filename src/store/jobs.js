// Long operations with progress and Cancel.

import { createSelector, createSlice, nanoid } from '@reduxjs/toolkit'

const PROGRESS_INTERVAL_MS = 100

export const jobsSlice = createSlice({
  name: 'jobs',
  // An inline job is one whose progress an open sheet shows.
  initialState: { runningJobs: [], inlineJobId: null },
  reducers: {
    jobStarted (state, { payload: job }) {
      state.runningJobs.push(job)
    },
    jobProgressed (state, { payload: changes }) {
      state.runningJobs = state.runningJobs.map(job => job.id === changes.id ? { ...job, ...changes } : job)
    },
    jobEnded (state, { payload: id }) {
      state.runningJobs = state.runningJobs.filter(job => job.id !== id)
    },
    inlineJobAttached (state, { payload: id }) {
      state.inlineJobId = id
    },
    inlineJobDetached (state, { payload: id }) {
      if (state.inlineJobId === id) state.inlineJobId = null
    }
  }
})

const { jobStarted, jobProgressed, jobEnded } = jobsSlice.actions
export const { inlineJobAttached, inlineJobDetached } = jobsSlice.actions

export const selectJob = (state, id) => state.jobs.runningJobs.find(job => job.id === id)

/** The jobs that the shell shows: all but the inline one. */
export const selectJobs = createSelector(
  [state => state.jobs.runningJobs, state => state.jobs.inlineJobId],
  (runningJobs, inlineJobId) => runningJobs.filter(job => job.id !== inlineJobId)
)

/** Resolves with the result of run({ library, signal, onProgress }). A job with several phases passes onProgress(progress, phaseLabel). */
export function runJob ({ id = nanoid(), label, isCancellable = false, run }) {
  return async (dispatch, getState, { library, abortControllersByJobId }) => {
    const abortController = new AbortController()
    let lastProgressAt = 0
    let lastLabel = label

    function onProgress (progress, phaseLabel = label) {
      if (phaseLabel === lastLabel && Math.abs(Date.now() - lastProgressAt) < PROGRESS_INTERVAL_MS) return
      lastProgressAt = Date.now()
      lastLabel = phaseLabel
      dispatch(jobProgressed({ id, progress, label: phaseLabel }))
    }

    abortControllersByJobId.set(id, abortController)
    dispatch(jobStarted({ id, label, isCancellable, progress: null }))
    try {
      return await run({ library, signal: abortController.signal, onProgress })
    } finally {
      abortControllersByJobId.delete(id)
      dispatch(jobEnded(id))
    }
  }
}

export function cancelJob (id) {
  return (dispatch, getState, { abortControllersByJobId }) => abortControllersByJobId.get(id)?.abort()
}
