import { buildSnippet, highlightName } from '#src/core/search/build-snippet.js'
import { parseQuery } from '#src/core/search/parse-query.js'
import { listHighlights } from '#test/support/search-helpers.js'

const buildLineSnippet = (text, query) => buildSnippet({ text, anchors: [[0, { line: 10 }]] }, parseQuery(query))

test('shows the line of the hit without its indentation', () => {
  expect(buildLineSnippet('first\n    return total\nlast', 'total')).toEqual({
    snippet: { text: 'return total', ranges: [{ start: 7, end: 12 }] },
    position: { line: 11 }
  })
})

test('cuts a long line at word boundaries', () => {
  const text = 'After a long discussion we agreed to move the quarterly review to the first Monday of the month'
  expect(buildLineSnippet(text, 'quarter').snippet.text).toBe('…we agreed to move the quarterly review to the first Monday…')
})

test('prefers the hit where the terms are together', () => {
  const text = `the tide\n${'filler line\n'.repeat(5)}at low tide`
  expect(buildLineSnippet(text, 'low tide').position).toEqual({ line: 16 })
})

test('joins the lines of a page, and stays within the page', () => {
  const chunk = { text: 'cover\nrevenue rose\nthis year\nindex\n', anchors: [[0, { page: 1 }], [6, { page: 2 }], [29, { page: 3 }]] }
  expect(buildSnippet(chunk, parseQuery('rose'))).toMatchObject({ snippet: { text: 'revenue rose this year' }, position: { page: 2 } })
})

test('does not cut inside a surrogate pair', () => {
  expect(buildLineSnippet(`${'😀'.repeat(40)}-hit-${'😀'.repeat(40)}`, 'hit').snippet.text).toMatch(/^…(😀)+-hit-(😀)+…$/u)
})

test('keeps the match and the extension of a long name', () => {
  const excerpt = highlightName(`${'draft '.repeat(15)}budget ${'final '.repeat(15)}.xlsx`, parseQuery('budget'))
  expect([listHighlights(excerpt), excerpt.text]).toEqual([['budget'], expect.stringMatching(/^….{50,70}\.xlsx$/)])
})
