// The app's own conversion worker, hosted in an iframe.

import { createConversionWorker } from '#src/components/offline-page/create-conversion-worker.js'
import { createWebView } from './web-view.js'

export function createBrowserConversionWorker ({ fileSystem }) {
  return createConversionWorker({ fileSystem, WebView: createWebView() })
}
