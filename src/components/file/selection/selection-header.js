// The header during multi-select: Cancel, the count and size, and All or None.

import { skipToken } from '@reduxjs/toolkit/query'
import { StyleSheet, View } from 'react-native'

import { Button } from '#src/components/common/button.js'
import { Text } from '#src/components/common/text.js'
import { listItemIds } from '#src/components/file/actions/action-target.js'
import { formatNumber, formatSize } from '#src/core/formats/format-values.js'
import { useScaledWidth } from '#src/hooks/use-scaled-width.js'
import { useGetSelectionTotalsQuery } from '#src/store/library/endpoints.js'
import { spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

const MIN_SINGLE_LINE_WIDTH = 375

// A file's size is in its record, so only the directories need a query.
function useTotalSize (items) {
  const directoryIds = listItemIds(items, 'directory')
  const hasDirectories = directoryIds.length > 0
  const { data: totals } = useGetSelectionTotalsQuery(hasDirectories ? { selection: { fileIds: [], directoryIds } } : skipToken)
  const directoryBytes = hasDirectories ? totals?.sizeBytes ?? 0 : 0
  return items.reduce((sum, item) => item.kind === 'file' ? sum + item.sizeBytes : sum, directoryBytes)
}

export function SelectionHeader ({ selection, minHeight }) {
  const { selectedItems, isAllSelected, selectAll, selectNone, endSelection } = selection
  const sizeBytes = useTotalSize(selectedItems)
  const separator = useScaledWidth() < MIN_SINGLE_LINE_WIDTH ? '\n' : ' · '
  const sizeSuffix = selectedItems.length > 0 ? separator + formatSize(sizeBytes) : ''
  return (
    <View style={[styles.header, { minHeight }]}>
      <Button variant='text' color='textSecondary' label='Cancel' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} onPress={endSelection} />
      <Text isBold accessibilityRole='header' aria-live='polite' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.title}>
        {`${formatNumber(selectedItems.length)} selected${sizeSuffix}`}
      </Text>
      <Button
        variant='text'
        label={isAllSelected ? 'None' : 'All'}
        accessibilityLabel={isAllSelected ? 'Select none' : 'Select all'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={isAllSelected ? selectNone : selectAll}
        style={styles.toggle}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  title: { flex: 1, textAlign: 'center' },
  toggle: { minWidth: 56, justifyContent: 'flex-end' }
})
