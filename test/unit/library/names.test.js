import fc from 'fast-check'

import { getSortKey, sanitizeName, splitExtension, validateName } from '#src/core/library/names.js'

test.each(['', '  ', 'a/b', 'a:b', '.', '..', 'a\0b', 'a'.repeat(256)])('validateName rejects %j', name => {
  expect(() => validateName(name)).toThrow(expect.objectContaining({ code: 'INVALID_NAME', userMessage: expect.any(String) }))
})

test.each(['notes..txt', '.gitignore', '\'; DROP TABLE files; --', '😀'.repeat(255)])('validateName accepts %j', name => {
  expect(validateName(name)).toBe(name)
})

test.each([
  ['Report.final.PDF', 'Report.final', 'PDF'],
  ['.gitignore', '.gitignore', ''],
  ['Dr. No', 'Dr. No', '']
])('splitExtension splits %j', (name, stem, extension) => {
  expect(splitExtension(name)).toEqual({ stem, extension })
})

test.each([
  ['2.txt', '10.txt'],
  ['a.txt', 'a (2).txt'],
  ['apple', 'Banana'],
  ['éclair', 'fig'],
  ['img007', 'img10'],
  ['v1.9', 'v1.10']
])('getSortKey puts %j before %j', (first, second) => {
  expect(getSortKey(first) < getSortKey(second)).toBe(true)
})

test('sanitizeName returns a valid name for any text', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), text => {
    expect(() => validateName(sanitizeName(text))).not.toThrow()
  }), { seed: 1 })
})
