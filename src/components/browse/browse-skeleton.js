// The loading state of the Browse root.

import { StyleSheet, View } from 'react-native'

import { FramedSection } from '#src/components/common/framed-section.js'
import { Skeleton } from '#src/components/common/skeleton.js'
import { Columns } from '#src/components/layout/columns.js'
import { sizes, spacing } from '#src/styles/spacing.js'

const NAME_WIDTHS = ['30%', '46%', '38%', '52%']

export function BrowseSkeleton () {
  return (
    <View accessible accessibilityRole='progressbar' accessibilityLabel='Loading' style={styles.page}>
      <Columns first={<SectionSkeleton title='Folders' />} second={<SectionSkeleton title='Smart Categories' />} />
    </View>
  )
}

function SectionSkeleton ({ title }) {
  return (
    <FramedSection title={title}>
      {NAME_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={sizes.icon} height={sizes.icon} />
          <Skeleton width={width} height={13} />
        </View>
      ))}
    </FramedSection>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingTop: spacing.xs, overflow: 'hidden' },
  row: { height: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg }
})
