// Refuses an image before its pixels are allocated: 64 megapixels take 256 MB as RGBA.

const MAX_PIXEL_COUNT = 64_000_000

export function assertPixelCount ({ width, height }) {
  if (!(width > 0 && height > 0 && width * height <= MAX_PIXEL_COUNT)) {
    throw new Error(`assertPixelCount: size ${width}x${height} is outside 1 to ${MAX_PIXEL_COUNT} pixels`)
  }
}
