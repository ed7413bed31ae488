// Turns cues into the lines of a transcript, and searches them.

import { foldText } from '#src/core/search/fold-text.js'

const foldedTextsByLines = new WeakMap()

// Returns [{ startMs, text }]. ASS scripts repeat a line for each layer or frame of an effect; it is listed once.
export function createTranscript (cues) {
  const lines = []
  const endTimesByText = new Map()
  for (const { startMs, endMs, text } of cues) {
    if (!text || endMs <= startMs) continue
    const isRepeat = startMs <= endTimesByText.get(text)
    if (!isRepeat) lines.push({ startMs, text: text.replace(/\n(?![-–—])/g, ' ') })
    endTimesByText.set(text, endMs)
  }
  return lines
}

// Returns the lines that contain every word of `query`, without regard to case and accents.
export function searchTranscript (lines, query) {
  const words = foldText(query).split(/\s+/).filter(Boolean)
  if (words.length === 0) return lines
  if (!foldedTextsByLines.has(lines)) foldedTextsByLines.set(lines, lines.map(line => foldText(line.text)))
  const foldedTexts = foldedTextsByLines.get(lines)
  return lines.filter((line, index) => words.every(word => foldedTexts[index].includes(word)))
}
