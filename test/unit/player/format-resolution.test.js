import { formatResolution } from '#src/core/player/format-resolution.js'

test.each([
  [1920, 1080, '1080p'],
  [1080, 1920, '1080p'],
  [1916, 800, '1080p'],
  [1920, 1088, '1080p'],
  [4096, 2160, '2160p'],
  [720, 576, '576p']
])('names %ix%i as %s', (width, height, expectedName) => {
  expect(formatResolution({ width, height })).toBe(expectedName)
})
