import { browseTo, chooseOption, getButton, getDialog, getRow, submitName } from '#dev/automation/organize.js'
import { expectRowNames, seedCollection, seedNamedFiles } from '#test/support/chromium/listing.js'
import { openApp } from '#test/support/chromium/open-app.js'

let page
beforeEach(async () => {
  ({ page } = await openApp())
  await seedNamedFiles(page, ['a.txt', 'b.txt'])
  await seedCollection(page, 'Drafts')
  await browseTo(page, 'Drafts')
  await getButton(page, 'Collection actions').tap()
})

test('a renamed collection shows its new name on its page and in Browse', async () => {
  await chooseOption(page, 'Rename')
  await submitName(page, 'Finals')
  await page.getByRole('heading', { name: 'Finals' }).waitFor()
  await getButton(page, 'Back').tap()
  await getRow(page, 'Finals').waitFor()
  expect(await getRow(page, 'Drafts').count()).toBe(0)
})

test('deleting the open collection returns to Browse and keeps its files', async () => {
  await chooseOption(page, 'Delete collection')
  await getButton(getDialog(page), 'Delete').tap()
  await page.getByRole('heading', { name: 'Browse', exact: true }).waitFor()
  await getRow(page, 'Drafts').waitFor({ state: 'detached' })
  await getRow(page, 'Inbox').tap()
  await expectRowNames(page, ['a.txt', 'b.txt'])
})
