import fc from 'fast-check'

import { getNameKey } from '#src/core/library/names.js'
import { getStagedNames } from '#src/core/sharing/staged-names.js'

test('keeps a name that fits', () => {
  expect(getStagedNames(['Q3 report.pdf'])).toEqual(['Q3 report.pdf'])
})

test('cuts a 255-character Japanese name to 255 bytes and keeps its extension', () => {
  expect(getStagedNames([`${'あ'.repeat(251)}.txt`])).toEqual([`${'あ'.repeat(83)}.txt`])
})

test('does not split a surrogate pair', () => {
  expect(getStagedNames(['😀'.repeat(100)])).toEqual(['😀'.repeat(63)])
})

test('numbers names that are equal without regard to case', () => {
  expect(getStagedNames(['a.txt', 'A.TXT', 'a.txt'])).toEqual(['a.txt', 'A (2).TXT', 'a (3).txt'])
})

test('numbers names that become equal when they are cut', () => {
  const stem = 'あ'.repeat(100)
  expect(getStagedNames([`${stem}1.txt`, `${stem}2.txt`])[1]).toBe(`${'あ'.repeat(82)} (2).txt`)
})

test('returns unique names of at most 255 bytes for any input', () => {
  const fragmentArbitrary = fc.constantFrom('a', 'A', ' (2)', '.txt', 'あ'.repeat(45), '😀'.repeat(30))
  const nameArbitrary = fc.array(fragmentArbitrary, { minLength: 1, maxLength: 4 }).map(fragments => fragments.join(''))

  fc.assert(fc.property(fc.array(nameArbitrary, { minLength: 1, maxLength: 30 }), names => {
    const stagedNames = getStagedNames(names)
    expect(new Set(stagedNames.map(getNameKey)).size).toBe(names.length)
    expect(Math.max(...stagedNames.map(name => Buffer.byteLength(name)))).toBeLessThanOrEqual(255)
  }), { seed: 4 })
})
