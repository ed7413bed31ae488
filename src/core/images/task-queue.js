// Runs keyed tasks in request order with bounded concurrency. Requests for one key share one run.

export function createTaskQueue ({ concurrency }) {
  const tasksByKey = new Map()
  let runningCount = 0

  async function runTask (key, task) {
    task.isRunning = true
    runningCount++
    const outcome = await task.run().then(value => ({ value }), error => ({ error }))
    runningCount--
    tasksByKey.delete(key)
    startTasks()
    for (const listener of task.listeners) listener(outcome)
  }

  function startTasks () {
    for (const [key, task] of tasksByKey) {
      if (runningCount >= concurrency) return
      if (!task.isRunning) runTask(key, task)
    }
  }

  // listener receives { value } or { error }. The returned function cancels the request;
  // a task that has not started is dropped with its last request.
  function enqueue (key, run, listener) {
    if (!tasksByKey.has(key)) tasksByKey.set(key, { run, listeners: new Set(), isRunning: false })
    const task = tasksByKey.get(key)
    task.listeners.add(listener)
    startTasks()
    return () => {
      if (task.listeners.delete(listener) && task.listeners.size === 0 && !task.isRunning) tasksByKey.delete(key)
    }
  }

  return { enqueue }
}
