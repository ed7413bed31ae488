// The [label, value] pairs of the Info sheet.

import { formatFullDate } from '#src/core/formats/format-dates.js'
import { formatCount, formatDuration, formatSize } from '#src/core/formats/format-values.js'

import { describeContents } from './item-details.js'

const TYPE_GROUP_NOUNS = {
  image: 'image',
  video: 'video',
  audio: 'audio',
  document: 'document',
  text: 'text',
  code: 'source code',
  archive: 'archive',
  other: 'file'
}

const SOURCE_LABELS = {
  share: 'Shared from another app',
  picker: 'Imported from Files',
  photos: 'Imported from Photos',
  extract: 'Extracted from an archive',
  compress: 'Compressed in Sheaf'
}

const omitEmptyValues = properties => properties.filter(([, value]) => value)

function describeKind ({ extension, typeGroup }) {
  const kind = `${extension.toUpperCase()} ${TYPE_GROUP_NOUNS[typeGroup]}`.trim()
  return kind[0].toUpperCase() + kind.slice(1)
}

function describeExactSize (sizeBytes) {
  const exactSize = formatCount(sizeBytes, 'byte')
  return sizeBytes < 1000 ? exactSize : `${formatSize(sizeBytes)} (${exactSize})`
}

export function getFileProperties (file) {
  return omitEmptyValues([
    ['Name', file.name],
    ['Kind', describeKind(file)],
    ['Size', describeExactSize(file.sizeBytes)],
    ['Dimensions', ['image', 'video'].includes(file.typeGroup) && file.width && `${file.width} × ${file.height}`],
    ['Duration', file.durationMs && formatDuration(file.durationMs)],
    ['Added', formatFullDate(file.createdAt)],
    ['Modified', formatFullDate(file.modifiedAt)],
    ['Source', SOURCE_LABELS[file.importedFrom]]
  ])
}

/** `totals` count the directory itself, and are undefined while they load. */
export function getDirectoryProperties (directory, totals) {
  return [
    ['Name', directory.name],
    ['Contains', totals ? describeContents({ ...totals, directoryCount: totals.directoryCount - 1 }) : '…'],
    ['Size', totals ? describeExactSize(totals.sizeBytes) : '…'],
    ['Created', formatFullDate(directory.createdAt)]
  ]
}
