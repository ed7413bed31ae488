// Returns runExclusive(task), which starts each task after the previous one has settled. Not re-entrant.

export function createMutex () {
  let previousTask = Promise.resolve()

  return function runExclusive (task) {
    const result = previousTask.then(() => task())
    previousTask = Promise.allSettled([result]).then(() => undefined)
    return result
  }
}
