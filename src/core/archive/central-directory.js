// Reads a zip file's list of entries through ranged reads (PKWARE APPNOTE 4.3.12 to 4.3.16, 4.5.3 and 4.6.9).
// The zip library cannot be used for this: it decodes the names itself, and loses legacy ones.

import { AppError } from '#src/core/errors.js'
import { formatNumber, formatSize } from '#src/core/formats/format-values.js'

export const MAX_ENTRY_COUNT = 100_000

// The list is held in memory. This allows 500 bytes for each entry.
export const MAX_DIRECTORY_BYTES = 50_000_000

const END_SIGNATURE = 0x06054b50
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50
const ENTRY_SIGNATURE = 0x02014b50
const END_LENGTH = 22
const ZIP64_LOCATOR_LENGTH = 20
const ZIP64_END_LENGTH = 56
const ENTRY_HEADER_LENGTH = 46
const MAX_FIELD_LENGTH = 0xffff
const ZIP64_MARKER = 0xffffffff
const EXTRA_FIELD_IDS = { zip64: 0x0001, unicodePath: 0x7075, aes: 0x9901 }
const MAX_ENTRY_LENGTH = ENTRY_HEADER_LENGTH + 3 * MAX_FIELD_LENGTH

// Small enough to decode and parse in one short task.
const READ_LENGTH = 32_000

function createCorruptError (message) {
  return new AppError('CORRUPT_ARCHIVE', `readCentralDirectory: ${message}`, { userMessage: 'This archive is damaged or is not a zip file.' })
}

const toView = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
const getUint64 = (view, offset) => view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
const toByteString = (view, offset, length) => String.fromCharCode.apply(null, new Uint8Array(view.buffer, view.byteOffset + offset, length))

async function readEndRecord (readView, sizeBytes) {
  const tailLength = Math.min(sizeBytes, ZIP64_LOCATOR_LENGTH + END_LENGTH + MAX_FIELD_LENGTH)
  const tail = await readView(sizeBytes - tailLength, tailLength)
  let offset = tail.byteLength - END_LENGTH
  while (offset >= 0 && tail.getUint32(offset, true) !== END_SIGNATURE) offset--
  if (offset < 0) throw createCorruptError('no end of central directory record')

  const locatorOffset = offset - ZIP64_LOCATOR_LENGTH
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return {
      diskNumber: tail.getUint16(offset + 4, true),
      entryCount: tail.getUint16(offset + 10, true),
      length: tail.getUint32(offset + 12, true),
      position: tail.getUint32(offset + 16, true)
    }
  }
  const end = await readView(getUint64(tail, locatorOffset + 8), ZIP64_END_LENGTH)
  if (end.byteLength < ZIP64_END_LENGTH) throw createCorruptError('the zip64 end record is truncated')
  return { diskNumber: end.getUint32(16, true), entryCount: getUint64(end, 32), length: getUint64(end, 40), position: getUint64(end, 48) }
}

function findExtraField (view, { startOffset, endOffset }, fieldId, minLength) {
  for (let offset = startOffset; offset + 4 <= endOffset; offset += 4 + view.getUint16(offset + 2, true)) {
    const length = view.getUint16(offset + 2, true)
    if (view.getUint16(offset, true) === fieldId && length >= minLength && offset + 4 + length <= endOffset) return { offset: offset + 4, length }
  }
  return null
}

function toTimeMs (date, time) {
  if (date === 0) return null
  return new Date(1980 + (date >> 9), ((date >> 5) & 15) - 1, date & 31, time >> 11, (time >> 5) & 63, (time & 31) * 2).getTime()
}

