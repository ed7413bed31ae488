// A list heading: a label, a rule, and an optional trailing value or control.

import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { Text } from './text.js'

export function SectionLabel ({ label, value, style, children }) {
  const styles = useStyles()
  return (
    <View style={[styles.heading, style]}>
      <Text variant='label' accessibilityRole='header' style={styles.label}>{label}</Text>
      <View style={styles.rule} />
      {value != null && <Text variant='label'>{value}</Text>}
      {children}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  heading: { minHeight: 28, marginTop: spacing.sm, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: spacing.page },
  label: { flexShrink: 1 },
  rule: { flex: 1, height: sizes.line, backgroundColor: colors.border }
}))
