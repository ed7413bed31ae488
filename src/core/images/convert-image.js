// Converts the formats that a system decoder may not read (RAW, TIFF, HDR, SVG) to JPEG or PNG.

import { getLongSide } from '#src/core/formats/image-size.js'
import { findRawPreview, RAW_FORMATS, readRawPreview } from '#src/core/formats/raw-preview.js'
import { assertInputSize, MAX_INPUT_BYTES, MEGABYTE } from '#src/core/offline-page/limits.js'

import { createFileSource } from './file-source.js'

const RASTERIZERS = {
  tiff: { operationName: 'rasterizeImage', maxBytes: MAX_INPUT_BYTES },
  hdr: { operationName: 'rasterizeImage', maxBytes: MAX_INPUT_BYTES },
  svg: { operationName: 'rasterizeSvg', maxBytes: 16 * MEGABYTE }
}
// Below this, an embedded preview is a thumbnail and a full decode by the system is worth trying.
const MIN_ADEQUATE_PREVIEW_SIZE_PX = 1024

export function isConvertedFormat (format) {
  return RAW_FORMATS.includes(format) || format in RASTERIZERS
}

// One write of a whole image would block the JavaScript thread while the string is copied to native code.
async function writeBase64Parts ({ fileSystem }, path, [firstPart, ...otherParts]) {
  await fileSystem.writeBase64(path, firstPart)
  for (const part of otherParts) await fileSystem.appendBase64(path, part)
}

async function decodeWithSystem (library, { file, outputPath, maxSizePx }) {
  const sourcePath = library.paths.getFilePath(file)
  const { width, height } = await library.platform.thumbnailer.createThumbnail({ sourcePath, kind: 'image', outputPath, maxSizePx })
  return { width, height }
}

async function convertRaw (library, request) {
  const { file, outputPath, maxSizePx } = request
  const source = createFileSource(library, file)
  const preview = await findRawPreview(source, { minSizePx: maxSizePx })
  if (!preview) return decodeWithSystem(library, request)

  async function writePreview () {
    await writeBase64Parts(library, outputPath, await readRawPreview(source, preview))
    return preview.imageSize
  }

  const isAdequate = getLongSide(preview) >= Math.min(maxSizePx, MIN_ADEQUATE_PREVIEW_SIZE_PX)
  return isAdequate ? writePreview() : decodeWithSystem(library, request).catch(writePreview)
}

async function runRasterizer (library, { file, pageIndex, maxSizePx }) {
  const { operationName, maxBytes } = RASTERIZERS[file.format]
  assertInputSize(file.sizeBytes, maxBytes)
  const path = library.paths.getFilePath(file)
  return library.platform.conversionWorker.run(operationName, { path, format: file.format, pageIndex, maxSizePx })
}

// The system decoder is the fallback for a first page: iOS reads more TIFF variants, and both systems read a mislabelled JPEG or PNG.
function rasterizeFile (library, request) {
  async function writeRaster ({ base64Parts, width, height }) {
    await writeBase64Parts(library, request.outputPath, base64Parts)
    return { width, height }
  }

  async function decodeOrRethrow (error) {
    if (request.pageIndex > 0) throw error
    return decodeWithSystem(library, request).catch(() => Promise.reject(error))
  }

  return runRasterizer(library, request).then(writeRaster, decodeOrRethrow)
}

// request is { file, pageIndex?, outputPath, maxSizePx }; a RAW preview is copied at its own size.
// Resolves with the upright size of the source.
export function convertImage (library, request) {
  return RAW_FORMATS.includes(request.file.format) ? convertRaw(library, request) : rasterizeFile(library, request)
}
