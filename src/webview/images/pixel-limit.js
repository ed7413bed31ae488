// Refuses an image before its pixels are allocated: 64 megapixels take 256 MB as RGBA.

import { AppError } from '#src/core/errors.js'

const MAX_MEGAPIXEL_COUNT = 64

export function assertPixelCount ({ width, height }) {
  if (!(width > 0 && height > 0)) throw new Error(`assertPixelCount: size ${width}x${height} has no pixels`)
  if (width * height <= MAX_MEGAPIXEL_COUNT * 1_000_000) return
  throw new AppError('TOO_LARGE', `assertPixelCount: size ${width}x${height} exceeds ${MAX_MEGAPIXEL_COUNT} megapixels`, {
    userMessage: `Sheaf previews images of this type up to ${MAX_MEGAPIXEL_COUNT} megapixels.`
  })
}
