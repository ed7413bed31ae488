// Splits a file's text into the chunks and tokens of the index. This runs in the conversion worker.

import { CHUNK_ID_STRIDE } from '#src/core/database/schema/search.js'

import { tokenizeText } from './tokenize-text.js'

const MAX_CHUNK_LENGTH = 4096
const MIN_CHUNK_LENGTH = 3072
// In order of preference, the characters after which a chunk ends.
const CHUNK_SEPARATORS = ['\n', ' ', '。', '，', ',', ';']

// eslint-disable-next-line no-control-regex
const CONTROL_PATTERN = /[\0-\x08\x0b-\x1f]/g

// SQLite's bindings cut text at a NUL.
const cleanText = text => text.replace(CONTROL_PATTERN, ' ')

const joinTokens = text => [...tokenizeText(text)].join(' ')

function findChunkEnd (text, start) {
  const maxEnd = start + MAX_CHUNK_LENGTH
  if (maxEnd >= text.length) return text.length
  const tail = text.slice(start + MIN_CHUNK_LENGTH, maxEnd)
  const separator = CHUNK_SEPARATORS.find(separator => tail.includes(separator))
  if (separator) return start + MIN_CHUNK_LENGTH + tail.lastIndexOf(separator) + 1
  return text.codePointAt(maxEnd - 1) > 0xFFFF ? maxEnd - 1 : maxEnd
}

// A chunk holds whole sections where they fit, so that no cue or short page is split.
function splitIntoChunks (sections) {
  const chunks = []
  for (const section of sections) {
    const text = `${cleanText(section.text)}\n`
    let { position } = section
    for (let start = 0, end; start < text.length; start = end) {
      end = findChunkEnd(text, start)
      const piece = text.slice(start, end)
      const lastChunk = chunks.at(-1)
      if (lastChunk && lastChunk.text.length + piece.length <= MAX_CHUNK_LENGTH) {
        lastChunk.anchors.push([lastChunk.text.length, position])
        lastChunk.text += piece
      } else {
        chunks.push({ text: piece, anchors: [[0, position]] })
      }
      if (position.line !== undefined) position = { line: position.line + piece.split('\n').length - 1 }
    }
  }
  return chunks.slice(0, CHUNK_ID_STRIDE)
}

/**
 * sections is [{ text, position }]. Returns { tokens, chunks: [{ text, anchors, tokens }] }, where anchors is
 * [[offset, position]]. A file's only chunk has no tokens of its own, since there is nothing to locate.
 */
export function buildIndexEntry (sections) {
  const chunks = splitIntoChunks(sections)
  return {
    tokens: joinTokens(chunks.map(chunk => chunk.text).join('')),
    chunks: chunks.map(chunk => ({ ...chunk, tokens: chunks.length > 1 ? joinTokens(chunk.text) : null }))
  }
}
