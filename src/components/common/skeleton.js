// A pulsing block that holds the position of content that is loading.

import { useEffect } from 'react'
import Animated, { cancelAnimation, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'

import { applyOpacity } from '#src/styles/palette.js'
import { useTheme } from '#src/styles/theme.js'

export function Skeleton ({ width, height, style }) {
  const { colors } = useTheme()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true))
    return () => cancelAnimation(opacity)
  }, [opacity])

  return <Animated.View aria-hidden style={[{ width, height, backgroundColor: applyOpacity(colors.border, 0.5) }, style, pulseStyle]} />
}
