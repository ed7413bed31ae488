// Plain text and source code of any size, as a window of line blocks.

import { MAX_HIGHLIGHT_BYTES } from '#src/core/offline-page/limits.js'
import { openTextBlocks } from '../../text/text-blocks.js'
import { createElement } from '../create-element.js'
import { BLOCK_SEPARATOR } from '../find/marks.js'
import { scrollToTop } from '../scroller.js'
import { createVirtualList } from '../virtual-list.js'
import { getBinaryNotice } from './binary-notice.js'

const HIGHLIGHT_TIMEOUT_MS = 5000
const ESTIMATED_BYTES_PER_LINE = 20

// Returns { htmlBlocks, languageName }, or null when the text stays plain.
async function highlightBlocks (runOperation, blocks, language) {
  const lineBlocks = []
  for (let index = 0; index < blocks.count; index++) lineBlocks.push((await blocks.readBlock(index)).lines)
  try {
    const result = await runOperation('highlightLines', null, { lines: lineBlocks.flat(), language }, { timeoutMs: HIGHLIGHT_TIMEOUT_MS })
    return result && { htmlBlocks: lineBlocks.map(lines => result.htmlLines.splice(0, lines.length)), languageName: result.languageName }
  } catch (error) {
    // Some grammars take quadratic time on unusual input, which is still worth reading without colour.
    if (error.code === 'TIMEOUT') return null
    throw error
  }
}

export async function openTextView ({ scroller, reader, runOperation, addSegment, reportFailure }, request) {
  const { format, extension, encoding, position } = request
  const blocks = await openTextBlocks({ reader, encoding, decodeText: (bytes, options) => runOperation('decodeText', bytes, options) })
  const isProse = format === 'text' && extension !== 'log'
  const isSmall = reader.sizeBytes <= MAX_HIGHLIGHT_BYTES
  const highlighting = isSmall && ['code', 'markdown', 'ass'].includes(format) ? await highlightBlocks(runOperation, blocks, extension) : null
  const lineCount = isSmall ? await blocks.countLines() : null
  const firstBlock = await blocks.readBlock(0)
  const notice = getBinaryNotice(firstBlock.lines)
  const isWrapped = request.isWrapped ?? (!['code', 'csv', 'tsv'].includes(format) || firstBlock.isCut)
  let gutterDigitCount = String(lineCount ?? Math.ceil(reader.sizeBytes / ESTIMATED_BYTES_PER_LINE / 10)).length

  const overlapsByElement = new WeakMap()

  async function renderBlock (index) {
    const { lines } = await blocks.readBlock(index)
    const htmlLines = highlighting?.htmlBlocks[index]
    const element = createElement('div', {}, lines.map((line, lineIndex) => createElement('div', {
      className: 'line',
      dir: isProse ? 'auto' : 'ltr',
      ...(htmlLines ? { innerHTML: htmlLines[lineIndex] } : { textContent: line })
    })))
    overlapsByElement.set(element, await blocks.readOverlap(index))
    return element
  }

  // After a jump, the numbers appear once the lines above have been counted.
  async function numberLines (element, index) {
    const firstLineNumber = await blocks.getFirstLineNumber(index, () => element.isConnected)
    if (firstLineNumber === undefined) return
    const isContinuation = overlapsByElement.get(element).before !== ''
    Array.from(element.children).forEach((line, lineIndex) => {
      if (lineIndex > 0 || !isContinuation) line.dataset.line = firstLineNumber + lineIndex
    })
    gutterDigitCount = Math.max(gutterDigitCount, String(firstLineNumber + element.childElementCount - 1).length)
    list.element.style.setProperty('--digits', gutterDigitCount)
  }

  function handleMount (element, index) {
    addSegment(element, index, overlapsByElement.get(element))
    if (!isProse) numberLines(element, index).catch(reportFailure)
  }

  const list = createVirtualList({ scroller, className: 'lines', count: blocks.count, renderItem: renderBlock, onMount: handleMount, onError: reportFailure })
  list.element.classList.toggle('numbered', !isProse)
  list.element.classList.toggle('wrapped', isWrapped)
  list.element.style.setProperty('--digits', gutterDigitCount)
  scroller.append(list.element)

  const lineNumber = position?.line ?? 1
  const blockIndex = lineNumber > 1 ? await blocks.findBlockIndex(lineNumber) : 0
  const lineIndex = lineNumber - await blocks.getFirstLineNumber(blockIndex)
  let targetElement
  await list.reveal(blockIndex, element => {
    targetElement = element.children[lineIndex] ?? element.lastChild
    if (lineNumber > 1) scrollToTop(scroller, targetElement)
  })

  // Keeps the top line in place while the lines above it change height.
  function setWrap (nextIsWrapped) {
    const topLine = Array.from(list.element.querySelectorAll('.line')).find(line => line.getBoundingClientRect().bottom > 0)
    const isAtStart = scroller.scrollTop === 0
    list.element.classList.toggle('wrapped', nextIsWrapped)
    if (topLine && !isAtStart) scrollToTop(scroller, topLine)
  }

  return {
    status: reader.sizeBytes === 0
      ? { isEmpty: true }
      : { languageName: highlighting?.languageName, count: lineCount, countUnit: 'line', encoding: blocks.encoding, isWrapped, notice },
    targetElement,
    segmentCount: blocks.count,
    getSegmentText: async index => (await blocks.readBlock(index)).lines.join(BLOCK_SEPARATOR),
    getSegmentOverlap: blocks.readOverlap,
    revealSegment: list.reveal,
    setWrap,
    dispose: list.dispose
  }
}
