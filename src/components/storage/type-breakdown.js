// The ring chart and its legend. The legend starts beside the ring and continues below it in two columns.
// With large text it is one column below the ring.

import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { useColumnCount } from '#src/components/layout/columns.js'
import { formatSize } from '#src/core/formats/format-values.js'
import { TYPE_GROUP_LABELS } from '#src/core/formats/type-group-labels.js'
import { getStorageListPath } from '#src/hooks/route-paths.js'
import { spacing } from '#src/styles/spacing.js'
import { useTheme } from '#src/styles/theme.js'

import { RING_SIZE, RingChart } from './ring-chart.js'

const ENTRY_COUNT_BESIDE_RING = 4
const COLUMN_GAP = spacing.xl
// Column widths at font scale 1 that fit the longest label: beside its size, and above it.
const MIN_INLINE_WIDTH = 150
const MIN_STACKED_WIDTH = 100

export function TypeBreakdown ({ typeTotals, sizeBytes }) {
  const navigate = useNavigate()
  const { width, fontScale } = useWindowDimensions()
  const pageWidth = width / useColumnCount()
  const columnWidth = (pageWidth - COLUMN_GAP) / 2 - spacing.page
  const isSingleColumn = columnWidth < MIN_STACKED_WIDTH * fontScale
  const isStacked = !isSingleColumn && columnWidth < MIN_INLINE_WIDTH * fontScale
  const cellStyle = [styles.cell, isSingleColumn && styles.fullWidthCell]
  const openTypeGroup = typeGroup => navigate(getStorageListPath({ typeGroup }))
  const entries = typeTotals.map(total => <LegendEntry key={total.typeGroup} {...total} isStacked={isStacked} onPress={() => openTypeGroup(total.typeGroup)} />)

  return (
    <View style={styles.grid}>
      <View style={[cellStyle, styles.ringCell]}>
        <RingChart typeTotals={typeTotals} sizeBytes={sizeBytes} size={Math.min(RING_SIZE, columnWidth)} onSelect={openTypeGroup} />
      </View>
      <View style={cellStyle}>
        {entries.length > 0 ? entries.slice(0, ENTRY_COUNT_BESIDE_RING) : <Text variant='secondary'>Vault files are left out of this chart.</Text>}
      </View>
      {entries.slice(ENTRY_COUNT_BESIDE_RING).map(entry => <View key={entry.key} style={cellStyle}>{entry}</View>)}
    </View>
  )
}

function LegendEntry ({ typeGroup, sizeBytes, isStacked, onPress }) {
  const { colors } = useTheme()
  const label = TYPE_GROUP_LABELS[typeGroup]
  return (
    <Touchable label={`${label}, ${formatSize(sizeBytes)}`} onPress={onPress} style={styles.entry}>
      <View style={[styles.swatch, { backgroundColor: colors.typeGroups[typeGroup] }]} />
      <View style={isStacked ? styles.stackedLabels : styles.labels}>
        <Text variant='secondary' color='text' numberOfLines={1}>{label}</Text>
        <Text variant='secondary'>{formatSize(sizeBytes)}</Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.page - COLUMN_GAP / 2, marginBottom: spacing.sm },
  cell: { width: '50%', justifyContent: 'center', paddingHorizontal: COLUMN_GAP / 2 },
  fullWidthCell: { width: '100%' },
  ringCell: { alignItems: 'center', paddingVertical: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10 },
  stackedLabels: { flex: 1 },
  labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.xs }
})
