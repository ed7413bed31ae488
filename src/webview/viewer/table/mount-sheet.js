// One sheet as a grid with fixed row and column headers, and a window of rows.

import { createElement } from '../create-element.js'
import { createVirtualList } from '../virtual-list.js'
import { getColumnName, isNumeric } from './sheet-layout.js'

function createCell (className, { left, width }, children) {
  const cell = createElement('div', { className }, children)
  cell.style.cssText = `left: ${left}ch; --width: ${width}ch`
  return cell
}

// Once the sheet's own header row has scrolled away, its labels replace the column letters.
function renderColumnHeaders (rows, { offsets, columnCount, headerRowIndex }) {
  const headers = Array.from({ length: columnCount }, (_, columnIndex) => {
    const name = getColumnName(columnIndex)
    const bounds = { left: offsets[columnIndex], width: offsets[columnIndex + 1] - offsets[columnIndex] }
    return createCell('cell', bounds, [
      createElement('span', { className: 'column-name' }, [name]),
      createElement('span', { className: 'column-label' }, [rows[headerRowIndex]?.[columnIndex] || name])
    ])
  })
  return createElement('div', { className: 'row column-headers', ariaHidden: 'true' }, [
    createElement('div', { className: 'row-header' }),
    createElement('div', { className: 'cells' }, headers)
  ])
}

function renderColumnLines ({ offsets }) {
  const lines = offsets.slice(1).map(left => createCell('column-line', { left, width: 0 }))
  return createElement('div', { className: 'column-lines' }, lines)
}

export function mountSheet ({ scroller, updateStatus, reportFailure }, { rows, layout, onMount }) {
  const { columnCount, rowsPerBlock, headerRowIndex } = layout

  function selectCell (cell, rowIndex, columnIndex) {
    const wasSelected = cell.classList.contains('selected')
    element.querySelector('.selected')?.classList.remove('selected')
    cell.classList.toggle('selected', !wasSelected)
    updateStatus({ selectedCell: wasSelected ? null : { name: getColumnName(columnIndex) + (rowIndex + 1), text: rows[rowIndex][columnIndex] } })
  }

  // Empty cells have no element.
  function renderCell (text, rowIndex, columnIndex) {
    if (text === '') return []
    const bounds = layout.getCellBounds(rowIndex, columnIndex)
    const cell = createCell('cell', bounds, [text])
    // A header is aligned like the value below it.
    cell.classList.toggle('numeric', isNumeric((rowIndex === headerRowIndex && rows[rowIndex + 1]?.[columnIndex]) || text))
    cell.classList.toggle('spanning', bounds.isSpanning)
    cell.setAttribute('role', 'cell')
    cell.onclick = () => selectCell(cell, rowIndex, columnIndex)
    return cell
  }

  function renderRow (rowIndex) {
    const cells = rows[rowIndex].slice(0, columnCount).flatMap((text, columnIndex) => renderCell(text, rowIndex, columnIndex))
    const row = createElement('div', { className: rowIndex === headerRowIndex ? 'row header-row' : 'row' }, [
      createElement('div', { className: 'row-header unsearchable' }, [String(rowIndex + 1)]),
      createElement('div', { className: 'cells' }, cells)
    ])
    row.setAttribute('role', 'row')
    return row
  }

  function renderBlock (blockIndex) {
    const firstRowIndex = blockIndex * rowsPerBlock
    return createElement('div', {}, Array.from({ length: Math.min(rowsPerBlock, rows.length - firstRowIndex) }, (_, index) => renderRow(firstRowIndex + index)))
  }

  const list = createVirtualList({ scroller, className: 'rows', count: layout.blockCount, renderItem: renderBlock, onMount, onError: reportFailure })
  const columnHeaders = renderColumnHeaders(rows, layout)
  const element = createElement('div', { className: 'sheet' }, [renderColumnLines(layout), columnHeaders, list.element])
  element.setAttribute('role', 'table')
  element.style.cssText = `--cells-width: ${layout.offsets.at(-1)}ch; --digits: ${String(rows.length).length}`
  scroller.replaceChildren(element)

  function updateColumnHeaders () {
    columnHeaders.classList.toggle('labelled', headerRowIndex !== null && scroller.scrollTop > (headerRowIndex + 0.5) * columnHeaders.offsetHeight)
  }
  scroller.addEventListener('scroll', updateColumnHeaders, { passive: true })

  return {
    revealBlock: list.reveal,
    dispose () {
      scroller.removeEventListener('scroll', updateColumnHeaders)
      list.dispose()
      element.remove()
    }
  }
}
