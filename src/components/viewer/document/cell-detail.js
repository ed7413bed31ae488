// The whole value of the selected cell, which its column may be too narrow to show.

import { ScrollView } from 'react-native'

import { Text } from '#src/components/common/text.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

const MAX_HEIGHT = 120

export function CellDetail ({ name, text, style }) {
  const styles = useStyles()
  return (
    <ScrollView aria-live='polite' style={[styles.panel, style]} contentContainerStyle={styles.content}>
      <Text variant='secondary' color='accent' isBold>{name}</Text>
      <Text variant='secondary' color='text' selectable style={styles.value}>{text}</Text>
    </ScrollView>
  )
}

const useStyles = createStyles(({ colors }) => ({
  panel: { flexGrow: 0, maxHeight: MAX_HEIGHT, borderTopWidth: sizes.line, borderColor: colors.border, backgroundColor: colors.surfaceRaised },
  content: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
  value: { flex: 1 }
}))
