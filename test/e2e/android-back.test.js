import { seedDirectory } from '#dev/automation/files.js'
import { browseTo, chooseItemAction, getButton, getDialog, getRow, openTab, selectItems } from '#dev/automation/organize.js'
import { openVault, setUnlockResult } from '#dev/automation/vault.js'
import { expectRowNames, seedNamedFiles } from '#test/support/chromium/listing.js'
import { openApp } from '#test/support/chromium/open-app.js'

let page
beforeEach(async () => {
  ({ page } = await openApp({ os: 'android' }))
  await seedNamedFiles(page, ['a.txt'], { directoryId: (await seedDirectory(page, 'Work')).id })
  await browseTo(page, 'Work')
})

const pressBack = () => page.evaluate(() => window.sheaf.platform.backButton.press())
const getHeading = name => page.getByRole('heading', { name })

test('back closes the selection menu, ends multi-select, and then leaves the directory', async () => {
  await selectItems(page, ['a.txt'])
  await getButton(page, 'More').tap()
  await getRow(getDialog(page), 'Compress').waitFor()
  await pressBack()
  await getDialog(page).waitFor({ state: 'detached' })
  expect(await getButton(page, 'More').count()).toBe(1)
  await pressBack()
  await getHeading('Work').waitFor()
  await pressBack()
  await getHeading('Browse').waitFor()
})

test('back cancels a delete confirmation', async () => {
  await chooseItemAction(page, 'a.txt', 'Delete')
  await getButton(page, 'Cancel').waitFor()
  await pressBack()
  await getDialog(page).waitFor({ state: 'detached' })
  await expectRowNames(page, ['a.txt'])
})

test('back closes a prompt above the picker and leaves the picker open', async () => {
  await chooseItemAction(page, 'a.txt', 'Move')
  await getButton(page, 'New folder').tap()
  await page.getByRole('textbox', { name: 'Name' }).waitFor()
  await pressBack()
  await page.getByRole('textbox', { name: 'Name' }).waitFor({ state: 'detached' })
  expect(await getHeading('Move to…').count()).toBe(1)
})

test('back leaves the locked vault for Browse', async () => {
  await setUnlockResult(page, 'cancelled')
  await openVault(page)
  await getHeading('Vault is locked').waitFor()
  await pressBack()
  await getHeading('Browse').waitFor()
  expect(await getHeading('Vault is locked').count()).toBe(0)
})

test('back on the root of a tab does not pop the page of another tab', async () => {
  await openTab(page, 'Inbox')
  await getHeading('Inbox').waitFor()
  expect(await pressBack()).toBe(false)
  await openTab(page, 'Browse')
  await expectRowNames(page, ['a.txt'])
})
