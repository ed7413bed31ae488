// Finds where a query matches in original, unfolded text, by the rules of the index.

import { foldCase, foldText, normalizeText } from './fold-text.js'
import { parseQuery } from './parse-query.js'
import { isWordStart } from './tokenize-text.js'

// resizes lists the clusters whose length folding changed. An offset inside one moves outwards to its edge.
function getSourceOffset (resizes, foldedOffset, isRangeEnd) {
  let low = 0
  let high = resizes.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (resizes[middle].foldedStart <= foldedOffset) low = middle + 1
    else high = middle
  }
  if (low === 0) return foldedOffset
  const { foldedStart, foldedEnd, sourceStart, sourceEnd } = resizes[low - 1]
  if (foldedOffset >= foldedEnd) return sourceEnd + foldedOffset - foldedEnd
  return isRangeEnd && foldedOffset > foldedStart ? sourceEnd : sourceStart
}

const getSourceRange = (resizes, start, end) => ({ start: getSourceOffset(resizes, start, false), end: getSourceOffset(resizes, end, true) })

function foldWithOffsets (text) {
  const resizes = []
  let lengthChange = 0
  const normalizedText = normalizeText(text, (sourceStart, sourceLength, foldedLength) => {
    const foldedStart = sourceStart + lengthChange
    resizes.push({ foldedStart, foldedEnd: foldedStart + foldedLength, sourceStart, sourceEnd: sourceStart + sourceLength })
    lengthChange += foldedLength - sourceLength
  })
  return { normalizedText, foldedText: foldCase(normalizedText), resizes }
}

// Returns [{ start, end, termIndex }] ordered by start, with at most maxCountPerTerm matches of each term.
export function findTermMatches (text, terms, maxCountPerTerm = Infinity) {
  const { normalizedText, foldedText, resizes } = foldWithOffsets(text)
  const matches = []
  terms.forEach((term, termIndex) => {
    let matchCount = 0
    let start = foldedText.indexOf(term.text)
    while (start !== -1 && matchCount < maxCountPerTerm) {
      const end = start + term.text.length
      if (isWordStart(normalizedText, start) && (term.isPrefix || !/[a-z]/.test(foldedText.charAt(end)))) {
        matches.push({ ...getSourceRange(resizes, start, end), termIndex })
        matchCount++
      }
      start = foldedText.indexOf(term.text, start + 1)
    }
  })
  return matches.sort((first, second) => first.start - second.start)
}

// Joins matches that overlap, and those of different terms that one character separates, as in a phrase.
export function mergeMatches (matches) {
  const ranges = []
  matches.forEach(({ start, end, termIndex }, matchIndex) => {
    const lastRange = ranges[ranges.length - 1]
    const maxGap = matches[matchIndex - 1]?.termIndex === termIndex ? -1 : 1
    if (lastRange && start - lastRange.end <= maxGap) lastRange.end = Math.max(lastRange.end, end)
    else ranges.push({ start, end })
  })
  return ranges
}

// Returns ordered, disjoint [{ start, end }] in UTF-16 offsets of text; end is exclusive.
export const findMatchRanges = (text, query) => mergeMatches(findTermMatches(text, parseQuery(query)))

// Like findMatchRanges, but the whole query is one substring, which may start inside a word and hold punctuation.
export function findSubstringRanges (text, query) {
  const foldedQuery = foldText(query)
  if (foldedQuery === '') return []
  const { foldedText, resizes } = foldWithOffsets(text)
  const matches = []
  for (let start = foldedText.indexOf(foldedQuery); start !== -1; start = foldedText.indexOf(foldedQuery, start + foldedQuery.length)) {
    matches.push(getSourceRange(resizes, start, start + foldedQuery.length))
  }
  return mergeMatches(matches)
}
