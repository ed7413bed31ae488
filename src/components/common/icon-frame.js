// A large icon in a double frame, for states that have no drawing.

import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { Icon } from './icon.js'

export function IconFrame ({ icon }) {
  const styles = useStyles()
  return (
    <View style={styles.outerFrame}>
      <View style={styles.innerFrame}>
        <Icon icon={icon} size={42} strokeWidth={1} />
      </View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  outerFrame: { padding: spacing.sm - sizes.line, borderWidth: sizes.line, borderColor: colors.divider },
  innerFrame: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken
  }
}))
