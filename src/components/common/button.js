// A labelled button: primary, secondary, destructive or text.

import { createStyles } from '#src/styles/create-styles.js'
import { applyOpacity } from '#src/styles/palette.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

const LABEL_COLORS = { primary: 'onAccent', secondary: 'text', destructive: 'onAccent', text: 'accent' }

export function Button ({ label, icon, variant = 'primary', color = LABEL_COLORS[variant], maxFontSizeMultiplier, style, ...touchableProps }) {
  const styles = useStyles()
  const isBoxed = variant !== 'text'
  return (
    <Touchable label={label} style={[styles.button, isBoxed && styles.box, styles[variant], style]} {...touchableProps}>
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={isBoxed ? 'secondary' : 'body'}
        color={color}
        isBold={isBoxed}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, isBoxed && styles.boxLabel]}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors, isDark }) => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  box: { minHeight: sizes.button, paddingHorizontal: 20, paddingVertical: spacing.sm },
  primary: { backgroundColor: colors.accent },
  // The dark border role is too faint on a dialog to outline a control.
  secondary: { borderWidth: sizes.line, borderColor: isDark ? applyOpacity(colors.textTertiary, 0.45) : colors.border },
  destructive: { backgroundColor: colors.error },
  text: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  boxLabel: { textTransform: 'uppercase', letterSpacing: 0.5 }
}))
