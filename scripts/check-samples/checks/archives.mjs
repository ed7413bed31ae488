// Opens each archive in the archive sheet and extracts it.

import assert from 'node:assert/strict'

import { seedFiles } from '#dev/automation/files.js'

// Runs in the page. Returns the extracted files, and the paths of all extracted items.
async function readExtractedItems () {
  const { database, fileSystem, paths } = window.sheaf.library
  const directories = await database.query(`
    WITH RECURSIVE tree (id, path) AS (
      SELECT id, '' FROM directories WHERE parent_id = (SELECT id FROM directories WHERE name = 'Inbox')
      UNION ALL SELECT directories.id, path || name || '/' FROM tree JOIN directories ON parent_id = tree.id
    ) SELECT * FROM tree`)
  const rows = await database.query('SELECT * FROM files WHERE imported_from = \'extract\' ORDER BY size_bytes DESC')
  return {
    itemPaths: [...directories.map(({ path }) => path), ...rows.map(row => directories.find(({ id }) => id === row.directory_id).path + row.name)],
    hashes: await Promise.all(rows.filter(row => row.size_bytes === rows[0].size_bytes).map(row => fileSystem.hashFile(paths.resolvePath(row.relative_path))))
  }
}

async function checkArchive ({ name, path, expected }, { openApp }) {
  const { page } = await openApp()
  await seedFiles(page, [{ path }])
  await page.getByRole('button', { name }).first().tap()
  if (expected.entry_count === 0) return page.getByText('Empty archive').waitFor()
  if (expected.methods.includes('Deflate64')) return page.getByText('unsupported compression (Deflate64)').waitFor()

  await page.getByRole('button', { name: 'Extract here' }).tap()
  if (expected.password) {
    await page.getByRole('textbox', { name: 'Password' }).fill(expected.password)
    await page.getByRole('button', { name: 'Extract', exact: true }).tap()
  }
  await page.getByText(/^Extracted to/).waitFor()

  const { itemPaths, hashes } = await page.evaluate(readExtractedItems)
  const expectedPaths = expected.names.filter(entryName => !entryName.startsWith('__MACOSX/'))
  assert.deepEqual(itemPaths.filter(itemPath => expectedPaths.includes(itemPath) || /[^/]$/.test(itemPath)).sort(), expectedPaths.sort())
  assert.ok(hashes.includes(expected.largest_entry_sha256), 'no largest file has largest_entry_sha256')
}

export function listCases ({ readSamples }) {
  return readSamples('archives').map(sample => ({ name: sample.name, run: context => checkArchive(sample, context) }))
}
