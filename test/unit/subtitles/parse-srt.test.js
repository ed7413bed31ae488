import { MAX_SUBTITLE_BYTES, parseSubtitles } from '#src/core/subtitles/parse-subtitles.js'

const SRT = '1\n00:00:01,000 --> 00:00:02,500\nFirst line\nSecond line\n\n2\n00:01:03,250 --> 00:01:04,000\nLast cue\n'
const EXPECTED_CUES = [[1000, 2500, 'First line\nSecond line'], [63_250, 64_000, 'Last cue']]

const parseTuples = (text, format = 'srt') => parseSubtitles(text, { format }).map(cue => [cue.startMs, cue.endMs, cue.text])
const parseBody = body => parseSubtitles(`00:00:01,000 --> 00:00:02,000\n${body}`, { format: 'srt' })[0]

describe('SRT structure', () => {
  test.each([
    ['LF line endings', SRT],
    ['a BOM', `\uFEFF${SRT}`],
    ['a BOM before the first timing line', `\uFEFF${SRT.slice(2)}`],
    ['CRLF line endings', SRT.replaceAll('\n', '\r\n')],
    ['CR line endings', SRT.replaceAll('\n', '\r')],
    ['doubled CR line endings', SRT.replaceAll('\n', '\r\r\n')],
    ['missing indexes', SRT.replace(/^\d\n/gm, '')],
    ['no blank line between cues', SRT.replace('\n\n', '\n')],
    ['a blank line after every line', SRT.replaceAll('\n', '\n\n')],
    ['a dot before the fraction', SRT.replaceAll(',', '.')],
    ['short fractions', SRT.replace(',500', ',5').replace(',250', ',25')],
    ['a blank line inside a cue', SRT.replace('line\nSecond', 'line\n\nSecond')],
    ['padded lines', SRT.replaceAll('\n', ' \t\n\t ')],
    ['coordinates after the times', SRT.replace('02,500', '02,500  X1:10 X2:20 Y1:30 Y2:40')],
    ['timing lines spaced by a translator', SRT.replaceAll(':', ': ').replaceAll('-->', '->')],
    ['unordered cues', SRT.trim().split('\n\n').reverse().join('\n\n')],
    ['a title above the first cue', `Northern Light\n\n${SRT}`],
    ['trailing NUL and end-of-file characters', `${SRT}\u001A\0\0`]
  ])('accepts %s', (description, text) => {
    expect(parseTuples(text)).toEqual(EXPECTED_CUES)
  })

  test('keeps a cue whose text is a number', () => {
    expect(parseTuples('00:00:01,000 --> 00:00:02,000\n42\n\n00:00:03,000 --> 00:00:04,000\n7')).toEqual([[1000, 2000, '42'], [3000, 4000, '7']])
  })

  test('keeps an arrow in dialogue', () => {
    expect(parseBody('Oslo --> Bergen').text).toBe('Oslo --> Bergen')
  })

  test('skips a cue with a damaged timing line, and its text', () => {
    expect(parseTuples(SRT.replace('2\n00:01', '9\n00:0x:02,000 --> 00:00:03,000\nLost\n\n2\n00:01'))).toEqual(EXPECTED_CUES)
  })

  test.each([['an empty file', ''], ['prose', 'Not subtitles.'], ['times without fractions', '1\n00:00:01 --> 00:00:10\nText']])('rejects %s', (description, text) => {
    expect(() => parseTuples(text)).toThrow(expect.objectContaining({ code: 'SUBTITLE_PARSE_FAILED' }))
  })

  test('rejects text above the size limit', () => {
    expect(() => parseTuples(SRT.padEnd(MAX_SUBTITLE_BYTES + 1))).toThrow(expect.objectContaining({ code: 'SUBTITLE_TOO_LARGE' }))
  })
})

describe('cue markup', () => {
  test('divides the text into italic and bold spans', () => {
    expect(parseBody('We <i>sail <B>now</B></i>.').spans).toEqual([
      { text: 'We', isItalic: false, isBold: false },
      { text: ' sail', isItalic: true, isBold: false },
      { text: ' now', isItalic: true, isBold: true },
      { text: '.', isItalic: false, isBold: false }
    ])
  })

  test.each([['<i>Hush'], ['{\\i1}Hush{\\i0}'], ['{i}Hush{/i}']])('reads %s as italic', body => {
    expect(parseBody(body).spans).toEqual([{ text: 'Hush', isItalic: true, isBold: false }])
  })

  test.each([
    ['<font color="#ff0">Yellow</font>', 'Yellow'],
    ['{\\pos(10,20)}{Y:b}Sign', 'Sign'],
    ['<v Ada><c.loud>Go</c> <00:00:01.500>on', 'Go on'],
    ['One<br/>Two\\NThree', 'One\nTwo\nThree'],
    ['Fish &amp; chips &#233;&#x21; &lt;i&gt;', 'Fish & chips é! <i>'],
    ['2<3 and 5>1 {sighs} R&D;', '2<3 and 5>1 {sighs} R&D;']
  ])('shows %s as plain text', (body, expectedText) => {
    expect(parseBody(body)).toMatchObject({ text: expectedText, spans: null })
  })

  test.each([['{\\an8}A', true], ['{\\a6}A', true], ['{\\an2}A', false], ['{\\an4}A{\\an9}', false]])('reads the placement of %s', (body, isTop) => {
    expect(parseBody(body).isTop).toBe(isTop)
  })
})

describe('WebVTT', () => {
  const VTT = 'WEBVTT\n\nSTYLE\n::cue { color: red }\n\nintro\n00:01.000 --> 00:02.500 line:10%\nFirst line\nSecond line\n\nNOTE a comment\non two lines\n\nlast-cue\n01:03.250 --> 01:04.000 line:-1\nLast cue\n'

  test('omits the header, comments and cue identifiers', () => {
    expect(parseTuples(VTT, 'vtt')).toEqual(EXPECTED_CUES)
  })

  test('is recognized in a file named .srt', () => {
    expect(parseTuples(VTT, 'srt')).toEqual(EXPECTED_CUES)
  })

  test('reads top placement from the line setting', () => {
    expect(parseSubtitles(VTT, { format: 'vtt' }).map(cue => cue.isTop)).toEqual([true, false])
  })
})
