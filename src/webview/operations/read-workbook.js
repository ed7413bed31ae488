// Reads the visible sheets of an Excel workbook as rows of formatted text.

import { read, set_cptable as setCodePageTable, utils } from '@e965/xlsx'
import * as codePageTable from '@e965/xlsx/dist/cpexcel'

import { createLegacyEncryptionError } from '../office/encryption-errors.js'
import { listSheetDrawings } from '../office/list-sheet-drawings.js'

setCodePageTable(codePageTable)

const READ_OPTIONS = { type: 'array', dense: true, cellFormula: false, cellHTML: false, bookFiles: true }

function parseWorkbook (bytes) {
  try {
    return read(bytes, READ_OPTIONS)
  } catch (error) {
    throw /password|encrypt/i.test(error.message) ? createLegacyEncryptionError('xls') : error
  }
}

function trimEnd (items, isEmpty) {
  while (items.length > 0 && isEmpty(items.at(-1))) items.pop()
  return items
}

// The declared range of a sheet is ignored: formatting alone can stretch it over a million empty rows.
function readRows (sheet) {
  const readCells = cells => trimEnd(Array.from(cells ?? [], cell => cell ? utils.format_cell(cell) : ''), text => text === '')
  return trimEnd(Array.from(sheet['!data'] ?? [], readCells), cells => cells.length === 0)
}

// Returns [{ name, rows, merges, drawingTypes }]. A merge is { rowIndex, columnIndex, columnCount }.
export async function readWorkbook (bytes) {
  const workbook = parseWorkbook(bytes)
  const { SheetNames: names, Sheets: sheets, Workbook: properties } = workbook
  return names.filter((name, index) => sheets[name] && !properties?.Sheets?.[index]?.Hidden).map(name => ({
    name,
    rows: readRows(sheets[name]),
    merges: (sheets[name]['!merges'] ?? []).map(({ s: first, e: last }) => ({ rowIndex: first.r, columnIndex: first.c, columnCount: last.c - first.c + 1 })),
    drawingTypes: listSheetDrawings(workbook, names.indexOf(name))
  }))
}
