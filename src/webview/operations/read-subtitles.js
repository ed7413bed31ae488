// Decodes, parses and indexes a subtitle file. The app then fetches the result in batches,
// because one message with 100,000 cues would block its thread.

import { createCueIndex } from '#src/core/subtitles/cue-index.js'
import { isAssScript } from '#src/core/subtitles/parse-ass.js'
import { normalizeSubtitleText, parseSubtitles } from '#src/core/subtitles/parse-subtitles.js'
import { createTranscript } from '#src/core/subtitles/transcript.js'
import { createId } from '#src/core/utilities/create-id.js'

import { decodeText } from './decode-text.js'

const BATCH_LENGTH = 2000
// Hangul, kana and Han.
const CJK_PATTERN = /[\u1100-\u11FF\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/

const listsByResultId = new Map()

// Returns { resultId, encoding, hasCjkText }.
export async function readSubtitles (bytes, { format, encoding }) {
  const decoded = await decodeText(bytes, { encoding })
  const text = normalizeSubtitleText(decoded.text)
  const cues = parseSubtitles(text, { format })
  const resultId = createId()
  listsByResultId.set(resultId, {
    ...createCueIndex(cues),
    transcriptLines: createTranscript(cues),
    scriptLines: isAssScript(text) ? text.split('\n') : []
  })
  return { resultId, encoding: decoded.encoding, hasCjkText: cues.some(cue => CJK_PATTERN.test(cue.text)) }
}

// Returns { batch, nextOffset }, where `batch` has a slice of each list. The last batch has nextOffset null and releases the result.
export async function readSubtitleBatch (bytes, { resultId, offset }) {
  const lists = Object.entries(listsByResultId.get(resultId))
  const endOffset = offset + BATCH_LENGTH
  const isLastBatch = lists.every(([, items]) => items.length <= endOffset)
  if (isLastBatch) listsByResultId.delete(resultId)
  return {
    batch: Object.fromEntries(lists.map(([name, items]) => [name, items.slice(offset, endOffset)])),
    nextOffset: isLastBatch ? null : endOffset
  }
}
