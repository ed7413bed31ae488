import { addCollectionFiles } from '#src/core/collections/collection-files.js'
import { createCollection } from '#src/core/collections/edit-collections.js'
import { writeDerivedFile } from '#src/core/library/derived-files.js'
import { getFile } from '#src/core/library/get-items.js'
import { listItems } from '#src/core/library/list-items.js'
import { moveItems } from '#src/core/library/move-items.js'
import { SMART_CATEGORIES } from '#src/core/library/smart-categories.js'
import { ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { listRecentFiles } from '#src/core/search/list-recent-files.js'
import { stageSharedFiles } from '#src/core/sharing/stage-shared-files.js'
import { libraryApi } from '#src/store/library/endpoints.js'
import { lockVault, unlockVault } from '#src/store/vault/thunks.js'
import { createTestDirectory, importTestFile } from '#test/support/create-test-library.js'
import { createTestStore } from '#test/support/create-test-store.js'
import { indexAllFiles, isInDatabaseBytes, listContentMatches, listNameMatches } from '#test/support/search-helpers.js'

const SECRET_NAME = 'zanzibar.md'
const SECRET_TEXT = 'quokkaledger'

let store, library, directory, file, collection

const writeThumbnail = write => writeDerivedFile(library, { file, outputPath: library.paths.getThumbnailPath(file), write })
const writeSecretText = path => library.fileSystem.writeBytes(path, Buffer.from(SECRET_TEXT))
const moveToVault = () => moveItems(library, { selection: { directoryIds: [directory.id] }, targetDirectoryId: VAULT_DIRECTORY_ID })
const loadListing = source => store.dispatch(libraryApi.endpoints.listItems.initiate({ listing: { source } }))

function listLeakingPaths () {
  const { fileSystem } = library
  return fileSystem.listFilePaths().filter(path => !path.includes('/store/vault/') && Buffer.from(fileSystem.getBytes(path)).includes(SECRET_TEXT))
}

beforeEach(async () => {
  ({ store, library } = await createTestStore())
  directory = await createTestDirectory(library, 'Private')
  file = await importTestFile(library, { name: SECRET_NAME, content: `The ${SECRET_TEXT} is here.`, directoryId: directory.id })
  await importTestFile(library, { name: 'public.md', content: 'Nothing to hide.' })
  await indexAllFiles(library)
  collection = await createCollection(library, { name: 'Reading' })
  await addCollectionFiles(library, { collectionId: collection.id, fileIds: [file.id] })
})

test('a file moved into the locked vault is in no query, store, database text or unprotected file', async () => {
  await writeThumbnail(writeSecretText)
  await stageSharedFiles(library, { fileIds: [file.id] })
  await loadListing({ type: 'directory', directoryId: directory.id })
  await store.dispatch(libraryApi.endpoints.getFile.initiate({ fileId: file.id }))
  expect(await listContentMatches(library, SECRET_TEXT)).toEqual([SECRET_NAME])

  await store.dispatch(unlockVault())
  await moveToVault()
  await loadListing({ type: 'directory', directoryId: VAULT_DIRECTORY_ID })
  await indexAllFiles(library)
  store.dispatch(lockVault())

  const sources = [
    ...SMART_CATEGORIES.map(({ id }) => ({ type: 'category', categoryId: id })),
    { type: 'collection', collectionId: collection.id },
    { type: 'subtree', directoryId: ROOT_DIRECTORY_ID },
    { type: 'subtree', directoryId: directory.id },
    { type: 'typeGroup', typeGroup: 'text' },
    { type: 'files', fileIds: [file.id] }
  ]
  const queryResults = await Promise.all([
    ...sources.map(source => listItems(library, { listing: { source } })),
    listNameMatches(library, 'zanzibar'),
    listContentMatches(library, SECRET_TEXT),
    listRecentFiles(library, {})
  ])
  expect(JSON.stringify([queryResults, store.getState()])).not.toMatch(/zanzibar|quokka/)
  expect(isInDatabaseBytes(library, SECRET_TEXT)).toBe(false)
  expect(listLeakingPaths()).toEqual([])
})

test('a job that was running for a file writes nothing after the file has moved to the vault', async () => {
  await expect(writeThumbnail(async path => {
    await moveToVault()
    await writeSecretText(path)
  })).rejects.toMatchObject({ code: 'NOT_FOUND' })
  expect(listLeakingPaths()).toEqual([])
})

test('moving into the vault clears the image cache', async () => {
  await moveToVault()
  expect(library.platform.imageCache.callCount).toBe(1)
})

test('a vault file cannot be read by id while the vault is locked', async () => {
  await moveToVault()
  await expect(getFile(library, { fileId: file.id })).rejects.toMatchObject({ code: 'VAULT_LOCKED' })
})

test('locking removes the share copies of vault files', async () => {
  await store.dispatch(unlockVault())
  await moveToVault()
  await stageSharedFiles(library, { fileIds: [file.id] })
  store.dispatch(lockVault())
  await new Promise(resolve => setImmediate(resolve))
  expect(listLeakingPaths()).toEqual([])
})

test('locking keeps the share copies of other files', async () => {
  await store.dispatch(unlockVault())
  const paths = await stageSharedFiles(library, { fileIds: [file.id] })
  store.dispatch(lockVault())
  await new Promise(resolve => setImmediate(resolve))
  expect(await library.fileSystem.exists(paths[0])).toBe(true)
})
