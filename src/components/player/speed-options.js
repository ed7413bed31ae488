// The playback speeds as a grid of radio buttons.

import { View } from 'react-native'

import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { formatRate, PLAYBACK_RATES } from '#src/core/player/playback-rates.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

export function SpeedOptions ({ rate, onChange }) {
  const styles = useStyles()
  return (
    <View accessibilityRole='radiogroup' accessibilityLabel='Playback speed' style={styles.grid}>
      {PLAYBACK_RATES.map(optionRate => {
        const isSelected = optionRate === rate
        return (
          <Touchable
            key={optionRate}
            accessibilityRole='radio'
            aria-checked={isSelected}
            label={formatRate(optionRate)}
            feedback='highlight'
            onPress={() => onChange(optionRate)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Text color={isSelected ? 'accent' : 'text'} isBold={isSelected} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{formatRate(optionRate)}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.line,
    borderColor: colors.border
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentWash }
}))
