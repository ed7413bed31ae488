// The files after the current one, below the given header, with drag to reorder.

import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import ReorderableList from 'react-native-reorderable-list'
import { useDispatch } from 'react-redux'

import { SectionLabel } from '#src/components/common/section-label.js'
import { Text } from '#src/components/common/text.js'
import { formatNumber } from '#src/core/formats/format-values.js'
import { moveUpcomingFile } from '#src/store/audio/queue-thunks.js'
import { spacing } from '#src/styles/spacing.js'

import { QueueRow } from './queue-row.js'

// The list keeps per-item measurements on the UI thread, so a long queue is handed to it in pages.
const PAGE_SIZE = 50

const EMPTY_MESSAGES = { off: 'This is the last track.', all: 'The queue starts again after this track.', one: 'This track repeats.' }

export function QueueList ({ queue, repeatMode, header }) {
  const dispatch = useDispatch()
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE)
  const firstIndex = queue.index + 1
  const upcomingCount = queue.fileIds.length - firstIndex
  const fileIds = useMemo(() => queue.fileIds.slice(firstIndex, firstIndex + rowLimit), [queue.fileIds, firstIndex, rowLimit])
  // Horizontal drags belong to the timeline and to the edge swipe.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-6, 6]), [])

  return (
    <ReorderableList
      testID='queue-list'
      data={fileIds}
      keyExtractor={fileId => fileId}
      renderItem={({ item, index }) => <QueueRow fileId={item} queueIndex={firstIndex + index} isFirst={index === 0} isLast={index === upcomingCount - 1} />}
      ListHeaderComponent={<>{header}<SectionLabel label='Up next' value={upcomingCount > 0 ? formatNumber(upcomingCount) : null} style={styles.label} /></>}
      ListEmptyComponent={<Text variant='secondary' color='textTertiary' style={styles.empty}>{EMPTY_MESSAGES[repeatMode]}</Text>}
      panGesture={panGesture}
      initialNumToRender={6}
      windowSize={3}
      onEndReached={() => setRowLimit(Math.max(PAGE_SIZE, fileIds.length + PAGE_SIZE))}
      onReorder={({ from, to }) => dispatch(moveUpcomingFile(fileIds[from], to - from))}
    />
  )
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xl },
  empty: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md }
})
