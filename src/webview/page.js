// Entry point of the offline page. The app calls these handlers; everything else loads on demand.

/* global WORKER_SOURCE */

import { splitResult } from '#src/core/offline-page/result-parts.js'
import { connectToApp } from './runtime/app-channel.js'
import { createChunkLoader } from './runtime/chunk-loader.js'
import { createFileReader } from './runtime/file-reader.js'
import { createOperationRunner } from './runtime/operation-runner.js'

function executeScript (name) {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script')
    script.src = name
    script.onload = resolve
    script.onerror = () => reject(new Error(`executeScript: chunk "${name}" failed to load`))
    document.head.append(script)
  })
}

const chunkLoader = createChunkLoader(executeScript)
const runOperation = createOperationRunner({ chunkLoader, workerSource: WORKER_SOURCE })

const DOCUMENT_METHODS = ['setAppearance', 'openDocument', 'find', 'stepMatch', 'setWrap', 'selectSheet']

const createReader = file => createFileReader(channel, file)
let documentPagePromise = null

// A page that only converts files never loads the viewer.
async function callDocumentPage (method, params) {
  documentPagePromise ??= chunkLoader.importChunk('document-page.js')
    .then(({ createDocumentPage }) => createDocumentPage({ notifyApp: channel.call, createReader, runOperation }))
  return (await documentPagePromise)[method](params)
}

const channel = connectToApp({
  ...Object.fromEntries(DOCUMENT_METHODS.map(method => [method, params => callDocumentPage(method, params)])),

  async runOperation ({ operationName, file, options, timeoutMs }) {
    const bytes = file && await createReader(file).readAll({ maxBytes: options.maxBytes })
    const parts = splitResult(await runOperation(operationName, bytes, options, { timeoutMs }))
    for (const part of parts.slice(0, -1)) await channel.call('appendResultPart', part)
    return parts.at(-1)
  }
})
