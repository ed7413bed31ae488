// The text of a Word 97-2003 file.

import { Buffer } from 'buffer'
import WordExtractor from 'word-extractor'

// The filter would replace typographic quotes and dashes with ASCII.
const TEXT_OPTIONS = { filterUnicode: false }

export async function readDocSections (bytes) {
  const parsed = await new WordExtractor().extract(Buffer.from(bytes))
  const parts = [
    parsed.getBody(TEXT_OPTIONS),
    parsed.getTextboxes(TEXT_OPTIONS),
    parsed.getFootnotes(TEXT_OPTIONS),
    parsed.getEndnotes(TEXT_OPTIONS),
    parsed.getHeaders(TEXT_OPTIONS)
  ]
  return [{ text: parts.map(part => part.trim()).filter(Boolean).join('\n\n'), position: {} }]
}
