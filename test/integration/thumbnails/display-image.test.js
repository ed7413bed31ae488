import { prepareDisplayImage } from '#src/core/images/display-image.js'
import { getFile } from '#src/core/library/get-items.js'
import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { createImageLibrary } from '#test/support/create-image-library.js'
import { importTestFile } from '#test/support/create-test-library.js'
import { createJpegHeader, createJpegTags, createTiff } from '#test/support/image-fixtures.js'

const RASTER = { base64Parts: ['AQID', 'BA=='], width: 9000, height: 6000 }
const createRawFile = width => createTiff([createJpegTags(createJpegHeader({ width, height: 100 }))])

let library, createThumbnail, run

async function prepare (options, pageIndex) {
  const file = await importTestFile(library, options)
  return { file, path: await prepareDisplayImage(library, { file, pageIndex }) }
}

beforeEach(async () => {
  run = jest.fn(async () => RASTER);
  ({ library, createThumbnail } = await createImageLibrary({ conversionWorker: { run } }))
})

test('stores the dimensions of the source', async () => {
  const { file } = await prepare({ name: 'scan.tif' })
  expect(await getFile(library, { fileId: file.id })).toMatchObject({ width: 9000, height: 6000 })
})

test('writes every part of the raster', async () => {
  const { path } = await prepare({ name: 'scan.tif' })
  expect([...library.fileSystem.getBytes(path)]).toEqual([1, 2, 3, 4])
})

test('converts a file once', async () => {
  const { file } = await prepare({ name: 'scan.tif' })
  await prepareDisplayImage(library, { file })
  expect(run).toHaveBeenCalledTimes(1)
})

test('keeps the conversion of a vault file in the protected directory', async () => {
  const { path } = await prepare({ name: 'scan.tif', directoryId: VAULT_DIRECTORY_ID })
  expect(path).toContain('/vault/')
})

test('falls back to the system decoder when the rasterizer fails', async () => {
  run.mockRejectedValue(new Error('not a TIFF'))
  const content = createJpegHeader({ width: 8, height: 8 })
  const { path } = await prepare({ name: 'mislabelled.tif', content })
  expect(library.fileSystem.getBytes(path)).toEqual(content)
})

test('never substitutes the first page for a later one', async () => {
  run.mockRejectedValue(new Error('damaged page'))
  await expect(prepare({ name: 'scan.tif', content: createJpegHeader({ width: 8, height: 8 }) }, 1)).rejects.toThrow('damaged page')
})

test('refuses an SVG over 16 MB without reading it', async () => {
  const file = { ...await importTestFile(library, { name: 'map.svg' }), sizeBytes: 17 * 1024 * 1024 }
  await expect(prepareDisplayImage(library, { file })).rejects.toMatchObject({ code: 'TOO_LARGE' })
  expect(run).not.toHaveBeenCalled()
})

test('displays a large RAW preview without the system decoder', async () => {
  await prepare({ name: 'photo.arw', content: createRawFile(1616) })
  expect(createThumbnail).not.toHaveBeenCalled()
})

test('tries the system decoder before a small RAW preview', async () => {
  const { path } = await prepare({ name: 'photo.dng', content: createRawFile(256) })
  expect(createThumbnail).toHaveBeenCalledTimes(1)
  expect([...library.fileSystem.getBytes(path).subarray(0, 2)]).toEqual([0xff, 0xd8])
})
