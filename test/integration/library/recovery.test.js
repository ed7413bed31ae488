import { createLibrary } from '#src/core/library/create-library.js'
import { openLibrary } from '#src/core/library/open-library.js'
import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { createTestLibrary, importTestFile, launchLibrary, listDirectoryItems, listNames, readText } from '#test/support/create-test-library.js'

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

// The memory database has no file, so closing it loses it.
const loseDatabase = () => platform.database.close()

const failNextQuery = message => jest.spyOn(platform.database, 'query').mockRejectedValueOnce(new Error(message))

test('stored files come back in "Recovered" when the database is missing', async () => {
  await loseDatabase()
  expect(await readRecoveredTexts(await launchLibrary(platform), ROOT_DIRECTORY_ID)).toEqual(['public.txt'])
})

test('vault files come back inside the vault when the database is missing', async () => {
  await loseDatabase()
  expect(await readRecoveredTexts(await launchLibrary(platform), VAULT_DIRECTORY_ID)).toEqual(['secret.txt'])
})

test('a database that cannot be opened is replaced, and the files are recovered', async () => {
  failNextQuery('file is not a database')
  expect(await readRecoveredTexts(await launchLibrary(platform), ROOT_DIRECTORY_ID)).toEqual(['public.txt'])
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
