import { foldText } from '#src/core/search/fold-text.js'

test.each([
  ['Latin accents', 'Résumé', 'resume'],
  ['decomposed accents', 'Re\u0301sume\u0301', 'resume'],
  ['letters without a decomposition', 'Łódź Straße Ørsted Æon', 'lodz strasse orsted aeon'],
  ['Turkish dotted and dotless i', 'İstanbul ılık', 'istanbul ilik'],
  ['Vietnamese', 'Đường Việt', 'duong viet'],
  ['Cyrillic', 'Ёлка', 'елка'],
  ['Greek accents and final sigma', 'Οδός ΟΔΟΣ', 'οδοσ οδοσ'],
  ['Arabic vowel signs and presentation forms', 'كِتَاب ﻛﺘﺎﺏ', 'كتاب كتاب'],
  ['Hebrew points', 'שָׁלוֹם', 'שלום'],
  ['ligatures and full-width letters', 'ﬁle ＡＢＣ', 'file abc'],
  ['half-width and decomposed kana', 'ｶﾞイド カ\u3099イド', 'ガイド ガイド'],
  ['decomposed Hangul', '보고서'.normalize('NFD'), '보고서'],
  ['soft hyphens', 'co\u00adoperate', 'cooperate']
])('folds %s', (_, text, expected) => {
  expect(foldText(text)).toBe(expected)
})

test('keeps Devanagari vowel signs, which distinguish words', () => {
  expect(foldText('किताब')).toBe('किताब')
})
