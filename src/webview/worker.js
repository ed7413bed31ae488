// Entry point of the Worker that runs operations for the page.

import { createChannel } from '#src/core/offline-page/channel.js'
import { createChunkLoader, createScriptUrl } from './runtime/chunk-loader.js'

const chunkLoader = createChunkLoader(async name => {
  const scriptUrl = createScriptUrl(await channel.call('getChunkSource', name))
  self.importScripts(scriptUrl)
  URL.revokeObjectURL(scriptUrl)
})

const channel = createChannel({
  send: message => self.postMessage(message),
  handlers: { runOperation: async job => (await chunkLoader.importChunk('registry.js')).runOperation(job) }
})

self.onmessage = ({ data }) => channel.receive(data)
