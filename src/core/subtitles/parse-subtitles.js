// The entry point for subtitle text: SRT, WebVTT, ASS or SSA in, cues sorted by start time out.
// A cue is { startMs, endMs, text, spans, isTop }. `text` has no markup; `spans` is null unless part of it is italic or bold.

import { AppError } from '#src/core/errors.js'

import { isAssScript, parseAss } from './parse-ass.js'
import { parseSrt } from './parse-srt.js'

export const SUBTITLE_FORMATS = ['srt', 'vtt', 'ass']

// A feature film's subtitles are about 100 KB, and a heavily typeset ASS script a few MB.
export const MAX_SUBTITLE_BYTES = 10_000_000

export function assertSubtitleSize (sizeBytes) {
  if (sizeBytes <= MAX_SUBTITLE_BYTES) return
  throw new AppError('SUBTITLE_TOO_LARGE', `assertSubtitleSize: sizeBytes ${sizeBytes} exceeds ${MAX_SUBTITLE_BYTES}`, {
    userMessage: `Subtitle files can be up to ${MAX_SUBTITLE_BYTES / 1_000_000} MB.`
  })
}

// LF line endings, without the NUL padding of a preallocated download or the end-of-file mark of DOS editors.
export const normalizeSubtitleText = text => text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').replaceAll('\0', '').replaceAll('\u001A', '')

function sortByStartTime (cues) {
  for (let index = 1; index < cues.length; index++) {
    if (cues[index].startMs < cues[index - 1].startMs) return cues.sort((first, second) => first.startMs - second.startMs)
  }
  return cues
}

// The content decides between ASS and SRT, because downloaded subtitles often carry the wrong extension.
export function parseSubtitles (text, { format }) {
  assertSubtitleSize(text.length)
  const normalizedText = normalizeSubtitleText(text)
  const cues = isAssScript(normalizedText)
    ? parseAss(normalizedText)
    : parseSrt(normalizedText, { isWebVtt: format === 'vtt' || normalizedText.slice(0, 16).includes('WEBVTT') })
  if (!cues.some(cue => cue.text)) {
    throw new AppError('SUBTITLE_PARSE_FAILED', `parseSubtitles: no cue with text in ${text.length} characters of format ${format}`, {
      userMessage: 'No subtitles were found in it.'
    })
  }
  return sortByStartTime(cues)
}
