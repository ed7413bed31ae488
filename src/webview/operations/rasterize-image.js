// Converts TIFF and Radiance HDR, which Android cannot decode, to an upright JPEG (PNG when there is transparency).

import { getUprightSize, limitLongSide } from '#src/core/formats/image-size.js'

import { createCanvas, encodeCanvas } from '../images/canvas.js'
import { decodeRgbe } from '../images/decode-rgbe.js'
import { decodeTiff } from '../images/decode-tiff.js'
import { toneMapInPlace } from '../images/tone-map.js'

// For each Exif orientation, the linear part [a, b, c, d] of the canvas transform that makes the image upright.
const ORIENTATION_MATRICES = {
  1: [1, 0, 0, 1],
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0]
}

function decodeHdr (bytes) {
  const { rgbe, ...layout } = decodeRgbe(bytes)
  return { ...layout, rgba: toneMapInPlace(rgbe) }
}

function hasTransparency (rgba) {
  for (let offset = 3; offset < rgba.length; offset += 4) {
    if (rgba[offset] !== 255) return true
  }
  return false
}

async function drawUpright ({ rgba, width, height, orientation }, maxSizePx) {
  const bitmap = await createImageBitmap(new ImageData(new Uint8ClampedArray(rgba.buffer), width, height))
  const drawnSize = limitLongSide({ width, height }, maxSizePx)
  const canvas = createCanvas(getUprightSize(drawnSize, orientation))
  const context = canvas.getContext('2d')
  context.imageSmoothingQuality = 'high'
  context.setTransform(...ORIENTATION_MATRICES[orientation], canvas.width / 2, canvas.height / 2)
  context.drawImage(bitmap, -drawnSize.width / 2, -drawnSize.height / 2, drawnSize.width, drawnSize.height)
  bitmap.close()
  return canvas
}

// width and height are the upright size of the source, whatever maxSizePx is.
export async function rasterizeImage (bytes, { format, pageIndex, maxSizePx }) {
  const image = format === 'hdr' ? decodeHdr(bytes) : await decodeTiff(bytes, pageIndex)
  const canvas = await drawUpright(image, maxSizePx)
  const mimeType = hasTransparency(image.rgba) ? 'image/png' : 'image/jpeg'
  return { base64Parts: encodeCanvas(canvas, mimeType), ...getUprightSize(image, image.orientation) }
}
