// The secondary text of files and directories.

import { formatCount, formatSize } from '#src/core/formats/format-values.js'

const MINUTE_MS = 60_000

const joinDetails = (...parts) => parts.filter(Boolean).join(' · ')

/** Makes every space non-breaking except those after a separator, so that a date or a size stays on one line. */
export const preventBreaksWithinDetails = text => text.replace(/([^·]) /g, '$1\u00a0')

export function describeTotals ({ fileCount, sizeBytes }) {
  return joinDetails(formatCount(fileCount, 'file'), fileCount > 0 && formatSize(sizeBytes))
}

export function describeContents ({ fileCount, directoryCount }) {
  const parts = [fileCount > 0 && formatCount(fileCount, 'file'), directoryCount > 0 && formatCount(directoryCount, 'folder')]
  return parts.filter(Boolean).join(', ') || 'Empty'
}

/** Only a directory from a listing has itemCount. */
export function describeSize ({ kind, sizeBytes, itemCount }) {
  if (kind === 'file') return formatSize(sizeBytes)
  return itemCount === undefined ? 'Folder' : formatCount(itemCount, 'item')
}

/** Returns null unless the file is partly played. */
export function describeTimeLeft ({ durationMs, positionMs }) {
  if (!(positionMs > 0 && durationMs > positionMs)) return null
  const minutes = Math.ceil((durationMs - positionMs) / MINUTE_MS)
  const parts = [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`, 'left']
  return parts.filter(Boolean).join(' ')
}

export function describeItem (item, dateText) {
  return joinDetails(describeSize(item), describeTimeLeft(item), dateText)
}
