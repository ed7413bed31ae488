// One image of the gallery, fitted to the viewport, with its gestures.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'

import { getFittedSize, getScaleLimits } from '#src/core/images/zoom-geometry.js'
import { useThumbnail } from '#src/hooks/use-thumbnail.js'

import { ImageLayers } from './image-layers.js'
import { useImageGestures } from './use-image-gestures.js'
import { useZoom } from './use-zoom.js'

const UNKNOWN_IMAGE_SIZE = { width: 4, height: 3 }

// The loaded image decides the shape. Its reported size can be a downsampled one, so the stored size decides the resolution.
function getImageSize (loadedSize, storedWidth, storedHeight) {
  if (!loadedSize) return storedWidth && storedHeight ? { width: storedWidth, height: storedHeight } : UNKNOWN_IMAGE_SIZE
  const width = Math.max(loadedSize.width, storedWidth ?? 0)
  return { width, height: width * loadedSize.height / loadedSize.width }
}

export function ZoomableImage ({ file, path, hasPlaceholder, viewport, pager, isCurrent, onTap, onError }) {
  const thumbnail = useThumbnail(file)
  const [loadedSize, setLoadedSize] = useState(null)
  const [hasZoomed, setHasZoomed] = useState(false)
  if (hasZoomed && !isCurrent) setHasZoomed(false)

  const imageSize = getImageSize(loadedSize, thumbnail.width, thumbnail.height)
  const fittedSize = getFittedSize(imageSize, viewport)
  const { maxScale, doubleTapScale } = getScaleLimits(imageSize, viewport)
  const zoom = useZoom({ fittedSize, viewport, maxScale, isCurrent })
  const gesture = useImageGestures({ zoom, pager, doubleTapScale, onTap, onZoom: () => setHasZoomed(true) })

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View
          accessible
          accessibilityRole='image'
          accessibilityLabel={file.name}
          aria-busy={!loadedSize}
          style={[fittedSize, zoom.zoomStyle]}
        >
          <ImageLayers
            file={file}
            path={path}
            thumbnailPath={hasPlaceholder ? thumbnail.path : null}
            imageSize={imageSize}
            fittedSize={fittedSize}
            isLoaded={Boolean(loadedSize)}
            hasDetail={hasZoomed}
            onLoad={size => setLoadedSize(current => current ?? size)}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }
})
