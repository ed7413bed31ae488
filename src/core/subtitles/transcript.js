// Turns cues into the lines of a transcript, and searches them.

import { findTermMatches } from '#src/core/search/find-match-ranges.js'
import { foldText } from '#src/core/search/fold-text.js'
import { parseQuery } from '#src/core/search/parse-query.js'

const foldedTextsByLines = new WeakMap()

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
    lines.push({ startMs, untilMs: Infinity, text: text.replace(/\n(?![-–—])/g, ' ') })
  }
  return lines
}

// Returns the lines that match every term of `query`, by the rules of the library's search.
export function searchTranscript (lines, query) {
  const terms = parseQuery(query)
  if (terms.length === 0) return lines
  if (!foldedTextsByLines.has(lines)) foldedTextsByLines.set(lines, lines.map(line => foldText(line.text)))
  const foldedTexts = foldedTextsByLines.get(lines)
  return lines.filter((line, index) => terms.every(term => foldedTexts[index].includes(term.text)) &&
    findTermMatches(line.text, terms, 1).length === terms.length)
}
