import { seedFiles } from '#dev/automation/files.js'
import { getRow } from '#dev/automation/organize.js'
import { closeTrackSheet, pauseAt, seekTo, tapButton } from '#dev/automation/video.js'
import { openApp } from '#test/support/chromium/open-app.js'
import { EPISODE_1, FILMS_DIRECTORY, getCueStartMs, waitForCue, waitForNoCue } from '#test/support/chromium/video.js'
import { createSrt } from '#test/support/subtitle-fixtures.js'

test('acceptance 9: a sibling SRT is offered for an MKV, and its lines show at the right times', async () => {
  const { page } = await openApp()
  const content = createSrt([[20_000, 24_000, 'The first line'], [28_000, 32_000, 'The second line']])
  await seedFiles(page, [{ path: `${FILMS_DIRECTORY}/${EPISODE_1}`, name: 'Harbour.mkv' }, { name: 'Harbour.srt', content }])

  await getRow(page, 'Harbour.mkv').tap()
  await pauseAt(page, 21_000)
  await tapButton(page, /^Subtitles:/)
  expect(await getRow(page, 'Harbour, SRT file').getAttribute('aria-selected')).toBe('true')
  await closeTrackSheet(page)

  await waitForCue(page, 'The first line')
  await seekTo(page, 26_000)
  await waitForNoCue(page)
  await tapButton(page, 'Play')
  const cueStartMs = await getCueStartMs(page, 'The second line')
  expect(cueStartMs).toBeGreaterThan(27_500)
  expect(cueStartMs).toBeLessThan(32_000)
})
