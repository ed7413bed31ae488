// Parses SRT and WebVTT. Cues are delimited by their timing lines, so indexes and blank lines are optional.

import { parseCueMarkup } from './parse-cue-markup.js'

// Machine translators add spaces after the colons and shorten the arrow.
const TIMESTAMP = '(?:(\\d{1,3}): ?)?(\\d\\d?): ?(\\d\\d?)(?:[,.:] ?(\\d{1,9}))?'
const TIMING_PATTERN = new RegExp(`\\s*${TIMESTAMP}[^\\S\\n]*-{1,3}>[^\\S\\n]*${TIMESTAMP}`, 'y')
const DAMAGED_TIMING_PATTERN = /^\s*-?\w{1,3}:\w\w?[:.,]/
const INDEX_PATTERN = /^\s*\d+\s*$/
const WEBVTT_METADATA_PATTERN = /^(?:NOTE|STYLE|REGION)(?:\s|$)/
const WEBVTT_LINE_SETTING_PATTERN = /\sline:(\d+)(?:\.\d+)?(%?)/
const FRACTION_DIVISORS = [1, 10, 100, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8, 1e9]

function toMilliseconds (hours, minutes, seconds, fraction) {
  const fractionMs = fraction ? Math.round(fraction * 1000 / FRACTION_DIVISORS[fraction.length]) : 0
  return (hours ?? 0) * 3_600_000 + minutes * 60_000 + seconds * 1000 + fractionMs
}

// Returns null for a line of dialogue that contains an arrow, and { isDamaged } for a timing line that cannot be used.
function parseTimingLine (line) {
  TIMING_PATTERN.lastIndex = 0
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

// `body` is the text between two timing lines. It ends with the next cue's index or WebVTT identifier, if that has one.
function removeNextCueIdentifier (body, isWebVtt) {
  const trimmedBody = body.trimEnd()
  const lastLineStart = trimmedBody.lastIndexOf('\n') + 1
  const isDirectlyAboveTiming = !body.includes('\n', trimmedBody.length)
  const isAfterBlankLine = lastLineStart > 1 && trimmedBody[lastLineStart - 2] === '\n'
  // A number on its own is dialogue only when it is the cue's one line of text, or directly follows that text.
  const isIdentifier = INDEX_PATTERN.test(trimmedBody.slice(lastLineStart))
    ? isDirectlyAboveTiming || (isAfterBlankLine && trimmedBody.slice(0, lastLineStart).trim() !== '')
    : isWebVtt && isDirectlyAboveTiming && isAfterBlankLine
  return isIdentifier ? trimmedBody.slice(0, lastLineStart) : trimmedBody
}

function removeWebVttMetadata (body) {
  return body.split('\n\n').filter((block, index) => index === 0 || !WEBVTT_METADATA_PATTERN.test(block.trimStart())).join('\n')
}

function createCue (timing, body, isWebVtt) {
  const { text, spans, isTop } = parseCueMarkup(isWebVtt ? removeWebVttMetadata(body) : body)
  return { startMs: timing.startMs, endMs: timing.endMs, text, spans, isTop: isTop || (isWebVtt && hasTopLineSetting(timing.line)) }
}

// `text` has LF line endings. A cue with a damaged timing line is skipped together with its text.
export function parseSrt (text, { isWebVtt }) {
  const cues = []
  let timing = { isDamaged: true }
  let bodyStart = 0
  let arrowIndex = text.indexOf('->')
  while (arrowIndex !== -1) {
    const lineStart = text.lastIndexOf('\n', arrowIndex) + 1
    const newlineIndex = text.indexOf('\n', arrowIndex)
    const lineEnd = newlineIndex === -1 ? text.length : newlineIndex
    const nextTiming = parseTimingLine(text.slice(lineStart, lineEnd))
    if (nextTiming) {
      if (!timing.isDamaged) cues.push(createCue(timing, removeNextCueIdentifier(text.slice(bodyStart, lineStart - 1), isWebVtt), isWebVtt))
      timing = nextTiming
      bodyStart = lineEnd
    }
    arrowIndex = text.indexOf('->', lineEnd)
  }
  if (!timing.isDamaged) cues.push(createCue(timing, text.slice(bodyStart), isWebVtt))
  return cues
}
