import { getMaxTranslation, getScaleLimits, getTargetIndex, getZoomedTranslation } from '#src/core/images/zoom-geometry.js'

const VIEWPORT = { width: 400, height: 800 }

test('a zoom keeps the image point under the focal point', () => {
  const translation = getZoomedTranslation(20, 100, 3)
  expect((100 - translation) / 3).toBe(100 - 20)
})

test('an image narrower than the viewport cannot be translated', () => {
  expect(getMaxTranslation(100, 400, 2)).toBe(0)
})

test('a double tap fills the viewport with a panorama', () => {
  expect(getScaleLimits({ width: 8000, height: 1000 }, VIEWPORT).doubleTapScale).toBe(16)
})

test('the maximum scale shows one pixel of a large image as one point', () => {
  expect(getScaleLimits({ width: 6000, height: 4000 }, VIEWPORT).maxScale).toBe(15)
})

test.each([
  ['a short, slow drag stays', { index: 2, position: 2.2, velocity: 0 }, 2],
  ['a drag past half a page advances', { index: 2, position: 2.6, velocity: 0 }, 3],
  ['a short fling goes back', { index: 2, position: 1.9, velocity: -3 }, 1],
  ['a fast fling turns one page only', { index: 2, position: 2.4, velocity: 30 }, 3],
  ['a fling against the drag stays', { index: 2, position: 2.6, velocity: -30 }, 2],
  ['a drag past the last page stays', { index: 4, position: 4.9, velocity: 3 }, 4]
])('%s', (_, gesture, expectedIndex) => {
  expect(getTargetIndex({ ...gesture, pageCount: 5 })).toBe(expectedIndex)
})
