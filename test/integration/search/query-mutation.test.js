import fc from 'fast-check'

import { parseQuery } from '#src/core/search/parse-query.js'
import { searchContent } from '#src/core/search/search-content.js'
import { searchNames } from '#src/core/search/search-names.js'
import { createTestLibrary, importTestFile } from '#test/support/create-test-library.js'
import { buildFillerLines, createIndexedLibrary, indexAllFiles } from '#test/support/search-helpers.js'

const TEXT = 'quarterly Straße getUserById 季度财务报告 c++ café'
const SYNTAX = ['"', "'", '*', '(', ')', '^', ':', '-', '+', '{', '%', '\\', '\0', '\uD83D', '\u0301', ' OR ', ' NOT ', ' NEAR(', 'tokens:', '; --']

const arbitraryEdit = fc.record({
  offset: fc.nat(TEXT.length),
  deletedLength: fc.nat(TEXT.length),
  insertion: fc.oneof(fc.constantFrom('', ...SYNTAX), fc.string({ unit: 'binary', maxLength: 3 }))
})
const applyEdit = (text, { offset, deletedLength, insertion }) => text.slice(0, offset) + insertion + text.slice(offset + deletedLength)
const arbitraryQuery = fc.array(arbitraryEdit, { maxLength: 5 }).map(edits => edits.reduce(applyEdit, TEXT))

test('a mutated query gives results with valid ranges, and never an error', async () => {
  const { library } = await createIndexedLibrary({ [`${TEXT}.txt`]: buildFillerLines(200) + TEXT })
  await fc.assert(fc.asyncProperty(arbitraryQuery, async query => {
    const pages = [await searchNames(library, { query }), await searchContent(library, { query })]
    for (const result of pages.flatMap(page => page.results)) {
      const { text, ranges } = result.snippet ?? result.highlightedName
      expect(ranges.filter(({ start, end }) => !(start >= 0 && start < end && end <= text.length))).toEqual([])
    }
  }), { seed: 6, numRuns: 400 })
})

test('any text that has a word finds the file that holds it', async () => {
  const arbitraryText = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }).filter(text => parseQuery(text).length > 0)
  const library = await createTestLibrary()
  await fc.assert(fc.asyncProperty(arbitraryText, async text => {
    const file = await importTestFile(library, { name: 'a.txt', content: `\uFEFF${text}` })
    await indexAllFiles(library)
    expect((await searchContent(library, { query: text })).results[0]?.file.id).toBe(file.id)
  }), { seed: 6, numRuns: 150 })
})

test('a very long query is cut, not refused', async () => {
  const { library } = await createIndexedLibrary({ 'a.txt': 'tide' })
  expect((await searchContent(library, { query: 'tide '.repeat(100_000) })).matchCount).toBe(1)
})
