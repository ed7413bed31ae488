// A formatted value between a decrease and an increase button. Holding a button repeats it.

import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { IconButton } from './icon-button.js'
import { Text } from './text.js'

const REPEAT_INTERVAL_MS = 80

export function Stepper ({ label, value, onDecrement, onIncrement, canDecrement = true, canIncrement = true }) {
  const styles = useStyles()
  return (
    <View style={styles.stepper}>
      <RepeatButton icon={Minus} label={`Decrease ${label}`} isDisabled={!canDecrement} onPress={onDecrement} />
      <View style={styles.value}>
        <Text variant='secondary' color={canDecrement || canIncrement ? 'text' : 'textTertiary'} aria-live='polite'>{value}</Text>
      </View>
      <RepeatButton icon={Plus} label={`Increase ${label}`} isDisabled={!canIncrement} onPress={onIncrement} />
    </View>
  )
}

function RepeatButton ({ isDisabled, onPress, ...buttonProps }) {
  const [isHeld, setIsHeld] = useState(false)
  const repeatPress = useEffectEvent(onPress)
  // A disabled button reports no release.
  if (isHeld && isDisabled) setIsHeld(false)

  useEffect(() => {
    if (!isHeld) return
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [isHeld])

  return (
    <IconButton
      size={16}
      isDisabled={isDisabled}
      onPress={onPress}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...buttonProps}
    />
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
