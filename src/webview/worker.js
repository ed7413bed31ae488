// Entry point of the Worker that runs operations for the page.

import { createChannel } from '#src/core/offline-page/channel.js'
import { createChunkLoader } from './runtime/chunk-loader.js'

// WebKit refuses blob: URLs to the Worker of a file:// page, so a chunk is imported from a data: URL.
const chunkLoader = createChunkLoader(async name => {
  const source = await channel.call('getChunkSource', name)
  self.importScripts(`data:text/javascript;charset=utf-8,${encodeURIComponent(source)}`)
})

const channel = createChannel({
  send: message => self.postMessage(message),
  handlers: { runOperation: async job => (await chunkLoader.importChunk('registry.js')).runOperation(job) }
})

self.onmessage = ({ data }) => channel.receive(data)
