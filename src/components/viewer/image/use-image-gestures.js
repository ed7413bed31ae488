// Pinch, pan, double tap and tap on one image. A pan moves the image up to its edge and the gallery beyond it.

import {
  useCompetingGestures, useExclusiveGestures, usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture
} from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const MAX_TAP_DISTANCE = 16
const MAX_DOUBLE_TAP_DELAY_MS = 250

export function useImageGestures ({ zoom, pager, doubleTapScale, onZoom, onTap }) {
  const { scale, zoomBy, animateZoomTo, panBy, startDecay } = zoom
  const { dragOffset, dragTo, endDrag } = pager
  const focalPoint = useSharedValue({ x: 0, y: 0 })
  // Once a touch sequence has pinched, its remaining finger neither turns the page nor flings.
  const hasPinched = useSharedValue(false)

  const pinch = usePinchGesture({
    onActivate: () => {
      hasPinched.set(true)
      scheduleOnRN(onZoom)
    },
    onUpdate: event => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (event.numberOfPointers < 2) return
      focalPoint.set({ x: event.focalX, y: event.focalY })
      zoomBy(event.scaleChange, focalPoint.get())
    },
    onDeactivate: () => animateZoomTo(scale.get(), focalPoint.get())
  })

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => hasPinched.set(false),
    onUpdate: event => {
      // A drag that reverses returns the gallery first.
      const remainingX = panBy(dragOffset.get() + event.changeX, event.changeY)
      dragTo(hasPinched.get() ? 0 : remainingX)
    },
    onDeactivate: event => {
      const isPaging = dragOffset.get() !== 0
      // A zoomed image that is flung against its edge stays; only a deliberate drag leaves it.
      endDrag(scale.get() > 1 ? 0 : event.velocityX)
      if (!isPaging && !hasPinched.get()) startDecay(event.velocityX, event.velocityY)
    }
  })

  const doubleTap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    maxDelay: MAX_DOUBLE_TAP_DELAY_MS,
    numberOfTaps: 2,
    onActivate: event => {
      animateZoomTo(scale.get() > 1 ? 1 : doubleTapScale, { x: event.x, y: event.y })
      scheduleOnRN(onZoom)
    }
  })

  const tap = useTapGesture({ maxDistance: MAX_TAP_DISTANCE, onActivate: () => scheduleOnRN(onTap) })

  return useCompetingGestures(useSimultaneousGestures(pinch, pan), useExclusiveGestures(doubleTap, tap))
}
