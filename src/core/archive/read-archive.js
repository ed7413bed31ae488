// Lists an archive's entries and decides which of them can be extracted.

import { MAX_DIRECTORY_DEPTH } from '#src/core/library/create-directory.js'
import { forEachInSlices } from '#src/core/utilities/for-each-in-slices.js'

import { buildEntryTree } from './build-entry-tree.js'
import { readCentralDirectory } from './central-directory.js'
import { decodeRecordNames } from './decode-record-names.js'
import { describeSkippedEntries } from './describe-skipped-entries.js'

const SUPPORTED_METHODS = [0, 8]
const METHOD_NAMES = { 1: 'Shrink', 6: 'Implode', 9: 'Deflate64', 12: 'bzip2', 14: 'LZMA', 93: 'Zstandard', 95: 'XZ', 98: 'PPMd' }
const ABSOLUTE_PATH_PATTERN = /^([/\\]|[a-z]:[/\\])/i

function getSkipReason ({ isSymbolicLink, method }, { name, segments, isDirectory }) {
  if (ABSOLUTE_PATH_PATTERN.test(name) || segments.includes('..')) return 'unsafe'
  if (isSymbolicLink) return 'link'
  // The directory that is named after the archive takes one level.
  if (segments.length - (isDirectory ? 0 : 1) >= MAX_DIRECTORY_DEPTH) return 'depth'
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
 * Returns { entries, skippedPhrases }, and { files, tree, depth, sizeBytes, isEncrypted } for what will be extracted.
 * An entry's skipReason is null, 'unsafe', 'link', 'depth' or 'method'.
 */
export async function readArchive (library, { file }) {
  const records = await readCentralDirectory(library.fileSystem, { path: library.paths.getFilePath(file), sizeBytes: file.sizeBytes })
  const decodedNames = await decodeRecordNames(library.platform.conversionWorker, records)

  const archive = { entries: [], files: [], sizeBytes: 0, isEncrypted: false }
  const skippedEntries = []
  await forEachInSlices(records, (record, index) => {
    const entry = toEntry(record, decodedNames.get(index) ?? record.rawName, index)
    if (isIgnored(entry)) return
    archive.entries.push(entry)
    if (entry.skipReason) skippedEntries.push(entry)
    if (entry.skipReason || entry.isDirectory) return
    archive.files.push(entry)
    archive.sizeBytes += entry.sizeBytes
    archive.isEncrypted ||= record.isEncrypted
  })
  return { ...archive, ...await buildEntryTree(archive.entries), skippedPhrases: describeSkippedEntries(skippedEntries) }
}
