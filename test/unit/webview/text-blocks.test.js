import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js'
import fc from 'fast-check'

import { MAX_READ_BYTES } from '#src/core/offline-page/limits.js'
import { loadPageModule } from '#dev/stand-ins/load-page-module.js'

const { decodeText } = loadPageModule('operations/decode-text.js')
const { BLOCK_BYTES, openTextBlocks } = loadPageModule('text/text-blocks.js')

const ENCODERS = {
  'utf-8': text => Buffer.from(text),
  'utf-16le': text => Buffer.from(text, 'utf16le'),
  'utf-16be': text => Buffer.from(text, 'utf16le').swap16(),
  gb18030: createMultibyteEncoder('gb18030')
}

async function openBlocks (bytes, encoding) {
  const readRange = jest.fn(async (position, length) => new Uint8Array(bytes.subarray(position, position + length)))
  return { blocks: await openTextBlocks({ reader: { sizeBytes: bytes.length, readRange }, decodeText, encoding }), readRange }
}

async function readAllLines (blocks) {
  const allLines = []
  let isContinued = false
  for (let index = 0; index < blocks.count; index++) {
    const { lines, isCut } = await blocks.readBlock(index)
    lines.forEach((line, lineIndex) => allLines.push(isContinued && lineIndex === 0 ? allLines.pop() + line : line))
    isContinued = isCut
  }
  return allLines
}

const createLog = lineCount => Buffer.from(Array.from({ length: lineCount }, (_, index) => `line ${index + 1}\n`).join(''))

test.each(Object.keys(ENCODERS))('yields exactly the lines of any %s file', async encoding => {
  const line = fc.tuple(fc.constantFrom('a', 'é ', '日本語 ', '😀 ', 'ਊ '), fc.oneof(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 15_000 })))
  const encode = ENCODERS[encoding]
  const encodeLine = ([word, count]) => Buffer.alloc(encode(word).length * count, encode(word))
  await fc.assert(fc.asyncProperty(fc.array(line, { minLength: 1, maxLength: 24, size: 'max' }), fc.constantFrom('\n', '\r\n', '\r'), fc.boolean(), async (repeatedWords, lineEnd, hasFinalLineEnd) => {
    const lines = repeatedWords.map(([word, count]) => word.repeat(count))
    const parts = repeatedWords.flatMap(repeatedWord => [encodeLine(repeatedWord), encode(lineEnd)])
    const { blocks } = await openBlocks(Buffer.concat(hasFinalLineEnd ? parts : parts.slice(0, -1)), encoding)
    return (await readAllLines(blocks)).join('\n') === lines.join('\n') && await blocks.countLines() === lines.length
  }), { seed: 1, numRuns: 20 })
})

test('keeps a CRLF whole when it straddles a block boundary', async () => {
  const { blocks } = await openBlocks(Buffer.from(`${'a'.repeat(BLOCK_BYTES - 1)}\r\n${'b'.repeat(BLOCK_BYTES)}`))
  expect(await blocks.countLines()).toBe(2)
})

test('gives the adjoining text on both sides of a cut line', async () => {
  const { blocks } = await openBlocks(Buffer.from(['a', 'b', 'c'].map(letter => letter.repeat(BLOCK_BYTES)).join('')))
  expect(await blocks.readOverlap(1)).toEqual({ before: expect.stringMatching(/^a+$/), after: expect.stringMatching(/^c+$/) })
})

test('gives no adjoining text for a block of whole lines', async () => {
  const { blocks } = await openBlocks(createLog(20_000))
  expect(await blocks.readOverlap(1)).toEqual({ before: '', after: '' })
})

test('reads the first block with one ranged read', async () => {
  const { blocks, readRange } = await openBlocks(createLog(200_000))
  await blocks.readBlock(0)
  expect(readRange.mock.calls).toEqual([[0, MAX_READ_BYTES]])
})

test('reads the last block without the middle of the file', async () => {
  const { blocks, readRange } = await openBlocks(createLog(200_000))
  expect((await blocks.readBlock(blocks.count - 1)).lines.at(-1)).toBe('line 200000')
  expect(readRange).toHaveBeenCalledTimes(2)
})

test('finds the block that holds a line number', async () => {
  const { blocks } = await openBlocks(createLog(50_000))
  const index = await blocks.findBlockIndex(31_416)
  expect((await blocks.readBlock(index)).lines[31_416 - await blocks.getFirstLineNumber(index)]).toBe('line 31416')
})

test('gives the last block for a line number past the end', async () => {
  const { blocks } = await openBlocks(createLog(10_000))
  expect(await blocks.findBlockIndex(99_999)).toBe(blocks.count - 1)
})

test('detects UTF-8 when the first read ends inside a character', async () => {
  const { blocks } = await openBlocks(Buffer.from('日本語のテキストです。'.repeat(20_000)))
  expect(blocks.encoding).toBe('utf-8')
})

test('leaves out terminal colour codes', async () => {
  expect(await readAllLines((await openBlocks(Buffer.from('\x1b[1;32mINFO\x1b[0m ready'))).blocks)).toEqual(['INFO ready'])
})

test('opens an empty file as one empty line', async () => {
  expect(await readAllLines((await openBlocks(new Uint8Array())).blocks)).toEqual([''])
})
