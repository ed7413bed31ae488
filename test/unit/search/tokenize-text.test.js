import { buildNameTokens } from '#src/core/search/name-tokens.js'
import { tokenizeText } from '#src/core/search/tokenize-text.js'

test.each([
  ['camelCase', 'getUserById', ['getuserbyid', 'userbyid', 'byid', 'id']],
  ['an acronym', 'HTMLParser', ['htmlparser', 'parser']],
  ['snake_case', 'build_quarter_range', ['build', 'quarter', 'range']],
  ['digits after letters', 'report2026', ['report2026', '2026']],
  ['Han text', '财务报告', ['财务报', '务报告', '报告', '告']],
  ['Latin letters inside Han text', '用Sheaf看', ['用', 'sheaf', '看']]
])('starts a token at each word of %s', (_, text, expected) => {
  expect([...tokenizeText(text)]).toEqual(expected)
})

test('keeps a hash as one token', () => {
  expect(tokenizeText('9f86d081884c7d659a2feaa0c55ad015a3bf4f1b').size).toBe(1)
})

test('starts name tokens with the words of the name in order', () => {
  expect(buildNameTokens('AnnualReport 2026.TXT')).toBe('annualreport_2026.txt report')
})
