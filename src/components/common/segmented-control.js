// One choice among a few options, shown side by side.

import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes } from '#src/styles/spacing.js'

import { Text } from './text.js'
import { Touchable } from './touchable.js'

export function SegmentedControl ({ label, options, value, onChange, isFullWidth = false, isDisabled, style }) {
  const styles = useStyles()
  return (
    <View accessibilityRole='radiogroup' accessibilityLabel={label} style={[styles.group, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            label={option.label}
            accessibilityRole='radio'
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, isFullWidth && styles.fullWidthTarget]}
          >
            <View style={[styles.segment, index === 0 && styles.firstSegment, isSelected && styles.selectedSegment]}>
              <Text variant={isFullWidth ? 'secondary' : 'meta'} color={isSelected ? 'surface' : 'text'} isBold={isSelected} maxFontSizeMultiplier={1.5} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', maxWidth: '100%' },
  target: { flexShrink: 1, paddingVertical: 3 },
  fullWidthTarget: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderWidth: sizes.line,
    borderLeftWidth: 0,
    borderColor: colors.border
  },
  label: { textAlign: 'center' },
  firstSegment: { borderLeftWidth: sizes.line },
  selectedSegment: { backgroundColor: colors.text, borderColor: colors.text }
}))
