// Decodes and parses a subtitle file. A heavily typeset ASS script would block the app's thread for seconds.

import { isAssScript } from '#src/core/subtitles/parse-ass.js'
import { normalizeSubtitleText, parseSubtitles } from '#src/core/subtitles/parse-subtitles.js'

import { decodeText } from './decode-text.js'

export async function readSubtitles (bytes, { format, encoding }) {
  const decoded = await decodeText(bytes, { encoding })
  const text = normalizeSubtitleText(decoded.text)
  return { cues: parseSubtitles(text, { format }), encoding: decoded.encoding, script: isAssScript(text) ? text : null }
}
