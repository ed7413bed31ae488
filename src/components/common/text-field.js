// A single-line text input with its label, an optional icon and trailing control, and its error.

import { useState } from 'react'
import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'
import { useTheme } from '#src/styles/theme.js'
import { fonts } from '#src/styles/typography.js'

import { Icon } from './icon.js'
import { useTextPrimitives } from './text-primitives.js'
import { Text } from './text.js'

export function TextField ({ label, isLabelHidden = false, icon, trailing, error, isSecure, onFocus, onBlur, style, ...inputProps }) {
  const styles = useStyles()
  const { TextInput } = useTextPrimitives()
  const { colors, isDark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)

  function handleFocus (event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur (event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant='label' aria-hidden>{label}</Text>}
      <View style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
        {icon && <Icon icon={icon} color='textSecondary' />}
        <TextInput
          accessibilityLabel={label}
          autoCapitalize='none'
          autoCorrect={false}
          spellCheck={false}
          secureTextEntry={isSecure}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error) && <Text variant='secondary' color='error' accessibilityRole='alert'>{error}</Text>}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    columnGap: spacing.sm,
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  // The box shows focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2 * sizes.line,
    padding: 0,
    paddingRight: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text
  }
}))
