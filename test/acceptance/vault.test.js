import { seedFiles } from '#dev/automation/files.js'
import { browseTo, chooseItemAction, getRow, getRowNames, openTab } from '#dev/automation/organize.js'
import { openVault, setAppState, setUnlockResult } from '#dev/automation/vault.js'
import { openApp } from '#test/support/chromium/open-app.js'

const PHOTO_PATH = 'dev/sample-library/files/Clients/Fjord shoot/DSC_2.jpg'
const getPromptCount = page => page.evaluate(() => window.sheaf.platform.authenticator.promptCount)

test('acceptance 7: a photo moved to the vault leaves Browse, Search and Images, and shows after an unlock', async () => {
  const { page } = await openApp()
  await seedFiles(page, [{ path: PHOTO_PATH, name: 'photo private.jpg' }, { path: PHOTO_PATH, name: 'photo public.jpg' }])
  await openTab(page, 'Settings')
  await page.getByRole('switch', { name: 'Use vault' }).tap()
  await openTab(page, 'Inbox')
  await chooseItemAction(page, 'photo private.jpg', 'Move to vault')
  await page.getByText('1 item moved to the vault').waitFor()

  for (const rowName of ['Inbox', 'Images']) {
    await browseTo(page, rowName)
    await getRow(page, 'photo public.jpg').waitFor()
    expect(await getRowNames(page)).toEqual(['photo public.jpg'])
  }
  await openTab(page, 'Search')
  await page.getByRole('textbox').fill('photo')
  await page.getByText('Name matches').waitFor()
  expect(await page.getByRole('button', { name: /private/ }).count()).toBe(0)

  await browseTo(page, 'Vault')
  await getRow(page, 'photo private.jpg').waitFor()
  expect(await getPromptCount(page)).toBe(1)
})

test('acceptance 8: with auto-lock set to immediate, returning from the background shows the unlock prompt', async () => {
  const { page } = await openApp()
  await page.evaluate(() => window.sheaf.updateSettings({ autoLockSeconds: 0 }))
  await openVault(page, [{ name: 'secret.txt' }])
  await getRow(page, 'secret.txt').waitFor()

  await setUnlockResult(page, 'cancelled')
  await setAppState(page, 'background')
  await page.getByText('Vault is locked').waitFor()
  await setAppState(page, 'active')

  await page.getByText('Unlock was cancelled.').waitFor()
  expect(await getPromptCount(page)).toBe(2)
  expect(await page.content()).not.toContain('secret')
})
