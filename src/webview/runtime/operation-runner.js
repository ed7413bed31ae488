// Runs the page's operations in a Worker that is replaced after a timeout or a crash.

import { AppError } from '#src/core/errors.js'
import { createChannel } from '#src/core/offline-page/channel.js'
import { DEFAULT_TIMEOUT_MS } from '#src/core/offline-page/limits.js'
import { withTimeout } from '#src/core/offline-page/with-timeout.js'

export function createOperationRunner ({ chunkLoader, workerSource }) {
  const workerUrl = URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' }))
  let connection = null

  function stopWorker (error) {
    connection?.worker.terminate()
    connection?.channel.close(error)
    connection = null
  }

  function startWorker () {
    const worker = new Worker(workerUrl)
    const channel = createChannel({
      send: message => worker.postMessage(message),
      handlers: { getChunkSource: chunkLoader.getChunkSource }
    })
    worker.onmessage = ({ data }) => channel.receive(data)
    worker.onerror = event => {
      event.preventDefault()
      stopWorker(new AppError('CONVERSION_FAILED', `startWorker: uncaught error in the Worker: ${event.message}`))
    }
    return { worker, channel }
  }

  function runInWorker (job) {
    connection ??= startWorker()
    return connection.channel.call('runOperation', job)
  }

  return async function runOperation (operationName, bytes, options = {}, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    const registry = await chunkLoader.importChunk('registry.js')
    const job = { operationName, bytes, options }
    const result = registry.requiresDom(operationName) ? registry.runOperation(job) : runInWorker(job)
    try {
      return await withTimeout(result, { timeoutMs, label: operationName })
    } catch (error) {
      if (error.code === 'TIMEOUT') stopWorker(error)
      throw error
    }
  }
}
