import { adjustAss } from '#src/core/subtitles/adjust-ass.js'
import { parseSubtitles } from '#src/core/subtitles/parse-subtitles.js'
import { createAssScript } from '#test/support/subtitle-fixtures.js'

const parseAss = script => parseSubtitles(script, { format: 'ass' })

describe('parseSubtitles with ASS', () => {
  test('reads times and text with commas and line breaks', () => {
    expect(parseAss(createAssScript('Well,\\Nhello'))).toEqual([{ startMs: 1000, endMs: 2500, text: 'Well,\nhello', spans: null, isTop: false }])
  })

  test('omits overrides, comments and drawings', () => {
    expect(parseAss(createAssScript('{\\pos(1,2)}{a note}Sign{\\p1}m 0 0 l 9 9{\\c&HFF&}l 5 5{\\p0}!'))[0].text).toBe('Sign!')
  })

  test('takes italic and top placement from the style', () => {
    expect(parseAss(createAssScript('Far away', 'Thought'))[0]).toMatchObject({ isTop: true, spans: [{ text: 'Far away', isItalic: true }] })
  })

  test('lets an override replace the style', () => {
    expect(parseAss(createAssScript('{\\an2\\i0}Near', 'Thought'))[0]).toMatchObject({ isTop: false, spans: null })
  })

  test('reads alignment 6 of an SSA style as the top', () => {
    const script = createAssScript('Title').replace('[V4+ Styles]', '[V4 Styles]').replace('20,0,0,2', '20,0,0,6')
    expect(parseAss(script)[0].isTop).toBe(true)
  })

  test.each([
    ['CR line endings', script => script.replaceAll('\n', '\r')],
    ['no Format line for events', script => script.replace(/Format: Layer.*\n/, '')],
    ['a truncated last line', script => `${script}Dialogue: 0,0:00:0`]
  ])('accepts %s', (description, transformScript) => {
    expect(parseAss(transformScript(createAssScript('Hello'))).map(cue => cue.text)).toEqual(['Hello'])
  })

  test('is recognized in a file named .srt', () => {
    expect(parseSubtitles(createAssScript('Hello'), { format: 'srt' })[0].text).toBe('Hello')
  })

  test('rejects a script without dialogue', () => {
    expect(() => parseAss('[Script Info]\nTitle: Empty\n')).toThrow(expect.objectContaining({ code: 'SUBTITLE_PARSE_FAILED' }))
  })
})

describe('adjustAss', () => {
  test('shifts dialogue times and leaves times in the text alone', () => {
    const [cue] = parseAss(adjustAss(createAssScript('0:00:01.00,0:00:02.00'), { delayMs: 59_300, textScale: 1 }))
    expect(cue).toMatchObject({ startMs: 60_300, endMs: 61_800, text: '0:00:01.00,0:00:02.00' })
  })

  test('clamps a negative time to zero', () => {
    expect(parseAss(adjustAss(createAssScript('Hello'), { delayMs: -2000, textScale: 1 }))[0]).toMatchObject({ startMs: 0, endMs: 500 })
  })

  test('scales the font size of styles', () => {
    expect(adjustAss(createAssScript('Hello'), { delayMs: 0, textScale: 1.5 })).toContain('Style: Default,Arial,30,')
  })
})
