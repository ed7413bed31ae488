// The selection mark of a row or tile. The row is the control and carries aria-checked.

import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes } from '#src/styles/spacing.js'

import { Icon } from './icon.js'

export function Checkbox ({ isChecked, style }) {
  const styles = useStyles()
  return (
    <View style={[styles.box, isChecked && styles.checkedBox, style]}>
      {isChecked && <Icon icon={Check} size={15} strokeWidth={2.5} color='onAccent' />}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.line,
    borderColor: colors.textTertiary,
    backgroundColor: colors.surfaceRaised
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent }
}))
