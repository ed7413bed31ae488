// Names a video's resolution class, such as "1080p".

const STANDARD_HEIGHTS = [720, 1080, 1440, 2160, 4320]
// Covers cinema widths (2048 and 4096) and the padding or cropping of a few pixels.
const HEIGHT_TOLERANCE = 0.07

// The long side counts too, since a 1920x800 film is 1080p.
export function formatResolution ({ width, height }) {
  const equivalentHeight = Math.max(Math.min(width, height), Math.round(Math.max(width, height) * 9 / 16))
  return `${STANDARD_HEIGHTS.find(standardHeight => Math.abs(equivalentHeight / standardHeight - 1) <= HEIGHT_TOLERANCE) ?? equivalentHeight}p`
}
