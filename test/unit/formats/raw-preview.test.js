import { toByteArray } from 'base64-js'
import fc from 'fast-check'

import { findRawPreview, readRawPreview } from '#src/core/formats/raw-preview.js'
import { readIfdTree, TIFF_TAGS } from '#src/core/formats/tiff-ifds.js'
import { concatBytes, createJpegHeader, createJpegTags, createTiff, encodeAscii } from '#test/support/image-fixtures.js'
import { createMutationArbitrary } from '#test/support/mutate-bytes.js'

function createSource (bytes) {
  const source = { sizeBytes: bytes.length, readCount: 0, readByteCount: 0 }
  source.readBytes = async (position, length) => {
    if (!(position >= 0 && position + length <= bytes.length)) throw new RangeError(`position ${position}, length ${length}`)
    source.readCount++
    source.readByteCount += length
    return bytes.slice(position, position + length)
  }
  source.readBase64 = async (position, length) => Buffer.from(await source.readBytes(position, length)).toString('base64')
  return source
}

async function extractPreview (source) {
  const preview = await findRawPreview(source)
  return preview && concatBytes(...(await readRawPreview(source, preview)).map(toByteArray))
}

const createStripTags = jpeg => ({ 259: 7, 273: jpeg, 279: jpeg.length })
const findInIfds = (ifds, options) => findRawPreview(createSource(createTiff(ifds)), options)

function createCameraFile ({ isLittleEndian, orientation = 1, scanSizeBytes } = {}) {
  return createTiff([
    { 274: orientation, 330: [{ ifdIndex: 1 }, { ifdIndex: 2 }], next: 3 },
    createJpegTags(createJpegHeader({ width: 6000, height: 4000, scanSizeBytes })),
    createStripTags(createJpegHeader({ width: 640, height: 424 })),
    createJpegTags(createJpegHeader({ width: 160, height: 120 }))
  ], { isLittleEndian })
}

test.each([true, false])('finds the largest preview when isLittleEndian is %s', async isLittleEndian => {
  expect(await findRawPreview(createSource(createCameraFile({ isLittleEndian })))).toMatchObject({ width: 6000, height: 4000 })
})

test('finds the smallest preview that reaches minSizePx', async () => {
  expect(await findRawPreview(createSource(createCameraFile()), { minSizePx: 384 })).toMatchObject({ width: 640 })
})

test('reads under 1 KB to locate a preview of 200 KB', async () => {
  const source = createSource(createCameraFile({ scanSizeBytes: 200_000 }))
  await findRawPreview(source)
  expect(source.readByteCount).toBeLessThan(1024)
})

test('skips a strip of colour filter array data', async () => {
  expect(await findInIfds([{ 262: 32803, ...createStripTags(createJpegHeader({ width: 6000, height: 4000 })) }])).toBeNull()
})

test('skips a lossless JPEG frame', async () => {
  expect(await findInIfds([createStripTags(createJpegHeader({ width: 6000, height: 4000, frameMarker: 0xc3 }))])).toBeNull()
})

test('skips a preview that ends past the end of the file', async () => {
  expect(await findInIfds([{ 513: createJpegHeader({ width: 64, height: 48 }), 514: 5000 }])).toBeNull()
})

test('reports the upright sensor size when the preview is smaller', async () => {
  const preview = await findInIfds([{ 256: 6000, 257: 4000, 274: 6, ...createJpegTags(createJpegHeader({ width: 1616, height: 1080 })) }])
  expect(preview.imageSize).toEqual({ width: 4000, height: 6000 })
})

test('terminates on a cyclic IFD chain', async () => {
  expect(await findInIfds([{ 274: 1, next: 1 }, { 330: { ifdIndex: 0 }, next: 0 }])).toBeNull()
})

test.each([['an empty file', ''], ['text', 'This is not a camera file.']])('finds nothing in %s', async (_, text) => {
  expect(await findRawPreview(createSource(encodeAscii(text)))).toBeNull()
})

test('writes the orientation of IFD0 into the extracted JPEG', async () => {
  const source = createSource(createCameraFile({ orientation: 8 }))
  const jpeg = await extractPreview(source)
  const [exifIfd] = await readIfdTree(createSource(jpeg.slice(12)))
  expect(exifIfd.get(TIFF_TAGS.orientation)).toEqual([8])
})

test('replaces the Exif segment of the preview and keeps its colour profile', async () => {
  const createSegment = (marker, text) => concatBytes([0xff, marker, 0, text.length + 2], encodeAscii(text))
  const segments = [createSegment(0xe1, 'Exif stale'), createSegment(0xe2, 'ICC_PROFILE')]
  const source = createSource(createTiff([createJpegTags(createJpegHeader({ width: 64, height: 48, segments }))]))
  const text = String.fromCharCode(...await extractPreview(source))
  expect(text).toContain('ICC_PROFILE')
  expect(text).not.toContain('stale')
})

test('reads a large preview whole, in parts of under 1 MB', async () => {
  const jpeg = createJpegHeader({ width: 6000, height: 4000, scanSizeBytes: 1_100_000 })
  const source = createSource(createTiff([createJpegTags(jpeg)]))
  const [, ...bodyParts] = (await readRawPreview(source, await findRawPreview(source))).map(toByteArray)
  expect(Math.max(...bodyParts.map(part => part.length))).toBeLessThan(1_000_000)
  expect(Buffer.compare(Buffer.concat(bodyParts), jpeg.subarray(2))).toBe(0)
})

test('a mutated file yields a JPEG or null, within a bounded number of reads', async () => {
  await fc.assert(fc.asyncProperty(createMutationArbitrary(createCameraFile()), async bytes => {
    const source = createSource(bytes)
    const jpeg = await extractPreview(source)
    if (jpeg) expect([...jpeg.subarray(0, 2)]).toEqual([0xff, 0xd8])
    expect(source.readCount).toBeLessThan(500)
  }), { seed: 5, numRuns: 2000 })
})
