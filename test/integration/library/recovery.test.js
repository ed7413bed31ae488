import { createLibrary } from '#src/core/library/create-library.js'
import { deleteItems } from '#src/core/library/delete-items.js'
import { moveItems } from '#src/core/library/move-items.js'
import { openLibrary } from '#src/core/library/open-library.js'
import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { createTestDirectory, createTestLibrary, importTestFile, launchLibrary, listDirectoryItems, listNames, readText, readTree } from '#test/support/create-test-library.js'

const HOUR_MS = 60 * 60 * 1000

let library, platform
beforeEach(async () => {
  library = await createTestLibrary()
  platform = library.platform
  await importTestFile(library, { name: 'public.txt' })
  await importTestFile(library, { name: 'secret.txt', directoryId: VAULT_DIRECTORY_ID })
})

async function readRecoveredTexts (relaunchedLibrary, parentId) {
  const unlockedLibrary = { ...relaunchedLibrary, isVaultUnlocked: true }
  const recovered = (await listDirectoryItems(unlockedLibrary, parentId)).find(item => item.name === 'Recovered')
  return (await listDirectoryItems(unlockedLibrary, recovered.id)).map(file => readText(unlockedLibrary, file))
}

// The memory database has no file, so closing it deletes its content.
const deleteDatabase = () => platform.database.close()

const failNextQuery = message => jest.spyOn(platform.database, 'query').mockRejectedValueOnce(new Error(message))

test('stored files come back in "Recovered" when the database is missing', async () => {
  await deleteDatabase()
  expect(await readRecoveredTexts(await launchLibrary(platform), ROOT_DIRECTORY_ID)).toEqual(['public.txt'])
})

test('vault files come back inside the vault when the database is missing', async () => {
  await deleteDatabase()
  expect(await readRecoveredTexts(await launchLibrary(platform), VAULT_DIRECTORY_ID)).toEqual(['secret.txt'])
})

describe('with a damaged database', () => {
  // Queries that match `pattern` fail until the database is replaced.
  function damageDatabase (pattern) {
    const { query, close } = platform.database
    platform.database.query = (sql, params) => pattern.test(sql) ? Promise.reject(new Error('database disk image is malformed')) : query(sql, params)
    platform.database.close = () => Object.assign(platform.database, { query, close }).close()
  }

  test('files come back in "Recovered" when nothing can be read', async () => {
    damageDatabase(/./)
    expect(await readRecoveredTexts(await launchLibrary(platform), ROOT_DIRECTORY_ID)).toEqual(['public.txt'])
  })

  test('names and directories that can be read are kept', async () => {
    const work = await createTestDirectory(library, 'Work')
    await importTestFile(library, { name: 'plan.txt', directoryId: (await createTestDirectory(library, '2027', work.id)).id })
    damageDatabase(/user_version/)
    expect(await readTree(await launchLibrary(platform), ROOT_DIRECTORY_ID))
      .toEqual({ Inbox: { 'public.txt': 'public.txt' }, Work: { 2027: { 'plan.txt': 'plan.txt' } } })
  })

  test('a salvaged vault file stays in the vault', async () => {
    damageDatabase(/user_version/)
    expect(await readTree({ ...await launchLibrary(platform), isVaultUnlocked: true }, VAULT_DIRECTORY_ID)).toEqual({ 'secret.txt': 'secret.txt' })
  })

  test('a file whose directory cannot be read keeps its name in "Recovered"', async () => {
    await importTestFile(library, { name: 'plan.txt', directoryId: (await createTestDirectory(library, 'Work')).id })
    damageDatabase(/user_version|FROM directories/)
    expect((await readTree(await launchLibrary(platform), ROOT_DIRECTORY_ID)).Recovered).toEqual({ 'plan.txt': 'plan.txt' })
  })

  test('damage that a query finds is repaired by the next launch', async () => {
    damageDatabase(/integrity_check|sort_key/)
    await expect(listNames(library, INBOX_DIRECTORY_ID)).rejects.toMatchObject({ code: 'DATABASE_CORRUPT' })
    expect(await listNames(await launchLibrary(platform), INBOX_DIRECTORY_ID)).toEqual(['public.txt'])
  })
})

describe('with a stored file that the file system refuses to touch', () => {
  let stuckFile, otherFile, selection
  beforeEach(async () => {
    stuckFile = await importTestFile(library, { name: 'stuck.txt' })
    otherFile = await importTestFile(library, { name: 'other.txt' })
    selection = { fileIds: [stuckFile.id, otherFile.id] }
    for (const methodName of ['remove', 'moveFile']) {
      const method = platform.fileSystem[methodName]
      platform.fileSystem[methodName] = (path, ...args) => path.includes(stuckFile.id) ? Promise.reject(new Error('EPERM')) : method(path, ...args)
    }
  })

  test('a launch opens the library although its deletion fails again', async () => {
    await expect(deleteItems(library, { selection })).rejects.toThrow('EPERM')
    expect(await listNames(await launchLibrary(platform), INBOX_DIRECTORY_ID)).toEqual(['public.txt'])
  })

  test('the other files of its vault move are relocated', async () => {
    await expect(moveItems(library, { selection, targetDirectoryId: VAULT_DIRECTORY_ID })).rejects.toThrow('EPERM')
    expect(readText(library, { relativePath: `vault/${otherFile.id}.txt` })).toBe('other.txt')
  })
})

test('a database that reported damage but passes the check is kept', async () => {
  failNextQuery('database disk image is malformed')
  await expect(listNames(library, INBOX_DIRECTORY_ID)).rejects.toMatchObject({ code: 'DATABASE_CORRUPT' })
  expect(await listNames(await launchLibrary(platform), INBOX_DIRECTORY_ID)).toEqual(['public.txt'])
})

test('a database from a newer version is refused and left as it is', async () => {
  await library.database.executeBatch([{ sql: 'PRAGMA user_version = 999' }])
  await expect(launchLibrary(platform)).rejects.toMatchObject({ code: 'SCHEMA_TOO_NEW' })
  expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(['public.txt'])
})

test('an ordinary launch does not list the stored files', async () => {
  const listDirectory = jest.spyOn(platform.fileSystem, 'listDirectory')
  await launchLibrary(platform)
  expect(listDirectory).not.toHaveBeenCalledWith(library.paths.getFilesDirectory({ isVault: false }))
})

describe('with a share that has not written its row', () => {
  let stagingDirectory, pendingPath
  beforeEach(async () => {
    stagingDirectory = `${library.paths.getStagingDirectory({ isVault: false })}/share-1`
    pendingPath = `${library.paths.getPendingDirectory({ isVault: false })}/shared-id`
    await platform.fileSystem.makeDirectory(stagingDirectory)
    await platform.fileSystem.writeBytes(pendingPath, new TextEncoder().encode('shared'))
  })

  test('a launch spares its files while it may be running', async () => {
    await launchLibrary(platform)
    expect([await platform.fileSystem.exists(stagingDirectory), await platform.fileSystem.exists(pendingPath)]).toEqual([true, true])
  })

  test('a launch a day later recovers its complete file', async () => {
    const laterLibrary = Object.assign(createLibrary(platform), { getTime: () => Date.now() + 24 * HOUR_MS })
    await openLibrary(laterLibrary)
    expect(await readRecoveredTexts(laterLibrary, ROOT_DIRECTORY_ID)).toEqual(['shared'])
  })
})
