// An on/off switch.

import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { createStyles } from '#src/styles/create-styles.js'
import { fadeTiming } from '#src/styles/motion.js'
import { sizes } from '#src/styles/spacing.js'

import { Touchable } from './touchable.js'

const THUMB_SIZE = 20

export function Toggle ({ value, onChange, ...touchableProps }) {
  const styles = useStyles()
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(value ? THUMB_SIZE : 0, fadeTiming) }] }))
  return (
    <Touchable accessibilityRole='switch' aria-checked={value} onPress={() => onChange(!value)} style={styles.target} {...touchableProps}>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
      </View>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  track: { width: 2 * THUMB_SIZE + 6, padding: 2, borderWidth: sizes.line, borderColor: colors.textTertiary },
  activeTrack: { backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, backgroundColor: colors.textTertiary },
  activeThumb: { backgroundColor: colors.onAccent }
}))
