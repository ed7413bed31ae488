// Converts SVG to PNG. It runs on the page, since a Worker cannot decode SVG.
// An SVG document loaded through <img> runs no script, loads no external resource and has no active link.

import { fromByteArray } from 'base64-js'

import { scaleToLongSide } from '#src/core/formats/image-size.js'

import { createCanvas, encodeCanvas } from '../images/canvas.js'
import { getViewBoxSize } from '../images/svg-view-box.js'

// The default object size of CSS, which WebKit reports as 0 for an image without dimensions.
const DEFAULT_SIZE = { width: 300, height: 150 }

function loadImage (bytes) {
  return new Promise((resolve, reject) => {
    const image = new Image()
    image.onload = () => resolve(image)
    image.onerror = () => reject(new Error(`rasterizeSvg: ${bytes.length} bytes are not a well-formed SVG document`))
    // A blob: URL would taint the canvas when the document has a <foreignObject>.
    image.src = `data:image/svg+xml;base64,${fromByteArray(bytes)}`
  })
}

// width and height are the document's own size. The PNG is always maxSizePx long, since vectors scale up without loss.
export async function rasterizeSvg (bytes, { maxSizePx }) {
  const image = await loadImage(bytes)
  const size = getViewBoxSize(bytes) ?? {
    width: image.naturalWidth || DEFAULT_SIZE.width,
    height: image.naturalHeight || DEFAULT_SIZE.height
  }
  const canvas = createCanvas(scaleToLongSide(size, maxSizePx))
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height)
  return { base64Parts: encodeCanvas(canvas, 'image/png'), width: Math.ceil(size.width), height: Math.ceil(size.height) }
}
