import fc from 'fast-check'

import { decodeRgbe } from '#src/webview/images/decode-rgbe.js'
import { toneMapInPlace } from '#src/webview/images/tone-map.js'
import { createRadianceFile, encodeAscii } from '#test/support/image-fixtures.js'
import { createMutationArbitrary } from '#test/support/mutate-bytes.js'

// Red is eight literals; green, blue and the exponent are one run each.
const RUN_LENGTH_FILE = createRadianceFile({
  resolution: '-Y 1 +X 8',
  data: [2, 2, 0, 8, 8, 1, 2, 3, 4, 5, 6, 7, 8, 136, 20, 136, 30, 136, 128]
})

describe('decodeRgbe', () => {
  test('decodes uncompressed pixels', () => {
    const data = [10, 20, 30, 128, 40, 50, 60, 129]
    expect([...decodeRgbe(createRadianceFile({ resolution: '-Y 2 +X 1', data })).rgbe]).toEqual(data)
  })

  test('decodes channel runs and literals', () => {
    expect([...decodeRgbe(RUN_LENGTH_FILE).rgbe.subarray(24)]).toEqual([7, 20, 30, 128, 8, 20, 30, 128])
  })

  test('decodes the older whole-pixel runs', () => {
    const { rgbe } = decodeRgbe(createRadianceFile({ resolution: '-Y 1 +X 3', data: [9, 8, 7, 128, 1, 1, 1, 2] }))
    expect([...rgbe.subarray(8)]).toEqual([9, 8, 7, 128])
  })

  test('reports a bottom-up scan order as a vertical flip', () => {
    expect(decodeRgbe(createRadianceFile({ resolution: '+Y 1 +X 1', data: [9, 8, 7, 128] })).orientation).toBe(4)
  })

  test.each([
    ['more than 64 megapixels', createRadianceFile({ resolution: '-Y 9000 +X 9000', data: [] }), /9000x9000/],
    ['truncated pixel data', RUN_LENGTH_FILE.slice(0, -1), /truncated/],
    ['a run past the end of its scanline', createRadianceFile({ resolution: '-Y 1 +X 8', data: [2, 2, 0, 8, 137, 1] }), /runLength 9/],
    ['text', encodeAscii('ENVI\nsamples = 12\n'), /Radiance header/]
  ])('rejects %s', (_, bytes, expectedMessage) => {
    expect(() => decodeRgbe(bytes)).toThrow(expectedMessage)
  })

  test('a mutated file decodes to its declared size or fails with a message of the decoder', async () => {
    await fc.assert(fc.asyncProperty(createMutationArbitrary(RUN_LENGTH_FILE), async bytes => {
      const [{ value: image, reason }] = await Promise.allSettled([Promise.resolve(bytes).then(decodeRgbe)])
      if (image) expect(image.rgbe).toHaveLength(image.width * image.height * 4)
      else expect(reason.message).toMatch(/^(decodeRgbe|assertPixelCount):/)
    }), { seed: 5, numRuns: 2000 })
  })
})

describe('toneMapInPlace', () => {
  const mapGreyPixels = exponents => toneMapInPlace(Uint8Array.from(exponents.flatMap(exponent => [128, 128, 128, exponent])))
    .filter((_, index) => index % 4 === 0)

  test('does not depend on the absolute radiance', () => {
    expect(mapGreyPixels([100, 102])).toEqual(mapGreyPixels([150, 152]))
  })

  test('keeps highlights distinct across 12 stops', () => {
    expect(new Set(mapGreyPixels([122, 126, 130, 132, 134])).size).toBe(5)
  })

  test('maps a zero exponent to opaque black', () => {
    expect([...toneMapInPlace(new Uint8Array(4))]).toEqual([0, 0, 0, 255])
  })
})
