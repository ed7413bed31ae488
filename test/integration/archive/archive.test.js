import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js'
import fc from 'fast-check'

import { MAX_DIRECTORY_BYTES, MAX_ENTRY_COUNT } from '#src/core/archive/central-directory.js'
import { compressItems } from '#src/core/archive/compress-items.js'
import { extractArchive, FREE_SPACE_MARGIN_BYTES } from '#src/core/archive/extract-archive.js'
import { readArchive } from '#src/core/archive/read-archive.js'
import { MAX_DIRECTORY_DEPTH } from '#src/core/library/create-directory.js'
import { getFile } from '#src/core/library/get-items.js'
import { INBOX_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { createId } from '#src/core/utilities/create-id.js'
import { buildZip } from '#test/support/build-zip.js'
import { createTestDirectory, createTestLibrary, importTestFile, listNames, readTree } from '#test/support/create-test-library.js'
import { createMutationArbitrary } from '#test/support/mutate-bytes.js'

let library
beforeEach(async () => { library = await createTestLibrary() })

const importZip = content => importTestFile(library, { name: 'Test.zip', content })
const readZip = async entries => readArchive(library, { file: await importZip(buildZip(entries)) })
const readEntries = async entries => (await readZip(entries)).entries
const buildNestedName = depth => `${'d/'.repeat(depth)}a.txt`

async function buildZip64 (options) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { zip64: true, lastModDate: new Date(2027, 0, 1), ...options })
  await writer.add('a.txt', new TextReader('secret'))
  return Buffer.from(await writer.close())
}

async function extractFile (file, options) {
  const archive = await readArchive(library, { file })
  const { directory } = await extractArchive(library, { file, archive, targetDirectoryId: INBOX_DIRECTORY_ID, ...options })
  return readTree(library, directory.id)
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

  test('decodes every batch of names in the encoding of the first', async () => {
    const names = [...Array(2000).fill('d0c2bda8cec4b1becec4b5b52e747874'), 'c4a3']
    expect((await readEntries(names.map(hex => ({ name: Buffer.from(hex, 'hex'), method: 0 })))).at(-1).path).toBe('模')
  })

  test('skips an entry that no directory could hold', async () => {
    const { skippedPhrases } = await readZip([{ name: buildNestedName(MAX_DIRECTORY_DEPTH - 1) }, { name: buildNestedName(30_000) }])
    expect(skippedPhrases).toEqual(['1 entry nested too deeply'])
  })

  test('names an unsupported compression method', async () => {
    expect((await readZip([{ name: 'a.txt', method: 9 }])).skippedPhrases).toEqual(['1 entry with unsupported compression (Deflate64)'])
  })

  test('skips a symbolic link', async () => {
    expect((await readZip([{ name: 'link', unixMode: 0o120777 }])).skippedPhrases).toEqual(['1 symbolic link'])
  })

  test('reads a central directory that spans several reads', async () => {
    expect(await readEntries(Array.from({ length: 3000 }, (_, index) => ({ name: `${'d'.repeat(100)}/${index}`, method: 0 })))).toHaveLength(3000)
  })

  test('refuses an archive that has more entries than it counts', async () => {
    const bytes = buildZip([{ name: 'a.txt' }, { name: 'b.txt' }])
    bytes.writeUInt16LE(1, bytes.length - 12)
    await expect(readArchive(library, { file: await importZip(bytes) })).rejects.toMatchObject({ code: 'CORRUPT_ARCHIVE' })
  })

  test.each([['entry count', 32, MAX_ENTRY_COUNT], ['directory length', 40, MAX_DIRECTORY_BYTES]])(
    'refuses an excessive %s from the end record alone',
    async (field, fieldOffset, limit) => {
      const bytes = await buildZip64()
      bytes.writeUInt32LE(limit + 1, bytes.lastIndexOf('PK\x06\x06') + fieldOffset)
      await expect(readArchive(library, { file: await importZip(bytes) })).rejects.toMatchObject({ code: 'TOO_MANY_ENTRIES' })
    }
  )

  test('refuses paths that imply more directories than the entry limit', async () => {
    const entries = Array.from({ length: MAX_ENTRY_COUNT / 50 }, (_, index) => ({ name: `${index}/${buildNestedName(50)}`, method: 0 }))
    await expect(readZip(entries)).rejects.toMatchObject({ code: 'TOO_MANY_ENTRIES' })
  })

  test.each([
    ['plain', () => buildZip([{ name: 'a/b.txt', content: 'text' }, { name: 'é.txt' }])],
    ['zip64 and AES', () => buildZip64({ password: 'open sesame' })]
  ])('gives a listing or a message for the user for any mutation of a %s archive', async (kind, buildBytes) => {
    await fc.assert(fc.asyncProperty(createMutationArbitrary(new Uint8Array(await buildBytes())), async bytes => {
      const [result] = await Promise.allSettled([readArchive(library, { file: await importTestFile(library, { name: `${createId()}.zip`, content: bytes }) })])
      expect(result.value?.entries ?? result.reason.userMessage).toBeDefined()
    }), { seed: 1, numRuns: 400 })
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

  test('refuses, before it decompresses, a tree that is too deep for the target', async () => {
    const extract = jest.spyOn(library.platform.archiver, 'extract')
    await expect(extractEntries([{ name: buildNestedName(MAX_DIRECTORY_DEPTH - 1) }])).rejects.toMatchObject({ code: 'TOO_DEEP' })
    expect(extract).not.toHaveBeenCalled()
  })

  test('extracts a tree that reaches the depth limit', async () => {
    const tree = await extractEntries([{ name: `Test/${buildNestedName(MAX_DIRECTORY_DEPTH - 2)}`, content: 'deepest' }])
    expect(JSON.stringify(tree)).toContain('deepest')
  })

  test.each(['onProgress', 'onImportProgress'])('leaves nothing when it is cancelled from %s', async listenerName => {
    const abortController = new AbortController()
    const options = { signal: abortController.signal, [listenerName]: ({ completedCount }) => completedCount === 1 && abortController.abort() }
    const entries = [{ name: 'a.txt', content: 'a' }, { name: 'b/c.txt', content: 'c' }]
    await expect(extractEntries(entries, options)).rejects.toMatchObject({ code: 'CANCELLED' })
    await expectOnlyTheArchive()
  })

  describe('with an encrypted archive', () => {
    let file
    beforeEach(async () => { file = await importZip(await buildZip64({ password: 'open sesame' })) })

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
    const { id: fileId } = await compressItems(library, { selection: { directoryIds: [work.id] } })
    expect(await extractFile(await getFile(library, { fileId }))).toEqual({ Empty: {}, '計画.txt': 'plan' })
  })

  test('succeeds when the vault locks during the job', async () => {
    library.isVaultUnlocked = true
    const file = await importTestFile(library, { name: 'secret.txt', directoryId: VAULT_DIRECTORY_ID })
    const onProgress = () => { library.isVaultUnlocked = false }
    expect((await compressItems(library, { selection: { fileIds: [file.id] }, onProgress })).name).toBe('secret.txt.zip')
  })

  test('stages a vault file only inside the protected directory', async () => {
    library.isVaultUnlocked = true
    const file = await importTestFile(library, { name: 'secret.txt', directoryId: VAULT_DIRECTORY_ID })
    const writes = ['copyFile', 'moveFile'].map(name => jest.spyOn(library.fileSystem, name))
    await compressItems(library, { selection: { fileIds: [file.id] } })
    expect(writes.flatMap(write => write.mock.calls.flat()).filter(path => !path.includes('/vault/'))).toEqual([])
  })
})
