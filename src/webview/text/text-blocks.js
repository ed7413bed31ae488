// A text file as blocks of whole lines. Any block can be read without those before it, so memory does not grow with the file.

import { MAX_READ_BYTES } from '#src/core/offline-page/limits.js'
import { findBlockStart, LOOKAHEAD_BYTES } from './find-block-start.js'
import { stripTerminalCodes } from './strip-terminal-codes.js'

export const BLOCK_BYTES = 32 * 1024
const MAX_CACHE_SIZE = 8

// Each bridge call reads several blocks, with the lookahead that the last of them needs.
const BLOCKS_PER_READ = Math.floor((MAX_READ_BYTES - LOOKAHEAD_BYTES) / BLOCK_BYTES)

// Longer than any query, with room for the combining marks that a match ignores.
const OVERLAP_LENGTH = 1024

// Memoizes `load(index)` for the most recently used indexes.
function createCache (load) {
  const valuesByIndex = new Map()
  return index => {
    const value = valuesByIndex.get(index) ?? load(index)
    valuesByIndex.delete(index)
    valuesByIndex.set(index, value)
    if (valuesByIndex.size > MAX_CACHE_SIZE) valuesByIndex.delete(valuesByIndex.keys().next().value)
    return value
  }
}

// `decodeText(bytes, options)` is the operation of that name. Without `encoding`, the file's first read decides it.
export async function openTextBlocks ({ reader, decodeText, encoding: requestedEncoding }) {
  const getRead = createCache(readIndex => reader.readRange(readIndex * BLOCKS_PER_READ * BLOCK_BYTES, MAX_READ_BYTES))
  const { encoding } = await decodeText(await getRead(0), { encoding: requestedEncoding })
  // The last block takes the lookahead too, so that it is never empty.
  const count = Math.max(1, Math.ceil((reader.sizeBytes - LOOKAHEAD_BYTES) / BLOCK_BYTES))
  const firstLineNumbers = [1]

  const decodeBlock = createCache(async index => {
    const bytes = await getRead(Math.floor(index / BLOCKS_PER_READ))
    const offset = (index % BLOCKS_PER_READ) * BLOCK_BYTES
    const isLast = index === count - 1
    const start = index === 0 ? 0 : findBlockStart(bytes, offset, encoding)
    const end = isLast ? bytes.length : findBlockStart(bytes, offset + BLOCK_BYTES, encoding)
    const { text } = await decodeText(bytes.slice(start, end), { encoding })
    const lines = stripTerminalCodes(text).split(/\r\n|\r|\n/)
    const hasFinalLineEnd = lines.length > 1 && lines.at(-1) === ''
    if (hasFinalLineEnd) lines.pop()
    return { lines, isCut: !hasFinalLineEnd && !isLast }
  })

  // `isCut` means that the last line is too long for one block and continues in the next.
  async function readBlock (index) {
    const { lines, isCut } = await decodeBlock(index)
    if (index === firstLineNumbers.length - 1) firstLineNumbers.push(firstLineNumbers[index] + lines.length - (isCut ? 1 : 0))
    return { lines, isCut }
  }

  // The text that adjoins the block where its first or last line is cut; otherwise empty.
  async function readOverlap (index) {
    const previousBlock = index > 0 ? await readBlock(index - 1) : null
    const nextBlock = (await readBlock(index)).isCut ? await readBlock(index + 1) : null
    return {
      before: previousBlock?.isCut ? previousBlock.lines.at(-1).slice(-OVERLAP_LENGTH) : '',
      after: nextBlock?.lines[0].slice(0, OVERLAP_LENGTH) ?? ''
    }
  }

  // Callers share one scan of the blocks that have not been counted yet.
  let pendingCount = null
  async function countLinesWhile (isNeeded) {
    while (firstLineNumbers.length <= count && isNeeded()) {
      pendingCount ??= readBlock(firstLineNumbers.length - 1).finally(() => { pendingCount = null })
      await pendingCount
    }
  }

  // Undefined when `isNeeded` stopped the count first.
  async function getFirstLineNumber (index, isNeeded = () => true) {
    await countLinesWhile(() => firstLineNumbers.length <= index && isNeeded())
    return firstLineNumbers[index]
  }

  // A line number past the end gives the last block.
  async function findBlockIndex (lineNumber) {
    await countLinesWhile(() => firstLineNumbers.at(-1) <= lineNumber)
    const index = firstLineNumbers.findIndex((first, blockIndex) => first === lineNumber || firstLineNumbers[blockIndex + 1] > lineNumber)
    return index === -1 ? count - 1 : Math.min(index, count - 1)
  }

  return { encoding, count, readBlock, readOverlap, getFirstLineNumber, findBlockIndex, countLines: async () => await getFirstLineNumber(count) - 1 }
}
