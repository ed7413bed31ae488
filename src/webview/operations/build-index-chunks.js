// Extracts a file's text and returns its entry for the search index.

import { buildIndexEntry } from '#src/core/search/build-index-entry.js'
import { parseSubtitles, SUBTITLE_FORMATS } from '#src/core/subtitles/parse-subtitles.js'

import { extractSections } from '../extraction/extract-sections.js'
import { decodeText } from './decode-text.js'

async function extractCueSections (bytes, { format }) {
  const { text } = await decodeText(bytes)
  return parseSubtitles(text, { format }).map(cue => ({ text: cue.text, position: { timeMs: cue.startMs } }))
}

export async function buildIndexChunks (bytes, { format }) {
  const extract = SUBTITLE_FORMATS.includes(format) ? extractCueSections : extractSections
  return buildIndexEntry(await extract(bytes, { format }))
}
