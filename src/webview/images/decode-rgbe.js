// Decodes a Radiance HDR file to RGBE pixels: three 8-bit mantissas and a shared exponent.

import { assertPixelCount } from './pixel-limit.js'

const MAX_HEADER_SIZE_BYTES = 16_384
const HEADER_PATTERN = /^#\?[^]*?\n\n([-+][XY]) (\d+) ([-+][XY]) (\d+)\n/
// The resolution line names the scan order, and each order corresponds to an Exif orientation.
const ORIENTATIONS_BY_AXES = { '-Y+X': 1, '-Y-X': 2, '+Y-X': 3, '+Y+X': 4, '+X-Y': 5, '-X-Y': 6, '-X+Y': 7, '+X+Y': 8 }
const RUN_FLAG = 128

function parseHeader (bytes) {
  const match = HEADER_PATTERN.exec(String.fromCharCode(...bytes.subarray(0, MAX_HEADER_SIZE_BYTES)))
  const orientation = match && ORIENTATIONS_BY_AXES[match[1] + match[3]]
  if (!orientation) throw new Error('decodeRgbe: bytes do not start with a Radiance header')
  if (match[0].includes('FORMAT=32-bit_rle_xyze')) throw new Error('decodeRgbe: FORMAT 32-bit_rle_xyze is not supported')
  return { width: Number(match[4]), height: Number(match[2]), orientation, dataPosition: match[0].length }
}

function assertAvailable (bytes, position, length) {
  if (position + length > bytes.length) throw new Error(`decodeRgbe: pixel data is truncated at position ${position}`)
}

function assertRunLength (runLength, remainingCount) {
  if (runLength === 0 || runLength > remainingCount) {
    throw new Error(`decodeRgbe: runLength ${runLength} is outside 1 to ${remainingCount}`)
  }
}

// Each of the four channels is run-length encoded separately. Returns the position after the scanline.
function decodeChannelScanline (bytes, startPosition, scanline) {
  const width = scanline.length / 4
  let position = startPosition
  for (let channel = 0; channel < 4; channel++) {
    for (let column = 0; column < width;) {
      assertAvailable(bytes, position, 2)
      const isRun = bytes[position] > RUN_FLAG
      const runLength = bytes[position++] - (isRun ? RUN_FLAG : 0)
      assertRunLength(runLength, width - column)
      assertAvailable(bytes, position, isRun ? 1 : runLength)
      for (let index = 0; index < runLength; index++) scanline[column++ * 4 + channel] = bytes[position + (isRun ? 0 : index)]
      position += isRun ? 1 : runLength
    }
  }
  return position
}

// Whole pixels, where the mantissas 1, 1, 1 repeat the previous pixel. Returns the position after the scanline.
function decodePixelScanline (bytes, startPosition, scanline) {
  let position = startPosition
  let runMultiplier = 1
  for (let offset = 0; offset < scanline.length; position += 4) {
    assertAvailable(bytes, position, 4)
    if (offset > 0 && bytes[position] === 1 && bytes[position + 1] === 1 && bytes[position + 2] === 1) {
      const runLength = bytes[position + 3] * runMultiplier
      if (runLength > 0) assertRunLength(runLength, (scanline.length - offset) / 4)
      for (const endOffset = offset + runLength * 4; offset < endOffset; offset++) scanline[offset] = scanline[offset - 4]
      runMultiplier *= 256
    } else {
      for (let channel = 0; channel < 4; channel++) scanline[offset++] = bytes[position + channel]
      runMultiplier = 1
    }
  }
  return position
}

export function decodeRgbe (bytes) {
  const { width, height, orientation, dataPosition } = parseHeader(bytes)
  assertPixelCount({ width, height })
  const rgbe = new Uint8Array(width * height * 4)
  let position = dataPosition
  for (let row = 0; row < height; row++) {
    const scanline = rgbe.subarray(row * width * 4, (row + 1) * width * 4)
    const hasChannelRuns = bytes[position] === 2 && bytes[position + 1] === 2 && (bytes[position + 2] << 8 | bytes[position + 3]) === width
    position = hasChannelRuns ? decodeChannelScanline(bytes, position + 4, scanline) : decodePixelScanline(bytes, position, scanline)
  }
  return { width, height, orientation, rgbe }
}
