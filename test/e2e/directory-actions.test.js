import { pickFiles, seedDirectory } from '#dev/automation/files.js'
import { browseTo, chooseAddOption, chooseItemAction, chooseOption, getButton, getDialog } from '#dev/automation/organize.js'
import { expectRowNames, queryDatabase, seedNamedFiles } from '#test/support/chromium/listing.js'
import { openApp } from '#test/support/chromium/open-app.js'

const PHOTO_PATH = 'dev/sample-library/files/Clients/Fjord shoot/DSC_2.jpg'

let page
beforeEach(async () => {
  ({ page } = await openApp())
  const parent = await seedDirectory(page, 'Work')
  const child = await seedDirectory(page, 'Drafts', { parentId: parent.id })
  await seedNamedFiles(page, ['a.txt'], { directoryId: child.id })
  await browseTo(page, 'Work', 'Drafts')
})

test('deleting the open directory returns to its parent', async () => {
  await getButton(page, 'Folder actions').tap()
  await chooseOption(page, 'Delete')
  await getButton(getDialog(page), 'Delete').tap()
  await page.getByRole('heading', { name: 'Empty folder' }).waitFor()
  expect(await page.getByRole('heading', { name: 'Work' }).count()).toBe(1)
})

test('a copy into the file\'s own directory gets " (2)"', async () => {
  await chooseItemAction(page, 'a.txt', 'Copy')
  await chooseOption(page, 'Work')
  await chooseOption(page, 'Drafts')
  await getButton(page, 'Copy here').tap()
  await expectRowNames(page, ['a.txt', 'a (2).txt'])
})

test('Import photos puts the picked photo into the open directory', async () => {
  await pickFiles(page, [{ path: PHOTO_PATH }], () => chooseAddOption(page, 'Import photos'))
  await expectRowNames(page, ['a.txt', 'DSC_2.jpg'])
  expect(await queryDatabase(page, "SELECT imported_from FROM files WHERE format = 'jpeg'")).toEqual([{ imported_from: 'photos' }])
})
