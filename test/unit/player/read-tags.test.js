import { readFileSync } from 'node:fs'
import fc from 'fast-check'

import { createWav } from '#dev/automation/create-wav.js'
import { formatAudioFormat } from '#src/core/player/describe-audio.js'
import { readTags } from '#src/core/player/read-tags.js'
import { createMutationArbitrary } from '#test/support/mutate-bytes.js'

const readSample = relativePath => readFileSync(`dev/sample-library/files/${relativePath}`)

async function readTagsFromBytes (bytes) {
  let readByteCount = 0
  async function readBytes (path, { position, length }) {
    if (position + length > bytes.length) throw new RangeError(`readBytes: ${position} + ${length} is past the end`)
    readByteCount += length
    return new Uint8Array(bytes.subarray(position, position + length))
  }
  const tags = await readTags({ readBytes }, { path: '/file', sizeBytes: bytes.length, mimeType: 'application/octet-stream' })
  return { ...tags, readByteCount }
}

test.each([
  ['01 First Light.mp3', 'First Light'],
  ['02 Slack Water.m4a', 'Slack Water'],
  ['03 Low Tide.flac', 'Low Tide']
])('reads the tags, duration and cover of %s', async (name, title) => {
  expect(await readTagsFromBytes(readSample(`Music/Harbour Tapes/${name}`))).toMatchObject({
    title,
    album: 'Harbour Tapes',
    durationMs: expect.any(Number),
    picture: { mimeType: expect.stringMatching(/^image\//) }
  })
})

test('lists the tracks of an MKV in file order', async () => {
  const { tracks } = await readTagsFromBytes(readSample('Films/Northern Light S01E01.mkv'))
  expect(tracks.slice(1)).toMatchObject([
    { type: 'audio', language: 'nor', isDefault: true },
    { type: 'audio', language: 'eng', isDefault: false },
    { type: 'subtitle', language: 'nor', isForced: false },
    { type: 'subtitle', language: 'eng', isForced: false }
  ])
})

test('skips the audio data of a long file whose tag is at the end', async () => {
  const tags = await readTagsFromBytes(createWav({ durationMs: 3_600_000, title: '夜の港', artist: 'AC/DC' }))
  expect(tags).toMatchObject({ title: '夜の港', artist: 'AC/DC', durationMs: 3_600_000 })
  expect(tags.readByteCount).toBeLessThan(256 * 1024)
})

test('refuses a cover above the read limit', async () => {
  const result = await readTagsFromBytes(createWav({ pictureBytes: Buffer.alloc(30_000_000) })).catch(error => ({ error }))
  expect(result.picture).toBeFalsy()
})

test('settles on damaged files, and never reads past the end', async () => {
  const bytes = new Uint8Array(createWav({ durationMs: 5, title: 'Title', pictureBytes: [1, 2, 3] }))
  await fc.assert(fc.asyncProperty(createMutationArbitrary(bytes), async mutatedBytes => {
    const error = await readTagsFromBytes(mutatedBytes).then(() => null, error => error)
    expect(error?.message ?? '').not.toMatch('past the end')
  }), { seed: 1, numRuns: 200 })
})

test.each([
  ['flac', { sampleRateHz: 44_100, bitDepth: 16, bitsPerSecond: 900_000 }, 'FLAC · 44.1 kHz · 16-bit'],
  ['mp3', { sampleRateHz: 48_000, bitDepth: null, bitsPerSecond: 191_800 }, 'MP3 · 48 kHz · 192 kbps'],
  ['wma', null, 'WMA']
])('describes the format of %s', (format, tags, expectedText) => {
  expect(formatAudioFormat({ format }, tags)).toBe(expectedText)
})
