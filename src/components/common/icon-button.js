// An icon as a button: plain, or primary on a filled square.

import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'

import { Icon } from './icon.js'
import { Touchable } from './touchable.js'

export function IconButton ({ icon, variant = 'plain', color, size = 22, isFilled, style, ...touchableProps }) {
  const styles = useStyles()
  const isPrimary = variant === 'primary'
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <View style={isPrimary && styles.primary}>
        <Icon icon={icon} size={size} color={isPrimary ? 'onAccent' : color} isFilled={isFilled} />
      </View>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  primary: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent }
}))
