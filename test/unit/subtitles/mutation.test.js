import fc from 'fast-check'

import { parseSubtitles } from '#src/core/subtitles/parse-subtitles.js'
import { createAssScript, createSrt } from '#test/support/subtitle-fixtures.js'

const SRT = createSrt([[1000, 2000, '<i>One</i> &amp; <b>two</b>'], [1500, 4000, '{\\an8}Three\nFour'], [5000, 6000, '5']])
const SOURCES = {
  srt: SRT,
  vtt: `WEBVTT\n\nNOTE a comment\n\n${SRT.replaceAll(',', '.')}`,
  ass: createAssScript('{\\i1\\pos(1,2)\\t(0,1,\\fs9)\\clip(m 0 0 l 1 1)}One,\\Ntwo{\\p1}m 0 0{\\p0\\1a&HFF&}')
}
const TOKENS = ['', '\n', '\r', '-->', ':', ',', '<', '>', '{', '}', '\\', '(', ')', '&#9999999;', '99999999', '\0', '\uD800', 'Format:', 'Style:', '[Events]']

const editArbitrary = fc.record({ offset: fc.nat(), deleteCount: fc.nat(12), insertion: fc.oneof(fc.constantFrom(...TOKENS), fc.string({ maxLength: 4 })) })

function applyEdit (text, { offset, deleteCount, insertion }) {
  const index = offset % (text.length + 1)
  return text.slice(0, index) + insertion + text.slice(index + deleteCount)
}

function parseOrGetErrorCode (text, format) {
  try {
    return parseSubtitles(text, { format })
  } catch (error) {
    return error.code ?? error.message
  }
}

const isValidCue = (cue, index, cues) => Number.isFinite(cue.startMs) && Number.isFinite(cue.endMs) &&
  cue.startMs >= (cues[index - 1]?.startMs ?? -Infinity) &&
  (cue.spans === null || cue.spans.map(span => span.text).join('') === cue.text)

test.each(Object.keys(SOURCES))('mutated %s gives valid cues or a parse failure', format => {
  fc.assert(fc.property(fc.array(editArbitrary, { minLength: 1, maxLength: 8 }), edits => {
    const result = parseOrGetErrorCode(edits.reduce(applyEdit, SOURCES[format]), format)
    if (typeof result === 'string') expect(result).toBe('SUBTITLE_PARSE_FAILED')
    else expect(result.every(isValidCue)).toBe(true)
  }), { seed: 3, numRuns: 3000 })
})

test.each(['<a', '{\\', '->', '&', ' ', '\n', '\r', '<i>a', '1:'])('a cue of 200,000 repetitions of %j is parsed', token => {
  expect(parseSubtitles(`${SRT}\n00:00:07,000 --> 00:00:08,000\n${token.repeat(200_000)}.`, { format: 'srt' })).toHaveLength(4)
})
