import { formatCount, formatDuration, formatSize } from '#src/core/formats/format-values.js'

test.each([[0, '0 B'], [999, '999 B'], [12_400, '12 KB'], [999_900, '1 MB'], [2_440_000, '2.4 MB'], [412_300_000, '412 MB'], [18_400_000_000, '18.4 GB']])(
  'formatSize(%d) is %s', (sizeBytes, expected) => expect(formatSize(sizeBytes)).toBe(expected)
)

test.each([[1, '1 file'], [2418, '2,418 files']])('formatCount(%d) is %s', (count, expected) => expect(formatCount(count, 'file')).toBe(expected))

test.each([[-5, '0:00'], [1_122_900, '18:42'], [3_725_000, '1:02:05']])(
  'formatDuration(%d) is %s', (durationMs, expected) => expect(formatDuration(durationMs)).toBe(expected)
)
