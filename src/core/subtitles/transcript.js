// Turns cues into the lines of a transcript, and searches them.

import { throwIfCancelled } from '#src/core/errors.js'
import { findTermMatches } from '#src/core/search/find-match-ranges.js'
import { parseQuery } from '#src/core/search/parse-query.js'
import { forEachInSlices } from '#src/core/utilities/for-each-in-slices.js'

// The lines cross the worker's bridge as JSON, which has no Infinity.
const LAST_LINE_UNTIL_MS = Number.MAX_SAFE_INTEGER

// Returns [{ startMs, untilMs, text }], where untilMs is the next line's start.
// ASS scripts repeat a line for each layer or frame of an effect; it is listed once.
export function createTranscript (cues) {
  const lines = []
  const endTimesByText = new Map()
  for (const { startMs, endMs, text } of cues) {
    if (!text || endMs <= startMs) continue
    const isRepeat = startMs <= endTimesByText.get(text)
    endTimesByText.set(text, endMs)
    if (isRepeat) continue
    if (lines.length > 0) lines.at(-1).untilMs = startMs
    // A dash starts another speaker's line.
    lines.push({ startMs, untilMs: LAST_LINE_UNTIL_MS, text: text.replace(/\n(?![-–—])/g, ' ') })
  }
  return lines
}

// Resolves with the lines that match every term of `query`, by the rules of the library's search.
export async function searchTranscript ({ lines, query, signal }) {
  const terms = parseQuery(query)
  if (terms.length === 0) return lines
  const matchingLines = []
  await forEachInSlices(lines, line => {
    throwIfCancelled(signal)
    if (findTermMatches(line.text, terms, 1).length === terms.length) matchingLines.push(line)
  })
  return matchingLines
}
