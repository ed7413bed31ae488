// The page's end of the bridge to the app.

import { createChannel } from '#src/core/offline-page/channel.js'

export function connectToApp (handlers) {
  const channel = createChannel({
    send: message => window.ReactNativeWebView.postMessage(JSON.stringify(message)),
    handlers
  })

  function receiveMessage (event) {
    // The bridge dispatches synthetic events; one with a source came from another window.
    if (event.source === null) channel.receive(JSON.parse(event.data))
  }

  // iOS dispatches on window and Android on document.
  window.addEventListener('message', receiveMessage)
  document.addEventListener('message', receiveMessage)
  return channel
}
