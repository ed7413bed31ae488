// Builds TIFF containers, JPEG headers and Radiance files for tests.

const LONG_TYPE = 4

export const concatBytes = (...parts) => Uint8Array.from(parts.flatMap(part => [...part]))
export const encodeAscii = text => Uint8Array.from(text, character => character.charCodeAt(0))

// The segments up to the frame header, followed by filler in place of the scan.
export function createJpegHeader ({ width, height, frameMarker = 0xc0, segments = [], scanSizeBytes = 16 }) {
  const frameHeader = [0xff, frameMarker, 0, 11, 8, height >> 8, height & 0xff, width >> 8, width & 0xff, 1, 1, 0x11, 0]
  return concatBytes([0xff, 0xd8], ...segments, frameHeader, new Uint8Array(scanSizeBytes), [0xff, 0xd9])
}

// Each IFD maps tags to a number, an array of numbers, a Uint8Array (stored as its offset) or { ifdIndex } (that IFD's offset).
// The key `next` holds the index of the next IFD in the chain.
export function createTiff (ifds, { isLittleEndian = true } = {}) {
  const entryLists = ifds.map(ifd => Object.entries(ifd).filter(([tag]) => tag !== 'next'))
  const offsets = entryLists.reduce((list, entries) => [...list, list.at(-1) + 6 + entries.length * 12], [8])
  const header = new DataView(new ArrayBuffer(offsets.at(-1)))
  const blocks = []

  function appendBlock (bytes) {
    const offset = blocks.reduce((sum, block) => sum + block.length, header.byteLength)
    blocks.push(bytes)
    return offset
  }

  function encodeValue (value) {
    if (value instanceof Uint8Array) return appendBlock(value)
    if (!Array.isArray(value)) return offsets[value.ifdIndex] ?? value
    const view = new DataView(new ArrayBuffer(value.length * 4))
    value.forEach((item, index) => view.setUint32(index * 4, encodeValue(item), isLittleEndian))
    return appendBlock(new Uint8Array(view.buffer))
  }

  header.setUint16(0, isLittleEndian ? 0x4949 : 0x4d4d)
  header.setUint16(2, 42, isLittleEndian)
  header.setUint32(4, offsets[0], isLittleEndian)
  entryLists.forEach((entries, ifdIndex) => {
    header.setUint16(offsets[ifdIndex], entries.length, isLittleEndian)
    entries.forEach(([tag, value], entryIndex) => {
      const position = offsets[ifdIndex] + 2 + entryIndex * 12
      header.setUint16(position, Number(tag), isLittleEndian)
      header.setUint16(position + 2, LONG_TYPE, isLittleEndian)
      header.setUint32(position + 4, Array.isArray(value) ? value.length : 1, isLittleEndian)
      header.setUint32(position + 8, encodeValue(value), isLittleEndian)
    })
    header.setUint32(offsets[ifdIndex + 1] - 4, offsets[ifds[ifdIndex].next] ?? 0, isLittleEndian)
  })
  return concatBytes(new Uint8Array(header.buffer), ...blocks)
}

export const createJpegTags = jpeg => ({ 513: jpeg, 514: jpeg.length })

// The IFD of an uncompressed, 8-bit image with one strip. pixels is an array of sample arrays.
export function createPixelTags ({ width, height, pixels, tags }) {
  const strip = concatBytes(...pixels)
  return { 256: width, 257: height, 258: 8, 259: 1, 262: 2, 273: strip, 277: pixels[0].length, 279: strip.length, ...tags }
}

export const createPixelTiff = image => createTiff([createPixelTags(image)])

export function createRadianceFile ({ resolution, data }) {
  return concatBytes(encodeAscii(`#?RADIANCE\nFORMAT=32-bit_rle_rgbe\n\n${resolution}\n`), data)
}
