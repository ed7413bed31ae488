// A timeout that counts only the time during which the app runs.

import { AppError } from '../errors.js'

const TICK_MS = 250

// One long timer would expire while the system suspends the app, and fail a healthy job on resume.
export function withTimeout (promise, { timeoutMs, label }) {
  return new Promise((resolve, reject) => {
    let remainingMs = timeoutMs
    const intervalId = setInterval(() => {
      remainingMs -= TICK_MS
      if (remainingMs > 0) return
      clearInterval(intervalId)
      reject(new AppError('TIMEOUT', `${label}: no result within timeoutMs ${timeoutMs}`))
    }, TICK_MS)
    promise.finally(() => clearInterval(intervalId)).then(resolve, reject)
  })
}
