// Turns what the user typed into terms, and terms into an FTS5 expression. A query has no operators.

import { foldText } from './fold-text.js'
import { NGRAM_LENGTH, WORD_PATTERN, isUnspacedWord, listNgrams, truncateToken } from './tokenize-text.js'

const MIN_QUERY_LENGTH = 2
export const MAX_QUERY_LENGTH = 255

export const isSearchableQuery = query => Array.from(query.trim()).length >= MIN_QUERY_LENGTH

// Returns [{ text, isPrefix }]. One letter before a symbol, as in "c++", is a whole word: as a prefix it would match most files.
export function parseQuery (query) {
  const foldedQuery = foldText(query.slice(0, MAX_QUERY_LENGTH))
  return Array.from(foldedQuery.matchAll(WORD_PATTERN), ({ 0: text, index }) => ({
    text,
    isPrefix: !/^[a-z][+#]/.test(foldedQuery.slice(index, index + 2))
  }))
}

export const toWholeWords = terms => terms.map(term => ({ ...term, isPrefix: false }))

// Tokens hold only letters, digits and marks, so none can close its quotes.
function listPhrases ({ text, isPrefix }) {
  const ngrams = isUnspacedWord(text) ? listNgrams(text) : []
  if (ngrams.length >= NGRAM_LENGTH) return ngrams.slice(0, ngrams.length - NGRAM_LENGTH + 1).map(ngram => `"${ngram}"`)
  return [`"${truncateToken(text)}"${isPrefix ? '*' : ''}`]
}

export const buildMatchExpression = terms => [...new Set(terms.flatMap(listPhrases))].join(' AND ')
