import { MAX_PART_LENGTH, mergeResultParts, splitResult } from '#src/core/offline-page/result-parts.js'

const LARGE_RESULT = {
  tokens: `a${'😀'.repeat(MAX_PART_LENGTH)}`,
  chunks: Array.from({ length: 500 }, (_, index) => ({ index, text: 'x'.repeat(4096) })),
  script: null,
  width: 640
}

const listMessages = result => splitResult(result).map(part => JSON.stringify(part))

test('keeps a small result in one part', () => {
  expect(splitResult({ text: 'a', encoding: 'utf-8' })).toEqual([{ text: 'a', encoding: 'utf-8' }])
})

test('bounds the length of each part', () => {
  expect(Math.max(...listMessages(LARGE_RESULT).map(json => json.length))).toBeLessThan(MAX_PART_LENGTH * 1.01)
})

test.each([['object', LARGE_RESULT], ['array', LARGE_RESULT.chunks]])('restores a large %s from the JSON of its parts', (_, result) => {
  expect(listMessages(result).map(json => JSON.parse(json)).reduce(mergeResultParts)).toEqual(result)
})
