// The strip above a list that holds its breadcrumbs and controls.

import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes } from '#src/styles/spacing.js'

export function Toolbar ({ children }) {
  return <View style={useStyles().toolbar}>{children}</View>
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingRight: 6, borderBottomWidth: sizes.line, borderColor: colors.divider }
}))
