import { createTranscript, searchTranscript } from '#src/core/subtitles/transcript.js'

const toTranscript = cues => createTranscript(cues.map(([startMs, endMs, text]) => ({ startMs, endMs, text })))

test('a line lasts until the next one starts', () => {
  expect(toTranscript([[0, 10, 'A'], [50, 60, 'B']]).map(line => line.untilMs)).toEqual([50, Number.MAX_SAFE_INTEGER])
})

test('omits empty cues, cues without duration and layered repeats', () => {
  expect(toTranscript([[0, 0, 'Hidden'], [0, 9, ''], [10, 20, 'A'], [10, 20, 'A'], [20, 30, 'A'], [50, 60, 'A']]).map(line => line.startMs)).toEqual([10, 50])
})

test('joins wrapped lines and keeps speakers apart', () => {
  expect(toTranscript([[0, 9, '- One\ntwo\n- Three']])[0].text).toBe('- One two\n- Three')
})

test.each([['CAFE', ['The café is open']], ['open the', ['The café is open']], ['pen', []], ['灯台', ['この灯台は古い']]])('searchTranscript for %j', async (query, expectedTexts) => {
  const lines = toTranscript([[0, 9, 'The café is open'], [10, 19, 'The end'], [20, 29, 'この灯台は古い']])
  expect((await searchTranscript({ lines, query })).map(line => line.text)).toEqual(expectedTexts)
})

test('searchTranscript rejects once its signal is aborted', async () => {
  await expect(searchTranscript({ lines: toTranscript([[0, 9, 'The end']]), query: 'end', signal: { aborted: true } })).rejects.toMatchObject({ code: 'CANCELLED' })
})
