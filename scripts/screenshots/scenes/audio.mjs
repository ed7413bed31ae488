// The audio player's states.

import { createWav } from '#dev/automation/create-wav.js'
import { seedFiles } from '#dev/automation/files.js'

const tapButton = (page, name) => page.getByRole('button', { name }).first().tap()
const waitForStatus = (page, status) => page.waitForFunction(expectedStatus => window.sheaf.store.getState().audio.status === expectedStatus, status)

async function openAlbumTrack (page, namePattern = /^03 Low Tide/) {
  await page.getByRole('tab', { name: 'Browse' }).tap()
  for (const name of [/^Music/, /^Harbour Tapes/, namePattern]) await tapButton(page, name)
}

async function playAlbumTrack (page, namePattern) {
  await openAlbumTrack(page, namePattern)
  await waitForStatus(page, 'loaded')
  await page.getByRole('slider').tap({ position: { x: 80, y: 22 } })
}

async function openNewFile (page, file, status) {
  await seedFiles(page, [file])
  await tapButton(page, file.name)
  await waitForStatus(page, status)
}

const playAndTap = (...buttonNames) => async page => {
  await playAlbumTrack(page)
  for (const name of buttonNames) await tapButton(page, name)
}

const EMPTY_LIBRARY = { library: 'empty' }

export const scenes = [
  { name: 'playing', arrange: playAlbumTrack },
  { name: 'landscape', options: { viewport: { width: 844, height: 390 } }, arrange: playAlbumTrack },
  { name: 'paused-with-options', arrange: playAndTap('Pause', 'Shuffle off', 'Repeat off', /^Sleep timer/, '30 minutes') },
  { name: 'speed', arrange: playAndTap(/^Speed/) },
  { name: 'sleep-timer', arrange: playAndTap(/^Sleep timer/) },
  { name: 'menu', arrange: playAndTap('More actions') },
  { name: 'mini-player', arrange: playAndTap('Minimize player') },
  {
    name: 'loading',
    async arrange (page) {
      // The stand-in engine cannot load a file until this request is answered.
      await page.context().route(/ffmpeg-core.*\.wasm$/, () => {})
      await openAlbumTrack(page)
    }
  },
  {
    name: 'queue',
    async arrange (page) {
      await playAlbumTrack(page, /^01 First Light/)
      await tapButton(page, 'Queue actions for Low Tide')
    }
  },
  {
    name: 'no-cover-art',
    options: EMPTY_LIBRARY,
    arrange: page => openNewFile(page, { name: 'Interview with the harbour master, second take.wav', content: createWav({ durationMs: 95_000 }) }, 'loaded')
  },
  {
    name: 'non-latin-tags',
    options: EMPTY_LIBRARY,
    arrange: page => openNewFile(page, { name: 'Track 01.wav', content: createWav({ durationMs: 95_000, title: '夜の港 Ночная гавань', artist: 'أوركسترا الميناء الشمالي' }) }, 'loaded')
  },
  { name: 'ended', options: EMPTY_LIBRARY, arrange: page => openNewFile(page, { name: 'Voice memo.wav', content: createWav({ durationMs: 2000 }) }, 'ended') },
  { name: 'failed', options: EMPTY_LIBRARY, arrange: page => openNewFile(page, { name: 'Damaged.flac', content: 'not audio' }, 'failed') }
]
