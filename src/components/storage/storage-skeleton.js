// The loading state of the Storage tab.

import { StyleSheet, View } from 'react-native'

import { Skeleton } from '#src/components/common/skeleton.js'
import { SkeletonRows } from '#src/components/common/skeleton-rows.js'
import { Columns } from '#src/components/layout/columns.js'
import { spacing } from '#src/styles/spacing.js'

import { RING_SIZE } from './ring-chart.js'

export function StorageSkeleton () {
  return <Columns first={<BreakdownSkeleton />} second={<SkeletonRows rowCount={4} />} />
}

function BreakdownSkeleton () {
  return (
    <>
      <View style={styles.breakdown}>
        <Skeleton width={RING_SIZE} height={RING_SIZE} style={styles.ring} />
        <View style={styles.legend}>
          {[0, 1, 2, 3].map(index => <Skeleton key={index} height={13} />)}
        </View>
      </View>
      <Skeleton height={76} style={styles.duplicates} />
    </>
  )
}

const styles = StyleSheet.create({
  breakdown: { flexDirection: 'row', gap: spacing.xl, padding: spacing.page },
  ring: { borderRadius: RING_SIZE / 2 },
  legend: { flex: 1, justifyContent: 'space-around' },
  duplicates: { margin: spacing.page }
})
