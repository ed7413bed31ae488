// The native module's createThumbnail, on Chromium's decoders, pdf.js and FFmpeg.

import { limitLongSide } from '#src/core/formats/image-size.js'

import { convertMedia, probeMedia } from './ffmpeg.js'
import { openPdfDocument, renderPdfPage } from './pdf/pdf-document.js'

// A video often starts on a black frame.
const FRAME_POSITION_RATIO = 0.1
const CONTAINERS_MISSING_ON_ANDROID = ['avi', 'flv', 'asf']

async function decodeImage (bytes) {
  const bitmap = await createImageBitmap(new Blob([bytes]))
  return { frame: bitmap, width: bitmap.width, height: bitmap.height, durationMs: null }
}

async function decodeVideo (bytes, { os }) {
  const { format } = await probeMedia(bytes)
  if (os === 'android' && CONTAINERS_MISSING_ON_ANDROID.includes(format?.format_name)) {
    throw new Error(`decodeVideo: MediaMetadataRetriever does not read container ${format.format_name}`)
  }
  const durationSeconds = Number(format?.duration) || 0
  const frameBytes = await convertMedia(bytes, {
    inputArguments: ['-ss', String(durationSeconds * FRAME_POSITION_RATIO)],
    outputArguments: ['-frames:v', '1'],
    outputName: 'frame.png'
  })
  return { ...await decodeImage(frameBytes), durationMs: Math.round(durationSeconds * 1000) || null }
}

async function decodePdf (bytes, { maxSizePx }) {
  const pdfDocument = await openPdfDocument(bytes)
  try {
    const frame = await renderPdfPage(pdfDocument, { pageNumber: 1, widthPx: maxSizePx })
    return { frame, width: null, height: null, durationMs: null }
  } finally {
    await pdfDocument.destroy()
  }
}

const DECODERS = { image: decodeImage, video: decodeVideo, pdf: decodePdf }

async function encodeJpeg (frame, maxSizePx) {
  const { width, height } = limitLongSide({ width: frame.width, height: frame.height }, maxSizePx)
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext('2d')
  context.fillStyle = 'white'
  context.fillRect(0, 0, width, height)
  context.imageSmoothingQuality = 'high'
  context.drawImage(frame, 0, 0, width, height)
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 })
  return new Uint8Array(await blob.arrayBuffer())
}

export function createBrowserThumbnailer ({ fileSystem, os }) {
  let activeCount = 0
  return {
    /** Exists only here: the screenshots wait until it is 0. */
    getActiveCount: () => activeCount,

    async createThumbnail ({ sourcePath, kind, outputPath, maxSizePx }) {
      activeCount++
      try {
        const { frame, ...metadata } = await DECODERS[kind](fileSystem.getBytes(sourcePath), { maxSizePx, os })
        await fileSystem.writeBytes(outputPath, await encodeJpeg(frame, maxSizePx))
        return metadata
      } finally {
        activeCount--
      }
    }
  }
}
