import fc from 'fast-check'

import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getDuplicateTotals, listDuplicateGroups } from '#src/core/storage/duplicate-groups.js'
import { scanDuplicates } from '#src/core/storage/scan-duplicates.js'
import { createTestDirectory, createTestLibrary, importTestFile } from '#test/support/create-test-library.js'
import { deleteFile, moveFile } from '#test/support/search-helpers.js'

let library

beforeEach(async () => { library = await createTestLibrary() })

async function importContents (...contents) {
  const files = []
  for (const [index, content] of contents.entries()) files.push(await importTestFile(library, { name: `${index}.bin`, content }))
  return files
}

async function findGroupNames () {
  await scanDuplicates(library)
  return (await listDuplicateGroups(library)).map(group => group.files.map(file => file.name))
}

function createContent (changedIndex) {
  const bytes = Buffer.alloc(10_000, 1)
  bytes[changedIndex] = 2
  return bytes
}

test('lists groups by the space they would free', async () => {
  await importContents('ab', 'ab', 'ab', 'longer', 'longer', 'unique')
  expect(await findGroupNames()).toEqual([['3.bin', '4.bin'], ['0.bin', '1.bin', '2.bin']])
})

test('totals count every copy, and the bytes of all but one in each group', async () => {
  await importContents('ab', 'ab', 'ab', 'longer', 'longer', 'unique')
  await scanDuplicates(library)
  expect(await getDuplicateTotals(library)).toEqual({ groupCount: 2, fileCount: 5, reclaimableBytes: 10 })
})

test('empty files are not duplicates', async () => {
  await importContents('', '')
  expect(await findGroupNames()).toEqual([])
})

test('files that differ only outside the sampled bytes are not duplicates', async () => {
  await importContents(createContent(2000), createContent(2001))
  expect(await findGroupNames()).toEqual([])
})

test('a file with a unique size is not read', async () => {
  await importContents('a', 'bb')
  const readBytes = jest.spyOn(library.fileSystem, 'readBytes')
  await scanDuplicates(library)
  expect(readBytes).not.toHaveBeenCalled()
})

test('files whose samples differ are not hashed in full', async () => {
  await importContents(createContent(0), createContent(5000), createContent(2000))
  const hashFile = jest.spyOn(library.fileSystem, 'hashFile')
  await scanDuplicates(library)
  expect(hashFile).not.toHaveBeenCalled()
})

test('a cancelled scan resumes without hashing a file twice', async () => {
  await importContents('a', 'a', 'bb', 'bb', 'ccc', 'ccc')
  const hashFile = jest.spyOn(library.fileSystem, 'hashFile')
  const abortController = new AbortController()
  const onProgress = ({ stage }) => stage === 'hashing' && abortController.abort()
  await expect(scanDuplicates(library, { signal: abortController.signal, onProgress })).rejects.toMatchObject({ code: 'CANCELLED' })
  expect(hashFile).toHaveBeenCalledTimes(2)

  await scanDuplicates(library)
  expect(hashFile).toHaveBeenCalledTimes(6)
})

test('a later import joins an existing group', async () => {
  await importContents('same', 'same')
  await scanDuplicates(library)
  await importTestFile(library, { name: 'later.bin', content: 'same' })
  expect(await findGroupNames()).toEqual([['0.bin', '1.bin', 'later.bin']])
})

test('an unreadable file is counted and does not stop the scan', async () => {
  await importContents('a', 'a', 'a')
  jest.spyOn(library.fileSystem, 'readBytes').mockRejectedValueOnce(new Error('EIO'))
  expect(await scanDuplicates(library)).toEqual({ unreadableCount: 1 })
  expect(await getDuplicateTotals(library)).toMatchObject({ fileCount: 2 })
})

test('the file to keep is one outside the Inbox', async () => {
  await importContents('same')
  await importTestFile(library, { name: 'filed.bin', content: 'same', directoryId: (await createTestDirectory(library, 'Work')).id })
  expect(await findGroupNames()).toEqual([['filed.bin', '0.bin']])
})

test('a group that maxFileCount cuts keeps its fileCount and the file to keep', async () => {
  await importContents('same', 'same', 'same')
  await scanDuplicates(library)
  expect(await listDuplicateGroups(library, { maxFileCount: 2 })).toMatchObject([{ fileCount: 3, files: [{ name: '0.bin' }, { name: '1.bin' }] }])
})

test('a copy has the whole path of its directory', async () => {
  const photos = await createTestDirectory(library, 'Photos', (await createTestDirectory(library, 'Backup')).id)
  await importContents('same')
  await importTestFile(library, { name: 'a.bin', content: 'same', directoryId: photos.id })
  await scanDuplicates(library)
  const [{ files }] = await listDuplicateGroups(library)
  expect(files.map(file => file.directoryPath)).toEqual(['Backup / Photos', 'Inbox'])
})

test('deleting one of two copies removes the group', async () => {
  const [file] = await importContents('same', 'same')
  await scanDuplicates(library)
  await deleteFile(library, file)
  expect(await listDuplicateGroups(library)).toEqual([])
})

test('a hashed file that moves to the vault leaves its group', async () => {
  const [file] = await importContents('same', 'same')
  await scanDuplicates(library)
  await moveFile(library, file, VAULT_DIRECTORY_ID)
  expect(await findGroupNames()).toEqual([])
})

test('groups equal those found by comparing contents', async () => {
  const changedIndexes = fc.array(fc.constantFrom(0, 1000, 1001, 5000, 7000, 9999), { maxLength: 40, size: 'max' })
  await fc.assert(fc.asyncProperty(changedIndexes, async indexes => {
    library = await createTestLibrary()
    await importContents(...indexes.map(createContent))
    const expectedGroups = [...new Set(indexes)]
      .map(changedIndex => indexes.flatMap((other, fileIndex) => other === changedIndex ? [`${fileIndex}.bin`] : []))
      .filter(names => names.length > 1)
    expect((await findGroupNames()).sort()).toEqual(expectedGroups.sort())
  }), { seed: 7, numRuns: 10 })
})
