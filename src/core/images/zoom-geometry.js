// The arithmetic of zooming and paging, in points. A translation is measured from the centre of the viewport.
// The functions run in gesture callbacks on the UI thread.

const MIN_MAX_SCALE = 4
const DOUBLE_TAP_SCALE = 2.5
// How far ahead a fling is projected to decide whether it turns the page.
const FLING_PROJECTION_SECONDS = 0.25

export function clamp (value, min, max) {
  'worklet'
  return Math.min(max, Math.max(min, value))
}

export function getFittedSize (imageSize, viewport) {
  const scale = Math.min(viewport.width / imageSize.width, viewport.height / imageSize.height)
  return { width: imageSize.width * scale, height: imageSize.height * scale }
}

// The maximum shows one image pixel as one point. A double tap fills the viewport with a panorama or a long screenshot.
export function getScaleLimits (imageSize, viewport) {
  const fittedSize = getFittedSize(imageSize, viewport)
  const coverScale = Math.max(viewport.width / fittedSize.width, viewport.height / fittedSize.height)
  const doubleTapScale = Math.max(DOUBLE_TAP_SCALE, coverScale)
  return { doubleTapScale, maxScale: Math.max(MIN_MAX_SCALE, doubleTapScale, imageSize.width / fittedSize.width) }
}

export function getMaxTranslation (fittedLength, viewportLength, scale) {
  'worklet'
  return Math.max(0, (fittedLength * scale - viewportLength) / 2)
}

// The translation that keeps the image point under focalOffset in position while the scale changes by scaleRatio.
export function getZoomedTranslation (translation, focalOffset, scaleRatio) {
  'worklet'
  return focalOffset - (focalOffset - translation) * scaleRatio
}

// position is in pages, and velocity in pages a second towards higher indexes.
export function getTargetIndex ({ index, position, velocity, pageCount }) {
  'worklet'
  const step = clamp(Math.round(position - index + velocity * FLING_PROJECTION_SECONDS), -1, 1)
  // A fling against the drag cancels the turn and does not reverse it.
  return step * (position - index) > 0 ? clamp(index + step, 0, pageCount - 1) : index
}
