// Reads the image file directories (IFDs) of a TIFF container, which camera RAW files use too.
// A source is { sizeBytes, readBytes(position, length) }, so a large file is never read whole.

export const TIFF_TAGS = {
  subfileType: 254,
  imageWidth: 256,
  imageHeight: 257,
  compression: 259,
  photometricInterpretation: 262,
  stripOffsets: 273,
  orientation: 274,
  stripByteCounts: 279,
  subIfds: 330,
  jpegOffset: 513,
  jpegLength: 514
}

const LITTLE_ENDIAN_MARK = 0x4949
const BIG_ENDIAN_MARK = 0x4d4d
const TIFF_VERSION = 42
const ENTRY_SIZE_BYTES = 12
const MAX_ENTRY_COUNT = 1024
const MAX_IFD_COUNT = 32
const MAX_PAGE_COUNT = 1000
// The subfile type bits of a reduced-resolution copy and of a transparency mask.
const AUXILIARY_IMAGE_BITS = 0b101
// BYTE, SHORT, LONG, UNDEFINED and IFD. No tag that locates or describes pixels has another type.
const VALUE_SIZES_BY_TYPE = { 1: 1, 3: 2, 4: 4, 7: 1, 13: 4 }

export function isRangeInSource (source, position, length) {
  return length > 0 && position + length <= source.sizeBytes
}

async function readView (source, position, length) {
  if (!isRangeInSource(source, position, length)) return null
  const bytes = await source.readBytes(position, length)
  return bytes.length === length ? new DataView(bytes.buffer, bytes.byteOffset, length) : null
}

function decodeValues (view, { position, count, valueSize, isLittleEndian }) {
  return Array.from({ length: count }, (_, index) => {
    const valuePosition = position + index * valueSize
    if (valueSize === 1) return view.getUint8(valuePosition)
    return valueSize === 2 ? view.getUint16(valuePosition, isLittleEndian) : view.getUint32(valuePosition, isLittleEndian)
  })
}

async function readEntryValues (source, { entries, entryPosition, isLittleEndian, maxValueCount }) {
  const valueSize = VALUE_SIZES_BY_TYPE[entries.getUint16(entryPosition + 2, isLittleEndian)]
  const count = entries.getUint32(entryPosition + 4, isLittleEndian)
  if (!valueSize || count === 0 || count > maxValueCount) return null
  const layout = { count, valueSize, isLittleEndian }
  if (count * valueSize <= 4) return decodeValues(entries, { ...layout, position: entryPosition + 8 })
  const view = await readView(source, entries.getUint32(entryPosition + 8, isLittleEndian), count * valueSize)
  return view && decodeValues(view, { ...layout, position: 0 })
}

// Resolves with { values: Map<tag, number[]>, nextOffset }, or null when no IFD lies at offset.
export async function readIfd (source, { offset, isLittleEndian, tags, maxValueCount }) {
  const entryCount = (await readView(source, offset, 2))?.getUint16(0, isLittleEndian)
  if (!entryCount || entryCount > MAX_ENTRY_COUNT) return null
  const entries = await readView(source, offset + 2, entryCount * ENTRY_SIZE_BYTES + 4)
  if (!entries) return null

  const values = new Map()
  for (let entryPosition = 0; entryPosition < entryCount * ENTRY_SIZE_BYTES; entryPosition += ENTRY_SIZE_BYTES) {
    const tag = entries.getUint16(entryPosition, isLittleEndian)
    if (!tags.includes(tag) || values.has(tag)) continue
    values.set(tag, await readEntryValues(source, { entries, entryPosition, isLittleEndian, maxValueCount }) ?? [])
  }
  return { values, nextOffset: entries.getUint32(entryCount * ENTRY_SIZE_BYTES, isLittleEndian) }
}

// Resolves with { isLittleEndian, offset } of the first IFD, or null when the source is not a TIFF container.
async function readTiffHeader (source) {
  const header = await readView(source, 0, 8)
  const byteOrderMark = header?.getUint16(0)
  if (byteOrderMark !== LITTLE_ENDIAN_MARK && byteOrderMark !== BIG_ENDIAN_MARK) return null
  const isLittleEndian = byteOrderMark === LITTLE_ENDIAN_MARK
  if (header.getUint16(2, isLittleEndian) !== TIFF_VERSION) return null
  return { isLittleEndian, offset: header.getUint32(4, isLittleEndian) }
}

// Resolves with the location ({ isLittleEndian, offset }) of each page's IFD, up to maxPageCount of them.
export async function listTiffPages (source, maxPageCount = MAX_PAGE_COUNT) {
  const header = await readTiffHeader(source)
  if (!header) return []
  const offsets = new Set([header.offset])
  const pages = []
  for (const offset of offsets) {
    const ifd = await readIfd(source, { ...header, offset, tags: [TIFF_TAGS.subfileType], maxValueCount: 1 })
    if (!ifd) break
    const isAuxiliary = ifd.values.get(TIFF_TAGS.subfileType)?.[0] & AUXILIARY_IMAGE_BITS
    if (pages.length === 0 || !isAuxiliary) pages.push({ ...header, offset })
    if (ifd.nextOffset !== 0 && pages.length < maxPageCount && offsets.size < MAX_PAGE_COUNT) offsets.add(ifd.nextOffset)
  }
  return pages
}

// Resolves with the TIFF_TAGS values of the IFD chain and its SubIFDs, IFD0 first.
export async function readIfdTree (source) {
  const header = await readTiffHeader(source)
  if (!header) return []
  const tags = Object.values(TIFF_TAGS)
  // A Set visits the offsets added during iteration, once each, so a cyclic chain terminates.
  const offsets = new Set([header.offset])
  const ifds = []
  for (const offset of offsets) {
    const ifd = await readIfd(source, { ...header, offset, tags, maxValueCount: MAX_IFD_COUNT })
    if (!ifd) continue
    ifds.push(ifd.values)
    for (const linkedOffset of [ifd.nextOffset, ...ifd.values.get(TIFF_TAGS.subIfds) ?? []]) {
      if (linkedOffset !== 0 && offsets.size < MAX_IFD_COUNT) offsets.add(linkedOffset)
    }
  }
  return ifds
}
