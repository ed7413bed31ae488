import { seedFiles } from '#dev/automation/files.js'
import { chooseOption, getButton, getRow, getRowNames, selectItems, browseTo } from '#dev/automation/organize.js'
import { buildZip } from '#test/support/build-zip.js'
import { openApp } from '#test/support/chromium/open-app.js'

function hashFilesNamed (page, name) {
  return page.evaluate(async name => {
    const { library, findFiles } = window.sheaf
    return Promise.all((await findFiles(name)).map(file => library.fileSystem.hashFile(library.paths.getFilePath(file))))
  }, name)
}

async function openArchive (entries) {
  const { page } = await openApp()
  await seedFiles(page, [{ name: 'Download.zip', content: buildZip(entries) }])
  await getRow(page, 'Download.zip').tap()
  return page
}

test('acceptance 4: two files compress into Archive.zip, which extracts to identical files', async () => {
  const { page } = await openApp()
  await seedFiles(page, [{ name: 'one.txt', content: 'first '.repeat(1000) }, { name: 'two.bin', content: Buffer.from([0, 255, 1, 254]) }])
  await selectItems(page, ['one.txt', 'two.bin'])
  await getButton(page, 'More').tap()
  await chooseOption(page, 'Compress')

  await getRow(page, 'Archive.zip').tap()
  await getButton(page, 'Extract here').tap()
  await getRow(page, 'Archive').tap()
  await page.getByRole('heading', { name: 'Archive' }).waitFor()
  await getRow(page, 'two.bin').waitFor()

  expect(await getRowNames(page)).toEqual(['one.txt', 'two.bin'])
  for (const name of ['one.txt', 'two.bin']) {
    const [originalHash, extractedHash] = await hashFilesNamed(page, name)
    expect(extractedHash).toBe(originalHash)
  }
})

test('acceptance 5: a "../evil.txt" entry is skipped with a warning, and written nowhere', async () => {
  const page = await openArchive([{ name: '../evil.txt', content: 'evil' }, { name: 'good.txt', content: 'good' }])
  await page.getByText('1 unsafe entry will be skipped').waitFor()
  await getButton(page, 'Extract here').tap()
  await page.getByText('Extracted to Download. Skipped 1 unsafe entry.').waitFor()

  await browseTo(page, 'Inbox', 'Download')
  await getRow(page, 'good.txt').waitFor()
  expect(await getRowNames(page)).toEqual(['good.txt'])
  const hasEvilBytes = await page.evaluate(() => {
    const { fileSystem } = window.sheaf.platform
    return fileSystem.listFilePaths().some(path => new TextDecoder().decode(fileSystem.getBytes(path)) === 'evil')
  })
  expect(hasEvilBytes).toBe(false)
})

test('acceptance 12: extraction without enough space shows the message and creates no directory', async () => {
  const page = await openArchive([{ name: 'large.txt', content: 'x'.repeat(5_000_000) }])
  await page.evaluate(() => window.sheaf.platform.fileSystem.setFreeBytes(204_000_000))
  await getButton(page, 'Extract here').tap()

  await page.getByText('Not enough space to extract (needs 205 MB).').waitFor()
  expect(await page.evaluate(() => window.sheaf.library.database.query('SELECT name FROM directories WHERE is_system = 0'))).toEqual([])
})
