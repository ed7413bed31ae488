// The app's end of the bridge to one loaded page. The page has no file access and never learns a path:
// it reads byte ranges of the one file that is open in its session.

import { AppError } from '../errors.js'
import { createChannel } from './channel.js'
import { MAX_READ_BYTES } from './limits.js'

const isIntegerInRange = (value, max) => Number.isInteger(value) && value >= 0 && value <= max

export function createPageSession ({ fileSystem, handlers }) {
  const unsentMessages = []
  let postMessage = message => unsentMessages.push(message)
  let openedFile = null
  let nextHandle = 1

  function readBase64 ({ handle, position, length }) {
    if (openedFile === null || handle !== openedFile.handle) {
      throw new AppError('READ_DENIED', `readBase64: handle ${handle} is not the open file`)
    }
    if (!isIntegerInRange(position, openedFile.sizeBytes) || !isIntegerInRange(length, MAX_READ_BYTES)) {
      throw new AppError('READ_DENIED', `readBase64: position ${position} or length ${length} is out of range`)
    }
    return fileSystem.readBase64(openedFile.path, { position, length })
  }

  const channel = createChannel({
    send: message => postMessage(JSON.stringify(message)),
    handlers: { ...handlers, readBase64 }
  })

  return {
    call: channel.call,
    close: channel.close,
    receive: json => channel.receive(JSON.parse(json)),

    // Calls made before the page has loaded are sent now.
    connect (postToPage) {
      postMessage = postToPage
      for (const message of unsentMessages.splice(0)) postMessage(message)
    },

    // Revokes the previous file's handle.
    async openFile (path) {
      const { sizeBytes } = await fileSystem.stat(path)
      openedFile = { handle: nextHandle++, path, sizeBytes }
      return { handle: openedFile.handle, sizeBytes }
    },

    closeFile () {
      openedFile = null
    }
  }
}
