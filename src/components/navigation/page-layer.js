// One page of a stack: it slides in from the right and out again, and dims what it covers.

import { useEffect } from 'react'
import { useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { usePlatform } from '#src/hooks/use-platform.js'
import { createStyles } from '#src/styles/create-styles.js'
import { slideTiming } from '#src/styles/motion.js'

import { EdgeSwipeArea } from './edge-swipe-area.js'

export function PageLayer ({ entryId, isTop, isEntering, isLeaving, canSwipeBack, onEntered, onLeft, onSwipingChange, children }) {
  const styles = useStyles()
  const { deviceInfo } = usePlatform()
  const { width } = useWindowDimensions()
  // 0 is in place and 1 is off the right edge.
  const offset = useSharedValue(isEntering ? 1 : 0)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() * width }] }))
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() }))

  useEffect(() => {
    if (!isEntering && !isLeaving) return
    offset.set(withTiming(isLeaving ? 1 : 0, slideTiming, isFinished => {
      if (isFinished) scheduleOnRN(isLeaving ? onLeft : onEntered, null)
    }))
  }, [isEntering, isLeaving, offset, onEntered, onLeft])

  return (
    <View aria-hidden={!isTop} collapsable={false} style={[styles.layer, !isTop && styles.inert]}>
      <Animated.View style={[styles.layer, styles.scrim, fadeStyle]} />
      <Animated.View style={[styles.page, slideStyle]}>{children}</Animated.View>
      {deviceInfo.os === 'ios' && isTop && !isEntering && canSwipeBack && (
        <EdgeSwipeArea entryId={entryId} offset={offset} onSwipingChange={onSwipingChange} />
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  page: { flex: 1, backgroundColor: colors.surface }
}))
