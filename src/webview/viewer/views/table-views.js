// Excel workbooks, CSV and TSV as tables. Find covers every sheet.

import { formatNumber } from '#src/core/formats/format-values.js'
import { assertInputSize, MAX_CELL_LENGTH, MAX_COLUMN_COUNT, MAX_TABLE_BYTES } from '#src/core/offline-page/limits.js'
import { BLOCK_SEPARATOR } from '../find/marks.js'
import { scrollIntoCenter } from '../scroller.js'
import { mountSheet } from '../table/mount-sheet.js'
import { layOutSheet } from '../table/sheet-layout.js'
import { getBinaryNotice } from './binary-notice.js'

const BINARY_CHECK_ROW_COUNT = 20

function getSheetNotice ({ drawingTypes = [] }, { isTruncated }) {
  if (isTruncated) return `Only the first ${formatNumber(MAX_COLUMN_COUNT)} columns are shown.`
  return drawingTypes.length > 0 ? `This sheet’s ${drawingTypes.map(type => `${type}s`).join(' and ')} aren’t shown.` : null
}

async function openTableView (context, { sheets, sheetIndex: initialSheetIndex, rowIndex = 0, status }) {
  const layouts = sheets.map(layOutSheet)
  const segments = layouts.flatMap(({ blockCount }, sheetIndex) => Array.from({ length: blockCount }, (_, blockIndex) => ({ sheetIndex, blockIndex })))
  let mounted = null

  // Returns the sheet's status.
  function showSheet (sheetIndex) {
    const { rows } = sheets[sheetIndex]
    const layout = layouts[sheetIndex]
    const firstSegmentIndex = segments.findIndex(segment => segment.sheetIndex === sheetIndex)
    const onMount = (element, blockIndex) => context.addSegment(element, firstSegmentIndex + blockIndex)
    mounted?.dispose?.()
    context.scroller.scrollTo(0, 0)
    mounted = { sheetIndex, ...(rows.length > 0 && mountSheet(context, { rows, layout, onMount })) }
    return {
      sheetIndex,
      count: rows.length,
      countUnit: 'row',
      isEmpty: rows.length === 0,
      selectedCell: null,
      notice: getSheetNotice(sheets[sheetIndex], layout) ?? status.notice ?? null
    }
  }

  function getSegmentText (segmentIndex) {
    const { sheetIndex, blockIndex } = segments[segmentIndex]
    const { rowsPerBlock, columnCount } = layouts[sheetIndex]
    return sheets[sheetIndex].rows.slice(blockIndex * rowsPerBlock, (blockIndex + 1) * rowsPerBlock)
      .flatMap(cells => cells.slice(0, columnCount).map(text => text.replaceAll('\n', ' ')))
      .join(BLOCK_SEPARATOR)
  }

  function revealSegment (segmentIndex, scrollTo) {
    const { sheetIndex, blockIndex } = segments[segmentIndex]
    if (sheetIndex !== mounted.sheetIndex) context.updateStatus(showSheet(sheetIndex))
    return mounted.revealBlock(blockIndex, scrollTo)
  }

  async function revealRow (index) {
    const { rowsPerBlock } = layouts[mounted.sheetIndex]
    let row
    await mounted.revealBlock?.(Math.floor(index / rowsPerBlock), block => {
      row = block.children[index % rowsPerBlock]
      if (index > 0) scrollIntoCenter(context.scroller, row.firstChild)
    })
    return row
  }

  const sheetStatus = showSheet(initialSheetIndex)
  return {
    status: { ...status, ...sheetStatus },
    targetElement: await revealRow(rowIndex),
    segmentCount: segments.length,
    getSegmentText,
    revealSegment,
    async selectSheet (sheetIndex) {
      context.updateStatus(showSheet(sheetIndex))
      await revealRow(0)
    },
    dispose: () => mounted.dispose?.()
  }
}

export async function openWorkbookView (context, { bytes, position }) {
  // The extension may have named a format with a higher limit.
  assertInputSize(bytes.length, MAX_TABLE_BYTES)
  const sheets = await context.runOperation('readWorkbook', bytes)
  const sheetIndex = Math.min(position?.sheet ?? 1, sheets.length) - 1
  return openTableView(context, { sheets, sheetIndex, status: { sheetNames: sheets.map(sheet => sheet.name) } })
}

function getDelimitedNotice ({ rows, malformedRowIndex, hasTruncatedCell }) {
  const binaryNotice = getBinaryNotice(rows.slice(0, BINARY_CHECK_ROW_COUNT).flat())
  if (binaryNotice) return binaryNotice
  if (malformedRowIndex !== undefined) return `Row ${formatNumber(malformedRowIndex + 1)} has an unmatched quote. Check it in the raw view.`
  return hasTruncatedCell ? `Values are cut at ${formatNumber(MAX_CELL_LENGTH)} characters. The raw view shows them whole.` : null
}

export async function openDelimitedView (context, { format, encoding: requestedEncoding, position }) {
  const options = { format, encoding: requestedEncoding, line: position?.line }
  const table = await context.runOperation('readDelimitedText', await context.reader.readAll(), options)
  const { rows, rowIndex, encoding } = table
  return openTableView(context, { sheets: [{ rows }], sheetIndex: 0, rowIndex, status: { encoding, notice: getDelimitedNotice(table) } })
}
