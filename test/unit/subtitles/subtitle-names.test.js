import { getLanguageName, isSameLanguage, parseLanguage } from '#src/core/subtitles/languages.js'
import { matchSubtitleName, parseStandaloneName } from '#src/core/subtitles/subtitle-names.js'

describe('matchSubtitleName', () => {
  test.each([
    ['Film.srt', null, null],
    ['FILM.SRT', null, null],
    ['Film (2).srt', null, null],
    ['Film.de.srt', 'de', null],
    ['Film.ger.forced.ass', 'de', 'forced'],
    ['Film.forced.fra.srt', 'fr', 'forced'],
    ['Film.en.hi.srt', 'en', 'sdh'],
    ['Film.en-cc.vtt', 'en', 'sdh'],
    ['Film.hi.srt', 'hi', null],
    ['Film.hi.sdh.srt', 'hi', 'sdh'],
    ['Film.es_419.srt', 'es-419', null],
    ['Film.zh-hant.srt', 'zh-Hant', null],
    ['Film.2.Swedish.srt', 'sv', null],
    ['Film_eng.srt', 'en', null],
    ['Film - English (SDH).srt', 'en', 'sdh'],
    ['Film [nor].srt', 'no', null]
  ])('reads %s as language %s with role %s', (subtitleName, language, role) => {
    expect(matchSubtitleName('Film.mkv', subtitleName)).toMatchObject({ language, role })
  })

  test('keeps unrecognized text after a dot as the title', () => {
    expect(matchSubtitleName('Film.mkv', 'Film.en.Fansub.srt')).toMatchObject({ language: 'en', title: 'Fansub' })
  })

  test.each(['Filmography.srt', 'Film 2.srt', 'Film Returns.en.srt', 'Other.srt'])('rejects %s', subtitleName => {
    expect(matchSubtitleName('Film.mkv', subtitleName)).toBeNull()
  })
})

describe('parseStandaloneName', () => {
  test('reads a name that has only tags', () => {
    expect(parseStandaloneName('3_French.srt')).toMatchObject({ language: 'fr', title: null })
  })

  test('reads tags only from the end of a release name', () => {
    expect(parseStandaloneName('It.Follows.nl.forced.srt')).toMatchObject({ language: 'nl', role: 'forced', title: 'It.Follows' })
  })
})

describe('languages', () => {
  test.each(['und', 'constructor', '__proto__', ''])('parseLanguage returns null for %j', text => {
    expect(parseLanguage(text)).toBeNull()
  })

  test.each([['no', 'Norsk'], ['ja', '日本語'], ['pt-BR', 'Português (BR)']])('getLanguageName names %s in its own language', (language, expectedName) => {
    expect(getLanguageName(language)).toBe(expectedName)
  })

  test.each([['pt', 'pt-BR', true], ['no', 'nb', true], ['en', 'es', false], [null, null, false]])('isSameLanguage(%s, %s) is %s', (first, second, expected) => {
    expect(isSameLanguage(first, second)).toBe(expected)
  })
})
