// Reads CSV or TSV as rows of text. Values stay as they were typed: "007" and "1/2" are not converted.

import Papa from 'papaparse'

import { MAX_CELL_LENGTH } from '#src/core/offline-page/limits.js'
import { stripTerminalCodes } from '../text/strip-terminal-codes.js'
import { decodeText } from './decode-text.js'

const DELIMITERS = [',', ';', '\t', '|']
const SAMPLE_ROW_COUNT = 50

// Excel's way to name the delimiter on the first line.
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?\n/i

// Papa Parse's own guess averages over all rows, so title rows and decimal commas mislead it.
// The best delimiter splits the most rows into one same number of fields.
function chooseDelimiter (text) {
  const scores = DELIMITERS.map(delimiter => {
    const rowCounts = new Map()
    for (const { length } of Papa.parse(text, { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT }).data) {
      if (length > 1) rowCounts.set(length, (rowCounts.get(length) ?? 0) + 1)
    }
    return Math.max(0, ...Array.from(rowCounts, ([fieldCount, rowCount]) => rowCount + 1 - 1 / fieldCount))
  })
  return DELIMITERS[scores.indexOf(Math.max(...scores))]
}

// A quoted value can hold line ends, so rows and lines are numbered apart.
function findRowIndex (rows, lineNumber) {
  let lastLineNumber = 0
  const rowIndex = rows.findIndex(cells => (lastLineNumber += cells.join('').split('\n').length) >= lineNumber)
  return rowIndex === -1 ? rows.length - 1 : rowIndex
}

const hasOverlongCell = cells => cells.some(cell => cell.length > MAX_CELL_LENGTH)
const truncateCells = cells => hasOverlongCell(cells) ? cells.map(cell => cell.slice(0, MAX_CELL_LENGTH)) : cells

// rowIndex is the row that holds line number `line`; malformedRowIndex is the first row with unbalanced quotes.
export async function readDelimitedText (bytes, { format, encoding: requestedEncoding, line = 1 }) {
  const { text, encoding } = await decodeText(bytes, { encoding: requestedEncoding })
  const source = stripTerminalCodes(text).replace(/\r\n?/g, '\n')
  const [separatorLine = '', declaredDelimiter] = source.match(SEPARATOR_LINE_PATTERN) ?? []
  const delimiter = declaredDelimiter ?? (format === 'tsv' ? '\t' : chooseDelimiter(source))
  const { data: rows, errors } = Papa.parse(source.slice(separatorLine.length), { delimiter, newline: '\n' })
  while (rows.at(-1)?.every(cell => cell.trim() === '')) rows.pop()
  return {
    rows: rows.map(truncateCells),
    encoding,
    rowIndex: findRowIndex(rows, separatorLine ? line - 1 : line),
    malformedRowIndex: errors[0]?.row,
    hasTruncatedCell: rows.some(hasOverlongCell)
  }
}
