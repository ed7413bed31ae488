// The text of a file for the search index, in sections that each have a position the viewer can open.

import { AppError } from '#src/core/errors.js'
import { decodeText } from '../operations/decode-text.js'
import { stripTerminalCodes } from '../text/strip-terminal-codes.js'

export const MAX_TEXT_LENGTH = 2 * 1024 * 1024

const TEXT_FORMATS = ['text', 'code', 'markdown', 'csv', 'tsv', 'srt', 'vtt', 'ass']
const OFFICE_FORMATS = ['rtf', 'docx', 'doc', 'xlsx', 'xls', 'pptx', 'ppt']

async function * readSections (bytes, format) {
  if (TEXT_FORMATS.includes(format)) {
    const { text } = await decodeText(bytes.subarray(0, 2 * MAX_TEXT_LENGTH))
    // The viewer ends a line at CR, LF or CRLF.
    yield { text: stripTerminalCodes(text).replace(/\r\n?/g, '\n'), position: { line: 1 } }
  } else if (format === 'pdf') {
    yield * (await import('../pdf/read-pdf-sections.js')).readPdfSections(bytes)
  } else if (OFFICE_FORMATS.includes(format)) {
    yield * await (await import('./read-office-sections.js')).readOfficeSections(bytes, format)
  } else {
    throw new AppError('UNSUPPORTED_FORMAT', `extractSections: format "${format}" has no text extractor`)
  }
}

// Returns [{ text, position }] with at most MAX_TEXT_LENGTH characters in all. An encrypted file rejects with ENCRYPTED.
export async function extractSections (bytes, { format }) {
  const sections = []
  let remainingLength = MAX_TEXT_LENGTH
  for await (const { text, position } of readSections(bytes, format)) {
    if (text.trim() === '') continue
    sections.push({ text: text.slice(0, remainingLength), position })
    remainingLength -= text.length
    if (remainingLength <= 0) break
  }
  return sections
}
