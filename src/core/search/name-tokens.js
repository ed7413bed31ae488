// The searchable form of a file name, which is stored in files.name_tokens.

import { foldText } from './fold-text.js'
import { WORD_PATTERN, tokenizeText } from './tokenize-text.js'

// The folded words in order, joined by "." where the name has a dot and by "_" elsewhere. Both sort before
// letters and "." sorts first, so among the names with a given prefix the exact one leads.
export function buildLeadingKey (name) {
  const foldedName = foldText(name)
  let key = ''
  for (const match of foldedName.matchAll(WORD_PATTERN)) {
    if (key) key += foldedName[match.index - 1] === '.' ? '.' : '_'
    key += match[0]
  }
  return key
}

// "AnnualReport 2026.txt" gives "annualreport_2026.txt report". FTS5 splits it at every separator.
export function buildNameTokens (name) {
  const leadingKey = buildLeadingKey(name)
  const tokens = tokenizeText(name)
  for (const word of leadingKey.split(/[._]/)) tokens.delete(word)
  return [leadingKey, ...tokens].join(' ')
}
