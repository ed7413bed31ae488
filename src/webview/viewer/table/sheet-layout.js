// Column widths, header labels and cell spans of a sheet. Widths are in characters of the monospaced font.

import { MAX_COLUMN_COUNT } from '#src/core/offline-page/limits.js'

const SAMPLE_ROW_COUNT = 200
const HEADER_SEARCH_ROW_COUNT = 10
const MIN_COLUMN_WIDTH = 6
const MAX_COLUMN_WIDTH = 30
const CELL_PADDING_WIDTH = 2.5
const CELLS_PER_BLOCK = 1000
const MAX_ROWS_PER_BLOCK = 40

const WIDE_CHARACTER_PATTERN = /[\u1100-\u115f\u2e80-\ud7a3\uf900-\ufaff\uff00-\uff60]/g
const NUMBER_PATTERN = /^[-+−(]?\p{Sc}?\s?-?\d[\d.,'\s]*(e[-+]?\d+)?\s?[%\p{Sc}]?\)?$/iu
const YEAR_PATTERN = /^(19|20)\d\d$/

export const isNumeric = text => text.length < 40 && NUMBER_PATTERN.test(text.trim())

const measureText = text => text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0) + CELL_PADDING_WIDTH
const countFilledCells = cells => cells.filter(text => text !== '').length

// 0 is A, and 26 is AA.
export function getColumnName (columnIndex) {
  const letter = String.fromCharCode(65 + columnIndex % 26)
  return columnIndex < 26 ? letter : getColumnName(Math.floor(columnIndex / 26) - 1) + letter
}

// The first of the fullest rows near the top, provided that it holds labels and not values. Title rows above it are skipped.
function findHeaderRowIndex (rows) {
  const filledCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(countFilledCells)
  const rowIndex = filledCounts.findIndex(count => count > 0 && count >= Math.max(...filledCounts) * 0.7)
  return rowIndex !== -1 && rows[rowIndex].every(text => !isNumeric(text) || YEAR_PATTERN.test(text)) ? rowIndex : null
}

function measureColumns (rows, columnCount) {
  const widths = new Array(columnCount).fill(MIN_COLUMN_WIDTH)
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT)
  const sampleRows = rows.filter((cells, rowIndex) => rowIndex < SAMPLE_ROW_COUNT || rowIndex % stride === 0)
  // A title alone in its row overflows into the empty cells beside it.
  for (const cells of sampleRows.filter(cells => columnCount === 1 || countFilledCells(cells) > 1)) {
    cells.slice(0, columnCount).forEach((text, index) => { widths[index] = Math.max(widths[index], Math.min(measureText(text), MAX_COLUMN_WIDTH)) })
  }
  return widths
}

export function layOutSheet ({ rows, merges = [] }) {
  const fullColumnCount = rows.reduce((max, cells) => Math.max(max, cells.length), 0)
  const columnCount = Math.min(fullColumnCount, MAX_COLUMN_COUNT)
  const offsets = [0]
  for (const width of measureColumns(rows, columnCount)) offsets.push(offsets.at(-1) + width)
  const mergedColumnCounts = new Map(merges.map(merge => [`${merge.rowIndex}:${merge.columnIndex}`, merge.columnCount]))
  const rowsPerBlock = Math.min(Math.ceil(CELLS_PER_BLOCK / columnCount), MAX_ROWS_PER_BLOCK)

  // Text that does not fit overflows into empty neighbours, as in a spreadsheet.
  function getCellBounds (rowIndex, columnIndex) {
    const cells = rows[rowIndex]
    const left = offsets[columnIndex]
    let endIndex = Math.min(columnIndex + (mergedColumnCounts.get(`${rowIndex}:${columnIndex}`) ?? 1), columnCount)
    const textWidth = isNumeric(cells[columnIndex]) ? 0 : measureText(cells[columnIndex])
    while (endIndex < columnCount && !cells[endIndex] && offsets[endIndex] - left < textWidth) endIndex++
    return { left, width: offsets[endIndex] - left, isSpanning: endIndex > columnIndex + 1 }
  }

  return {
    columnCount,
    offsets,
    rowsPerBlock,
    blockCount: Math.ceil(rows.length / rowsPerBlock),
    headerRowIndex: findHeaderRowIndex(rows),
    isTruncated: fullColumnCount > columnCount,
    getCellBounds
  }
}
