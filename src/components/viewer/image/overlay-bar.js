// A translucent bar over the top or bottom edge of an image, which fades out of the way.

import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStyles } from '#src/styles/create-styles.js'
import { fadeTiming } from '#src/styles/motion.js'
import { applyOpacity } from '#src/styles/palette.js'

export function OverlayBar ({ edge, isVisible, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, fadeTiming) }))
  const placement = {
    ...edge === 'top' ? { top: 0, paddingTop: insets.top } : { bottom: 0, paddingBottom: insets.bottom },
    paddingLeft: insets.left,
    paddingRight: insets.right,
    pointerEvents: isVisible ? 'auto' : 'none'
  }
  return <Animated.View aria-hidden={!isVisible} style={[styles.bar, placement, fadeStyle]}>{children}</Animated.View>
}

const useStyles = createStyles(({ colors }) => ({
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: applyOpacity(colors.surface, 0.85) }
}))
