import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { MAX_SHARED_FILE_COUNT, stageSharedFiles } from '#src/core/sharing/stage-shared-files.js'
import { openFileInOtherApp, shareFiles } from '#src/store/sharing/operations.js'
import { unlockVault } from '#src/store/vault/thunks.js'
import { createTestDirectory, importTestFile } from '#test/support/create-test-library.js'
import { createTestStore } from '#test/support/create-test-store.js'

let store
let library

const share = (...files) => store.dispatch(shareFiles({ fileIds: files.map(file => file.id) }))
const getLastRequest = () => library.platform.shareSheet.getRequests().at(-1)
const getSharedEntries = () => getLastRequest().files.map(({ name, bytes }) => [name, Buffer.from(bytes).toString()])
const listStagedDirectories = () => library.fileSystem.listDirectory(library.paths.getShareDirectory())

beforeEach(async () => ({ store, library } = await createTestStore()))

test('shares equally named files of two directories under distinct display names', async () => {
  const directory = await createTestDirectory(library, 'Work')
  const first = await importTestFile(library, { name: 'notes.txt', content: 'first' })
  const second = await importTestFile(library, { name: 'notes.txt', content: 'second', directoryId: directory.id })
  await share(first, second)
  expect(getSharedEntries()).toEqual([['notes.txt', 'first'], ['notes (2).txt', 'second']])
})

test('shares a 0-byte file with a 255-character Japanese name', async () => {
  await share(await importTestFile(library, { name: `${'あ'.repeat(251)}.txt`, content: '' }))
  expect(getSharedEntries()).toEqual([[`${'あ'.repeat(83)}.txt`, '']])
})

test('passes mimeType to openInOtherApp', async () => {
  await store.dispatch(openFileInOtherApp({ file: await importTestFile(library, { name: 'a.pdf' }) }))
  expect(getLastRequest().mimeType).toBe('application/pdf')
})

test('replaces the copies of the previous share', async () => {
  const file = await importTestFile(library, { name: 'a.txt' })
  await share(file)
  await share(file)
  expect(await listStagedDirectories()).toHaveLength(1)
})

test('shares a vault file while the vault is unlocked', async () => {
  await store.dispatch(unlockVault())
  await share(await importTestFile(library, { name: 'a.txt', content: 'secret', directoryId: VAULT_DIRECTORY_ID }))
  expect(getSharedEntries()).toEqual([['a.txt', 'secret']])
})

test('rejects a vault file while the vault is locked', async () => {
  const file = await importTestFile(library, { name: 'a.txt', directoryId: VAULT_DIRECTORY_ID })
  await expect(share(file)).rejects.toMatchObject({ code: 'VAULT_LOCKED' })
})

test('leaves no copy when the disk fills up', async () => {
  const files = [await importTestFile(library, { name: 'a.txt' }), await importTestFile(library, { name: 'b.txt', content: 'b'.repeat(100) })]
  library.fileSystem.setFreeBytes(50)
  await expect(share(...files)).rejects.toMatchObject({ code: 'DISK_FULL' })
  expect(await listStagedDirectories()).toEqual([])
})

test('leaves no copy after cancellation', async () => {
  const file = await importTestFile(library, { name: 'a.txt' })
  const abortController = new AbortController()
  const staging = stageSharedFiles(library, { fileIds: [file.id], signal: abortController.signal, onProgress: () => abortController.abort() })
  await expect(staging).rejects.toMatchObject({ code: 'CANCELLED' })
  expect(await listStagedDirectories()).toEqual([])
})

test('rejects more than MAX_SHARED_FILE_COUNT files', async () => {
  const files = Array.from({ length: MAX_SHARED_FILE_COUNT + 1 }, (_, index) => ({ id: String(index) }))
  await expect(share(...files)).rejects.toMatchObject({ code: 'TOO_MANY_FILES' })
})
