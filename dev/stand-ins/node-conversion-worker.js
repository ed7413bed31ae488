// Stand-in for the conversion worker in Node: calls the page's operations directly.

import { decodeError, encodeError } from '#src/core/offline-page/channel.js'
import { assertInputSize } from '#src/core/offline-page/limits.js'

import { loadPageModule } from './load-page-module.js'

// Options and results cross the real bridge as JSON.
const copyAsJson = value => JSON.parse(JSON.stringify(value ?? null))

export function createNodeConversionWorker ({ fileSystem }) {
  async function readInput (path, maxBytes = Infinity) {
    const length = Math.min((await fileSystem.stat(path)).sizeBytes, maxBytes)
    assertInputSize(length)
    return fileSystem.readBytes(path, { position: 0, length })
  }

  async function run (operationName, { path, ...options } = {}) {
    const bytes = path === undefined ? null : await readInput(path, options.maxBytes)
    try {
      return copyAsJson(await loadPageModule('operations/registry.js').runOperation({ operationName, bytes, options: copyAsJson(options) }))
    } catch (error) {
      throw decodeError(encodeError(error))
    }
  }

  return { Host: () => null, run }
}
