// Decodes, parses and indexes a subtitle file. A heavily typeset ASS script would block the app's thread for seconds.

import { createCueIndex } from '#src/core/subtitles/cue-index.js'
import { isAssScript } from '#src/core/subtitles/parse-ass.js'
import { normalizeSubtitleText, parseSubtitles } from '#src/core/subtitles/parse-subtitles.js'
import { createTranscript } from '#src/core/subtitles/transcript.js'

import { decodeText } from './decode-text.js'

// Hangul, kana and Han.
const CJK_PATTERN = /[\u1100-\u11FF\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/

export async function readSubtitles (bytes, { format, encoding }) {
  const decoded = await decodeText(bytes, { encoding })
  const text = normalizeSubtitleText(decoded.text)
  const cues = parseSubtitles(text, { format })
  return {
    cueIndex: createCueIndex(cues),
    transcriptLines: createTranscript(cues),
    scriptLines: isAssScript(text) ? text.split('\n') : [],
    hasCjkText: cues.some(cue => CJK_PATTERN.test(cue.text)),
    encoding: decoded.encoding
  }
}
