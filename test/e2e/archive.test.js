import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js'

import { seedDirectory, seedFiles } from '#dev/automation/files.js'
import { browseTo, getButton, getDialog, getRow, getRowNames } from '#dev/automation/organize.js'
import { buildZip } from '#test/support/build-zip.js'
import { openApp } from '#test/support/chromium/open-app.js'

// Longer than the delay after which the shell shows a job.
const SHELL_JOB_WAIT_MS = 600

async function openArchive (content) {
  const { page } = await openApp()
  await seedDirectory(page, 'Work')
  await seedFiles(page, [{ name: 'Download.zip', content }])
  await getRow(page, 'Download.zip').tap()
  return page
}

async function submitPassword (page, password) {
  const field = page.getByRole('textbox', { name: 'Password' }).last()
  await field.fill(password)
  await field.press('Enter')
}

test('Extract to… creates the directory in the chosen one', async () => {
  const page = await openArchive(buildZip([{ name: 'a.txt' }]))
  await getButton(page, 'Extract to…').tap()
  await getRow(getDialog(page), 'Work').tap()
  await getButton(page, 'Extract').tap()
  await page.getByText('Extracted to Download').waitFor()

  await browseTo(page, 'Work', 'Download')
  await getRow(page, 'a.txt').waitFor()
  expect(await getRowNames(page)).toEqual(['a.txt'])
})

test('a wrong password is reported and can be corrected', async () => {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { password: 'open sesame', useWebWorkers: false })
  await writer.add('a.txt', new TextReader('secret'))
  const page = await openArchive(await writer.close())
  await getButton(page, 'Extract here').tap()
  await submitPassword(page, 'wrong')
  await page.getByText('Incorrect password.').waitFor()
  await submitPassword(page, 'open sesame')

  await page.getByText('Extracted to Download').waitFor()
  expect(await page.evaluate(() => window.sheaf.findFiles('a.txt'))).toMatchObject([{ sizeBytes: 6 }])
})

test('Cancel stops an extraction and leaves nothing', async () => {
  const page = await openArchive(buildZip(Array.from({ length: 3000 }, (_, index) => ({ name: `${index}.txt`, content: 'text' }))))
  await getButton(page, 'Extract here').tap()
  await getButton(getDialog(page), 'Cancel').tap()
  await getButton(page, 'Extract here').waitFor()
  expect(await page.evaluate(() => window.sheaf.library.database.query('SELECT name FROM files'))).toEqual([{ name: 'Download.zip' }])
})

test('the progress shows in the sheet, and in the shell only once the sheet is closed', async () => {
  const page = await openArchive(buildZip([{ name: 'a.txt' }]))
  await page.evaluate(() => { window.sheaf.platform.archiver.extract = () => new Promise(() => {}) })
  await getButton(page, 'Extract here').tap()
  const progressBars = page.getByRole('progressbar', { name: 'Extracting', includeHidden: true })
  await progressBars.waitFor()
  await page.waitForTimeout(SHELL_JOB_WAIT_MS)
  expect(await progressBars.count()).toBe(1)

  await getButton(getDialog(page), 'Close').tap()
  await getDialog(page).waitFor({ state: 'detached' })
  await progressBars.waitFor()
})

test('the list reaches the last entry of an archive that spans several pages', async () => {
  const page = await openArchive(buildZip(Array.from({ length: 2001 }, (_, index) => ({ name: `${index}.txt`, method: 0 }))))
  await getDialog(page).getByText('1.txt', { exact: true }).hover()
  const lastEntry = page.getByText('2000.txt')
  while (await lastEntry.count() === 0) await page.mouse.wheel(0, 20_000)
  expect(await lastEntry.count()).toBe(1)
})

test('a truncated archive says that it is damaged', async () => {
  const page = await openArchive(buildZip([{ name: 'a.txt', content: 'text' }]).subarray(0, 40))
  await page.getByText('This archive is damaged or is not a zip file.').waitFor()
  expect(await getButton(page, 'Extract here').count()).toBe(0)
})
