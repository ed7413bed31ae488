// Gives the engine's tracks and the subtitle files one shape, with labels that read as language and title.
// A track is { key, language, role, title, isDefault, label, shortLabel, detail } plus `engineId` or `subtitle`.

import { splitExtension } from '#src/core/library/names.js'
import { getLanguageName, parseLanguage } from '#src/core/subtitles/languages.js'
import { findRole, getRoleLabel } from '#src/core/subtitles/roles.js'

// libVLC names a track "<title> - [<language in English>]", with "Track N" in place of a missing title.
const ENGINE_NAME_PATTERN = /^(.*?)(?: - \[([^[\]]*)\])?$/s
// Muxers write their handler name where the title belongs.
const MEANINGLESS_TITLE_PATTERN = /^(?:Track \d+|(?:Sound|Subtitle)Handler|Core Media \w+|ISO Media file.*)?$/
const AUDIO_CODEC_PATTERN = /aac|e?-?ac-?3|dts|truehd|flac|opus|vorbis|mp3|pcm|wma/i
const CHANNEL_LAYOUTS = { 1: 'mono', 2: 'stereo', 6: '5.1', 8: '7.1' }

// libVLC's table has names such as "Greek, Modern" and "Panjabi; Punjabi".
const parseEngineLanguage = name => parseLanguage(name.split(/[,;(]/)[0])

function describeEngineTrack ({ id, name }, index, tagTrack) {
  const [, engineTitle, engineLanguage = ''] = ENGINE_NAME_PATTERN.exec(name)
  const title = MEANINGLESS_TITLE_PATTERN.test(engineTitle.trim()) ? null : engineTitle.trim()
  return {
    key: `embedded:${index}`,
    engineId: id,
    language: parseEngineLanguage(engineLanguage) ?? parseLanguage(tagTrack?.language ?? '') ?? parseLanguage(title ?? ''),
    role: findRole(title ?? '') ?? (tagTrack?.isForced && tagTrack.type === 'subtitle' ? 'forced' : null),
    title,
    isDefault: Boolean(tagTrack?.isDefault)
  }
}

function createLabels ({ language, role, title }, fallbackLabel) {
  const languageName = language && getLanguageName(language)
  const isTitleRedundant = !title || (language && parseLanguage(title) === language)
  const shownTitle = isTitleRedundant ? null : title
  const roleLabel = role && findRole(shownTitle ?? '') !== role ? getRoleLabel(role) : null
  const parts = [languageName && shownTitle?.includes(languageName) ? null : languageName, shownTitle, roleLabel].filter(Boolean)
  const shortLabel = language ? getLanguageName(language.split('-')[0]) : parts[0] ?? fallbackLabel
  return { label: parts.join(' · ') || fallbackLabel, shortLabel }
}

function numberDuplicateLabels (tracks) {
  return tracks.map((track, index) => {
    const earlierCount = tracks.slice(0, index).filter(other => other.label === track.label && other.detail === track.detail).length
    return earlierCount === 0 ? track : { ...track, label: `${track.label} ${earlierCount + 1}` }
  })
}

// Tags list tracks in the engine's order under other ids, so they are used only when the counts agree.
function describeEngineTracks (engineTracks, tagTracks, { type, fallbackLabel, getDetail }) {
  const typeTracks = tagTracks.filter(track => track.type === type)
  return engineTracks.map((engineTrack, index) => {
    const tagTrack = typeTracks.length === engineTracks.length ? typeTracks[index] : undefined
    const track = describeEngineTrack(engineTrack, index, tagTrack)
    return { ...track, ...createLabels(track, fallbackLabel), detail: getDetail(tagTrack) }
  })
}

function describeAudioFormat (tagTrack) {
  const codec = tagTrack?.codec?.match(AUDIO_CODEC_PATTERN)?.[0].toUpperCase()
  return [codec, CHANNEL_LAYOUTS[tagTrack?.channelCount]].filter(Boolean).join(' ')
}

export function describeAudioTracks ({ engineTracks, tagTracks }) {
  return numberDuplicateLabels(describeEngineTracks(engineTracks, tagTracks, { type: 'audio', fallbackLabel: 'Audio', getDetail: describeAudioFormat }))
}

export const getSubtitleFileKey = fileId => `file:${fileId}`

// `subtitles` is the result of listSubtitles.
export function describeSubtitleTracks ({ subtitles, engineTracks, tagTracks }) {
  const fileTracks = subtitles.map(subtitle => {
    const { file, language, role, title } = subtitle
    const { label, shortLabel } = createLabels(subtitle, splitExtension(file.name).stem)
    const detail = `${file.extension.toUpperCase()} file`
    return { key: getSubtitleFileKey(file.id), subtitle, language, role, title, isDefault: false, label, shortLabel: language ? shortLabel : 'On', detail }
  })
  const embeddedTracks = describeEngineTracks(engineTracks, tagTracks, { type: 'subtitle', fallbackLabel: 'Subtitles', getDetail: () => 'Built in' })
  return numberDuplicateLabels([...fileTracks, ...embeddedTracks])
}
