import { findSliceAt, layOutSlices } from '#src/core/storage/ring-slices.js'

const createSlices = (...sizes) => layOutSlices(sizes.map(sizeBytes => ({ sizeBytes })))

test('slices are proportional to their sizes and close the ring', () => {
  expect(createSlices(300, 100).map(({ startTurn, endTurn }) => [startTurn, endTurn])).toEqual([[0, 0.75], [0.75, 1]])
})

test('a tiny type group keeps a visible slice', () => {
  const [, { startTurn, endTurn }] = createSlices(1e12, 1)
  expect(endTurn - startTurn).toBeGreaterThan(0.015)
})

test.each([[{ x: 1, y: -1 }, 300], [{ x: -1, y: 1 }, 300], [{ x: -1, y: -1 }, 100]])('the point %j lies in the slice of %d bytes', (point, sizeBytes) => {
  expect(findSliceAt(createSlices(300, 100), point).sizeBytes).toBe(sizeBytes)
})
