// The loading state of a list of file rows.

import { StyleSheet, View } from 'react-native'

import { sizes, spacing } from '#src/styles/spacing.js'

import { Skeleton } from './skeleton.js'

const NAME_WIDTHS = ['62%', '78%', '48%', '70%']

export function SkeletonRows ({ rowCount = 8 }) {
  return (
    <View accessible accessibilityRole='progressbar' accessibilityLabel='Loading' style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} />
          <View style={styles.lines}>
            <Skeleton width={NAME_WIDTHS[index % NAME_WIDTHS.length]} height={13} />
            <Skeleton width='32%' height={10} />
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: { height: sizes.fileRow, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.page },
  lines: { flex: 1, gap: spacing.sm }
})
