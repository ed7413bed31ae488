// Connects a page session to the platform's WebView. Give each session its own `key`.

import { useRef } from 'react'

import { AppError } from '#src/core/errors.js'

export function OfflinePage ({ WebView, page: { session, onTerminate } }) {
  const webViewRef = useRef(null)

  return (
    <WebView
      ref={webViewRef}
      onLoad={() => session.connect(message => webViewRef.current?.postMessage(message))}
      onMessage={message => session.receive(message)}
      onTerminate={reason => onTerminate(new AppError('RENDERER_TERMINATED', `OfflinePage: ${reason}`))}
    />
  )
}
