// Parses SRT and WebVTT. Cues are delimited by their timing lines, so indexes and blank lines are optional.

import { parseCueMarkup } from './parse-cue-markup.js'

// Machine translators add spaces after the colons and shorten the arrow.
const TIMESTAMP = '(?:(\\d{1,3}): ?)?(\\d\\d?): ?(\\d\\d?)(?:[,.:] ?(\\d{1,9}))?'
const TIMING_PATTERN = new RegExp(`^\\s*${TIMESTAMP}\\s*-{1,3}>\\s*${TIMESTAMP}`)
// Nearly every timing line has this form. Reading it without capture groups is faster in an interpreter.
const CANONICAL_TIMING_PATTERN = /^\d\d:\d\d:\d\d[,.]\d\d\d --> \d\d:\d\d:\d\d[,.]\d\d\d(?!\d)/
const CANONICAL_END_OFFSET = '00:00:00,000 --> '.length
const DAMAGED_TIMING_PATTERN = /^\s*-?\w{1,3}:\w\w?[:.,]/
const MIN_TIMING_LINE_LENGTH = '0:0.0->0:0'.length
const INDEX_PATTERN = /^\s*\d+\s*$/
const WEBVTT_METADATA_PATTERN = /^(?:NOTE|STYLE|REGION)(?:\s|$)/
const WEBVTT_LINE_SETTING_PATTERN = /\sline:(\d+)(?:\.\d+)?(%?)/

function toMilliseconds (hours, minutes, seconds, fraction) {
  const fractionMs = fraction ? Math.round(fraction * 1000 / 10 ** fraction.length) : 0
  return (hours ?? 0) * 3_600_000 + minutes * 60_000 + seconds * 1000 + fractionMs
}

// The character codes of the digits are weighted as they are; the constant is the same sum for "00:00:00,000".
const ZERO_TIMESTAMP_SUM = 48 * (11 * 3_600_000 + 11 * 60_000 + 11 * 1000 + 111)

function readCanonicalTimestamp (line, offset) {
  return (line.charCodeAt(offset) * 10 + line.charCodeAt(offset + 1)) * 3_600_000 +
    (line.charCodeAt(offset + 3) * 10 + line.charCodeAt(offset + 4)) * 60_000 +
    (line.charCodeAt(offset + 6) * 10 + line.charCodeAt(offset + 7)) * 1000 +
    line.charCodeAt(offset + 9) * 100 + line.charCodeAt(offset + 10) * 10 + line.charCodeAt(offset + 11) - ZERO_TIMESTAMP_SUM
}

// Returns null for a line of dialogue that contains an arrow, and { isDamaged } for a timing line that cannot be used.
function parseTimingLine (line) {
  if (CANONICAL_TIMING_PATTERN.test(line)) {
    return { isDamaged: false, startMs: readCanonicalTimestamp(line, 0), endMs: readCanonicalTimestamp(line, CANONICAL_END_OFFSET), line }
  }
  const match = TIMING_PATTERN.exec(line)
  if (!match) return DAMAGED_TIMING_PATTERN.test(line) ? { isDamaged: true } : null
  // Both formats require fractions. Without either one the fields could as well be minutes, seconds and frames.
  if (!match[4] && !match[8]) return { isDamaged: true }
  return {
    isDamaged: false,
    startMs: toMilliseconds(match[1], match[2], match[3], match[4]),
    endMs: toMilliseconds(match[5], match[6], match[7], match[8]),
    line
  }
}

// WebVTT places a cue by a percentage of the height, or by a line number counted from the top.
function hasTopLineSetting (timingLine) {
  const match = WEBVTT_LINE_SETTING_PATTERN.exec(timingLine)
  return match !== null && Number(match[1]) < (match[2] ? 50 : 8)
}

const isBlank = line => line.trim() === ''

// The lines before a timing line end with that cue's index or WebVTT identifier, if it has one. Returns where they stop being text.
function findBodyEnd (lines, bodyStart, timingIndex, isWebVtt) {
  let lastIndex = timingIndex - 1
  while (lastIndex >= bodyStart && isBlank(lines[lastIndex])) lastIndex--
  if (lastIndex < bodyStart) return bodyStart
  const isNumber = INDEX_PATTERN.test(lines[lastIndex])
  if (lastIndex === timingIndex - 1) return isNumber || (isWebVtt && isBlank(lines[lastIndex - 1])) ? lastIndex : timingIndex
  // In a double-spaced file a blank line follows the index too. A number that is a cue's only text is dialogue.
  const isSpacedIndex = isNumber && isBlank(lines[lastIndex - 1]) && !lines.slice(bodyStart, lastIndex).every(isBlank)
  return isSpacedIndex ? lastIndex : timingIndex
}

// Joins the lines that are not blank. A WebVTT comment or style block runs to the next blank line.
function readBody (lines, bodyStart, bodyEnd, isWebVtt) {
  let body = ''
  let isMetadata = false
  for (let index = bodyStart; index < bodyEnd; index++) {
    const line = lines[index].trim()
    if (isWebVtt && isBlank(lines[index - 1])) isMetadata = WEBVTT_METADATA_PATTERN.test(line)
    if (line !== '' && !isMetadata) body = body === '' ? line : `${body}\n${line}`
  }
  return body
}

function createCue (timing, body, isWebVtt) {
  const { text, spans, isTop } = parseCueMarkup(body)
  return { startMs: timing.startMs, endMs: timing.endMs, text, spans, isTop: isTop || (isWebVtt && hasTopLineSetting(timing.line)) }
}

// `text` has LF line endings. A cue with a damaged timing line is skipped together with its text.
export function parseSrt (text, { isWebVtt }) {
  const lines = text.split('\n')
  const cues = []
  let timing = { isDamaged: true }
  let bodyStart = 0
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index]
    const nextTiming = line.length >= MIN_TIMING_LINE_LENGTH && line.includes('->') && parseTimingLine(line)
    if (!nextTiming) continue
    if (!timing.isDamaged) cues.push(createCue(timing, readBody(lines, bodyStart, findBodyEnd(lines, bodyStart, index, isWebVtt), isWebVtt), isWebVtt))
    timing = nextTiming
    bodyStart = index + 1
  }
  if (!timing.isDamaged) cues.push(createCue(timing, readBody(lines, bodyStart, lines.length, isWebVtt), isWebVtt))
  return cues
}
