import fc from 'fast-check'

import { addCollectionFiles, moveCollectionFile, removeCollectionFiles } from '#src/core/collections/collection-files.js'
import { createCollection, deleteCollection, renameCollection } from '#src/core/collections/edit-collections.js'
import { listCollections } from '#src/core/collections/get-collections.js'
import { deleteItems } from '#src/core/library/delete-items.js'
import { listFileIds, listItems } from '#src/core/library/list-items.js'
import { moveItems } from '#src/core/library/move-items.js'
import { INBOX_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { createTestLibrary, importTestFile, listNames } from '#test/support/create-test-library.js'

const FILE_NAMES = ['a.txt', 'b.txt', 'c.txt', 'd.txt', 'e.txt']

let library
let collectionId
let fileIds

const getListing = () => ({ source: { type: 'collection', collectionId } })
const listMemberIds = () => listFileIds(library, { listing: getListing() })
const listCollectionNames = async () => (await listCollections(library)).map(({ name }) => name)

beforeEach(async () => {
  library = await createTestLibrary()
  collectionId = (await createCollection(library, { name: 'Tax 10' })).id
  fileIds = []
  for (const name of FILE_NAMES) fileIds.push((await importTestFile(library, { name })).id)
  await addCollectionFiles(library, { collectionId, fileIds })
})

describe('names', () => {
  test('lists collections in natural order with their file counts', async () => {
    await createCollection(library, { name: 'tax 2' })
    expect(await listCollections(library)).toMatchObject([{ name: 'tax 2', fileCount: 0 }, { name: 'Tax 10', fileCount: 5 }])
  })

  test('appends " (2)" when the name exists in another case', async () => {
    expect(await createCollection(library, { name: 'TAX 10' })).toMatchObject({ name: 'TAX 10 (2)' })
  })

  test('keeps a numbered name within 100 characters', async () => {
    await createCollection(library, { name: 'あ'.repeat(100) })
    expect(await createCollection(library, { name: 'あ'.repeat(100) })).toMatchObject({ name: `${'あ'.repeat(96)} (2)` })
  })

  test.each([' ', 'a/b', 'a:b', 'a'.repeat(101)])('rejects the name %j', async name => {
    await expect(createCollection(library, { name })).rejects.toMatchObject({ code: 'INVALID_NAME' })
  })

  test('allows a case-only rename', async () => {
    await renameCollection(library, { collectionId, name: 'TAX 10' })
    expect(await listCollectionNames()).toEqual(['TAX 10'])
  })
})

describe('membership', () => {
  test('appends new files in the given order and skips present ones', async () => {
    await removeCollectionFiles(library, { collectionId, fileIds: fileIds.slice(0, 2) })
    const result = await addCollectionFiles(library, { collectionId, fileIds: [fileIds[1], fileIds[2], fileIds[0]] })
    expect(result).toEqual({ addedCount: 2 })
    expect(await listMemberIds()).toEqual([...fileIds.slice(2), fileIds[1], fileIds[0]])
  })

  test('does not add a vault file', async () => {
    const vaultFile = await importTestFile(library, { name: 'secret.txt', directoryId: VAULT_DIRECTORY_ID })
    expect(await addCollectionFiles(library, { collectionId, fileIds: [vaultFile.id] })).toEqual({ addedCount: 0 })
  })

  test('rejects an addition to a deleted collection', async () => {
    await deleteCollection(library, { collectionId })
    await expect(addCollectionFiles(library, { collectionId, fileIds })).rejects.toMatchObject({ code: 'NOT_FOUND' })
  })

  test('keeps the files of a deleted collection', async () => {
    await deleteCollection(library, { collectionId })
    expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(FILE_NAMES)
  })

  test('drops the link of a deleted file', async () => {
    await deleteItems(library, { selection: { fileIds: [fileIds[0]], directoryIds: [] } })
    expect(await listCollections(library)).toMatchObject([{ fileCount: 4 }])
  })

  test('drops the link of a file that moves to the vault', async () => {
    await moveItems(library, { selection: { fileIds: [fileIds[0]], directoryIds: [] }, targetDirectoryId: VAULT_DIRECTORY_ID })
    expect(await listCollections(library)).toMatchObject([{ fileCount: 4 }])
  })
})

describe('order', () => {
  test('matches an array model for any sequence of moves, across a gap in the positions', async () => {
    await removeCollectionFiles(library, { collectionId, fileIds: [fileIds[2]] })
    const expectedIds = await listMemberIds()
    const indexArbitrary = fc.nat(expectedIds.length - 1)

    await fc.assert(fc.asyncProperty(indexArbitrary, indexArbitrary, async (fromIndex, toIndex) => {
      await moveCollectionFile(library, { collectionId, fileId: expectedIds[fromIndex], toIndex })
      expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1))
      expect(await listMemberIds()).toEqual(expectedIds)
    }), { seed: 11 })
  })

  test('clamps toIndex to the last file', async () => {
    await moveCollectionFile(library, { collectionId, fileId: fileIds[0], toIndex: 99 })
    expect((await listMemberIds()).at(-1)).toBe(fileIds[0])
  })

  test('pages in the manual order', async () => {
    await moveCollectionFile(library, { collectionId, fileId: fileIds[4], toIndex: 0 })
    const { nextCursor } = await listItems(library, { listing: getListing(), limit: 2 })
    const { items } = await listItems(library, { listing: getListing(), limit: 2, cursor: nextCursor })
    expect(items.map(item => item.name)).toEqual(['b.txt', 'c.txt'])
  })
})
