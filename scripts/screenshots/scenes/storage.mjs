// The Storage tab, its lists and the duplicates.

import { seedFiles } from '#dev/automation/files.js'
import { openTab } from '#dev/automation/organize.js'
import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'

const openStorage = page => openTab(page, 'Storage')

async function seedDuplicates (page) {
  const archive = Buffer.alloc(1_400_000, 1)
  const contract = Buffer.alloc(212_000, 2)
  await seedFiles(page, [
    { name: 'site-backup.tar', content: archive },
    { name: 'site-backup before the migration to the new host.tar', content: archive },
    ...['Договор аренды.pages', '賃貸契約書.pages', 'Lease.pages'].map(name => ({ name, content: contract }))
  ])
}

async function tapButtons (page, ...names) {
  await seedDuplicates(page)
  await openStorage(page)
  for (const name of names) await page.getByRole('button', { name }).first().tap()
}

export const scenes = [
  { name: 'overview', arrange: tapButtons },
  {
    name: 'totals',
    async arrange (page) {
      await openStorage(page)
      await page.getByText('Total', { exact: true }).scrollIntoViewIfNeeded()
    }
  },
  { name: 'empty', options: { library: 'empty' }, arrange: openStorage },
  {
    name: 'vault-only',
    options: { library: 'empty' },
    async arrange (page) {
      await seedFiles(page, [{ name: 'Recovery codes.txt' }], { directoryId: VAULT_DIRECTORY_ID })
      await openStorage(page)
    }
  },
  {
    name: 'scanning',
    async arrange (page) {
      await page.evaluate(() => { window.sheaf.library.fileSystem.hashFile = () => new Promise(() => {}) })
      await tapButtons(page)
    }
  },
  {
    name: 'unreadable',
    async arrange (page) {
      await page.evaluate(() => { window.sheaf.library.fileSystem.hashFile = () => Promise.reject(new Error('hashFile failed')) })
      await tapButtons(page)
    }
  },
  {
    name: 'loading',
    async arrange (page) {
      await page.evaluate(() => { window.sheaf.platform.deviceInfo.getFreeBytes = () => new Promise(() => {}) })
      await openStorage(page)
    }
  },
  {
    name: 'error',
    async arrange (page) {
      await page.evaluate(() => { window.sheaf.platform.deviceInfo.getFreeBytes = () => Promise.reject(new Error('getFreeBytes failed')) })
      await openStorage(page)
    }
  },
  { name: 'list', arrange: page => tapButtons(page, 'largest files') },
  { name: 'duplicates', arrange: page => tapButtons(page, 'Review', 'Keep one') },
  { name: 'duplicates-confirm', arrange: page => tapButtons(page, 'Review', 'Keep one', 'Delete') },
  {
    name: 'duplicates-cleared',
    async arrange (page) {
      await tapButtons(page, 'Review', 'Select all extra copies', 'Delete')
      await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap()
      await page.getByRole('heading', { name: 'No duplicates' }).waitFor()
    }
  }
]
