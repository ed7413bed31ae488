import { selectAudioTrack, selectSubtitleTrack, toInheritedChoice, toTrackChoice } from '#src/core/player/track-preference.js'

const createTrack = (key, language, overrides) => ({ key, language, role: null, title: null, detail: '', isDefault: false, ...overrides })
const createFileTrack = (key, language, overrides) => createTrack(key, language, { subtitle: {}, ...overrides })
const createInheritedChoice = track => toInheritedChoice(toTrackChoice(track))
const selectSubtitleKey = (tracks, options) => selectSubtitleTrack({ tracks, choice: null, audioLanguage: 'en', deviceLanguage: 'en', ...options })?.key ?? null

describe('selectAudioTrack', () => {
  const tracks = [createTrack('a', 'ja', { role: 'commentary' }), createTrack('b', 'en'), createTrack('c', 'ja')]

  test('skips a commentary without a choice', () => {
    expect(selectAudioTrack({ tracks, choice: null }).key).toBe('b')
  })

  test('inherits a choice by language, not by key', () => {
    expect(selectAudioTrack({ tracks, choice: createInheritedChoice(createTrack('b', 'ja')) }).key).toBe('c')
  })

  test('inherits the commentary role', () => {
    expect(selectAudioTrack({ tracks, choice: createInheritedChoice(createTrack('c', 'ja', { role: 'commentary' })) }).key).toBe('a')
  })

  test('uses the key of a choice made for the same video', () => {
    expect(selectAudioTrack({ tracks: [createTrack('a', 'en'), createTrack('b', 'en')], choice: toTrackChoice(createTrack('b', 'en')) }).key).toBe('b')
  })
})

describe('selectSubtitleTrack', () => {
  test('prefers a complete subtitle file in the device language', () => {
    expect(selectSubtitleKey([createFileTrack('a', 'en', { role: 'forced' }), createFileTrack('b', 'ar'), createFileTrack('c', 'en')])).toBe('c')
  })

  test('leaves built-in subtitles off when the audio is in the device language', () => {
    expect(selectSubtitleKey([createTrack('a', 'en')])).toBeNull()
  })

  test('turns built-in subtitles on for foreign audio', () => {
    expect(selectSubtitleKey([createTrack('a', 'fr'), createTrack('b', 'en')], { audioLanguage: 'ja' })).toBe('b')
  })

  test('turns on forced subtitles in the audio language', () => {
    expect(selectSubtitleKey([createTrack('a', 'en'), createTrack('b', 'en', { role: 'forced' })])).toBe('b')
  })

  test('inherits "off"', () => {
    expect(selectSubtitleKey([createFileTrack('a', 'en')], { choice: createInheritedChoice(null) })).toBeNull()
  })

  test('replaces missing SDH subtitles with ordinary ones of that language', () => {
    const tracks = [createTrack('a', 'de', { role: 'forced' }), createTrack('b', 'de')]
    expect(selectSubtitleKey(tracks, { choice: createInheritedChoice(createTrack('x', 'de', { role: 'sdh' })) })).toBe('b')
  })

  test('stays off when forced subtitles were chosen and the video has none', () => {
    expect(selectSubtitleKey([createFileTrack('a', 'de')], { choice: createInheritedChoice(createTrack('x', 'de', { role: 'forced' })) })).toBeNull()
  })
})
