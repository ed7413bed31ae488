// A framed group with its title on the top line and a divider between children.

import { Children, Fragment } from 'react'
import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { Divider } from './divider.js'
import { Text } from './text.js'

export function FramedSection ({ title, hasDividers = true, style, children }) {
  const styles = useStyles()
  return (
    <View style={[styles.section, style]}>
      <View style={styles.topLine}>
        <View style={[styles.corner, styles.leftCorner]} />
        <Text variant='label' accessibilityRole='header' style={styles.title}>{title}</Text>
        <View style={[styles.corner, styles.rightCorner]} />
      </View>
      <View style={styles.frame}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {hasDividers && index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  )
}

// The top line is drawn around the title, so the section works on any background and at any font scale.
const useStyles = createStyles(({ colors }) => ({
  section: { marginHorizontal: spacing.page, marginBottom: spacing.lg },
  topLine: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  title: { flexShrink: 1 },
  corner: { height: spacing.sm, borderTopWidth: sizes.line, borderColor: colors.border },
  leftCorner: { width: 10, borderLeftWidth: sizes.line },
  rightCorner: { flex: 1, minWidth: 10, borderRightWidth: sizes.line },
  frame: { borderWidth: sizes.line, borderTopWidth: 0, borderColor: colors.border }
}))
