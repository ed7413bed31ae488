// Decides which playback position is worth returning to.

const MAX_MARGIN_MS = 10_000
const MARGIN_FRACTION = 0.05

// A video that was barely started, or watched to its last seconds, starts again from the beginning.
export function getResumePositionMs ({ positionMs, durationMs }) {
  if (!positionMs || !durationMs) return 0
  const marginMs = Math.min(MAX_MARGIN_MS, durationMs * MARGIN_FRACTION)
  return positionMs < marginMs || positionMs > durationMs - marginMs ? 0 : Math.round(positionMs)
}
