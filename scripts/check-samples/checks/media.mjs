// Each video and audio sample plays through the app, and the tag reader agrees with the manifest.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'

import { seedFiles } from '#dev/automation/files.js'
import { readTags } from '#src/core/player/read-tags.js'

const FORMATS_WITHOUT_TAG_READER = ['flv', 'mpegts']
const MIN_PLAYED_SECONDS = 0.3
const POLL_INTERVAL_MS = 250
const MAX_POLL_COUNT = 120
const COVER_MIME_TYPES = { png: 'image/png', mjpeg: 'image/jpeg' }

// The manifest's durations come from ffprobe, which subtracts MP3 encoder padding and estimates raw AAC from its bitrate.
function assertDuration (durationMs, expectedMs, format) {
  const toleranceMs = format === 'aac' ? expectedMs * 0.15 : 150
  assert.ok(Math.abs(durationMs - expectedMs) <= toleranceMs, `durationMs is ${durationMs}, expected ${expectedMs}`)
}

async function checkTags (file, { path, expected }) {
  const bytes = readFileSync(path)
  const fileSystem = { readBytes: async (_, { position, length }) => new Uint8Array(bytes.subarray(position, position + length)) }
  const { durationMs, picture, tracks } = await readTags(fileSystem, { path, sizeBytes: file.sizeBytes, mimeType: file.mimeType })

  assertDuration(durationMs, expected.duration_ms, file.format)
  assert.equal(picture?.mimeType, COVER_MIME_TYPES[expected.cover_art?.[0].split(' ')[0]], 'cover art type')
  for (const type of ['audio', 'subtitle']) {
    // An entry is "<codec>" or "<codec> <language>".
    const expectedLanguages = (expected[type] ?? []).map(entry => entry.split(' ')[1] ?? 'und')
    assert.deepEqual(tracks.filter(track => track.type === type).map(track => track.language ?? 'und'), expectedLanguages, `${type} tracks`)
  }
}

async function waitForStoredDuration (page, { name }) {
  for (let attemptCount = 0; attemptCount < MAX_POLL_COUNT; attemptCount++) {
    const [{ durationMs }] = await page.evaluate(fileName => window.sheaf.findFiles(fileName), name)
    if (durationMs) return durationMs
    await page.waitForTimeout(POLL_INTERVAL_MS)
  }
  throw new Error(`no durationMs was stored for ${name}`)
}

async function checkPlayback (page, file, { expected }) {
  assert.equal(file.typeGroup, expected.video ? 'video' : 'audio')
  await page.getByRole('button', { name: file.name }).first().tap()
  // Polled on each frame: the shortest samples end, and release their engine, after a second.
  await page.waitForFunction(({ isVideo, minSeconds }) => {
    const element = document.querySelector(`video[data-testid="${isVideo ? 'media-view' : 'audio-view'}"]`)
    return element?.currentTime >= minSeconds && (!isVideo || element.getVideoPlaybackQuality().totalVideoFrames > 0)
  }, { isVideo: Boolean(expected.video), minSeconds: MIN_PLAYED_SECONDS })

  assertDuration(await waitForStoredDuration(page, file), expected.duration_ms, file.format)
  if (expected.cover_art) await page.getByTestId('cover-art').last().locator('img').waitFor()
}

export function listCases ({ readSamples }) {
  return readSamples('media').map(sample => ({
    name: sample.name,
    async run ({ openApp }) {
      const { page } = await openApp()
      const [file] = await seedFiles(page, [{ path: sample.path }])
      await checkPlayback(page, file, sample)
      if (!FORMATS_WITHOUT_TAG_READER.includes(file.format)) await checkTags(file, sample)
    }
  }))
}
