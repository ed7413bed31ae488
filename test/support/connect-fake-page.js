// Plays the offline page's end of a session, over the real JSON protocol.

import { createChannel } from '#src/core/offline-page/channel.js'

// The content of each file is its own path.
export const createTextFileSystem = () => ({
  stat: async path => ({ sizeBytes: path.length }),
  readBase64: async (path, { position, length }) => Buffer.from(path.slice(position, position + length)).toString('base64')
})

// Returns the page's channel, on which a test can call the app.
export function connectFakePage (session, handlers = {}) {
  const channel = createChannel({ send: message => session.receive(JSON.stringify(message)), handlers })
  session.connect(json => channel.receive(JSON.parse(json)))
  return channel
}
