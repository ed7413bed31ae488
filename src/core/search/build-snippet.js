// Cuts short, highlighted excerpts from original text. An excerpt is { text, ranges }.

import { splitExtension } from '#src/core/library/names.js'

import { findTermMatches, mergeMatches } from './find-match-ranges.js'
import { isUnspacedWord } from './tokenize-text.js'

// With this much before it, the hit is still on the second line of a 320 pt screen.
const LEADING_LENGTH = 24
const EXCERPT_LENGTH = 60
const MAX_WORD_LENGTH = 12
const MAX_CANDIDATES_PER_TERM = 50
const ELLIPSIS = '…'

const highlightText = (text, terms) => ({ text, ranges: mergeMatches(findTermMatches(text, terms)) })

const alignToCodePoint = (text, offset) => (text.charCodeAt(offset) & 0xFC00) === 0xDC00 ? offset - 1 : offset

function cutExcerpt (text, hit) {
  // Most unspaced scripts are twice as wide as Latin.
  const scale = isUnspacedWord(text.slice(hit.start, hit.end)) ? 0.5 : 1
  const maxLength = EXCERPT_LENGTH * scale
  let start = text.length <= maxLength ? 0 : Math.max(0, hit.start - LEADING_LENGTH * scale)
  let end = Math.min(text.length, Math.max(hit.end, start + maxLength))
  if (start > 0) {
    const spaceOffset = text.indexOf(' ', start - 1)
    start = spaceOffset !== -1 && spaceOffset < hit.start ? spaceOffset + 1 : alignToCodePoint(text, start)
  }
  if (end < text.length) {
    const spaceOffset = text.lastIndexOf(' ', end)
    end = spaceOffset >= Math.max(hit.end, end - MAX_WORD_LENGTH) ? spaceOffset : alignToCodePoint(text, end)
  }
  return (start > 0 ? ELLIPSIS : '') + text.slice(start, end).replace(/\s+/g, ' ').trim() + (end < text.length ? ELLIPSIS : '')
}

// The first match that has the most distinct terms right after it, which favours the query as a phrase.
function selectHit (matches, termCount) {
  let hit = matches[0] ?? { start: 0, end: 0 }
  let maxTermCount = 1
  for (let index = 0; index < matches.length && maxTermCount < termCount; index++) {
    const termIndexes = new Set()
    const endOffset = matches[index].start + EXCERPT_LENGTH - LEADING_LENGTH
    for (let next = index; matches[next]?.start < endOffset; next++) termIndexes.add(matches[next].termIndex)
    if (termIndexes.size > maxTermCount) {
      hit = matches[index]
      maxTermCount = termIndexes.size
    }
  }
  return hit
}

// The hit's line, paragraph or spreadsheet row. In a page or a cue, line breaks are only layout, so all of it is used.
function locateHit ({ text, anchors }, hit) {
  const anchorIndex = anchors.findLastIndex(([offset]) => offset <= hit.start)
  const [start, position] = anchors[anchorIndex]
  if ('page' in position || 'timeMs' in position) return { start, end: anchors[anchorIndex + 1]?.[0] ?? text.length, position }

  const lines = text.slice(start, hit.start).split('\n')
  const lineEnd = text.indexOf('\n', hit.start)
  return {
    start: hit.start - lines.at(-1).trimStart().length,
    end: lineEnd === -1 ? text.length : lineEnd,
    position: 'line' in position ? { line: position.line + lines.length - 1 } : position
  }
}

/** Returns { snippet, position } for the best hit in chunk. */
export function buildSnippet (chunk, terms) {
  const hit = selectHit(findTermMatches(chunk.text, terms, terms.length === 1 ? 1 : MAX_CANDIDATES_PER_TERM), terms.length)
  const { start, end, position } = locateHit(chunk, hit)
  const excerpt = cutExcerpt(chunk.text.slice(start, end).trimEnd(), { start: hit.start - start, end: hit.end - start })
  return { snippet: highlightText(excerpt, terms), position }
}

// A long name is cut around its first match, and keeps its extension.
export function highlightName (name, terms) {
  if (name.length <= EXCERPT_LENGTH) return highlightText(name, terms)
  const { stem } = splitExtension(name)
  return highlightText(cutExcerpt(stem, selectHit(findTermMatches(stem, terms, 1), 1)) + name.slice(stem.length), terms)
}
