// Sizes, counts and durations as the interface shows them.

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB']

// Decimal units, as the file managers of both systems use.
const BYTES_PER_UNIT = 1000

export function formatSize (sizeBytes) {
  let value = sizeBytes
  let unitIndex = 0
  while (Math.round(value) >= BYTES_PER_UNIT && unitIndex < SIZE_UNITS.length - 1) {
    value /= BYTES_PER_UNIT
    unitIndex++
  }
  const fractionDigits = unitIndex >= 2 && value < 100 ? 1 : 0
  return `${Number(value.toFixed(fractionDigits))} ${SIZE_UNITS[unitIndex]}`
}

export function formatNumber (number) {
  return String(number).replace(/\B(?=(\d{3})+$)/g, ',')
}

export function formatCount (count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`
}

export function formatDuration (durationMs) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000))
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = String(totalSeconds % 60).padStart(2, '0')
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`
}
