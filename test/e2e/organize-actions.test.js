import { pickFiles, seedDirectory } from '#dev/automation/files.js'
import {
  browseTo, chooseAddOption, chooseItemAction, chooseOption, getButton, getDialog, getRow, getRowNames, selectItems, submitName
} from '#dev/automation/organize.js'
import { enableVault } from '#dev/automation/vault.js'
import { ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import {
  executeStatements, expectRowNames, queryDatabase, seedCollection, seedFileRows, seedNamedFiles, selectNumbers
} from '#test/support/chromium/listing.js'
import { openApp } from '#test/support/chromium/open-app.js'

async function openWithFiles (names) {
  const { page } = await openApp()
  await seedNamedFiles(page, names)
  return page
}

test('Select all moves 10,000 files with a bounded number of mounted rows', async () => {
  const { page } = await openApp()
  const target = await seedDirectory(page, 'Target')
  await seedFileRows(page, { fileCount: 10_000, directoryId: (await seedDirectory(page, 'Source')).id })
  await browseTo(page, 'Source')
  await chooseItemAction(page, '00001.bin', 'Select')
  await getButton(page, 'Select all').tap()
  await page.getByRole('heading', { name: '10,000 selected · 10 MB' }).waitFor()
  expect((await getRowNames(page)).length).toBeLessThan(40)

  await getButton(page, 'Move').tap()
  await chooseOption(page, 'Target')
  await getButton(page, 'Move here').tap()
  await page.getByRole('heading', { name: 'Empty folder' }).waitFor()
  expect(await queryDatabase(page, 'SELECT file_count FROM directories WHERE id = ?', [target.id])).toEqual([{ file_count: 10_000 }])
})

test('the Browse root keeps its other sections in reach with 3,000 directories', async () => {
  const { page } = await openApp()
  await executeStatements(page, [{
    sql: `${selectNumbers(3000)} INSERT INTO directories (id, parent_id, name, name_key, sort_key, is_vault, created_at)
          SELECT label, ?, label, label, label, 0, number FROM numbers`,
    params: [ROOT_DIRECTORY_ID]
  }])
  await browseTo(page)
  await getRow(page, 'All folders').waitFor()
  expect(await page.getByRole('button').count()).toBeLessThan(40)

  await getRow(page, 'All folders').tap()
  await getButton(page, 'Actions for 00001').waitFor()
})

test('deleting a directory asks with its recursive item count and total size', async () => {
  const { page } = await openApp()
  const directory = await seedDirectory(page, 'Work')
  await seedFileRows(page, { fileCount: 12, directoryId: (await seedDirectory(page, 'Notes', { parentId: directory.id })).id })
  await browseTo(page, 'Work')
  await getButton(page, 'Folder actions').tap()
  await chooseOption(page, 'Delete')

  await page.getByText('14 items (12 files, 2 folders), 12 KB in total').waitFor()
  await getButton(getDialog(page), 'Delete').tap()
  await page.getByText('0 files', { exact: true }).waitFor()
  expect(await getRow(page, 'Work').count()).toBe(0)
})

test('Inbox has no folder actions', async () => {
  const page = await openWithFiles(['a.bin'])
  await browseTo(page, 'Inbox')
  await expectRowNames(page, ['a.bin'])
  expect(await getButton(page, 'Folder actions').count()).toBe(0)
})

test('an invalid name keeps the rename dialog open until it is corrected', async () => {
  const page = await openWithFiles(['a.bin'])
  await chooseItemAction(page, 'a.bin', 'Rename')
  await submitName(page, 'a/b.bin')
  await page.getByText('A name can\'t contain "/" or ":".').waitFor()
  await submitName(page, 'b.bin')
  await expectRowNames(page, ['b.bin'])
})

test('typing in the rename dialog replaces the stem and keeps the extension', async () => {
  const page = await openWithFiles(['draft.bin'])
  await chooseItemAction(page, 'draft.bin', 'Rename')
  await getButton(page, 'Cancel').tap({ trial: true })
  await page.keyboard.type('final\n')
  await expectRowNames(page, ['final.bin'])
})

test('the picker copies into a directory that it has just created', async () => {
  const page = await openWithFiles(['a.bin'])
  await chooseItemAction(page, 'a.bin', 'Copy')
  await getButton(page, 'New folder').tap()
  await submitName(page, 'Backup')
  await getButton(page, 'Copy here').tap()
  await page.getByText('1 item copied to Backup').waitFor()

  await browseTo(page, 'Backup')
  await expectRowNames(page, ['a.bin'])
})

test('the picker offers neither the vault nor the directory being moved', async () => {
  const { page } = await openApp()
  await enableVault(page)
  await seedDirectory(page, 'Work')
  await browseTo(page)
  await selectItems(page, ['Work'])
  await getButton(page, 'Move').tap()

  expect(await getRow(getDialog(page), 'Work').isDisabled()).toBe(true)
  expect(await getRow(getDialog(page), 'Vault').count()).toBe(0)
})

test('the picker does not move a file to the directory that it is in', async () => {
  const page = await openWithFiles(['a.bin'])
  await chooseItemAction(page, 'a.bin', 'Move')
  await chooseOption(page, 'Inbox')
  expect(await getButton(page, 'Already here').isDisabled()).toBe(true)
})

test('"Move out of vault" returns a file to Browse', async () => {
  const { page } = await openApp()
  await enableVault(page)
  await seedNamedFiles(page, ['a.bin'], { directoryId: VAULT_DIRECTORY_ID })
  await browseTo(page, 'Vault')
  await chooseItemAction(page, 'a.bin', 'Move out of vault')
  await chooseOption(page, 'Inbox')
  await getButton(page, 'Move here').tap()
  await page.getByRole('heading', { name: 'The vault is empty' }).waitFor()

  await browseTo(page, 'Inbox')
  await expectRowNames(page, ['a.bin'])
})

test('locking the vault ends multi-select and closes its menu', async () => {
  const { page } = await openApp()
  await enableVault(page)
  await seedNamedFiles(page, ['secret.bin'], { directoryId: VAULT_DIRECTORY_ID })
  await browseTo(page, 'Vault')
  await chooseItemAction(page, 'secret.bin', 'Select')
  await getButton(page, 'More').tap()
  await page.evaluate(() => window.sheaf.controls.setAppState('background'))

  await page.getByRole('tab', { name: 'Browse' }).waitFor()
  expect(await page.getByText(/secret|1 selected|1 item/).count()).toBe(0)
})

test('a failed import names its files and the reason', async () => {
  const { page } = await openApp()
  await page.evaluate(() => window.sheaf.controls.setDiskFull(true))
  await pickFiles(page, [{ name: 'a.bin' }, { name: 'b.bin' }], () => getButton(page, 'Import from Files').tap())

  expect(await getDialog(page).textContent()).toBe('2 items couldn’t be importedNot enough storage to import.a.binb.binOK')
})

test('denied photo access is explained, with a button that opens the system settings', async () => {
  const { page } = await openApp()
  await page.evaluate(() => {
    window.sheaf.controls.setHasPhotoPermission(false)
    window.settingsOpened = new Promise(resolve => { window.sheaf.platform.deviceInfo.openSettings = () => Promise.resolve(resolve(true)) })
  })
  await chooseAddOption(page, 'Import photos')
  await getButton(page, 'Open Settings').tap()

  expect(await page.evaluate(() => window.settingsOpened)).toBe(true)
})

test('Share delivers the file under its display name', async () => {
  const page = await openWithFiles(['Q3 report.bin'])
  const [download] = await Promise.all([page.waitForEvent('download'), chooseItemAction(page, 'Q3 report.bin', 'Share')])
  expect(download.suggestedFilename()).toBe('Q3 report.bin')
})

test('the position menu reorders a collection without dragging', async () => {
  const page = await openWithFiles(['a.bin', 'b.bin', 'c.bin'])
  await seedCollection(page, 'Picks')
  await browseTo(page, 'Picks')
  await chooseItemAction(page, 'c.bin', 'Change position')
  await chooseOption(page, 'Move to top')
  await expectRowNames(page, ['c.bin', 'a.bin', 'b.bin'])
})
