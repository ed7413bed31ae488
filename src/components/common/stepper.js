// A formatted value between a decrease and an increase button.

import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { IconButton } from './icon-button.js'
import { Text } from './text.js'

export function Stepper ({ label, value, onDecrement, onIncrement, canDecrement = true, canIncrement = true }) {
  const styles = useStyles()
  return (
    <View style={styles.stepper}>
      <IconButton icon={Minus} size={16} label={`Decrease ${label}`} isDisabled={!canDecrement} onPress={onDecrement} />
      <View style={styles.value}>
        <Text variant='secondary' color='text' aria-live='polite'>{value}</Text>
      </View>
      <IconButton icon={Plus} size={16} label={`Increase ${label}`} isDisabled={!canIncrement} onPress={onIncrement} />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', borderWidth: sizes.line, borderColor: colors.border },
  value: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderLeftWidth: sizes.line,
    borderRightWidth: sizes.line,
    borderColor: colors.border
  }
}))
