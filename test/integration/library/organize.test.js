import { copyItems } from '#src/core/library/copy-items.js'
import { MAX_DIRECTORY_DEPTH } from '#src/core/library/create-directory.js'
import { deleteItems } from '#src/core/library/delete-items.js'
import { getFile } from '#src/core/library/get-items.js'
import { importFiles } from '#src/core/library/import-files.js'
import { moveItems } from '#src/core/library/move-items.js'
import { renameItem } from '#src/core/library/rename-item.js'
import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getSelectionTotals } from '#src/core/library/totals.js'
import { createTestDirectory, createTestLibrary, createTestSource, importTestFile, listDirectoryItems, listNames, readText, readTree } from '#test/support/create-test-library.js'

const SYNCHRONOUS_FULL = 2

let library, work, file
beforeEach(async () => {
  library = await createTestLibrary()
  work = await createTestDirectory(library, 'Work')
  file = await importTestFile(library, { name: 'plan.txt', content: 'plan', directoryId: work.id })
})

async function createDeepestDirectory () {
  let directory = work
  for (let depth = 2; depth <= MAX_DIRECTORY_DEPTH; depth++) directory = await createTestDirectory(library, 'level', directory.id)
  return directory
}

describe('createDirectory', () => {
  test('rejects a name with a slash', async () => {
    await expect(createTestDirectory(library, 'a/b')).rejects.toMatchObject({ code: 'INVALID_NAME' })
  })

  test('appends " (2)" when a file has the name', async () => {
    expect((await createTestDirectory(library, 'plan.txt', work.id)).name).toBe('plan.txt (2)')
  })

  test('refuses to exceed the depth limit', async () => {
    await expect(createTestDirectory(library, 'level', (await createDeepestDirectory()).id)).rejects.toMatchObject({ code: 'TOO_DEEP' })
  })
})

describe('renameItem', () => {
  test('allows a change of case only', async () => {
    expect(await renameItem(library, { kind: 'file', id: file.id, name: 'PLAN.txt' })).toBe('PLAN.txt')
  })

  test('detects the format of a new extension', async () => {
    await renameItem(library, { kind: 'file', id: file.id, name: 'plan.md' })
    expect(await getFile(library, { fileId: file.id })).toMatchObject({ format: 'markdown', relativePath: file.relativePath })
  })

  test('refuses Inbox', async () => {
    await expect(renameItem(library, { kind: 'directory', id: INBOX_DIRECTORY_ID, name: 'Mail' })).rejects.toMatchObject({ code: 'SYSTEM_DIRECTORY' })
  })
})

describe('moveItems', () => {
  test('leaves a file as it is when the target is its own directory', async () => {
    await moveItems(library, { selection: { fileIds: [file.id] }, targetDirectoryId: work.id })
    expect(await getFile(library, { fileId: file.id })).toEqual(file)
  })

  test('refuses to move a directory into its descendant', async () => {
    const child = await createTestDirectory(library, 'Child', work.id)
    const { failures } = await moveItems(library, { selection: { directoryIds: [work.id] }, targetDirectoryId: child.id })
    expect(failures).toMatchObject([{ name: 'Work', message: 'A folder can\'t be moved into itself.' }])
  })

  test('erases the name tokens of a bulk move to the vault', async () => {
    const sources = Array.from({ length: 100 }, (_, index) => createTestSource(library, { name: `${index} ${'x'.repeat(200)} zyzzyva` }))
    const { fileIds } = await importFiles(library, { sources, targetDirectoryId: work.id, importedFrom: 'picker' })
    await moveItems(library, { selection: { fileIds }, targetDirectoryId: VAULT_DIRECTORY_ID })
    expect(await library.database.query("SELECT id FROM search_name_index_data WHERE instr(block, CAST('zzyva' AS BLOB))")).toEqual([])
  })

  test('refuses to move a file into the root', async () => {
    const { failures } = await moveItems(library, { selection: { fileIds: [file.id] }, targetDirectoryId: ROOT_DIRECTORY_ID })
    expect(failures).toMatchObject([{ name: 'plan.txt', code: 'INVALID_MOVE' }])
  })

  test('moves the rest of a batch when one item fails', async () => {
    const other = await createTestDirectory(library, 'Other')
    await moveItems(library, { selection: { directoryIds: [work.id, other.id, INBOX_DIRECTORY_ID] }, targetDirectoryId: work.id })
    expect(await listNames(library, work.id)).toEqual(['Other', 'plan.txt'])
  })

  test('keeps a full directory when an empty one of the same name moves beside it', async () => {
    const emptyDirectory = await createTestDirectory(library, 'Work', INBOX_DIRECTORY_ID)
    await moveItems(library, { selection: { directoryIds: [emptyDirectory.id] }, targetDirectoryId: ROOT_DIRECTORY_ID })
    expect(await listNames(library, ROOT_DIRECTORY_ID)).toEqual(['Inbox', 'Work', 'Work (2)'])
    expect(await listNames(library, work.id)).toEqual(['plan.txt'])
  })

  test('refuses to exceed the depth limit', async () => {
    const other = await createTestDirectory(library, 'Other')
    const { failures } = await moveItems(library, { selection: { directoryIds: [other.id] }, targetDirectoryId: (await createDeepestDirectory()).id })
    expect(failures).toMatchObject([{ message: 'Folders can be nested at most 100 levels deep.' }])
  })
})

