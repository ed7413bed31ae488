// The two JPEG header operations that RAW previews need: reading the frame size and writing the orientation.

const START_OF_IMAGE = 0xd8
const APP1 = 0xe1
// Baseline, extended and progressive DCT. Sensor data uses the lossless frame 0xc3, which no viewer decodes.
const DISPLAYABLE_FRAME_MARKERS = [0xc0, 0xc1, 0xc2]
const MAX_SEGMENT_COUNT = 64
const FRAME_HEADER_SIZE_BYTES = 9

const getUint16 = (bytes, position) => bytes[position] << 8 | bytes[position + 1]
const isApplicationMarker = marker => marker >= 0xe0 && marker <= 0xef

// Resolves with { width, height, bodyPosition }, or null when the range holds no displayable JPEG.
// The body is what follows the start marker and the leading Exif and XMP segments.
export async function readJpegHeader (source, { position, length }) {
  let segmentPosition = position
  let bodyPosition = position + 2
  let hasTables = false
  for (let segmentCount = 0; segmentCount < MAX_SEGMENT_COUNT; segmentCount++) {
    if (segmentPosition + FRAME_HEADER_SIZE_BYTES > position + length) return null
    const header = await source.readBytes(segmentPosition, FRAME_HEADER_SIZE_BYTES)
    const marker = header[1]
    if (header[0] !== 0xff || (marker === START_OF_IMAGE) !== (segmentCount === 0)) return null
    if (DISPLAYABLE_FRAME_MARKERS.includes(marker)) {
      const [width, height] = [getUint16(header, 7), getUint16(header, 5)]
      return width > 0 && height > 0 ? { width, height, bodyPosition } : null
    }
    segmentPosition += marker === START_OF_IMAGE ? 2 : 2 + getUint16(header, 2)
    hasTables ||= segmentCount > 0 && !isApplicationMarker(marker)
    if (marker === APP1 && !hasTables) bodyPosition = segmentPosition
  }
  return null
}

// The start marker and an Exif segment that holds only the orientation.
export function createJpegPrefix (orientation) {
  return Uint8Array.of(
    0xff, START_OF_IMAGE,
    0xff, APP1, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0, // marker, length, "Exif"
    0x4d, 0x4d, 0, 42, 0, 0, 0, 8, // big-endian TIFF header
    0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, // one entry: Orientation, SHORT
    0, 0, 0, 0 // no further IFD
  )
}
