// A library that the first release stored must open whole in every later one.

import { listCollections } from '#src/core/collections/get-collections.js'
import { deleteItems } from '#src/core/library/delete-items.js'
import { listItems } from '#src/core/library/list-items.js'
import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getTypeTotals, sumTotals } from '#src/core/library/totals.js'
import { listSubtitles } from '#src/core/subtitles/list-subtitles.js'
import { importTestFile, launchLibrary, listDirectoryItems, readTree } from '#test/support/create-test-library.js'
import { createTestPlatform } from '#test/support/create-test-platform.js'
import { listContentMatches, listNameMatches } from '#test/support/search-helpers.js'

import databaseDump from './version-1-library.sql'

// The content of each stored file is its name.
async function restoreStore ({ database, fileSystem }) {
  await database.executeBatch(databaseDump.split(';\n').filter(Boolean).map(sql => ({ sql })))
  const { storeDirectory } = await fileSystem.getBaseDirectories()
  for (const name of ['files', 'vault', 'pending-imports']) await fileSystem.makeDirectory(`${storeDirectory}/${name}`)
  const rows = await database.query('SELECT relative_path, name FROM files UNION SELECT relative_path, display_name FROM pending_imports')
  for (const row of rows) await fileSystem.writeBytes(`${storeDirectory}/${row.relative_path}`, new TextEncoder().encode(row.name))
}

let library, videoFile
beforeEach(async () => {
  const platform = await createTestPlatform()
  await restoreStore(platform)
  library = await launchLibrary(platform)
  videoFile = (await listDirectoryItems(library, INBOX_DIRECTORY_ID)).find(file => file.name === 'film.mkv')
})

test('keeps the tree and the bytes, and completes the pending import', async () => {
  expect(await readTree(library, ROOT_DIRECTORY_ID)).toEqual({
    Inbox: { 'film.mkv': 'film.mkv', 'shared.txt': 'shared.txt' },
    Work: { 'dialogue.srt': 'dialogue.srt', 'Résumé.md': 'Résumé.md' }
  })
})

test('keeps the vault file', async () => {
  expect(await readTree({ ...library, isVaultUnlocked: true }, VAULT_DIRECTORY_ID)).toEqual({ 'passport.jpg': 'passport.jpg' })
})

test('keeps the totals', async () => {
  expect(sumTotals(await getTypeTotals(library))).toEqual({ fileCount: 4, sizeBytes: 41 })
})

test('keeps the collection and its order', async () => {
  const [{ id: collectionId, name }] = await listCollections(library)
  const { items } = await listItems(library, { listing: { source: { type: 'collection', collectionId } } })
  expect([name, ...items.map(file => file.name)]).toEqual(['Favourites', 'Résumé.md', 'film.mkv'])
})

test('keeps the subtitle link and its delay', async () => {
  expect(await listSubtitles(library, { videoFile })).toMatchObject([{ file: { name: 'dialogue.srt' }, delayMs: 300 }])
})

test('keeps the playback position', () => {
  expect(videoFile).toMatchObject({ positionMs: 90_000, durationMs: 600_000 })
})

test('finds a file by name', async () => {
  expect(await listNameMatches(library, 'resume')).toEqual(['Résumé.md'])
})

test('finds a file by content without indexing it again', async () => {
  expect(await listContentMatches(library, 'quarter')).toEqual(['Résumé.md'])
})

test('detects a conflict with a stored name', async () => {
  expect((await importTestFile(library, { name: 'FILM.mkv' })).name).toBe('FILM (2).mkv')
})

test('passes the integrity check after indexed files are deleted', async () => {
  const [, work] = await listDirectoryItems(library, ROOT_DIRECTORY_ID)
  await deleteItems(library, { selection: { directoryIds: [work.id] } })
  expect(await library.database.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }])
})

test('has the same schema as a new library', async () => {
  const readSchema = async ({ database }) => (await database.query('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name'))
    .map(({ sql }) => sql.replace(/\s/g, ''))
  expect(await readSchema(library)).toEqual(await readSchema(await launchLibrary(await createTestPlatform())))
})