describe('copyItems', () => {
  test('copies a directory into itself once', async () => {
    await copyItems(library, { selection: { directoryIds: [work.id] }, targetDirectoryId: work.id })
    const [copy] = await listDirectoryItems(library, work.id)
    expect((await listDirectoryItems(library, copy.id)).map(item => readText(library, item))).toEqual(['plan'])
  })

  // Calls beforeCancel when the directories exist and the file is about to be copied.
  function copyWorkAndCancel (targetDirectoryId, beforeCancel) {
    const abortController = new AbortController()
    jest.spyOn(library.fileSystem, 'copyFile').mockImplementationOnce(async () => {
      await beforeCancel?.()
      abortController.abort()
    })
    return copyItems(library, { selection: { directoryIds: [work.id] }, targetDirectoryId, signal: abortController.signal })
  }

  test('leaves nothing when it is cancelled', async () => {
    await copyWorkAndCancel(INBOX_DIRECTORY_ID)
    expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual([])
  })

  test('leaves nothing in the locked vault when it is cancelled', async () => {
    await copyWorkAndCancel(VAULT_DIRECTORY_ID)
    expect(await listNames({ ...library, isVaultUnlocked: true }, VAULT_DIRECTORY_ID)).toEqual([])
  })

  test.each([
    ['file', directoryId => importTestFile(library, { name: 'Mine', directoryId }), 'Mine'],
    ['directory', directoryId => createTestDirectory(library, 'Mine', directoryId), {}]
  ])('cancellation keeps a %s that the user has put into the unfinished copy', async (kind, addItem, expectedContent) => {
    for (const name of ['Child', 'Sibling']) await createTestDirectory(library, name, work.id)
    await copyWorkAndCancel(INBOX_DIRECTORY_ID, async () => {
      const [copy] = await listDirectoryItems(library, INBOX_DIRECTORY_ID)
      const [child] = await listDirectoryItems(library, copy.id)
      await addItem(child.id)
    })
    expect(await readTree(library, INBOX_DIRECTORY_ID)).toEqual({ Work: { Child: { Mine: expectedContent } } })
  })
})

describe('deleteItems', () => {
  test('removes the bytes of descendants', async () => {
    await deleteItems(library, { selection: { directoryIds: [work.id] } })
    expect(await library.fileSystem.exists(library.paths.getFilePath(file))).toBe(false)
  })

  test('refuses Inbox', async () => {
    await expect(deleteItems(library, { selection: { directoryIds: [INBOX_DIRECTORY_ID] } })).rejects.toMatchObject({ code: 'SYSTEM_DIRECTORY' })
  })

  test('works on a full disk by giving up the space reserve', async () => {
    const { database, fileSystem } = library.platform
    const { executeBatch } = database
    database.executeBatch = statements => fileSystem.getFreeBytes() > 0 ? executeBatch(statements) : Promise.reject(new Error('database or disk is full'))
    fileSystem.setFreeBytes(0)
    await deleteItems(library, { selection: { fileIds: [file.id] } })
    expect(await listNames(library, work.id)).toEqual([])
  })
})

test.each([
  ['an import', () => importTestFile(library, { name: 'a.txt' })],
  ['a vault move', () => moveItems(library, { selection: { fileIds: [file.id] }, targetDirectoryId: VAULT_DIRECTORY_ID })],
  ['a deletion', () => deleteItems(library, { selection: { fileIds: [file.id] } })]
])('the journal of %s is committed with synchronous = FULL', async (operationName, runOperation) => {
  const { database } = library.platform
  const { executeBatch } = database
  const journalLevels = []
  database.executeBatch = async statements => {
    if (statements.some(({ sql }) => sql.includes('INSERT INTO pending_'))) journalLevels.push(...await database.query('PRAGMA synchronous'))
    return executeBatch(statements)
  }
  await runOperation()
  expect(journalLevels).toEqual([{ synchronous: SYNCHRONOUS_FULL }])
})

test('getSelectionTotals counts a file once when its directory is selected too', async () => {
  await createTestDirectory(library, 'Child', work.id)
  expect(await getSelectionTotals(library, { selection: { fileIds: [file.id], directoryIds: [work.id] } }))
    .toEqual({ fileCount: 1, directoryCount: 2, sizeBytes: 4 })
})

test('the statements that move and delete files grow at most linearly with their count', async () => {
  async function countStatements (fileCount) {
    const source = await createTestDirectory(library, 'Source')
    const sources = Array.from({ length: fileCount }, (_, index) => createTestSource(library, { name: `${index}.txt` }))
    const { fileIds } = await importFiles(library, { sources, targetDirectoryId: source.id, importedFrom: 'picker' })
    const database = { query: jest.fn(library.database.query), executeBatch: jest.fn(library.database.executeBatch) }
    await moveItems({ ...library, database }, { selection: { fileIds }, targetDirectoryId: work.id })
    await deleteItems({ ...library, database }, { selection: { fileIds } })
    return database.query.mock.calls.length + database.executeBatch.mock.calls.flat(2).length
  }
  expect(await countStatements(1000)).toBeLessThanOrEqual(5 * await countStatements(200))
})
