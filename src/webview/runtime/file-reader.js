// The page's view of the open file: byte ranges that the app serves over the bridge.

import { fromBase64 } from '@exodus/bytes/base64.js'

import { assertInputSize, MAX_READ_BYTES } from '#src/core/offline-page/limits.js'

export function createFileReader (channel, { handle, sizeBytes }) {
  // Reads at most MAX_READ_BYTES.
  async function readRange (position, length) {
    return fromBase64(await channel.call('readBase64', { handle, position, length: Math.min(length, sizeBytes - position) }))
  }

  async function readAll ({ maxBytes = Infinity } = {}) {
    const length = Math.min(sizeBytes, maxBytes)
    assertInputSize(length)
    const bytes = new Uint8Array(length)
    for (let position = 0; position < length; position += MAX_READ_BYTES) {
      bytes.set(await readRange(position, Math.min(MAX_READ_BYTES, length - position)), position)
    }
    return bytes
  }

  return { sizeBytes, readRange, readAll }
}
