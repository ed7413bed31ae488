// A 1 pt horizontal line between rows.

import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { applyOpacity } from '#src/styles/palette.js'
import { sizes } from '#src/styles/spacing.js'

export function Divider ({ inset = 0 }) {
  return <View style={[useStyles().divider, { marginLeft: inset }]} />
}

// Translucent, because the divider role is invisible on the dark theme's raised surface.
const useStyles = createStyles(({ colors }) => ({
  divider: { height: sizes.line, backgroundColor: applyOpacity(colors.border, 0.5) }
}))
