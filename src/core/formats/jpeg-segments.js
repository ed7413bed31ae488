// The two JPEG header operations that RAW previews need: reading the frame size and setting the orientation.

const START_OF_IMAGE = 0xd8
const APP1 = 0xe1
// Baseline, extended and progressive DCT. Sensor data uses the lossless frame 0xc3, which no viewer decodes.
const DISPLAYABLE_FRAME_MARKERS = [0xc0, 0xc1, 0xc2]
const MAX_SEGMENT_COUNT = 64
const FRAME_HEADER_SIZE_BYTES = 9

const getUint16 = (bytes, position) => bytes[position] << 8 | bytes[position + 1]
const isApplicationMarker = marker => marker >= 0xe0 && marker <= 0xef

// Resolves with { width, height }, or null when the range holds no displayable JPEG.
export async function readJpegSize (source, { position, length }) {
  const endPosition = position + length
  let segmentPosition = position
  for (let segmentCount = 0; segmentCount < MAX_SEGMENT_COUNT; segmentCount++) {
    if (segmentPosition + FRAME_HEADER_SIZE_BYTES > endPosition) return null
    const header = await source.readBytes(segmentPosition, FRAME_HEADER_SIZE_BYTES)
    const marker = header[1]
    if (header[0] !== 0xff || (marker === START_OF_IMAGE) !== (segmentCount === 0)) return null
    if (DISPLAYABLE_FRAME_MARKERS.includes(marker)) {
      const size = { width: getUint16(header, 7), height: getUint16(header, 5) }
      return size.width > 0 && size.height > 0 ? size : null
    }
    segmentPosition += marker === START_OF_IMAGE ? 2 : 2 + getUint16(header, 2)
  }
  return null
}

function createExifSegment (orientation) {
  return Uint8Array.of(
    0xff, APP1, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0, // marker, length, "Exif"
    0x4d, 0x4d, 0, 42, 0, 0, 0, 8, // big-endian TIFF header
    0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, // one entry: Orientation, SHORT
    0, 0, 0, 0 // no further IFD
  )
}

// Replaces the APP1 (Exif and XMP) segments with one that holds only the orientation. No pixel is re-encoded.
export function setJpegOrientation (bytes, orientation) {
  const parts = [bytes.subarray(0, 2), createExifSegment(orientation)]
  let position = 2
  while (bytes[position] === 0xff && isApplicationMarker(bytes[position + 1])) {
    const endPosition = position + 2 + getUint16(bytes, position + 2)
    if (bytes[position + 1] !== APP1) parts.push(bytes.subarray(position, endPosition))
    position = endPosition
  }
  parts.push(bytes.subarray(position))

  const output = new Uint8Array(parts.reduce((sizeBytes, part) => sizeBytes + part.length, 0))
  let outputPosition = 0
  for (const part of parts) {
    output.set(part, outputPosition)
    outputPosition += part.length
  }
  return output
}
