import { pickFiles } from '#dev/automation/files.js'
import { browseTo, chooseAddOption, chooseItemAction, getButton, getRow, openTab } from '#dev/automation/organize.js'
import { openVault, setUnlockResult } from '#dev/automation/vault.js'
import { buildZip } from '#test/support/build-zip.js'
import { expectRowNames, queryDatabase } from '#test/support/chromium/listing.js'
import { openApp } from '#test/support/chromium/open-app.js'

let page
beforeEach(async () => { ({ page } = await openApp()) })

const listNonVaultFiles = () => queryDatabase(page, 'SELECT name FROM non_vault_files')
const getToggle = options => page.getByRole('switch', { name: 'Use vault', ...options })

async function turnVaultOff () {
  await openTab(page, 'Settings')
  await getToggle().tap()
  await getToggle({ checked: false }).waitFor()
}

test('a file imported in the vault stays in it', async () => {
  await openVault(page)
  await pickFiles(page, [{ name: 'will.txt' }], () => chooseAddOption(page, 'Import from Files'))
  await expectRowNames(page, ['will.txt'])
  expect(await listNonVaultFiles()).toEqual([])
})

test('an archive created in the vault stays in it', async () => {
  await openVault(page, [{ name: 'will.txt' }])
  await chooseItemAction(page, 'will.txt', 'Compress')
  await expectRowNames(page, ['will.txt', 'will.txt.zip'])
  expect(await listNonVaultFiles()).toEqual([])
})

test('files extracted in the vault stay in it', async () => {
  await openVault(page, [{ name: 'Papers.zip', content: buildZip([{ name: 'will.txt' }]) }])
  await getRow(page, 'Papers.zip').tap()
  await getButton(page, 'Extract here').tap()
  await getRow(page, 'Papers').tap()
  await expectRowNames(page, ['will.txt'])
  expect(await listNonVaultFiles()).toEqual([])
})

test('turning the vault off and on again keeps its files', async () => {
  await openVault(page, [{ name: 'will.txt' }])
  await getRow(page, 'will.txt').waitFor()
  await turnVaultOff()
  await getToggle().tap()
  await setUnlockResult(page, 'cancelled')
  await getRow(page, 'Open vault').tap()
  await getButton(page, 'Unlock').tap({ trial: true })
  await setUnlockResult(page, 'success')
  await getButton(page, 'Unlock').tap()
  await expectRowNames(page, ['will.txt'])
})

test('a vault page left open in Browse does not unlock a vault that is off', async () => {
  await openVault(page, [{ name: 'will.txt' }])
  await getRow(page, 'will.txt').waitFor()
  await turnVaultOff()
  await openTab(page, 'Browse')
  await page.getByRole('heading', { name: 'Vault is off' }).waitFor()
  expect(await getButton(page, 'Unlock').count()).toBe(0)
})

test('the vault stays on when the unlock for turning it off fails', async () => {
  await setUnlockResult(page, 'failed')
  await openVault(page)
  await browseTo(page)
  await openTab(page, 'Settings')
  await getToggle().tap()
  await page.getByText('couldn’t confirm that it’s you').waitFor()
  expect(await getToggle().isChecked()).toBe(true)
})
