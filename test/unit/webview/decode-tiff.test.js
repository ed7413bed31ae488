import fc from 'fast-check'

import { decodeTiff } from '#src/webview/images/decode-tiff.js'
import { createPixelTags, createPixelTiff, createTiff, encodeAscii } from '#test/support/image-fixtures.js'
import { createMutationArbitrary } from '#test/support/mutate-bytes.js'

const createTwoPixelTiff = tags => createPixelTiff({ width: 2, height: 1, pixels: [[255, 0, 0], [0, 0, 255]], tags })

test('decodes RGB samples to opaque RGBA', async () => {
  expect([...(await decodeTiff(createTwoPixelTiff())).rgba]).toEqual([255, 0, 0, 255, 0, 0, 255, 255])
})

test('decodes CMYK to opaque RGBA', async () => {
  const { rgba } = await decodeTiff(createPixelTiff({ width: 1, height: 1, pixels: [[255, 0, 0, 0]], tags: { 262: 5 } }))
  expect([...rgba]).toEqual([0, 255, 255, 255])
})

test('reports the orientation tag', async () => {
  expect(await decodeTiff(createTwoPixelTiff({ 274: 6 }))).toMatchObject({ width: 2, height: 1, orientation: 6 })
})

test('decodes the page at pageIndex, not counting a reduced-resolution copy', async () => {
  const createPage = (red, tags) => createPixelTags({ width: 1, height: 1, pixels: [[red, 0, 0]], tags })
  const bytes = createTiff([createPage(10, { next: 1 }), createPage(20, { 254: 1, next: 2 }), createPage(30)])
  expect((await decodeTiff(bytes, 1)).rgba[0]).toBe(30)
})

test('rejects a pageIndex past the end of a cyclic IFD chain', async () => {
  await expect(decodeTiff(createTwoPixelTiff({ next: 0 }), 1)).rejects.toThrow('pageIndex 1')
})

test.each([
  ['more than 64 megapixels', createTwoPixelTiff({ 256: 10_000, 257: 10_000 }), /10000x10000/],
  ['JPEG 2000 compression', createTwoPixelTiff({ 259: 34712 }), /compression 34712/],
  ['separate colour planes', createTwoPixelTiff({ 284: 2 }), /planar/],
  ['CIELab samples', createTwoPixelTiff({ 262: 8 }), /interpretation 8/],
  ['a truncated strip', createTwoPixelTiff().slice(0, -1), /strip/],
  ['text', encodeAscii('This is not an image.'), /no TIFF/]
])('rejects %s', async (_, bytes, expectedMessage) => {
  await expect(decodeTiff(bytes)).rejects.toThrow(expectedMessage)
})

test('a mutated file decodes to its declared size or is rejected', async () => {
  // A mutated size can be valid and large, which makes a run slow without adding a case.
  const hasSmallSize = bytes => [19, 20, 21, 31, 32, 33].every(position => !bytes[position])
  await fc.assert(fc.asyncProperty(createMutationArbitrary(createTwoPixelTiff()).filter(hasSmallSize), async bytes => {
    const [{ value: image, reason }] = await Promise.allSettled([decodeTiff(bytes)])
    if (image) expect(image.rgba).toHaveLength(image.width * image.height * 4)
    else expect(reason).toBeDefined()
  }), { seed: 5, numRuns: 500 })
})
