// Decodes and parses a stored subtitle file.

import { isAssScript } from './parse-ass.js'
import { assertSubtitleSize, normalizeSubtitleText, parseSubtitles } from './parse-subtitles.js'

// Returns { cues, encoding, script }. `script` is the text of an ASS file, and null for other formats.
// Without `encoding` the conversion worker detects it.
export async function loadSubtitles (library, { file, encoding }) {
  assertSubtitleSize(file.sizeBytes)
  const decoded = await library.platform.conversionWorker.run('decodeText', { path: library.paths.getFilePath(file), encoding: encoding ?? undefined })
  const text = normalizeSubtitleText(decoded.text)
  const cues = parseSubtitles(text, { format: file.format })
  return { cues, encoding: decoded.encoding, script: isAssScript(text) ? text : null }
}
