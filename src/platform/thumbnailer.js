// Writes JPEG thumbnails of images, videos and PDFs through the app's native module.

import { NativeModules, Platform } from 'react-native'

import { assertLocalMedia } from './vlc/assert-local-media.js'

const { SheafThumbnailer } = NativeModules

export const thumbnailer = {
  /** Resolves with the upright size and the duration of the source, each null where it is unknown. */
  async createThumbnail ({ sourcePath, kind, outputPath, maxSizePx }) {
    // iOS falls back to libVLC for a video that AVFoundation cannot read.
    if (kind === 'video' && Platform.OS === 'ios') await assertLocalMedia(sourcePath)
    const { width, height, durationMs } = await SheafThumbnailer.createThumbnail({
      sourcePath,
      kind,
      outputPath,
      maxSizePx: Math.round(maxSizePx)
    })
    // Native code reports an unknown value as 0.
    return { width: width || null, height: height || null, durationMs: durationMs || null }
  }
}
