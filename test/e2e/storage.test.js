import { seedDirectory, seedFiles } from '#dev/automation/files.js'
import { openTab } from '#dev/automation/organize.js'
import { longPress } from '#dev/automation/touch.js'
import { openApp } from '#test/support/chromium/open-app.js'

const COPIES = ['first.bin', 'second.bin', 'third.bin'].map(name => ({ name, content: 'same' }))
const MIXED_FILES = [{ name: 'large.txt', content: 'a'.repeat(3000) }, { name: 'small.js', content: 'b'.repeat(1000) }]

const tapButton = (scope, name) => scope.getByRole('button', { name }).tap()
const countFiles = page => page.evaluate(() => window.sheaf.library.database.query('SELECT id FROM files').then(rows => rows.length))

async function openStorage (files) {
  const { page } = await openApp()
  await seedFiles(page, files)
  await openTab(page, 'Storage')
  return page
}

test('a ring slice opens the files of its type group', async () => {
  const page = await openStorage(MIXED_FILES)
  // The second slice is the top-left quarter.
  await page.getByRole('img', { name: '4 KB used' }).tap({ position: { x: 30, y: 30 } })
  expect(await page.getByRole('heading', { name: /^Code/ }).textContent()).toBe('Code1 file · 1 KB')
})

test('a directory row lists the files of its descendants', async () => {
  const { page } = await openApp()
  const parent = await seedDirectory(page, 'Work')
  const child = await seedDirectory(page, 'Drafts', { parentId: parent.id })
  await seedFiles(page, MIXED_FILES, { directoryId: child.id })
  await openTab(page, 'Storage')
  await tapButton(page, /^Work, /)
  expect(await page.getByRole('heading', { name: /^Work.*files/ }).textContent()).toBe('Work2 files · 4 KB')
})

test('the list of largest files deletes a selection', async () => {
  const page = await openStorage(MIXED_FILES)
  await tapButton(page, 'All 2 largest files')
  await page.getByText('2 files · 4 KB').waitFor()
  await page.getByText('Used by Sheaf').waitFor({ state: 'detached' })
  await longPress(page.getByText('large.txt'))
  await page.getByText('small.js').tap()
  await tapButton(page, 'Delete')
  await tapButton(page.getByRole('dialog'), 'Delete')
  await page.getByRole('heading', { name: 'No files left' }).waitFor()
  expect(await countFiles(page)).toBe(0)
})

test('Keep one selects the extra copies', async () => {
  const page = await openStorage(COPIES)
  await tapButton(page, 'Review')
  await tapButton(page, 'Keep one')
  await page.getByText('2 selected').waitFor()
  expect(await page.getByRole('checkbox', { checked: false }).textContent()).toContain('first.bin')
})

test('deleting every copy needs a second confirmation', async () => {
  const page = await openStorage(COPIES)
  await tapButton(page, 'Review')
  for (const { name } of COPIES) await page.getByRole('checkbox', { name }).tap()
  await tapButton(page, 'Delete')
  await tapButton(page.getByRole('dialog'), 'Delete')
  await page.getByRole('heading', { name: 'Delete every copy?' }).waitFor()
  expect(await countFiles(page)).toBe(3)

  await tapButton(page, 'Delete all')
  await page.getByRole('heading', { name: 'No duplicates' }).waitFor()
  expect(await countFiles(page)).toBe(0)
})

test('hashing stops when the user leaves', async () => {
  const { page } = await openApp()
  await seedFiles(page, COPIES)
  await page.evaluate(() => {
    window.pendingHashes = []
    window.sheaf.library.fileSystem.hashFile = () => new Promise(resolve => window.pendingHashes.push(resolve))
  })
  await openTab(page, 'Storage')
  await page.waitForFunction(() => window.pendingHashes.length === 2)
  await openTab(page, 'Settings')
  await page.getByRole('heading', { name: 'Settings' }).waitFor()

  await page.evaluate(() => window.pendingHashes.forEach(resolve => resolve('0')))
  await page.waitForTimeout(300)
  expect(await page.evaluate(() => window.pendingHashes.length)).toBe(2)
})
