import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js'
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js'

import { decodeText } from '#src/webview/operations/decode-text.js'

const RUSSIAN = 'Паром отходит от причала в четверть шестого, и мы вернёмся домой до темноты.'
const JAPANESE = 'フェリーは五時十五分に港を出ます。暗くなる前に家に帰りましょう。'
const FRENCH = 'Le bateau quitte le quai à cinq heures et quart ; nous serons déjà rentrés avant l’été.'

test.each([
  ['UTF-8', FRENCH, Buffer.from(FRENCH)],
  ['UTF-8 with a byte order mark', FRENCH, Buffer.from(`\ufeff${FRENCH}`)],
  ['UTF-16LE without a byte order mark', FRENCH, Buffer.from(FRENCH, 'utf16le')],
  ['windows-1252', FRENCH, createSinglebyteEncoder('windows-1252')(FRENCH)],
  ['windows-1251', RUSSIAN, createSinglebyteEncoder('windows-1251')(RUSSIAN)],
  ['Shift JIS', JAPANESE, createMultibyteEncoder('shift_jis')(JAPANESE)],
  ['an empty file', '', new Uint8Array()]
])('decodes %s', async (description, expectedText, bytes) => {
  expect((await decodeText(bytes)).text).toBe(expectedText)
})

test('names the byte order that a byte order mark declares', async () => {
  expect(await decodeText(Buffer.from('\ufeffab', 'utf16le').swap16())).toEqual({ text: 'ab', encoding: 'utf-16be' })
})

test('reads ASCII as UTF-8, which the rest of a large file is most likely to be', async () => {
  expect((await decodeText(Buffer.from('plain'))).encoding).toBe('utf-8')
})

test('uses the given encoding instead of detection', async () => {
  expect(await decodeText(Uint8Array.of(0xe9), { encoding: 'windows-1251' })).toEqual({ text: 'й', encoding: 'windows-1251' })
})
