// Decodes one page of a TIFF file to RGBA.
// utif2 trusts every offset and count, and answers an unknown encoding with blank pixels, so the IFD is read and checked here.

import UTIF from 'utif2'

import { normalizeOrientation } from '#src/core/formats/image-size.js'
import { isRangeInSource, listTiffPages, readIfd } from '#src/core/formats/tiff-ifds.js'

import { assertPixelCount } from './pixel-limit.js'

// The tags that UTIF.decodeImage and UTIF.toRGBA8 read, which they expect under the key t<tag>.
const DECODER_TAGS = [
  256, 257, 258, 259, 262, 266, 273, 274, 277, 278, 279, 284, 292, 317,
  320, 322, 323, 324, 325, 338, 339, 347, 513, 514, 515, 519, 520, 521, 530
]
const MAX_VALUE_COUNT = 1_000_000
const MAX_BITS_PER_PIXEL = 128
// None, CCITT RLE, Group 3, Group 4, LZW, old JPEG, JPEG, Deflate, PackBits and old Deflate.
const SUPPORTED_COMPRESSIONS = [1, 2, 3, 4, 5, 6, 7, 8, 32773, 32946]
const PLANAR_CONFIGURATION_SEPARATE = 2
const CMYK_INTERPRETATION = 5

async function readPage (source, pageIndex) {
  const location = (await listTiffPages(source, pageIndex + 1))[pageIndex]
  const ifd = location && await readIfd(source, { ...location, tags: DECODER_TAGS, maxValueCount: MAX_VALUE_COUNT })
  if (!ifd) throw new Error(`decodeTiff: bytes hold no TIFF image file directory for pageIndex ${pageIndex}`)
  return Object.fromEntries([...ifd.values].map(([tag, values]) => [`t${tag}`, values]))
}

function assertSupportedEncoding (page) {
  const compression = page.t259?.[0] ?? 1
  const sampleCount = page.t277?.[0] ?? 1
  const bitsPerPixel = sampleCount * (page.t258?.[0] ?? 1)
  if (!SUPPORTED_COMPRESSIONS.includes(compression)) throw new Error(`decodeTiff: compression ${compression} is not supported`)
  if (!(bitsPerPixel <= MAX_BITS_PER_PIXEL)) throw new Error(`decodeTiff: bitsPerPixel ${bitsPerPixel} exceeds ${MAX_BITS_PER_PIXEL}`)
  if (sampleCount > 1 && page.t284?.[0] === PLANAR_CONFIGURATION_SEPARATE) {
    throw new Error('decodeTiff: planar configuration 2 is not supported')
  }
}

function assertCompletePixelData (page, source) {
  const isTiled = Boolean(page.t322)
  if (isTiled) assertPixelCount({ width: page.t322[0], height: page.t323?.[0] })
  const offsets = (isTiled ? page.t324 : page.t273) ?? []
  const byteCounts = (isTiled ? page.t325 : page.t279) ?? []
  if (offsets.length === 0 || !offsets.every((offset, index) => isRangeInSource(source, offset, byteCounts[index]))) {
    throw new Error(`decodeTiff: a strip or tile is missing or ends past sizeBytes ${source.sizeBytes}`)
  }
}

export async function decodeTiff (bytes, pageIndex = 0) {
  const source = { sizeBytes: bytes.length, readBytes: async (position, length) => bytes.subarray(position, position + length) }
  const page = await readPage(source, pageIndex)
  const size = { width: page.t256?.[0], height: page.t257?.[0] }
  assertPixelCount(size)
  assertSupportedEncoding(page)
  assertCompletePixelData(page, source)

  // utif2 addresses the whole ArrayBuffer, so a view at an offset needs its own copy.
  UTIF.decodeImage(bytes.byteOffset === 0 ? bytes.buffer : new Uint8Array(bytes).buffer, page)
  const rgba = UTIF.toRGBA8(page)
  if (rgba.every(sample => sample === 0)) {
    throw new Error(`decodeTiff: photometric interpretation ${page.t262?.[0]} at ${page.t258?.[0]} bits is not supported`)
  }
  // utif2 reads past the last pixel of a CMYK image and leaves it transparent.
  if (page.t262?.[0] === CMYK_INTERPRETATION && page.t277?.[0] === 4) rgba[rgba.length - 1] = 255
  return { ...size, rgba, orientation: normalizeOrientation(page.t274?.[0]) }
}
