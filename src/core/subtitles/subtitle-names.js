// Decides from names alone whether a subtitle file belongs to a video, and reads its language and role.

import { getNameKey, splitExtension } from '#src/core/library/names.js'

import { parseLanguage } from './languages.js'
import { findRole } from './roles.js'

export const SUBTITLE_DIRECTORY_NAME_KEYS = ['subs', 'sub', 'subtitles', 'subtitle']
export const TAG_SEPARATORS = ['.', ' ', '_', '-']

const IGNORED_TOKEN_PATTERN = /^(?:default|full|sub|subs|subtitles?)$/i

export const getStemKey = name => getNameKey(splitExtension(name).stem)

// "pt-BR" and "pt_BR" stay whole; "2_English" and "en-forced" are divided.
function splitTokens (tags) {
  return tags.split(/[.\s,()[\]]+/)
    .flatMap(token => parseLanguage(token) && !/[-_](?:hi|cc)$/i.test(token) ? [token] : token.split(/[-_]/))
    .filter(token => token && !IGNORED_TOKEN_PATTERN.test(token))
}

// `tags` is the part of a name that describes the track, such as ".en.forced" or "2_English".
function parseNameTags (tags) {
  let language = null
  let role = null
  const otherTokens = []
  for (const token of splitTokens(tags)) {
    // "hi" is Hindi on its own, and "hearing impaired" after a language.
    const tokenRole = language && token.toLowerCase() === 'hi' ? 'sdh' : findRole(token)
    const tokenLanguage = language || tokenRole ? null : parseLanguage(token)
    role ??= tokenRole
    language ??= tokenLanguage
    if (!tokenRole && !tokenLanguage) otherTokens.push(token)
  }
  const titleTokens = otherTokens.filter(token => !/^\d+$/.test(token))
  return { language, role, title: titleTokens.join(' ') || null, hasOtherTokens: otherTokens.length > 0 }
}

// Returns the tags of `subtitleName` when it is the video's stem followed by tags, and null otherwise.
export function matchSubtitleName (videoName, subtitleName) {
  const videoKey = getStemKey(videoName)
  const subtitleKey = getStemKey(subtitleName)
  if (!subtitleKey.startsWith(videoKey)) return null
  const suffixLength = subtitleKey.length - videoKey.length
  const suffix = suffixLength === 0 ? '' : splitExtension(subtitleName).stem.slice(-suffixLength)
  if (suffix && !TAG_SEPARATORS.includes(suffix[0])) return null
  // " (2)" is what the import appends when the name is taken.
  const tags = parseNameTags(suffix.replace(/ \(\d+\)$/, ''))
  // Any text may follow a dot. After another separator, "Alien 3" and "Alien Resurrection" are other films.
  return suffix[0] === '.' || !tags.hasOtherTokens ? tags : null
}

// For a file that is not named after its video: "2_English.srt", or "another.release.en.forced.srt".
export function parseStandaloneName (subtitleName) {
  const { stem } = splitExtension(subtitleName)
  const tags = parseNameTags(stem)
  if (!tags.title) return tags
  const tokens = stem.split('.')
  let tagStart = tokens.length
  while (tagStart > 1 && !parseNameTags(tokens[tagStart - 1]).hasOtherTokens) tagStart--
  return { ...parseNameTags(tokens.slice(tagStart).join('.')), title: tokens.slice(0, tagStart).join('.') }
}

export function isNamedByTagsOnly (subtitleName) {
  const { language, title } = parseNameTags(splitExtension(subtitleName).stem)
  return language !== null && title === null
}
