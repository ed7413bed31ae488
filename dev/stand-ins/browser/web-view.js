// Stand-in for the WebView: the same offline page in an iframe, with react-native-webview's string-only bridge.

import { useImperativeHandle, useRef } from 'react'
import { View } from 'react-native'

const PAGE_URL = '/webview/index.html'
const IFRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 }

function assertString (message) {
  if (typeof message !== 'string') throw new TypeError(`postMessage: message must be a string, received ${typeof message}`)
}

export function createWebView () {
  return function WebView ({ ref, onLoad, onMessage, onTerminate }) {
    const iframeRef = useRef(null)
    const hasLoadedRef = useRef(false)

    useImperativeHandle(ref, () => ({
      postMessage (message) {
        assertString(message)
        const pageWindow = iframeRef.current.contentWindow
        queueMicrotask(() => pageWindow.dispatchEvent(new pageWindow.MessageEvent('message', { data: message })))
      }
    }), [])

    function handleLoad () {
      // A second load has lost the page's state, as the death of a renderer process does.
      if (hasLoadedRef.current) return onTerminate('the page was replaced')
      hasLoadedRef.current = true
      iframeRef.current.contentWindow.ReactNativeWebView = {
        postMessage (message) {
          assertString(message)
          // The native bridge is asynchronous. A message task is not throttled as a timer is.
          const { port1, port2 } = new MessageChannel()
          port2.onmessage = () => {
            port2.close()
            onMessage(message)
          }
          port1.postMessage(null)
        }
      }
      onLoad()
    }

    return (
      <View style={{ flex: 1 }}>
        <iframe ref={iframeRef} title='Offline page' src={PAGE_URL} style={IFRAME_STYLE} onLoad={handleLoad} />
      </View>
    )
  }
}
