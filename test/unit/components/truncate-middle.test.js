import { truncateMiddle } from '#src/components/common/truncate-middle.js'

test('keeps a name of maxLength characters', () => {
  expect(truncateMiddle('a'.repeat(20), 20)).toBe('a'.repeat(20))
})

test('keeps the number and the extension of a longer name', () => {
  expect(truncateMiddle('Minutes of the general meeting (2).docx', 20)).toBe('Minutes…ing (2).docx')
})

test('does not split a surrogate pair', () => {
  expect(truncateMiddle('😀'.repeat(30), 20)).toBe(`${'😀'.repeat(7)}…${'😀'.repeat(12)}`)
})
