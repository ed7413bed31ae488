// The platform object of the preview.

import initializeSqlite from '@sqlite.org/sqlite-wasm'

import { createBasePlatform } from './create-base-platform.js'
import { createBrowserConversionWorker } from './stand-ins/browser/conversion-worker.js'
import { createImageView } from './stand-ins/browser/image-view.js'
import { createMediaView } from './stand-ins/browser/media-view.js'
import { createPdfView } from './stand-ins/browser/pdf-view.js'
import { createBrowserDocumentPicker, createBrowserPhotoPicker } from './stand-ins/browser/pickers.js'
import { createBrowserShareSheet } from './stand-ins/browser/share-sheet.js'
import { createBrowserThumbnailer } from './stand-ins/browser/thumbnailer.js'
import { createWebView } from './stand-ins/browser/web-view.js'

export async function createBrowserPlatform ({ os }) {
  // The database is in memory, so SQLite's warning about persistent storage does not apply.
  globalThis.sqlite3ApiConfig = { warn: () => {} }
  const basePlatform = createBasePlatform({ sqlite3: await initializeSqlite(), os })
  const { fileSystem } = basePlatform
  return {
    ...basePlatform,
    conversionWorker: createBrowserConversionWorker({ fileSystem }),
    documentPicker: createBrowserDocumentPicker({ fileSystem }),
    photoPicker: createBrowserPhotoPicker({ fileSystem }),
    shareSheet: createBrowserShareSheet({ fileSystem }),
    thumbnailer: createBrowserThumbnailer({ fileSystem, os }),
    ImageView: createImageView({ fileSystem }),
    MediaView: createMediaView({ fileSystem }),
    PdfView: createPdfView({ fileSystem }),
    WebView: createWebView({ fileSystem })
  }
}
