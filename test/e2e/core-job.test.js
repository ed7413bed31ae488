import { pickFiles } from '#dev/automation/files.js'
import {
  browseTo, chooseAddOption, getButton, getDialog, getRow, getRowNames, openTab, selectItems, submitName
} from '#dev/automation/organize.js'
import { getResultRows, searchFor } from '#dev/automation/search.js'
import { pauseAt, tapButton } from '#dev/automation/video.js'
import { openApp } from '#test/support/chromium/open-app.js'
import { EPISODE_2, FILMS_DIRECTORY, getCueStartMs, waitForCue } from '#test/support/chromium/video.js'

const SUBTITLE_NAME = 'Northern Light S01E02.en.srt'

test('a video and its subtitles are imported, organized, found and played', async () => {
  const { page } = await openApp()
  const files = [EPISODE_2, SUBTITLE_NAME].map(name => ({ path: `${FILMS_DIRECTORY}/${name}` }))
  await pickFiles(page, files, () => tapButton(page, 'Import from Files'))
  await getRow(page, SUBTITLE_NAME).waitFor()

  await browseTo(page)
  await chooseAddOption(page, 'New folder')
  await submitName(page, 'Work')
  await getRow(page, 'Work').waitFor()

  await openTab(page, 'Inbox')
  await selectItems(page, [EPISODE_2, SUBTITLE_NAME])
  await tapButton(page, 'Move')
  await getRow(getDialog(page), 'Work').tap()
  await getButton(getDialog(page), 'Move here').tap()
  await page.getByText('Share files from any app to see them here').waitFor()
  await browseTo(page, 'Work')
  await getRow(page, EPISODE_2).waitFor()
  expect(await getRowNames(page)).toEqual([EPISODE_2, SUBTITLE_NAME])

  await searchFor(page, 'northern')
  await getResultRows(page, 'name').filter({ hasText: '.mkv' }).tap()

  await pauseAt(page, 9000)
  await waitForCue(page, 'Only past the second light. The channel is clear.')
  await tapButton(page, 'Play')
  const cueStartMs = await getCueStartMs(page, 'We sail at a quarter past five.')
  expect(cueStartMs).toBeGreaterThan(10_500)
  expect(cueStartMs).toBeLessThan(15_000)
})
