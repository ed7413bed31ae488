// A compact filter or tab, with an optional trailing icon.

import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

export function Chip ({ label, icon, isSelected = false, style, ...touchableProps }) {
  const styles = useStyles()
  // The accent on its own wash has a contrast below 4.5 in the light theme.
  const color = isSelected ? 'text' : 'textSecondary'
  return (
    <Touchable label={label} aria-selected={isSelected} style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant='secondary' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} color={color} numberOfLines={1} style={styles.label}>{label}</Text>
        {icon && <Icon icon={icon} size={14} color={color} />}
      </View>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: sizes.line,
    borderColor: colors.border
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  label: { flexShrink: 1 }
}))
