// Splits text into the tokens of the index. A token starts wherever a word starts, so a prefix query finds
// "user" in getUserById, and any word in a script that is written without spaces.

import { foldCase, normalizeText } from './fold-text.js'

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul.
const UNSPACED = '\\u0e01-\\u0e4e\\u0e81-\\u0ecd\\u1000-\\u103f\\u1780-\\u17d3\\u3005-\\u3007\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc-\\u30ff' +
  '\\u3400-\\u4dbf\\u4e00-\\u9fff\\uac00-\\ud7a3\\u{20000}-\\u{3ffff}'
const WORD_CHARACTER = '[\\p{L}\\p{N}\\p{M}]'
// Matches the character before a boundary in getUser, HTMLParser, 4k or report2026. iOS 16.0 has no lookbehind.
const INNER_BOUNDARY = '\\P{Lu}(?=\\p{Lu})|\\p{Lu}(?=\\p{Lu}\\p{Ll})|\\p{N}(?=\\P{N})|\\P{N}(?=\\p{N})'

export const WORD_PATTERN = new RegExp(`[${UNSPACED}]+|(?:[a-zA-Z0-9]|(?![\\0-\\x7f${UNSPACED}])${WORD_CHARACTER})+`, 'gu')
const UNSPACED_PATTERN = new RegExp(`^[${UNSPACED}]`, 'u')
const INNER_BOUNDARY_PATTERN = new RegExp(INNER_BOUNDARY, 'gu')
const WORD_START_PATTERN = new RegExp(`^(?:(?!${WORD_CHARACTER})|[${UNSPACED}]|.[${UNSPACED}]|${INNER_BOUNDARY})`, 'u')
const SIMPLE_WORD_PATTERN = /^(?:[A-Z]?[a-z]+|[A-Z]+|\d+)$/

export const NGRAM_LENGTH = 3
const MAX_TOKEN_LENGTH = 40
// A word with more boundaries is a hash or base64, whose parts nobody searches for.
const MAX_INNER_BOUNDARY_COUNT = 10

export const isUnspacedWord = word => UNSPACED_PATTERN.test(word)

export const isWordStart = (normalizedText, offset) =>
  offset === 0 || WORD_START_PATTERN.test(normalizedText.slice(offset - 1, offset + 2))

export const truncateToken = word =>
  word.length > MAX_TOKEN_LENGTH ? Array.from(word).slice(0, MAX_TOKEN_LENGTH).join('') : word

// One n-gram for each character; the last ones are shorter.
export function listNgrams (word) {
  const characters = Array.from(word)
  return characters.map((_, index) => characters.slice(index, index + NGRAM_LENGTH).join(''))
}

function listWordTokens (word) {
  if (SIMPLE_WORD_PATTERN.test(word)) return [truncateToken(word.toLowerCase())]
  if (isUnspacedWord(word)) return listNgrams(word)
  const boundaries = Array.from(word.matchAll(INNER_BOUNDARY_PATTERN), match => match.index + match[0].length)
  const offsets = boundaries.length > MAX_INNER_BOUNDARY_COUNT ? [0] : [0, ...boundaries]
  const foldedWord = foldCase(word)
  return offsets.map(offset => truncateToken(foldedWord.slice(offset)))
}

// Returns the distinct folded tokens of text, as a Set.
export function tokenizeText (text) {
  const tokens = new Set()
  for (const word of new Set(normalizeText(text).match(WORD_PATTERN))) {
    for (const token of listWordTokens(word)) tokens.add(token)
  }
  return tokens
}
