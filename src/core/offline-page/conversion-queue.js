// Runs conversion jobs one at a time in a page that exists only while there is work.

import { AppError } from '../errors.js'
import { DEFAULT_TIMEOUT_MS } from './limits.js'
import { createPageSession } from './page-session.js'
import { mergeResultParts } from './result-parts.js'
import { withTimeout } from './with-timeout.js'

// Consecutive jobs, such as an indexing batch, share one page load.
export const IDLE_TIMEOUT_MS = 2000

// The page enforces a job's own timeout. This margin covers page load and transfer, and catches a hung page.
export const PAGE_TIMEOUT_MARGIN_MS = 30_000

export function createConversionQueue ({ fileSystem }) {
  const jobs = []
  const listeners = new Set()
  let page = null
  let nextPageKey = 1
  let isRunning = false
  let idleTimerId = null
  // What the page has sent so far of the running job's result.
  let partialResult

  function setPage (nextPage) {
    page = nextPage
    for (const listener of listeners) listener()
  }

  function closePage (error) {
    page?.session.close(error)
    setPage(null)
  }

  function appendResultPart (part) {
    partialResult = mergeResultParts(partialResult, part)
  }

  function openPage () {
    const session = createPageSession({ fileSystem, handlers: { appendResultPart } })
    setPage({ key: nextPageKey++, session, onTerminate: error => page?.session === session && closePage(error) })
  }

  async function runJob ({ operationName, path, options, timeoutMs }) {
    if (page === null) openPage()
    const { session } = page
    try {
      const file = path === undefined ? null : await session.openFile(path)
      const lastPart = session.call('runOperation', { operationName, file, options, timeoutMs })
      appendResultPart(await withTimeout(lastPart, { timeoutMs: timeoutMs + PAGE_TIMEOUT_MARGIN_MS, label: operationName }))
      return partialResult
    } catch (error) {
      if (error.code === 'TIMEOUT') closePage(error)
      throw error
    } finally {
      partialResult = undefined
      session.closeFile()
    }
  }

  async function runJobs () {
    isRunning = true
    clearTimeout(idleTimerId)
    while (jobs.length > 0) {
      const job = jobs.shift()
      await runJob(job).then(job.resolve, job.reject)
    }
    isRunning = false
    idleTimerId = setTimeout(() => closePage(new AppError('CANCELLED', 'runJobs: the queue is idle')), IDLE_TIMEOUT_MS)
  }

  return {
    run (operationName, { path, ...options } = {}, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      return new Promise((resolve, reject) => {
        jobs.push({ operationName, path, options, timeoutMs, resolve, reject })
        if (!isRunning) runJobs()
      })
    },

    // The page that the host must mount, or null.
    getPage: () => page,

    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
