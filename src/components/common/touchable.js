// The base of every control: a role, a label, a 44 pt target and a pressed state.

import { Pressable } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes } from '#src/styles/spacing.js'

// feedback is 'opacity' (buttons), 'highlight' (rows) or 'none'.
export function Touchable ({ label, isDisabled = false, feedback = 'opacity', style, ...pressableProps }) {
  const styles = useStyles()
  return (
    <Pressable
      accessibilityRole='button'
      accessibilityLabel={label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, style, pressed && styles[feedback], isDisabled && styles.disabled]}
      {...pressableProps}
    />
  )
}

const useStyles = createStyles(({ colors }) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  opacity: { opacity: 0.6 },
  highlight: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.4 }
}))
