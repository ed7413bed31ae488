import fc from 'fast-check'

import { buildIndexEntry } from '#src/core/search/build-index-entry.js'

const buildTextEntry = text => buildIndexEntry([{ text, position: { line: 1 } }])
const arbitraryText = fc.array(fc.tuple(fc.constantFrom('word ', '\n', '報告', '😀', 'x'), fc.nat(2000)), { maxLength: 12 })
  .map(runs => runs.map(([unit, count]) => unit.repeat(count)).join(''))
const PROPERTY_OPTIONS = { seed: 6, numRuns: 40 }

test('chunks hold the whole text in well-formed pieces of at most 4096 characters', () => {
  fc.assert(fc.property(arbitraryText, text => {
    const chunkTexts = buildTextEntry(text).chunks.map(chunk => chunk.text)
    expect(chunkTexts.join('')).toBe(`${text}\n`)
    expect(chunkTexts.filter(chunkText => chunkText.length > 4096 || !chunkText.isWellFormed())).toEqual([])
  }), PROPERTY_OPTIONS)
})

test('each chunk is anchored at the line on which it starts', () => {
  fc.assert(fc.property(arbitraryText, text => {
    let precedingText = ''
    for (const chunk of buildTextEntry(text).chunks) {
      expect(chunk.anchors[0]).toEqual([0, { line: precedingText.split('\n').length }])
      precedingText += chunk.text
    }
  }), PROPERTY_OPTIONS)
})

test('short sections share a chunk and keep their positions', () => {
  const { chunks } = buildIndexEntry([{ text: 'one', position: { page: 1 } }, { text: 'two', position: { page: 2 } }])
  expect(chunks).toEqual([{ text: 'one\ntwo\n', anchors: [[0, { page: 1 }], [4, { page: 2 }]], tokens: null }])
})

test('replaces NUL, at which the phone\'s SQLite binding cuts text', () => {
  expect(buildTextEntry('a\0b').chunks[0].text).toBe('a b\n')
})
