// The share targets' protocol against the app's import path.

import { createFakeShareTarget } from '#dev/stand-ins/share-target.js'
import { deleteItems } from '#src/core/library/delete-items.js'
import { processPendingImports } from '#src/core/library/pending-imports.js'
import { INBOX_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { createTestDirectory, launchLibrary, listDirectoryItems, listNames, readText } from '#test/support/create-test-library.js'
import { createTestPlatform } from '#test/support/create-test-platform.js'

let platform

function shareFiles (names, options) {
  const files = names.map(name => ({ name, bytes: new TextEncoder().encode(`content of ${name}`) }))
  return createFakeShareTarget(platform).shareFiles({ files, ...options })
}

beforeEach(async () => {
  platform = await createTestPlatform()
})

test('a share before the first launch arrives in Inbox', async () => {
  await shareFiles(['notes.txt'])

  const library = await launchLibrary(platform)

  const items = await listDirectoryItems(library, INBOX_DIRECTORY_ID)
  expect(items).toMatchObject([{ name: 'notes.txt', importedFrom: 'share' }])
  expect(readText(library, items[0])).toBe('content of notes.txt')
})

test('a share arrives in its target directory exactly once', async () => {
  const library = await launchLibrary(platform)
  const directory = await createTestDirectory(library, 'Work')
  await shareFiles(['a.txt', 'a.txt'], { targetDirectoryId: directory.id })

  await Promise.all([processPendingImports(library), processPendingImports(library)])
  await launchLibrary(platform)

  expect((await listNames(library, directory.id)).sort()).toEqual(['a (2).txt', 'a.txt'])
})

test('a deleted target falls back to Inbox', async () => {
  const library = await launchLibrary(platform)
  const directory = await createTestDirectory(library, 'Work')
  await shareFiles(['a.txt'], { targetDirectoryId: directory.id })
  await deleteItems(library, { selection: { fileIds: [], directoryIds: [directory.id] } })

  await processPendingImports(library)

  expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(['a.txt'])
})

test('a share never enters the vault', async () => {
  await shareFiles(['a.txt'], { targetDirectoryId: VAULT_DIRECTORY_ID })

  expect(await listNames(await launchLibrary(platform), INBOX_DIRECTORY_ID)).toEqual(['a.txt'])
})

test('a missing file drops its row', async () => {
  const library = await launchLibrary(platform)
  await shareFiles(['a.txt'])
  const [row] = await library.database.query('SELECT relative_path FROM pending_imports')
  await library.fileSystem.remove(library.paths.resolvePath(row.relative_path))

  expect(await processPendingImports(library)).toEqual({ openFileId: null })
  expect(await library.database.query('SELECT id FROM pending_imports')).toEqual([])
})

test('"Open in Sheaf" names the file to open', async () => {
  const library = await launchLibrary(platform)
  await shareFiles(['a.txt'], { shouldOpen: true })

  const { openFileId } = await processPendingImports(library)

  expect(await listDirectoryItems(library, INBOX_DIRECTORY_ID)).toMatchObject([{ id: openFileId }])
})

test('a name with path separators stays a name', async () => {
  await shareFiles(['../../vault/a.txt'])

  const [file] = await listDirectoryItems(await launchLibrary(platform), INBOX_DIRECTORY_ID)

  expect(file.name).not.toContain('/')
  expect(file.relativePath).toBe(`files/${file.id}.txt`)
})

test('a disk that fills up during the second file leaves no row and no bytes', async () => {
  const { database, fileSystem, paths } = await launchLibrary(platform)
  platform.fileSystem.setFreeBytes(20)

  await expect(shareFiles(['a.txt', 'b.txt'])).rejects.toMatchObject({ code: 'DISK_FULL' })

  expect(await database.query('SELECT id FROM pending_imports')).toEqual([])
  expect(await fileSystem.listDirectory(paths.getStagingDirectory({ isVault: false }))).toEqual([])
  expect(await fileSystem.listDirectory(paths.getPendingDirectory({ isVault: false }))).toEqual([])
})
