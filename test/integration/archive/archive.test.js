import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js'
import fc from 'fast-check'

import { MAX_ENTRY_COUNT } from '#src/core/archive/central-directory.js'
import { compressItems } from '#src/core/archive/compress-items.js'
import { describeSkippedEntries } from '#src/core/archive/describe-skipped-entries.js'
import { extractArchive, FREE_SPACE_MARGIN_BYTES } from '#src/core/archive/extract-archive.js'
import { readArchive } from '#src/core/archive/read-archive.js'
import { INBOX_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { buildZip } from '#test/support/build-zip.js'
import { createTestDirectory, createTestLibrary, importTestFile, listDirectoryItems, listNames, readText } from '#test/support/create-test-library.js'

let library
beforeEach(async () => { library = await createTestLibrary() })

const importZip = content => importTestFile(library, { name: 'Test.zip', content })
const readEntries = async entries => (await readArchive(library, { file: await importZip(buildZip(entries)) })).entries

async function readTree (directoryId) {
  const tree = {}
  for (const item of await listDirectoryItems(library, directoryId)) tree[item.name] = item.kind === 'file' ? readText(library, item) : await readTree(item.id)
  return tree
}

async function extractFile (file, options) {
  const archive = await readArchive(library, { file })
  const { directory } = await extractArchive(library, { file, archive, targetDirectoryId: INBOX_DIRECTORY_ID, ...options })
  return readTree(directory.id)
}

const extractEntries = async (entries, options) => extractFile(await importZip(buildZip(entries)), options)

async function expectOnlyTheArchive () {
  expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(['Test.zip'])
  expect(library.fileSystem.listFilePaths().filter(path => !/space-reserve|\.zip$/.test(path))).toEqual([])
}

describe('readArchive', () => {
  test.each(['../evil.txt', 'a/../../evil.txt', '/etc/evil.txt', '..\\evil.txt', 'C:\\evil.txt'])('marks %s as unsafe', async name => {
    expect(await readEntries([{ name }])).toMatchObject([{ skipReason: 'unsafe' }])
  })

  test('treats notes..txt as safe', async () => {
    expect(await readEntries([{ name: 'notes..txt' }])).toMatchObject([{ skipReason: null }])
  })

  test('drops __MACOSX', async () => {
    expect(await readEntries([{ name: '__MACOSX/._a.txt' }, { name: 'a.txt' }])).toMatchObject([{ path: 'a.txt' }])
  })

  test.each([
    ['GBK', 'd0c2bda8cec4b1becec4b5b52e747874', '新建文本文档.txt'],
    ['Shift_JIS with a backslash as a second byte', '955c8ea62e747874', '表示.txt'],
    ['CP437', '4d816c6c65722e706466', 'Müller.pdf'],
    ['unflagged UTF-8', 'e697a5e69cac2e747874', '日本.txt']
  ])('decodes a name in %s', async (encoding, hex, path) => {
    expect(await readEntries([{ name: Buffer.from(hex, 'hex') }])).toMatchObject([{ path }])
  })

  test('names an unsupported compression method', async () => {
    expect(describeSkippedEntries(await readEntries([{ name: 'a.txt', method: 9 }]))).toEqual(['1 entry with unsupported compression (Deflate64)'])
  })

  test('skips a symbolic link', async () => {
    expect(describeSkippedEntries(await readEntries([{ name: 'link', unixMode: 0o120777 }]))).toEqual(['1 symbolic link'])
  })

  test('reads a central directory that spans several reads', async () => {
    expect(await readEntries(Array.from({ length: 3000 }, (_, index) => ({ name: `${'d'.repeat(100)}/${index}`, method: 0 })))).toHaveLength(3000)
  })

  test('refuses an archive that has more entries than it counts', async () => {
    const bytes = buildZip([{ name: 'a.txt' }, { name: 'b.txt' }])
    bytes.writeUInt16LE(1, bytes.length - 12)
    await expect(readArchive(library, { file: await importZip(bytes) })).rejects.toMatchObject({ code: 'CORRUPT_ARCHIVE' })
  })

  test('refuses an archive that counts more entries than the limit', async () => {
    const writer = new ZipWriter(new Uint8ArrayWriter(), { zip64: true })
    await writer.add('a.txt', new TextReader('a'))
    const bytes = Buffer.from(await writer.close())
    bytes.writeUInt32LE(MAX_ENTRY_COUNT + 1, bytes.lastIndexOf('PK\x06\x06') + 32)
    await expect(readArchive(library, { file: await importZip(bytes) })).rejects.toMatchObject({ code: 'TOO_MANY_ENTRIES' })
  })

  test('gives a listing or a message for the user for any mutated archive', async () => {
    const original = buildZip([{ name: 'a/b.txt', content: 'text' }, { name: 'c.txt' }])
    const mutations = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { maxLength: 6 })
    await fc.assert(fc.asyncProperty(mutations, fc.nat(30), async (changes, cutLength) => {
      const bytes = Buffer.from(original)
      for (const [index, value] of changes) bytes[index] = value
      const file = await importZip(bytes.subarray(0, cutLength > 20 ? cutLength * 4 : undefined))
      const [result] = await Promise.allSettled([readArchive(library, { file })])
      expect(result.value?.entries ?? result.reason.userMessage).toBeDefined()
    }), { seed: 1, numRuns: 300 })
  })
})

