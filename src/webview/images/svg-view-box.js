// Reads the size of an SVG file that has only a viewBox, for which an <img> reports an arbitrary default.

const MAX_PROLOG_SIZE_BYTES = 16_384
const ABSOLUTE_LENGTH_PATTERN = /\s(width|height)\s*=\s*["'][^"'%]+["']/

// Returns { width, height }, or null when the root element has an absolute size or no usable viewBox.
export function getViewBoxSize (bytes) {
  const rootTag = /<svg\s[^<>]*>/.exec(String.fromCharCode(...bytes.subarray(0, MAX_PROLOG_SIZE_BYTES)))?.[0] ?? ''
  const viewBox = /\sviewBox\s*=\s*["']([^"']*)/.exec(rootTag)?.[1]
  if (!viewBox || ABSOLUTE_LENGTH_PATTERN.test(rootTag)) return null
  const [, , width, height] = viewBox.trim().split(/[\s,]+/).map(Number)
  return width > 0 && height > 0 && Number.isFinite(width * height) ? { width, height } : null
}
