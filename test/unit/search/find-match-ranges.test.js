import { findMatchRanges, findSubstringRanges } from '#src/core/search/find-match-ranges.js'
import { listHighlights } from '#test/support/search-helpers.js'

describe('findMatchRanges', () => {
  test.each([
    ['a prefix in its original case', 'The Quarterly review', 'quarter', ['Quarter']],
    ['word starts only', 'headquarters quarter', 'quarter', ['quarter']],
    ['a word inside camelCase', 'getUserById', 'user', ['User']],
    ['a word inside Han text', '季度财务报告', '报告', ['报告']],
    ['a match after letters that fold to two', 'Straße Fuß café', 'cafe', ['café']],
    ['a whole letter when the query ends inside its folded form', 'Straße', 'stras', ['Straß']],
    ['the combining mark at the end of a match', 'cafe\u0301 noir', 'cafe', ['cafe\u0301']],
    ['a phrase as one range', 'a quarter past five', 'quarter past', ['quarter past']],
    ['separate terms as separate ranges', 'past the quarter', 'quarter past', ['past', 'quarter']],
    ['the letter of c++ as a whole word', 'code in C++', 'c++', ['C']],
    ['nothing for punctuation', '100%%', '%%', []]
  ])('marks %s', (_, text, query, expected) => {
    expect(listHighlights({ text, ranges: findMatchRanges(text, query) })).toEqual(expected)
  })
})

describe('findSubstringRanges', () => {
  test.each([
    ['the inside of a word', 'Headquärters', 'QUART', ['quärt']],
    ['punctuation', 'a => b => c', '=>', ['=>', '=>']],
    ['nothing for an empty query', 'text', '', []]
  ])('marks %s', (_, text, query, expected) => {
    expect(listHighlights({ text, ranges: findSubstringRanges(text, query) })).toEqual(expected)
  })
})
