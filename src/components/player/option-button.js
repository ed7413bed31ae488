// An icon with the current value of a player option.

import { StyleSheet } from 'react-native'

import { Icon } from '#src/components/common/icon.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

export function OptionButton ({ icon, value, color = 'text', canShrink = false, ...touchableProps }) {
  return (
    <Touchable style={[styles.button, canShrink && styles.shrinking]} {...touchableProps}>
      <Icon icon={icon} size={18} color={color} />
      {Boolean(value) && <Text variant='secondary' color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.shrinking}>{value}</Text>}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, paddingHorizontal: spacing.sm },
  shrinking: { flexShrink: 1 }
})
