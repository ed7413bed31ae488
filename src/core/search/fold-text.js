// Folds text and queries to one form, so that matching ignores case, accents and character width.

// A character with its combining marks. ASCII, unaccented Cyrillic, Han and Hangul need no work, and are skipped.
const CLUSTER_PATTERN = /[\u1100-\u11ff]+|[^\0-\x7fА-ИК-ик-я\u4e00-\u9fff\uac00-\ud7a3][\p{M}\uff9e\uff9f]*/gu

const NON_ASCII_PATTERN = /[\x80-\uffff]/

// Accents, Hebrew points, Arabic vowel signs and tatweel, soft hyphens, joiners and variation selectors.
// Indic vowel signs and kana voicing marks distinguish words, so they stay.
// eslint-disable-next-line no-misleading-character-class
const IGNORED_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u0640\u00ad\u200c-\u200f\u2060\ufe00-\ufe0f\ufeff]/g

// Letters that Unicode does not decompose.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ى: 'ي', ی: 'ي', ک: 'ك' }

const MAX_CACHE_SIZE = 4096
const normalizedClusters = new Map()

function replaceBaseLetter (character) {
  const lowerCase = character.toLowerCase()
  const baseLetter = BASE_LETTERS[lowerCase]
  if (!baseLetter) return character
  return lowerCase === character ? baseLetter : baseLetter.toUpperCase()
}

// Cached, because Hermes calls into the operating system for each normalize().
function normalizeCluster (cluster) {
  let normalized = normalizedClusters.get(cluster)
  if (normalized === undefined) {
    normalized = Array.from(cluster.normalize('NFKD').replace(IGNORED_PATTERN, ''), replaceBaseLetter).join('').normalize('NFC')
    if (normalizedClusters.size === MAX_CACHE_SIZE) normalizedClusters.clear()
    normalizedClusters.set(cluster, normalized)
  }
  return normalized
}

// The first half of folding. It keeps case, which marks the word boundaries inside camelCase.
// onResize(offset, sourceLength, normalizedLength) reports each cluster whose length changes.
export function normalizeText (text, onResize) {
  // This scan takes half the time of CLUSTER_PATTERN's, and most text needs no other.
  if (!NON_ASCII_PATTERN.test(text)) return text
  return text.replace(CLUSTER_PATTERN, (cluster, offset) => {
    const normalized = normalizeCluster(cluster)
    if (normalized.length !== cluster.length) onResize?.(offset, cluster.length, normalized.length)
    return normalized
  })
}

// The second half. It preserves the length of normalized text.
export const foldCase = normalizedText => normalizedText.toLowerCase().replaceAll('ς', 'σ')

export const foldText = text => foldCase(normalizeText(text))
