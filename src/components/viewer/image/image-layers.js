// An image at three resolutions: its thumbnail while it loads, the fitted size, and full detail once it is zoomed.

import { useState } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'

import { Icon } from '#src/components/common/icon.js'
import { Skeleton } from '#src/components/common/skeleton.js'
import { TYPE_GROUP_ICONS } from '#src/components/file/type-icons.js'
import { getLongSide } from '#src/core/formats/image-size.js'
import { MAX_DISPLAY_SIZE_PX } from '#src/core/images/display-image.js'
import { usePlatform } from '#src/hooks/use-platform.js'

import { Checkerboard } from './checkerboard.js'

const TRANSPARENT_FORMATS = ['png', 'gif', 'webp', 'svg', 'tiff']
// A smaller gain in resolution is not worth a second decode.
const MIN_DETAIL_SCALE = 1.25

// ImageView decodes at the size of its view, so the detail layer is laid out enlarged and scaled back down.
function getDetailStyle (imageSize, fittedSize) {
  const scale = Math.min(MAX_DISPLAY_SIZE_PX, getLongSide(imageSize)) / (getLongSide(fittedSize) * PixelRatio.get())
  if (scale < MIN_DETAIL_SCALE) return null
  return {
    position: 'absolute',
    left: fittedSize.width * (1 - scale) / 2,
    top: fittedSize.height * (1 - scale) / 2,
    width: fittedSize.width * scale,
    height: fittedSize.height * scale,
    transform: [{ scale: 1 / scale }]
  }
}

export function ImageLayers ({ file, path, thumbnailPath, imageSize, fittedSize, isLoaded, hasDetail, onLoad, onError }) {
  const { ImageView } = usePlatform()
  const [isDetailLoaded, setIsDetailLoaded] = useState(false)
  const detailStyle = isLoaded && hasDetail ? getDetailStyle(imageSize, fittedSize) : null
  if (!detailStyle && isDetailLoaded) setIsDetailLoaded(false)
  const { isVault } = file

  return (
    <>
      {!isLoaded && <Skeleton style={StyleSheet.absoluteFill} />}
      {!isLoaded && <View style={styles.centered}><Icon icon={TYPE_GROUP_ICONS.image} size={42} strokeWidth={1} color='textTertiary' /></View>}
      {!isLoaded && thumbnailPath && <ImageView path={thumbnailPath} isVault={isVault} style={StyleSheet.absoluteFill} />}
      {isLoaded && TRANSPARENT_FORMATS.includes(file.format) && <Checkerboard />}
      {path && (
        <ImageView path={path} isVault={isVault} style={[StyleSheet.absoluteFill, isDetailLoaded && styles.hidden]} onLoad={onLoad} onError={onError} />
      )}
      {detailStyle && <ImageView path={path} isVault={isVault} style={detailStyle} onLoad={() => setIsDetailLoaded(true)} />}
    </>
  )
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 }
})
