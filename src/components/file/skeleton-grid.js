// The loading state of a grid.

import { StyleSheet, View } from 'react-native'

import { Skeleton } from '#src/components/common/skeleton.js'
import { spacing } from '#src/styles/spacing.js'

import { TILE_GAP, useGridLayout } from './grid-layout.js'

const ROW_COUNT = 3

export function SkeletonGrid () {
  const { columnCount, tileSize } = useGridLayout()
  return (
    <View accessible accessibilityRole='progressbar' accessibilityLabel='Loading' style={styles.grid}>
      {Array.from({ length: columnCount * ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton width={tileSize} height={tileSize} />
          <Skeleton width='70%' height={11} />
          <Skeleton width='40%' height={9} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP, paddingHorizontal: spacing.page, paddingTop: spacing.md, overflow: 'hidden' },
  tile: { gap: spacing.sm }
})
