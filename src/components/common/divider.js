// A 1 pt horizontal line between rows.

import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes } from '#src/styles/spacing.js'

export function Divider ({ inset = 0 }) {
  return <View style={[useStyles().divider, { marginLeft: inset }]} />
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: sizes.line, backgroundColor: colors.divider }
}))
