// Tells the user which entries of an archive are left out, and why.

import { formatCount } from '#src/core/formats/format-values.js'

/** Returns one phrase for each reason, such as "1 unsafe entry". */
export function describeSkippedEntries (entries) {
  const getSkipped = reason => entries.filter(entry => entry.skipReason === reason)
  const unsafeCount = getSkipped('unsafe').length
  const linkCount = getSkipped('link').length
  const methodNames = getSkipped('method').map(entry => entry.methodName)

  return [
    unsafeCount > 0 && formatCount(unsafeCount, 'unsafe entry', 'unsafe entries'),
    linkCount > 0 && formatCount(linkCount, 'symbolic link'),
    methodNames.length > 0 && `${formatCount(methodNames.length, 'entry', 'entries')} with unsupported compression (${[...new Set(methodNames)].join(', ')})`
  ].filter(Boolean)
}
