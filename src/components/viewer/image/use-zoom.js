// The scale and translation of one image, with the worklets that change them within their limits.

import { useEffect } from 'react'
import { useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated'

import { clamp, getMaxTranslation, getZoomedTranslation } from '#src/core/images/zoom-geometry.js'
import { slideTiming } from '#src/styles/motion.js'

// A pinch may pass the limits by this factor before it springs back.
const OVERSHOOT_FACTOR = 1.5

export function useZoom ({ fittedSize, viewport, maxScale, isCurrent }) {
  const scale = useSharedValue(1)
  const translateX = useSharedValue(0)
  const translateY = useSharedValue(0)
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }, { scale: scale.get() }]
  }))

  // Leaving the page or rotating the device returns the image to its fitted size.
  useEffect(() => {
    scale.set(withTiming(1, slideTiming))
    translateX.set(withTiming(0, slideTiming))
    translateY.set(withTiming(0, slideTiming))
  }, [isCurrent, viewport.width, scale, translateX, translateY])

  function getLimits (atScale) {
    'worklet'
    return {
      x: getMaxTranslation(fittedSize.width, viewport.width, atScale),
      y: getMaxTranslation(fittedSize.height, viewport.height, atScale)
    }
  }

  function getTranslationAt (nextScale, focalPoint) {
    'worklet'
    const scaleRatio = nextScale / scale.get()
    const limits = getLimits(nextScale)
    return {
      x: clamp(getZoomedTranslation(translateX.get(), focalPoint.x - viewport.width / 2, scaleRatio), -limits.x, limits.x),
      y: clamp(getZoomedTranslation(translateY.get(), focalPoint.y - viewport.height / 2, scaleRatio), -limits.y, limits.y)
    }
  }

  function zoomBy (scaleRatio, focalPoint) {
    'worklet'
    const nextScale = clamp(scale.get() * scaleRatio, 1 / OVERSHOOT_FACTOR, maxScale * OVERSHOOT_FACTOR)
    const translation = getTranslationAt(nextScale, focalPoint)
    scale.set(nextScale)
    translateX.set(translation.x)
    translateY.set(translation.y)
  }

  function animateZoomTo (requestedScale, focalPoint) {
    'worklet'
    const nextScale = clamp(requestedScale, 1, maxScale)
    const translation = getTranslationAt(nextScale, focalPoint)
    scale.set(withTiming(nextScale, slideTiming))
    translateX.set(withTiming(translation.x, slideTiming))
    translateY.set(withTiming(translation.y, slideTiming))
  }

  // Returns the part of changeX that the image could not absorb.
  function panBy (changeX, changeY) {
    'worklet'
    const limits = getLimits(scale.get())
    const requestedX = translateX.get() + changeX
    const nextX = clamp(requestedX, -limits.x, limits.x)
    translateX.set(nextX)
    translateY.set(clamp(translateY.get() + changeY, -limits.y, limits.y))
    return requestedX - nextX
  }

  function startDecay (velocityX, velocityY) {
    'worklet'
    const limits = getLimits(scale.get())
    if (limits.x > 0) translateX.set(withDecay({ velocity: velocityX, clamp: [-limits.x, limits.x] }))
    if (limits.y > 0) translateY.set(withDecay({ velocity: velocityY, clamp: [-limits.y, limits.y] }))
  }

  return { scale, zoomStyle, zoomBy, animateZoomTo, panBy, startDecay }
}
