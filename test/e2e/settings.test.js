import { seedFiles } from '#dev/automation/files.js'
import { getRow, openTab } from '#dev/automation/organize.js'
import { waitUntilIndexed } from '#dev/automation/search.js'
import { openApp } from '#test/support/chromium/open-app.js'

const readStoredSetting = (page, key) => page.evaluate(name => JSON.parse(window.sheaf.platform.settingsStorage.getString(name)), key)

async function openSettings (options) {
  const { page } = await openApp(options)
  await openTab(page, 'Settings')
  return page
}

test('the Theme setting overrides the system colour scheme', async () => {
  const page = await openSettings({ colorScheme: 'light' })
  await page.getByRole('radio', { name: 'Dark' }).tap()
  await page.getByRole('radio', { name: 'Dark', checked: true }).waitFor()
  expect(await page.getByRole('heading', { name: 'Settings' }).evaluate(title => getComputedStyle(title).color)).toBe('rgb(242, 236, 227)')
})

test('the view mode is stored', async () => {
  const page = await openSettings()
  await page.getByRole('radio', { name: 'Grid' }).tap()
  await page.getByRole('radio', { name: 'Grid', checked: true }).waitFor()
  expect(await readStoredSetting(page, 'viewMode')).toBe('grid')
})

test('the default sort is stored', async () => {
  const page = await openSettings()
  await page.getByRole('button', { name: 'Default sort' }).tap()
  await page.getByRole('dialog').getByText('Size').tap()
  await page.getByLabel(/^Default sort, Size/).waitFor()
  expect(await readStoredSetting(page, 'sortKey')).toBe('size')
})

test('rebuilding the search index shows the files that are left', async () => {
  const page = await openSettings()
  await seedFiles(page, [{ name: 'a.txt' }, { name: 'b.txt' }])
  await waitUntilIndexed(page)
  // The indexer pauses in the background, which holds the count.
  await page.evaluate(() => window.sheaf.controls.setAppState('background'))
  await getRow(page, 'Rebuild search index').tap()
  await page.getByText('Rebuilding the search index.').waitFor()
  expect(await page.getByText(/^2 left$/).textContent()).toBe('2 left')
})

test('clearing the thumbnail cache removes its files', async () => {
  const { page } = await openApp()
  const thumbnailPath = await page.evaluate(() => {
    const { fileSystem, paths } = window.sheaf.library
    const path = paths.getThumbnailPath({ id: 'cached', isVault: false })
    fileSystem.makeDirectory(paths.getThumbnailDirectory({ isVault: false }))
    fileSystem.setBytes(path, new Uint8Array(5000))
    return path
  })
  await openTab(page, 'Settings')
  await page.getByRole('button', { name: 'Clear thumbnail cache, 5 KB' }).tap()
  await page.getByRole('button', { name: 'Clear thumbnail cache, 0 B' }).waitFor()
  expect(await page.evaluate(path => window.sheaf.library.fileSystem.exists(path), thumbnailPath)).toBe(false)
})

test.each([['ios', 'complete file protection'], ['android', 'private storage']])('the privacy note on %s names %s', async (os, protection) => {
  const page = await openSettings({ os })
  await page.getByRole('button', { name: 'About privacy' }).tap()
  expect(await page.getByText(/^(Each vault file|Vault files are)/).textContent()).toContain(protection)
})