function parseEntry (view, offset) {
  if (view.getUint32(offset, true) !== ENTRY_SIGNATURE) throw createCorruptError('an entry has no signature')
  const flags = view.getUint16(offset + 8, true)
  const nameLength = view.getUint16(offset + 28, true)
  const startOffset = offset + ENTRY_HEADER_LENGTH + nameLength
  const extra = { startOffset, endOffset: startOffset + view.getUint16(offset + 30, true) }
  const zip64 = findExtraField(view, extra, EXTRA_FIELD_IDS.zip64, 8)
  const unicodePath = findExtraField(view, extra, EXTRA_FIELD_IDS.unicodePath, 6)
  const aes = findExtraField(view, extra, EXTRA_FIELD_IDS.aes, 7)
  const sizeBytes = view.getUint32(offset + 24, true)
  const isFromUnix = view.getUint8(offset + 5) === 3

  return {
    rawName: unicodePath ? toByteString(view, unicodePath.offset + 5, unicodePath.length - 5) : toByteString(view, startOffset - nameLength, nameLength),
    isUtf8: unicodePath !== null || (flags & 0x800) !== 0,
    isEncrypted: (flags & 1) !== 0,
    isSymbolicLink: isFromUnix && (view.getUint16(offset + 40, true) & 0o170000) === 0o120000,
    method: view.getUint16(aes ? aes.offset + 5 : offset + 10, true),
    sizeBytes: sizeBytes === ZIP64_MARKER && zip64 ? getUint64(view, zip64.offset) : sizeBytes,
    modifiedAt: toTimeMs(view.getUint16(offset + 14, true), view.getUint16(offset + 12, true))
  }
}

// Returns null when the view ends inside the entry.
function getEntryLength (view, offset) {
  if (offset + ENTRY_HEADER_LENGTH > view.byteLength) return null
  const length = ENTRY_HEADER_LENGTH + view.getUint16(offset + 28, true) + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true)
  return offset + length > view.byteLength ? null : length
}

export function assertEntryCount (entryCount) {
  if (entryCount <= MAX_ENTRY_COUNT) return
  throw new AppError('TOO_MANY_ENTRIES', `assertEntryCount: entryCount ${entryCount} exceeds ${MAX_ENTRY_COUNT}`, {
    userMessage: `This archive has more than ${formatNumber(MAX_ENTRY_COUNT)} entries, which is more than Sheaf can open.`
  })
}

function assertDirectoryLength (length) {
  if (length <= MAX_DIRECTORY_BYTES) return
  throw new AppError('TOO_MANY_ENTRIES', `assertDirectoryLength: length ${length} exceeds ${MAX_DIRECTORY_BYTES}`, {
    userMessage: `This archive's list of entries is over ${formatSize(MAX_DIRECTORY_BYTES)}, which is more than Sheaf can open.`
  })
}

function assertSupported ({ diskNumber, entryCount, length }) {
  if (diskNumber !== 0) {
    throw new AppError('UNSUPPORTED_ARCHIVE', `readCentralDirectory: diskNumber is ${diskNumber}`, {
      userMessage: 'This is one part of a split archive, which Sheaf can\'t extract.'
    })
  }
  assertEntryCount(entryCount)
  assertDirectoryLength(length)
}

/** Returns the entries in the archive's order. rawName has one character for each byte. */
export async function readCentralDirectory (fileSystem, { path, sizeBytes }) {
  const readView = async (position, length) => toView(await fileSystem.readBytes(path, { position, length }))
  const endRecord = await readEndRecord(readView, sizeBytes)
  assertSupported(endRecord)

  const entries = []
  let { position } = endRecord
  while (entries.length < endRecord.entryCount) {
    let view = await readView(position, READ_LENGTH)
    if (getEntryLength(view, 0) === null) view = await readView(position, MAX_ENTRY_LENGTH)
    let offset = 0
    for (let length = getEntryLength(view, 0); length && entries.length < endRecord.entryCount; length = getEntryLength(view, offset)) {
      entries.push(parseEntry(view, offset))
      offset += length
    }
    if (offset === 0) throw createCorruptError(`entry ${entries.length} is truncated`)
    position += offset
    // The end record may understate the length.
    assertDirectoryLength(position - endRecord.position)
  }
  // Some tools let the 16-bit count overflow. The zip library would then leave out the rest without a word.
  if (position < endRecord.position + endRecord.length) throw createCorruptError(`there are more entries than entryCount ${entries.length}`)
  return entries
}