describe('extractArchive', () => {
  test('rebuilds nested and empty directories', async () => {
    expect(await extractEntries([{ name: 'a/b.txt', content: 'b' }, { name: 'empty/' }])).toEqual({ a: { 'b.txt': 'b' }, empty: {} })
  })

  test('keeps both entries of one path', async () => {
    expect(await extractEntries([{ name: 'a.txt', content: '1' }, { name: 'a.txt', content: '2' }])).toEqual({ 'a.txt': '1', 'a (2).txt': '2' })
  })

  test('replaces ":" in a name', async () => {
    expect(await extractEntries([{ name: 'call 10:30.txt', content: 'x' }])).toEqual({ 'call 10-30.txt': 'x' })
  })

  test('stops an entry that exceeds its declared size', async () => {
    await expect(extractEntries([{ name: 'a.txt', content: 'x'.repeat(100_000), declaredSize: 10 }])).rejects.toMatchObject({ code: 'SIZE_EXCEEDED' })
    await expectOnlyTheArchive()
  })

  test('refuses when free space is below the size plus the margin', async () => {
    library.fileSystem.setFreeBytes(FREE_SPACE_MARGIN_BYTES)
    await expect(extractEntries([{ name: 'a.txt', content: 'x' }])).rejects.toMatchObject({ userMessage: 'Not enough space to extract (needs 200 MB).' })
  })

  test.each([['decompression', 1], ['the import', 4]])('leaves nothing when it is cancelled during %s', async (phase, progressCount) => {
    const abortController = new AbortController()
    const onProgress = jest.fn(() => onProgress.mock.calls.length === progressCount && abortController.abort())
    const entries = [{ name: 'a.txt', content: 'a' }, { name: 'b/c.txt', content: 'c' }]
    await expect(extractEntries(entries, { signal: abortController.signal, onProgress })).rejects.toMatchObject({ code: 'CANCELLED' })
    await expectOnlyTheArchive()
  })

  describe('with an encrypted archive', () => {
    let file
    beforeEach(async () => {
      const writer = new ZipWriter(new Uint8ArrayWriter(), { password: 'open sesame' })
      await writer.add('a.txt', new TextReader('secret'))
      file = await importZip(await writer.close())
    })

    test('extracts with the password', async () => {
      expect(await extractFile(file, { password: 'open sesame' })).toEqual({ 'a.txt': 'secret' })
    })

    test('reports a wrong password', async () => {
      await expect(extractFile(file, { password: 'wrong' })).rejects.toMatchObject({ userMessage: 'Incorrect password.' })
    })
  })
})

describe('compressItems', () => {
  test('names the archive of one item after it', async () => {
    const file = await importTestFile(library, { name: 'plan.txt' })
    expect((await compressItems(library, { selection: { fileIds: [file.id] } })).name).toBe('plan.txt.zip')
  })

  test('a directory survives compression and extraction', async () => {
    const work = await createTestDirectory(library, 'Work')
    await createTestDirectory(library, 'Empty', work.id)
    await importTestFile(library, { name: '計画.txt', content: 'plan', directoryId: work.id })
    expect(await extractFile(await compressItems(library, { selection: { directoryIds: [work.id] } }))).toEqual({ Empty: {}, '計画.txt': 'plan' })
  })

  test('stages a vault file only inside the protected directory', async () => {
    library.isVaultUnlocked = true
    const file = await importTestFile(library, { name: 'secret.txt', directoryId: VAULT_DIRECTORY_ID })
    const writes = ['copyFile', 'moveFile'].map(name => jest.spyOn(library.fileSystem, name))
    await compressItems(library, { selection: { fileIds: [file.id] } })
    expect(writes.flatMap(write => write.mock.calls.flat()).filter(path => !path.includes('/vault/'))).toEqual([])
  })
})
