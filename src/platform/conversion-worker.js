// The conversion worker on the phone's file system and WebView.

import { createConversionWorker } from '#src/components/offline-page/create-conversion-worker.js'
import { fileSystem } from './file-system.js'
import { WebView } from './web-view.js'

export const conversionWorker = createConversionWorker({ fileSystem, WebView })
