import { createWav } from '#dev/automation/create-wav.js'
import { deleteItems } from '#src/core/library/delete-items.js'
import { getFile } from '#src/core/library/get-items.js'
import { moveItems } from '#src/core/library/move-items.js'
import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { ensureThumbnail } from '#src/core/thumbnails/ensure-thumbnail.js'
import { clearThumbnailCache, getThumbnailCacheSize } from '#src/core/thumbnails/thumbnail-cache.js'
import { createImageLibrary } from '#test/support/create-image-library.js'
import { importTestFile } from '#test/support/create-test-library.js'
import { createJpegHeader, createJpegTags, createTiff } from '#test/support/image-fixtures.js'

const JPEG = createJpegHeader({ width: 1800, height: 1200 })
const RAW_FILE = createTiff([{ 256: 6000, 257: 4000, 274: 6, ...createJpegTags(JPEG) }])

let library, createThumbnail

const importPhoto = options => importTestFile(library, { name: 'photo.jpg', content: JPEG, ...options })
const ensure = file => ensureThumbnail(library, { fileId: file.id })
const toSelection = file => ({ fileIds: [file.id], directoryIds: [] })
const listContentPaths = () => library.fileSystem.listFilePaths().filter(path => !path.endsWith('/space-reserve'))
const listPathsOutsideVault = () => listContentPaths().filter(path => !path.includes('/vault/'))

function interruptThumbnailer (operation) {
  const renderThumbnail = createThumbnail.getMockImplementation()
  createThumbnail.mockImplementationOnce(async request => {
    const result = await renderThumbnail(request)
    await operation()
    return result
  })
}

beforeEach(async () => {
  ({ library, createThumbnail } = await createImageLibrary())
})

test('writes the thumbnail and stores the dimensions', async () => {
  const file = await importPhoto()
  await ensure(file)
  expect(await library.fileSystem.exists(library.paths.getThumbnailPath(file))).toBe(true)
  expect(await getFile(library, { fileId: file.id })).toMatchObject({ thumbnailState: 'ready', width: 1800, height: 1200 })
})

test('reuses a cached thumbnail', async () => {
  const file = await importPhoto()
  await ensure(file)
  await ensure(file)
  expect(createThumbnail).toHaveBeenCalledTimes(1)
})

test('regenerates a thumbnail that the system purged', async () => {
  const file = await importPhoto()
  await ensure(file)
  await library.fileSystem.remove(library.paths.getThumbnailDirectory(file))
  await ensure(file)
  expect(await library.fileSystem.exists(library.paths.getThumbnailPath(file))).toBe(true)
})

test('does not retry after a decoding failure', async () => {
  const file = await importPhoto({ content: 'damaged' })
  await ensure(file)
  expect(await ensure(file)).toMatchObject({ thumbnailState: 'failed' })
  expect(createThumbnail).toHaveBeenCalledTimes(1)
})

test('retries after a full disk', async () => {
  const file = await importPhoto()
  library.fileSystem.setFreeBytes(0)
  await expect(ensure(file)).rejects.toMatchObject({ code: 'DISK_FULL' })
  library.fileSystem.setFreeBytes()
  expect(await ensure(file)).toMatchObject({ thumbnailState: 'ready' })
})

test('retries after a native write error on a full disk', async () => {
  const file = await importPhoto()
  library.fileSystem.setFreeBytes(0)
  createThumbnail.mockRejectedValueOnce(new Error('cannot write outputPath'))
  await expect(ensure(file)).rejects.toThrow('cannot write outputPath')
  library.fileSystem.setFreeBytes()
  expect(await ensure(file)).toMatchObject({ thumbnailState: 'ready' })
})

test('uses the embedded preview of a RAW file and stores the upright sensor size', async () => {
  const file = await importPhoto({ name: 'photo.nef', content: RAW_FILE })
  expect(await ensure(file)).toMatchObject({ thumbnailState: 'ready', width: 4000, height: 6000 })
})

test('uses the cover art of an audio file without storing its dimensions', async () => {
  const file = await importTestFile(library, { name: 'song.wav', content: createWav({ pictureBytes: JPEG }) })
  expect(await ensure(file)).toMatchObject({ thumbnailState: 'ready', width: null })
  expect(library.fileSystem.getBytes(library.paths.getThumbnailPath(file))).toEqual(JPEG)
})

test('stores the duration of an audio file that has no cover art', async () => {
  const file = await importTestFile(library, { name: 'song.wav', content: createWav() })
  await ensure(file)
  expect(await getFile(library, { fileId: file.id })).toMatchObject({ thumbnailState: 'failed', durationMs: 1000 })
})

test('writes nothing outside the protected directory for a vault file', async () => {
  library.isVaultUnlocked = true
  await ensure(await importPhoto({ name: 'photo.nef', content: RAW_FILE, directoryId: VAULT_DIRECTORY_ID }))
  const [{ sourcePath, outputPath }] = createThumbnail.mock.lastCall
  expect([sourcePath, outputPath]).toEqual([expect.stringContaining('/vault/'), expect.stringContaining('/vault/')])
  expect(listPathsOutsideVault()).toEqual([])
})

test('discards the thumbnail of a file that moved to the vault meanwhile', async () => {
  const file = await importPhoto()
  interruptThumbnailer(() => moveItems(library, { selection: toSelection(file), targetDirectoryId: VAULT_DIRECTORY_ID }))
  await expect(ensure(file)).rejects.toMatchObject({ code: 'VAULT_LOCKED' })
  expect(listPathsOutsideVault()).toEqual([])
})

test('discards the thumbnail of a file that was deleted meanwhile', async () => {
  const file = await importPhoto()
  interruptThumbnailer(() => deleteItems(library, { selection: toSelection(file) }))
  await expect(ensure(file)).rejects.toMatchObject({ code: 'NOT_FOUND' })
  expect(listContentPaths()).toEqual([])
})

describe('the cache', () => {
  test('has the size of its thumbnails', async () => {
    await ensure(await importPhoto())
    expect(await getThumbnailCacheSize(library)).toBe(JPEG.length)
  })

  test('clearing leaves only the stored files', async () => {
    const file = await importPhoto()
    await ensure(file)
    await clearThumbnailCache(library)
    expect(listContentPaths()).toEqual([library.paths.getFilePath(file)])
  })

  test('clearing allows a failed thumbnail another attempt', async () => {
    const file = await importPhoto({ content: 'damaged' })
    await ensure(file)
    await clearThumbnailCache(library)
    await ensure(file)
    expect(createThumbnail).toHaveBeenCalledTimes(2)
  })
})
