// Tells the user which entries of an archive are left out, and why.

import { formatCount } from '#src/core/formats/format-values.js'

const MAX_METHOD_NAME_COUNT = 3

/** Returns one phrase for each reason, such as "1 unsafe entry". */
export function describeSkippedEntries (skippedEntries) {
  const counts = { unsafe: 0, link: 0, depth: 0, method: 0 }
  const methodNames = new Set()
  for (const { skipReason, methodName } of skippedEntries) {
    counts[skipReason]++
    if (methodName && methodNames.size < MAX_METHOD_NAME_COUNT) methodNames.add(methodName)
  }

  return [
    counts.unsafe > 0 && formatCount(counts.unsafe, 'unsafe entry', 'unsafe entries'),
    counts.link > 0 && formatCount(counts.link, 'symbolic link'),
    counts.depth > 0 && `${formatCount(counts.depth, 'entry', 'entries')} nested too deeply`,
    counts.method > 0 && `${formatCount(counts.method, 'entry', 'entries')} with unsupported compression (${[...methodNames].join(', ')})`
  ].filter(Boolean)
}
