// Finds and extracts the JPEG previews that DNG, CR2, NEF and ARW files embed.

import { fromByteArray } from 'base64-js'

import { getLongSide, getUprightSize, normalizeOrientation } from './image-size.js'
import { createJpegPrefix, readJpegHeader } from './jpeg-segments.js'
import { isRangeInSource, readIfdTree, TIFF_TAGS } from './tiff-ifds.js'

export const RAW_FORMATS = ['dng', 'cr2', 'nef', 'arw']

const MAX_PREVIEW_SIZE_BYTES = 32 * 1024 * 1024
const PART_SIZE_BYTES = 512 * 1024
const JPEG_COMPRESSIONS = [6, 7]
// Colour filter array and linear raw.
const SENSOR_INTERPRETATIONS = [32803, 34892]

const getValue = (ifd, tag) => ifd.get(tag)?.[0]
const compareByArea = (first, second) => first.width * first.height - second.width * second.height

function getJpegRanges (ifd) {
  const ranges = [{ position: getValue(ifd, TIFF_TAGS.jpegOffset), length: getValue(ifd, TIFF_TAGS.jpegLength) }]
  const isJpegStrip = ifd.get(TIFF_TAGS.stripOffsets)?.length === 1 &&
    JPEG_COMPRESSIONS.includes(getValue(ifd, TIFF_TAGS.compression)) &&
    !SENSOR_INTERPRETATIONS.includes(getValue(ifd, TIFF_TAGS.photometricInterpretation))
  if (isJpegStrip) {
    ranges.push({ position: getValue(ifd, TIFF_TAGS.stripOffsets), length: getValue(ifd, TIFF_TAGS.stripByteCounts) })
  }
  return ranges
}

function getDeclaredSize (ifd) {
  return { width: getValue(ifd, TIFF_TAGS.imageWidth) ?? 0, height: getValue(ifd, TIFF_TAGS.imageHeight) ?? 0 }
}

// Resolves with the smallest preview whose long side reaches minSizePx, or else the largest; null when there is none.
// imageSize is the upright size of the photograph, which can exceed that of every preview.
export async function findRawPreview (source, { minSizePx = Infinity } = {}) {
  const ifds = await readIfdTree(source)
  const previews = []
  for (const range of ifds.flatMap(getJpegRanges)) {
    if (!isRangeInSource(source, range.position, range.length) || range.length > MAX_PREVIEW_SIZE_BYTES) continue
    const header = await readJpegHeader(source, range)
    if (header) previews.push({ ...range, ...header })
  }
  if (previews.length === 0) return null

  previews.sort(compareByArea)
  const preview = previews.find(candidate => getLongSide(candidate) >= minSizePx) ?? previews.at(-1)
  const orientation = normalizeOrientation(getValue(ifds[0], TIFF_TAGS.orientation))
  const largestSize = [...ifds.map(getDeclaredSize), previews.at(-1)].sort(compareByArea).at(-1)
  return { ...preview, orientation, imageSize: getUprightSize(largestSize, orientation) }
}

// Resolves with the base64 parts of a JPEG that any decoder displays upright. The body, often megabytes, is never decoded in JavaScript.
export async function readRawPreview (source, { position, length, bodyPosition, orientation }) {
  const base64Parts = [fromByteArray(createJpegPrefix(orientation))]
  const endPosition = position + length
  for (let partPosition = bodyPosition; partPosition < endPosition; partPosition += PART_SIZE_BYTES) {
    base64Parts.push(await source.readBase64(partPosition, Math.min(PART_SIZE_BYTES, endPosition - partPosition)))
  }
  return base64Parts
}
