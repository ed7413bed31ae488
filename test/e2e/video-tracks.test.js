import { pickFiles } from '#dev/automation/files.js'
import { browseTo, chooseOption, getButton, getDialog, getRow } from '#dev/automation/organize.js'
import { closeTrackSheet, getVideoTimeMs, pauseAt, tapButton, waitForPlayback } from '#dev/automation/video.js'
import { openApp } from '#test/support/chromium/open-app.js'
import { EPISODE_1, waitForCue, waitForEngineTrack, waitForNoCue } from '#test/support/chromium/video.js'
import { createSrt } from '#test/support/subtitle-fixtures.js'

// Episode 1 has Norwegian then English audio (ids 1, 2) and subtitles (ids 3, 4). Episode 2 has them in the other order.
async function openEpisodeAt (positionMs, options) {
  const { page } = await openApp({ library: 'sample', ...options })
  await browseTo(page, 'Films', EPISODE_1)
  await pauseAt(page, positionMs)
  return page
}

async function chooseTrack (page, buttonName, trackName) {
  await tapButton(page, buttonName)
  await chooseOption(page, trackName)
  await closeTrackSheet(page)
}

async function reopenEpisode (page) {
  await tapButton(page, 'Back')
  await getRow(page, EPISODE_1).tap()
  await waitForPlayback(page)
}

test('switches the audio track and keeps the position', async () => {
  const page = await openEpisodeAt(12_500)
  await chooseTrack(page, 'Audio: Norsk', 'English')
  await waitForEngineTrack(page, 'audio', 2)
  expect(await getVideoTimeMs(page)).toBeCloseTo(12_500, -3)
})

test('switches from the subtitle file to a built-in track', async () => {
  const page = await openEpisodeAt(12_500)
  await waitForCue(page, 'Not in this wind.')
  await chooseTrack(page, 'Subtitles: English', 'Norsk, Built in')
  await waitForEngineTrack(page, 'text', 3)
  await page.getByTestId('engine-subtitle').getByText(/vind/).waitFor()
  expect(await page.getByTestId('subtitle-cue').count()).toBe(0)
})

test('passes an ASS file to the engine on Android, without listing it twice', async () => {
  const page = await openEpisodeAt(12_500, { os: 'android' })
  await tapButton(page, /^Subtitles:/)
  await chooseOption(page, '日本語, ASS file')
  await page.getByTestId('engine-subtitle').getByText('この風では無理だ。').waitFor()
  expect(await getDialog(page).getByText('Built in').count()).toBe(2)
})

test('a delay moves the cues at once, and is remembered', async () => {
  const page = await openEpisodeAt(2000)
  await tapButton(page, '0:11, Not in this wind.')
  await waitForCue(page, 'Not in this wind.')
  await tapButton(page, /^Subtitles:/)
  for (let step = 0; step < 3; step++) await tapButton(page, 'Increase delay')
  await waitForNoCue(page)

  await closeTrackSheet(page)
  await reopenEpisode(page)
  await tapButton(page, /^Subtitles:/)
  expect(await getDialog(page).textContent()).toContain('+0.3 s')
})

test('a tap on a found transcript line seeks there', async () => {
  const page = await openEpisodeAt(2000)
  await tapButton(page, 'Search transcript')
  await page.getByLabel('Search the transcript').fill('LAMP')
  await page.getByText('1 line', { exact: true }).waitFor()
  await tapButton(page, '0:21, Then we carry the lamp up by hand.')
  await waitForCue(page, 'Then we carry the lamp up by hand.')
  expect(await getVideoTimeMs(page)).toBeCloseTo(21_000, -2)
})

test('resumes where playback stopped', async () => {
  const page = await openEpisodeAt(22_000)
  await reopenEpisode(page)
  expect(await getVideoTimeMs(page)).toBeGreaterThan(21_500)
})

test('the row shows the progress after leaving the player', async () => {
  const page = await openEpisodeAt(22_000)
  await tapButton(page, 'Back')
  await getRow(page, EPISODE_1).getByTestId('playback-progress').waitFor()
  expect(await getRow(page, EPISODE_1).getAttribute('aria-label')).toContain('1 min left')
})

test('episode 2 inherits the tracks by language', async () => {
  const page = await openEpisodeAt(12_500)
  await chooseTrack(page, /^Audio:/, 'Norsk')
  await chooseTrack(page, /^Subtitles:/, 'Norsk, Built in')

  await tapButton(page, 'Next video')
  await page.getByRole('heading', { name: /S01E02/ }).waitFor()
  await waitForEngineTrack(page, 'audio', 2)
  await waitForEngineTrack(page, 'text', 4)
  expect(await getButton(page, /^(Audio|Subtitles): Norsk/).count()).toBe(2)
})

test('a file from the system picker is shown, and again when the video is reopened', async () => {
  const page = await openEpisodeAt(12_500)
  await tapButton(page, /^Subtitles:/)
  await tapButton(page, 'Load subtitle file…')
  await pickFiles(page, [{ name: 'download.sv.srt', content: createSrt([[0, 40_000, 'Hej']]) }], () => tapButton(page, 'Choose from Files'))
  await waitForCue(page, 'Hej')

  await closeTrackSheet(page)
  await reopenEpisode(page)
  await waitForCue(page, 'Hej')
  expect(await getButton(page, 'Subtitles: Svenska').count()).toBe(1)
})

test('the encoding list opens at its top after the subtitle options were scrolled', async () => {
  const page = await openEpisodeAt(12_000, { viewport: { width: 320, height: 568 } })
  await tapButton(page, /^Subtitles:/)
  await tapButton(page, /^Encoding/)
  expect((await getButton(page, 'Back to subtitles').boundingBox()).y).toBeGreaterThan((await getDialog(page).boundingBox()).y)
})

test('the subtitle picker stays usable after a rotation', async () => {
  const page = await openEpisodeAt(12_000)
  await tapButton(page, /^Subtitles:/)
  await chooseOption(page, 'Load subtitle file…')
  await getButton(page, 'Choose from Files').waitFor()
  await page.setViewportSize({ width: 844, height: 390 })
  await chooseOption(page, 'Northern Light S01E02.en.srt')
  await waitForCue(page, 'We sail at a quarter past five.')
})
