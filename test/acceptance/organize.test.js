import { seedDirectory, seedFiles } from '#dev/automation/files.js'
import { browseTo, chooseAddOption, chooseItemAction, chooseOption, getButton, getRow, openTab, submitName } from '#dev/automation/organize.js'
import { expectRowNames, seedNamedFiles } from '#test/support/chromium/listing.js'
import { openApp } from '#test/support/chromium/open-app.js'

test('acceptance 2: a file moved into a new folder is in that folder and no longer in the Inbox', async () => {
  const { page } = await openApp()
  await seedNamedFiles(page, ['Report.txt'])

  await openTab(page, 'Browse')
  await chooseAddOption(page, 'New folder')
  await submitName(page, 'Work')
  await openTab(page, 'Inbox')
  await chooseItemAction(page, 'Report.txt', 'Move')
  await chooseOption(page, 'Work')
  await getButton(page, 'Move here').tap()

  await page.getByText('Share files from any app to see them here').waitFor()
  await browseTo(page, 'Work')
  await expectRowNames(page, ['Report.txt'])
})

test('acceptance 3: sorting by size, descending, gives 5 MB, 300 KB, 1 KB', async () => {
  const { page } = await openApp()
  const directory = await seedDirectory(page, 'Work')
  const sizesByName = { 'a 1 KB.bin': 1000, 'b 5 MB.bin': 5_000_000, 'c 300 KB.bin': 300_000 }
  const files = Object.entries(sizesByName).map(([name, sizeBytes]) => ({ name, content: Buffer.alloc(sizeBytes) }))
  await seedFiles(page, files, { directoryId: directory.id })

  await browseTo(page, 'Work')
  await getButton(page, 'Sort by Name, Ascending').tap()
  await chooseOption(page, 'Size')
  await page.getByRole('radio', { name: 'Descending' }).tap()
  await getButton(page, 'Close').tap()

  await expectRowNames(page, ['b 5 MB.bin', 'c 300 KB.bin', 'a 1 KB.bin'])
})

test('acceptance 11: a file removed from a collection still exists in its folder', async () => {
  const { page } = await openApp()
  await seedNamedFiles(page, ['Receipt.txt'])
  await chooseItemAction(page, 'Receipt.txt', 'Add to collection')
  await chooseOption(page, 'New collection')
  await submitName(page, 'Tax')
  await page.getByText('1 file added to Tax').waitFor()

  await browseTo(page, 'Tax')
  await chooseItemAction(page, 'Receipt.txt', 'Remove from collection')

  await page.getByRole('heading', { name: 'Empty collection' }).waitFor()
  await browseTo(page, 'Inbox')
  await getRow(page, 'Receipt.txt').waitFor()
  await expectRowNames(page, ['Receipt.txt'])
})
