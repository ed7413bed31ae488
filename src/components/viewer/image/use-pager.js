// The horizontal position of the gallery, in pages, with the worklets through which a page's pan gesture moves it.

import { useLayoutEffect } from 'react'
import { useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { getTargetIndex } from '#src/core/images/zoom-geometry.js'
import { slideTiming } from '#src/styles/motion.js'

const OVERSCROLL_RESISTANCE = 0.3

export function usePager ({ index, pageCount, pageStride, onIndexChange }) {
  const position = useSharedValue(index)
  const targetIndex = useSharedValue(index)
  // The distance, in points, by which the current gesture has dragged the gallery.
  const dragOffset = useSharedValue(0)

  // An index that no swipe produced: a tap on the filmstrip, or a change to the listing.
  useLayoutEffect(() => {
    if (targetIndex.get() === index) return
    targetIndex.set(index)
    position.set(index)
  }, [index, position, targetIndex])

  function dragTo (offset) {
    'worklet'
    const isPastEnd = targetIndex.get() === (offset > 0 ? 0 : pageCount - 1)
    const change = (offset - dragOffset.get()) * (isPastEnd ? OVERSCROLL_RESISTANCE : 1)
    dragOffset.set(offset)
    if (change !== 0) position.set(position.get() - change / pageStride)
  }

  function endDrag (velocityX) {
    'worklet'
    const currentIndex = targetIndex.get()
    const nextIndex = getTargetIndex({
      index: currentIndex,
      position: currentIndex - dragOffset.get() / pageStride,
      velocity: -velocityX / pageStride,
      pageCount
    })
    dragOffset.set(0)
    targetIndex.set(nextIndex)
    position.set(withTiming(nextIndex, slideTiming))
    if (nextIndex !== currentIndex) scheduleOnRN(onIndexChange, nextIndex)
  }

  return { position, dragOffset, dragTo, endDrag }
}
