// Every state of the video player.

import { createWav } from '#dev/automation/create-wav.js'
import { seedFiles } from '#dev/automation/files.js'
import { browseTo, getRow } from '#dev/automation/organize.js'
import { pauseAt, tapButton } from '#dev/automation/video.js'
import { createSrt } from '#test/support/subtitle-fixtures.js'

const EPISODE_1 = 'Northern Light S01E01.mkv'
const EPISODE_2 = 'Northern Light S01E02.mkv'
const PORTRAIT = { viewport: { width: 390, height: 844 } }
const LANDSCAPE = { viewport: { width: 844, height: 390 } }
const CLIP_PATH = 'dev/sample-library/files/Inbox/Coast at dusk.mp4'

// Opens episode 2 at its third line, and taps the named buttons in order.
const showEpisode = (...buttonNames) => async page => {
  await browseTo(page, 'Films', EPISODE_2)
  await pauseAt(page, 12_000)
  await page.getByTestId('subtitle-cue').waitFor()
  for (const name of buttonNames) await tapButton(page, name)
}

async function showEnd (page) {
  await browseTo(page, 'Films', EPISODE_1)
  await pauseAt(page, 39_000)
  await tapButton(page, 'Play')
  await page.getByRole('button', { name: 'Play next' }).waitFor()
}

// A landscape window is in full screen already.
function showFullScreen (page) {
  const { width, height } = page.viewportSize()
  return showEpisode(...width > height ? [] : ['Full screen'])(page)
}

async function showLoading (page) {
  // The engine stand-in asks whether the file exists before it opens it.
  await page.evaluate(() => {
    const { fileSystem } = window.sheaf.platform
    const { exists } = fileSystem
    fileSystem.exists = path => path.endsWith('.mkv') ? new Promise(() => {}) : exists(path)
  })
  await browseTo(page, 'Films', EPISODE_2)
}

export const scenes = [
  { name: 'loading', arrange: showLoading },
  { name: 'playing', arrange: showEpisode('Play') },
  { name: 'sheet-subtitles', arrange: showEpisode(/^Subtitles:/) },
  { name: 'sheet-built-in', arrange: showEpisode(/^Subtitles:/, 'Norsk, Built in') },
  { name: 'sheet-encoding', arrange: showEpisode(/^Subtitles:/, /^Encoding/) },
  { name: 'sheet-load-file', arrange: showEpisode(/^Subtitles:/, 'Load subtitle file…') },
  { name: 'sheet-audio', arrange: showEpisode(/^Audio:/) },
  { name: 'sheet-speed', arrange: showEpisode(/^Speed:/) },
  { name: 'ended', arrange: showEnd },
  { name: 'landscape', options: LANDSCAPE, arrange: showEpisode() },
  { name: 'landscape-sheet', options: LANDSCAPE, arrange: showEpisode(/^Subtitles:/) },
  { name: 'landscape-locked', options: LANDSCAPE, arrange: showEpisode('Lock controls') },
  { name: 'landscape-ended', options: LANDSCAPE, arrange: showEnd },
  { name: 'full-screen', arrange: showFullScreen },
  {
    name: 'transcript-search',
    options: PORTRAIT,
    async arrange (page) {
      await showEpisode('Search transcript')(page)
      await page.getByLabel('Search the transcript').fill('the')
    }
  },
  {
    name: 'volume-swipe',
    options: LANDSCAPE,
    async arrange (page) {
      await showEpisode()(page)
      // The finger stays down, so that the level is still shown.
      const session = await page.context().newCDPSession(page)
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 700, y: 240 }] })
      for (const y of [220, 200, 180, 160]) await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 700, y }] })
    }
  },
  { name: 'no-subtitles', arrange: page => getRow(page, 'Coast at dusk.mp4').tap().then(() => pauseAt(page, 1000)) },
  {
    name: 'audio-only',
    async arrange (page) {
      await seedFiles(page, [{ name: 'Lecture.mp4', content: createWav({ durationMs: 95_000 }) }])
      await getRow(page, 'Lecture.mp4').tap()
      await page.getByTestId('no-cover-art').waitFor()
    }
  },
  {
    name: 'long-names',
    async arrange (page) {
      const stem = '北の灯台 Северный маяк, the extended festival cut with commentary'
      const content = createSrt([[0, 60_000, '{\\an8}<i>المنارة الشمالية</i>'], [0, 60_000, '- この風では、夜明けまでに灯台へ着くのは無理だ。\n- <b>Тогда понесём лампу сами.</b>']])
      await seedFiles(page, [{ path: CLIP_PATH, name: `${stem}.mp4` }, { name: `${stem}.pt-BR.sdh.srt`, content }])
      await getRow(page, `${stem}.mp4`).tap()
      await pauseAt(page, 1000)
      await page.getByTestId('subtitle-cue').first().waitFor()
    }
  },
  {
    name: 'unreadable-subtitles',
    async arrange (page) {
      await seedFiles(page, [{ path: CLIP_PATH, name: 'Evening.mp4' }, { name: 'Evening.en.srt', content: 'Not a subtitle file' }])
      await getRow(page, 'Evening.mp4').tap()
      await page.getByText('Can’t read Evening.en.srt').first().waitFor()
    }
  },
  {
    name: 'failed',
    async arrange (page) {
      await seedFiles(page, [{ name: 'Damaged.mkv', content: 'Not a video' }])
      await getRow(page, 'Damaged.mkv').tap()
      await page.getByText(/Can.t preview this file/i).waitFor()
    }
  }
]
