// The page's canvas. WebKit lets the Worker of a file:// page read no Blob, and has no OffscreenCanvas before iOS 16.4.

import { splitString } from '#src/core/offline-page/result-parts.js'

const JPEG_QUALITY = 0.92

export function createCanvas ({ width, height }) {
  return Object.assign(document.createElement('canvas'), { width, height })
}

// Returns the file as base64 parts, which the app receives and writes one at a time.
export function encodeCanvas (canvas, mimeType) {
  const [, base64] = canvas.toDataURL(mimeType, JPEG_QUALITY).split(',')
  // WebKit counts a canvas against a memory limit until it is collected or emptied.
  canvas.width = 0
  if (!base64) throw new Error(`encodeCanvas: the canvas produced no ${mimeType} data`)
  return splitString(base64)
}
