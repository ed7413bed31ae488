// Arithmetic on { width, height } sizes and Exif orientations.

export function normalizeOrientation (orientation) {
  return orientation >= 1 && orientation <= 8 ? orientation : 1
}

// Exif orientations 5 to 8 exchange the axes.
export function getUprightSize ({ width, height }, orientation) {
  return orientation >= 5 ? { width: height, height: width } : { width, height }
}

export function getLongSide ({ width, height }) {
  return Math.max(width, height)
}

export function scaleToLongSide (size, longSidePx) {
  const scale = longSidePx / getLongSide(size)
  return { width: Math.max(1, Math.round(size.width * scale)), height: Math.max(1, Math.round(size.height * scale)) }
}

export function limitLongSide (size, maxSizePx) {
  return scaleToLongSide(size, Math.min(maxSizePx, getLongSide(size)))
}
