import { deleteItems } from '#src/core/library/delete-items.js'
import { getFile } from '#src/core/library/get-items.js'
import { importFiles } from '#src/core/library/import-files.js'
import { IMPORT_BATCH_SIZE } from '#src/core/library/insert-imported-files.js'
import { processPendingImports } from '#src/core/library/pending-imports.js'
import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { createFakeShareTarget } from '#dev/stand-ins/share-target.js'
import { createTestDirectory, createTestLibrary, createTestSource, importTestFile, launchLibrary, listNames, readText } from '#test/support/create-test-library.js'
import { createTestPlatform } from '#test/support/create-test-platform.js'

let library
beforeEach(async () => { library = await createTestLibrary() })

function importAll (files, options) {
  const sources = files.map(file => file.writeTo ? file : createTestSource(library, file))
  return importFiles(library, { sources, targetDirectoryId: INBOX_DIRECTORY_ID, importedFrom: 'picker', ...options })
}

const shareFile = (platform, name, options) => createFakeShareTarget(platform).shareFiles({ files: [{ name, bytes: new Uint8Array([104, 105]) }], ...options })

describe('importFiles', () => {
  test('stores the bytes under an ASCII name', async () => {
    const file = await importTestFile(library, { name: 'Résumé #1?.PDF', content: 'bytes' })
    expect(file.relativePath).toBe(`files/${file.id}.pdf`)
    expect(readText(library, file)).toBe('bytes')
  })

  test('refuses a package, which the iOS picker delivers as a directory', async () => {
    const { failures } = await importAll([{ name: 'Song.band', writeTo: path => library.fileSystem.makeDirectory(path) }])
    expect(failures).toMatchObject([{ name: 'Song.band', code: 'UNSUPPORTED_SOURCE' }])
  })

  test('imports a 0-byte file', async () => {
    expect(await importTestFile(library, { name: 'empty', content: '' })).toMatchObject({ sizeBytes: 0, typeGroup: 'other' })
  })

  test('keeps a 255-character Japanese name', async () => {
    const name = `${'書'.repeat(251)}.txt`
    expect((await importTestFile(library, { name })).name).toBe(name)
  })

  test('appends " (2)" and " (3)" when the name already exists', async () => {
    await importAll([{ name: 'a.txt' }])
    await importAll([{ name: 'A.txt' }, { name: 'a.txt' }])
    expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(['a.txt', 'A (2).txt', 'a (3).txt'])
  })

  test('treats NFD and NFC spellings as one name', async () => {
    await importAll([{ name: '\u00e9.txt' }, { name: 'e\u0301.txt' }])
    expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(['\u00e9.txt', '\u00e9 (2).txt'])
  })

  test('shortens a name of the maximum length to make room for " (2)"', async () => {
    const name = `${'書'.repeat(251)}.txt`
    await importTestFile(library, { name })
    expect((await importTestFile(library, { name })).name).toBe(`${'書'.repeat(247)} (2).txt`)
  })

  test('puts files aimed at the root into Inbox', async () => {
    expect((await importTestFile(library, { name: 'a.txt', directoryId: ROOT_DIRECTORY_ID })).directoryId).toBe(INBOX_DIRECTORY_ID)
  })

  test('reports an unreadable file and imports the others', async () => {
    const { failures } = await importAll([{ name: 'bad.txt', writeTo: async () => { throw new Error('EIO') } }, { name: 'good.txt' }])
    expect(failures).toMatchObject([{ name: 'bad.txt', message: 'This file could not be read.' }])
    expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(['good.txt'])
  })

  test('leaves no row or bytes when the disk is full', async () => {
    const pathsBefore = library.fileSystem.listFilePaths()
    library.fileSystem.setFreeBytes(3)
    const { failures } = await importAll([{ name: 'large.txt' }])
    expect(failures).toMatchObject([{ message: 'Not enough storage to import.' }])
    expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual([])
    expect(library.fileSystem.listFilePaths()).toEqual(pathsBefore)
  })

  test('keeps only the files that were complete when it was cancelled', async () => {
    const abortController = new AbortController()
    const onProgress = ({ completedCount }) => completedCount === 1 && abortController.abort()
    const result = await importAll([{ name: '1.txt' }, { name: '2.txt' }], { signal: abortController.signal, onProgress })
    expect(result.isCancelled).toBe(true)
    expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(['1.txt'])
  })
})

describe('processPendingImports', () => {
  test('imports a file that was shared before the first launch', async () => {
    const platform = await createTestPlatform()
    await shareFile(platform, 'early.txt')
    expect(await listNames(await launchLibrary(platform), INBOX_DIRECTORY_ID)).toEqual(['early.txt'])
  })

  test('a shared file that cannot be read at launch is imported by the next call', async () => {
    await shareFile(library.platform, 'notes')
    jest.spyOn(library.fileSystem, 'readBytes').mockRejectedValueOnce(new Error('EPERM'))
    await processPendingImports(await launchLibrary(library.platform))
    expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(['notes'])
  })

  test('a shared file that cannot be read does not hold back a later one', async () => {
    await shareFile(library.platform, 'unreadable')
    await shareFile(library.platform, 'a.txt')
    jest.spyOn(library.fileSystem, 'readBytes').mockRejectedValue(new Error('EPERM'))
    await expect(processPendingImports(library)).rejects.toThrow('EPERM')
    expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(['a.txt'])
  })

  test('imports more shared files than one batch holds', async () => {
    const files = Array.from({ length: IMPORT_BATCH_SIZE + 1 }, (_, index) => ({ name: `${index}.txt`, bytes: new Uint8Array() }))
    await createFakeShareTarget(library.platform).shareFiles({ files })
    await processPendingImports(library)
    expect(await listNames(library, INBOX_DIRECTORY_ID)).toHaveLength(files.length)
  })

  test('imports a shared file once when two calls overlap', async () => {
    await shareFile(library.platform, 'a.txt')
    await Promise.all([processPendingImports(library), processPendingImports(library)])
    expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(['a.txt'])
  })

  test('drops the record of a missing file', async () => {
    await shareFile(library.platform, 'a.txt')
    const [entry] = await library.fileSystem.listDirectory(library.paths.getPendingDirectory({ isVault: false }))
    await library.fileSystem.remove(entry.path)
    await processPendingImports(library)
    expect(await library.database.query('SELECT id FROM pending_imports UNION SELECT id FROM files')).toEqual([])
  })

  test('falls back to Inbox when the target was deleted', async () => {
    const directory = await createTestDirectory(library, 'Work')
    await shareFile(library.platform, 'a.txt', { targetDirectoryId: directory.id })
    await deleteItems(library, { selection: { directoryIds: [directory.id] } })
    await processPendingImports(library)
    expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(['a.txt'])
  })

  test('replaces the separators in a shared name', async () => {
    await shareFile(library.platform, '../notes: 1.txt')
    await processPendingImports(library)
    expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(['..-notes- 1.txt'])
  })

  test('returns the file of an "Open in Sheaf" request that launched the app', async () => {
    await shareFile(library.platform, 'a.txt', { shouldOpen: true })
    const relaunchedLibrary = await launchLibrary(library.platform)
    const { openFileId } = await processPendingImports(relaunchedLibrary)
    expect((await getFile(relaunchedLibrary, { fileId: openFileId })).name).toBe('a.txt')
  })
})
