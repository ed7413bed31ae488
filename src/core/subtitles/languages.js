// Turns the language codes and names found in file names and track names into BCP 47 tags, and tags into display names.
// Hermes has no Intl.DisplayNames.

import ISO6391 from 'iso-639-1'
import { iso6392BTo1 } from 'iso-639-2/2b-to-1.js'
import { iso6392TTo1 } from 'iso-639-2/2t-to-1.js'

// Spellings outside ISO 639 that subtitle sites, release groups and libVLC use.
const LANGUAGE_ALIASES = {
  pob: 'pt-BR',
  ptbr: 'pt-BR',
  brazilian: 'pt-BR',
  chs: 'zh-Hans',
  cht: 'zh-Hant',
  jp: 'ja',
  jap: 'ja',
  cz: 'cs',
  iw: 'he',
  farsi: 'fa',
  fil: 'tl',
  filipino: 'tl',
  'norwegian bokmaal': 'nb'
}
const TAGS_BY_CODE = new Map(Object.entries({ ...iso6392BTo1, ...iso6392TTo1, ...LANGUAGE_ALIASES }))
const SUBTAG_NAMES = { Hans: '简体', Hant: '繁體', 419: 'Latinoamérica' }
const TAG_PATTERN = /^([a-z]{2,3})[-_]([a-z]{2}|hans|hant|latn|cyrl|\d{3})$/

function findPrimaryLanguage (lowerCaseText) {
  if (ISO6391.validate(lowerCaseText)) return lowerCaseText
  return TAGS_BY_CODE.get(lowerCaseText) ?? (ISO6391.getCode(lowerCaseText) || null)
}

const formatSubtag = subtag => subtag.length === 4 ? subtag[0].toUpperCase() + subtag.slice(1) : subtag.toUpperCase()

// Accepts "en", "eng", "English", "Deutsch" and "pt_br". Returns null for anything else, "und" included.
export function parseLanguage (text) {
  const lowerCaseText = text.trim().toLowerCase()
  const match = TAG_PATTERN.exec(lowerCaseText)
  if (!match) return findPrimaryLanguage(lowerCaseText)
  const primaryLanguage = findPrimaryLanguage(match[1])
  return primaryLanguage && `${primaryLanguage.slice(0, 2)}-${formatSubtag(match[2])}`
}

// Files tag the same Norwegian subtitles as "no" or as "nb".
const getMacrolanguage = language => language.slice(0, 2).replace(/^n[bn]$/, 'no')

export const isSameLanguage = (first, second) => Boolean(first && second) && getMacrolanguage(first) === getMacrolanguage(second)

// The name in the language itself, which its speakers look for: "Norsk", "日本語", "Português (BR)".
export function getLanguageName (language) {
  const [primaryLanguage, subtag] = language.split('-')
  const nativeName = ISO6391.getNativeName(primaryLanguage)
  const name = nativeName[0].toUpperCase() + nativeName.slice(1)
  return subtag ? `${name} (${SUBTAG_NAMES[subtag] ?? subtag})` : name
}
