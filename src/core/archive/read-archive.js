// Lists an archive's entries and decides which of them can be extracted.

import { readCentralDirectory } from './central-directory.js'
import { describeSkippedEntries } from './describe-skipped-entries.js'

const SUPPORTED_METHODS = [0, 8]
const METHOD_NAMES = { 1: 'Shrink', 6: 'Implode', 9: 'Deflate64', 12: 'bzip2', 14: 'LZMA', 93: 'Zstandard', 95: 'XZ', 98: 'PPMd' }
const ABSOLUTE_PATH_PATTERN = /^([/\\]|[a-z]:[/\\])/i
const NON_ASCII_PATTERN = /[\x80-\xff]/

async function decodeNames (conversionWorker, records) {
  const names = records.map(record => record.rawName)
  for (const isUtf8 of [true, false]) {
    const indexes = [...names.keys()].filter(index => records[index].isUtf8 === isUtf8 && NON_ASCII_PATTERN.test(records[index].rawName))
    if (indexes.length === 0) continue
    const decodedNames = await conversionWorker.run('decodeEntryNames', { rawNames: indexes.map(index => names[index]), isUtf8 })
    indexes.forEach((recordIndex, nameIndex) => { names[recordIndex] = decodedNames[nameIndex] })
  }
  return names
}

function getSkipReason ({ isSymbolicLink, method }, { name, segments, isDirectory }) {
  if (ABSOLUTE_PATH_PATTERN.test(name) || segments.includes('..')) return 'unsafe'
  if (isSymbolicLink) return 'link'
  return isDirectory || SUPPORTED_METHODS.includes(method) ? null : 'method'
}

function toEntry (record, name, index) {
  const segments = name.split(/[/\\]/).filter(segment => segment !== '' && segment !== '.')
  const isDirectory = /[/\\]$/.test(name)
  const skipReason = getSkipReason(record, { name, segments, isDirectory })
  return {
    index,
    path: skipReason === 'unsafe' ? name : segments.join('/'),
    isDirectory,
    isEncrypted: record.isEncrypted,
    sizeBytes: record.sizeBytes,
    modifiedAt: record.modifiedAt,
    skipReason,
    methodName: skipReason === 'method' ? METHOD_NAMES[record.method] ?? `method ${record.method}` : null
  }
}

// Finder's resource forks, and the "./" entry that some tools write for the root.
function isIgnored ({ path, isDirectory }) {
  return /^__MACOSX(\/|$)/.test(path) || (isDirectory && path === '')
}

/**
 * Returns { entries, fileCount, sizeBytes, skippedPhrases, isEncrypted }; the totals cover the files that will be extracted.
 * An entry's skipReason is null, 'unsafe', 'link' or 'method'.
 */
export async function readArchive (library, { file }) {
  const records = await readCentralDirectory(library.fileSystem, { path: library.paths.getFilePath(file), sizeBytes: file.sizeBytes })
  const names = await decodeNames(library.platform.conversionWorker, records)
  const entries = records.map((record, index) => toEntry(record, names[index], index)).filter(entry => !isIgnored(entry))
  const fileEntries = getExtractedFiles(entries)
  return {
    entries,
    fileCount: fileEntries.length,
    sizeBytes: fileEntries.reduce((sum, entry) => sum + entry.sizeBytes, 0),
    skippedPhrases: describeSkippedEntries(entries),
    isEncrypted: fileEntries.some(entry => entry.isEncrypted)
  }
}

export function getExtractedFiles (entries) {
  return entries.filter(entry => !entry.skipReason && !entry.isDirectory)
}
