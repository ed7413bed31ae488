// Long operations with progress and Cancel.

import { createSlice, nanoid } from '@reduxjs/toolkit'

const PROGRESS_INTERVAL_MS = 100

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState: [],
  reducers: {
    jobStarted: (jobs, { payload: job }) => [...jobs, job],
    jobProgressed: (jobs, { payload: { id, progress } }) => jobs.map(job => job.id === id ? { ...job, progress } : job),
    jobEnded: (jobs, { payload: id }) => jobs.filter(job => job.id !== id)
  }
})

const { jobStarted, jobProgressed, jobEnded } = jobsSlice.actions

export const selectJobs = state => state.jobs

/** Resolves with the result of run({ library, signal, onProgress }). */
export function runJob ({ id = nanoid(), label, isCancellable = false, run }) {
  return async (dispatch, getState, { library, abortControllersByJobId }) => {
    const abortController = new AbortController()
    let lastProgressAt = 0

    function onProgress (progress) {
      if (Math.abs(Date.now() - lastProgressAt) < PROGRESS_INTERVAL_MS) return
      lastProgressAt = Date.now()
      dispatch(jobProgressed({ id, progress }))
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
