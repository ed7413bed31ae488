// iOS edge-swipe back: a strip in the left page margin that drags the page and leaves it past a threshold.

import { useSyncExternalStore } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { useNavigation } from '#src/hooks/use-navigation.js'
import { slideTiming } from '#src/styles/motion.js'
import { sizes, spacing } from '#src/styles/spacing.js'

// The release point is projected forward by this much of its velocity, so a short flick also leaves.
const PROJECTION_SECONDS = 0.2

export function EdgeSwipeArea ({ entryId, offset, onSwipingChange }) {
  const { goBack, backHandlers } = useNavigation()
  const isSuspended = useSyncExternalStore(backHandlers.subscribe, backHandlers.hasHandlers)
  const { width } = useWindowDimensions()
  const insets = useSafeAreaInsets()

  const swipeGesture = usePanGesture({
    enabled: !isSuspended,
    activeOffsetX: 8,
    onActivate: () => scheduleOnRN(onSwipingChange, true),
    onUpdate: event => offset.set(Math.max(0, event.translationX / width)),
    onDeactivate: event => {
      if (!event.canceled && event.translationX + event.velocityX * PROJECTION_SECONDS > width / 2) {
        scheduleOnRN(goBack, entryId)
        return
      }
      offset.set(withTiming(0, slideTiming, isFinished => {
        if (isFinished) scheduleOnRN(onSwipingChange, false)
      }))
    }
  })

  // The strip starts below the header, where it would overlap the Back button.
  return (
    <View style={[styles.strip, { top: insets.top + sizes.header }]}>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.target} />
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 0, bottom: 0, width: spacing.page },
  target: { flex: 1 }
})
