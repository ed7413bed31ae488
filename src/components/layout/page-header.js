// The large title of a tab's root page, with a summary line and trailing actions.

import { StyleSheet, View } from 'react-native'

import { Text } from '#src/components/common/text.js'
import { spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

export function PageHeader ({ title, subtitle, actions }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant='display' accessibilityRole='header' style={styles.title}>{title}</Text>
        {Boolean(subtitle) && <Text variant='meta' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{subtitle}</Text>}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingTop: spacing.md, paddingBottom: spacing.sm, paddingLeft: spacing.page, paddingRight: spacing.page - 2 },
  titles: { flex: 1 },
  title: { textTransform: 'uppercase' },
  actions: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs, paddingTop: spacing.xxs }
})
