import { AppError } from '#src/core/errors.js'
import { renameItem } from '#src/core/library/rename-item.js'
import { INBOX_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getIndexStatus, rebuildSearchIndex } from '#src/core/search/index-maintenance.js'
import { indexPendingFiles } from '#src/core/search/index-pending-files.js'
import { createTestLibrary, importTestFile } from '#test/support/create-test-library.js'
import { buildFillerLines, deleteFile, getIndexState, indexAllFiles, isInDatabaseBytes, listContentMatches, listNameMatches, moveFile } from '#test/support/search-helpers.js'

let library
let runSpy
beforeEach(async () => {
  library = await createTestLibrary()
  runSpy = jest.spyOn(library.platform.conversionWorker, 'run')
})

// Runs `change` after the next extraction, before its result is written.
function changeDuringExtraction (change) {
  runSpy.mockImplementationOnce(async (...runArguments) => {
    const entry = await library.platform.conversionWorker.run(...runArguments)
    await change()
    return entry
  })
}

// The batch never continues, as when the app is killed.
function interruptExtraction () {
  return new Promise(resolve => {
    runSpy.mockImplementationOnce(() => new Promise(() => resolve()))
    indexPendingFiles(library)
  })
}

test('indexes 20 files in a batch', async () => {
  for (let index = 0; index < 25; index++) await importTestFile(library, { name: `${index}.txt` })
  await indexPendingFiles(library)
  expect(await getIndexStatus(library)).toEqual({ pendingCount: 5, fileCount: 25, progress: 0.8 })
})

test('marks a file without text as unsupported on import', async () => {
  expect(await getIndexState(library, await importTestFile(library, { name: 'a.jpg' }))).toBe('unsupported')
})

test('indexes an empty file', async () => {
  const file = await importTestFile(library, { name: 'a.txt', content: '' })
  await indexAllFiles(library)
  expect(await getIndexState(library, file)).toBe('indexed')
})

test('finds a corrupt file by name', async () => {
  const file = await importTestFile(library, { name: 'broken.docx', content: 'not a document' })
  await indexAllFiles(library)
  expect([await getIndexState(library, file), await listNameMatches(library, 'broken')]).toEqual(['failed', ['broken.docx']])
})

test.each(['TIMEOUT', 'RENDERER_TERMINATED'])('does not retry a file after %s', async code => {
  const file = await importTestFile(library, { name: 'a.txt' })
  runSpy.mockRejectedValue(new AppError(code, code))
  await indexAllFiles(library)
  expect([await getIndexState(library, file), runSpy.mock.calls.length]).toEqual(['failed', 1])
})

test('resumes a file whose attempt was interrupted once', async () => {
  await importTestFile(library, { name: 'a.txt', content: 'harbour' })
  await interruptExtraction()
  await indexAllFiles(library)
  expect(await listContentMatches(library, 'harbour')).toEqual(['a.txt'])
})

test('marks a file as failed when its attempt was interrupted twice', async () => {
  const file = await importTestFile(library, { name: 'a.txt' })
  await interruptExtraction()
  await interruptExtraction()
  await indexAllFiles(library)
  expect(await getIndexState(library, file)).toBe('failed')
})

test('resumes a large file whose chunks were partly written', async () => {
  await importTestFile(library, { name: 'a.txt', content: `${buildFillerLines(9000)}harbour` })
  const { executeBatch } = library.database
  jest.spyOn(library.database, 'executeBatch')
    .mockImplementationOnce(executeBatch)
    .mockImplementationOnce(executeBatch)
    .mockRejectedValueOnce(new AppError('DISK_FULL', 'database or disk is full'))
  await expect(indexPendingFiles(library)).rejects.toMatchObject({ code: 'DISK_FULL' })
  await indexAllFiles(library)
  expect(await listContentMatches(library, 'harbour')).toEqual(['a.txt'])
})

test('keeps a file pending when its extraction fails after a pause', async () => {
  const file = await importTestFile(library, { name: 'a.txt' })
  const abortController = new AbortController()
  changeDuringExtraction(() => {
    abortController.abort()
    throw new AppError('TIMEOUT', 'the worker was suspended')
  })
  await indexPendingFiles(library, { signal: abortController.signal })
  expect(await getIndexState(library, file)).toBe('pending')
})

test('indexes a file after a rename gives it a text format', async () => {
  const file = await importTestFile(library, { name: 'a.jpg', content: 'harbour' })
  await renameItem(library, { kind: 'file', id: file.id, name: 'a.txt' })
  await indexAllFiles(library)
  expect(await listContentMatches(library, 'harbour')).toEqual(['a.txt'])
})

test('a rebuild indexes a failed file again', async () => {
  await importTestFile(library, { name: 'a.txt', content: 'harbour' })
  runSpy.mockRejectedValueOnce(new AppError('TIMEOUT', 'timeoutMs elapsed'))
  await indexAllFiles(library)
  await rebuildSearchIndex(library)
  await indexAllFiles(library)
  expect(await listContentMatches(library, 'harbour')).toEqual(['a.txt'])
})

test('names are searchable during a rebuild', async () => {
  await importTestFile(library, { name: 'old harbour.txt' })
  await rebuildSearchIndex(library)
  expect(await listNameMatches(library, 'harbour')).toEqual(['old harbour.txt'])
})

test('a file that leaves the vault is found again by name and by content', async () => {
  const file = await importTestFile(library, { name: 'my diary.txt', content: 'harbour', directoryId: VAULT_DIRECTORY_ID })
  await moveFile(library, file, INBOX_DIRECTORY_ID)
  await indexAllFiles(library)
  expect([await listNameMatches(library, 'diary'), await listContentMatches(library, 'harbour')]).toEqual([['my diary.txt'], ['my diary.txt']])
})

test('a vault move erases the name\'s tokens from the name index', async () => {
  await moveFile(library, await importTestFile(library, { name: 'my Zyzzyva.txt' }), VAULT_DIRECTORY_ID)
  const blocks = await library.database.query('SELECT block FROM search_name_index_data')
  expect(blocks.filter(({ block }) => Buffer.from(block).includes('zyzzyva'))).toEqual([])
})

describe.each([
  ['is deleted', file => deleteFile(library, file)],
  ['moves to the vault', file => moveFile(library, file, VAULT_DIRECTORY_ID)],
  ['is renamed to an image', file => renameItem(library, { kind: 'file', id: file.id, name: 'a.jpg' })]
])('when a file %s', (_, changeFile) => {
  const importSecretFile = () => importTestFile(library, { name: 'a.txt', content: `${buildFillerLines(300)}zyzzyva` })

  test('its text leaves the bytes of the database', async () => {
    const file = await importSecretFile()
    await indexAllFiles(library)
    expect(isInDatabaseBytes(library, 'yzzyva')).toBe(true)
    await changeFile(file)
    expect(isInDatabaseBytes(library, 'yzzyva')).toBe(false)
  })

  test('an extraction that was already running writes nothing', async () => {
    const file = await importSecretFile()
    changeDuringExtraction(() => changeFile(file))
    await indexAllFiles(library)
    expect(isInDatabaseBytes(library, 'yzzyva')).toBe(false)
  })
})
