// A file in "Up next". A tap plays it, its handle drags it, and a long press opens its menu.

import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line'
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal'
import ListX from 'lucide-react-native/icons/list-x'
import { memo } from 'react'
import { View } from 'react-native'
import { useReorderableDrag } from 'react-native-reorderable-list'
import { useDispatch } from 'react-redux'

import { IconButton } from '#src/components/common/icon-button.js'
import { Skeleton } from '#src/components/common/skeleton.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { formatDuration } from '#src/core/formats/format-values.js'
import { getTrackTitle } from '#src/core/player/describe-audio.js'
import { useGetQueueEntryQuery } from '#src/store/audio/endpoints.js'
import { moveToNext, removeQueuedFiles, reorderQueue, selectQueueIndex } from '#src/store/audio/queue-thunks.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

const MOVE_ACTIONS = [{ name: 'moveUp', label: 'Move up' }, { name: 'moveDown', label: 'Move down' }]

export const QueueRow = memo(function QueueRow ({ fileId, queueIndex, isFirst }) {
  const styles = useStyles()
  const dispatch = useDispatch()
  const startDrag = useReorderableDrag()
  const { showMenu } = useOverlays()
  const { data: entry, isLoading } = useGetQueueEntryQuery({ fileId })
  if (isLoading) return <View style={styles.row}><View style={styles.track}><Skeleton width='55%' height={14} /></View></View>

  const title = entry ? getTrackTitle(entry.file, entry.tags) : 'Unavailable file'
  const duration = entry?.tags.durationMs ? formatDuration(entry.tags.durationMs) : ''
  const openMenu = () => showMenu({
    title,
    options: [
      { label: 'Play next', icon: ArrowUpToLine, isDisabled: isFirst, onSelect: () => dispatch(moveToNext(fileId)) },
      { label: 'Remove from queue', icon: ListX, onSelect: () => dispatch(removeQueuedFiles([fileId])) }
    ]
  })

  return (
    <View testID='queue-row' style={styles.row}>
      <Touchable label={`Play ${title}`} feedback='highlight' onPress={() => dispatch(selectQueueIndex(queueIndex))} onLongPress={openMenu} style={styles.track}>
        <Text color='textTertiary'>{String(queueIndex + 1).padStart(2, '0')}</Text>
        <Text numberOfLines={1} style={styles.title}>{title}</Text>
        <Text variant='meta'>{duration}</Text>
      </Touchable>
      <IconButton
        icon={GripHorizontal}
        size={18}
        color='textTertiary'
        label={`Reorder ${title}`}
        accessibilityActions={isFirst ? MOVE_ACTIONS.slice(1) : MOVE_ACTIONS}
        onAccessibilityAction={event => dispatch(reorderQueue(queueIndex, queueIndex + (event.nativeEvent.actionName === 'moveUp' ? -1 : 1)))}
        onPressIn={startDrag}
        onPress={openMenu}
        style={styles.handle}
      />
    </View>
  )
})

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: 48, flexDirection: 'row', borderBottomWidth: sizes.line, borderColor: colors.divider, backgroundColor: colors.surface },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: spacing.page, paddingVertical: spacing.sm },
  title: { flex: 1 },
  handle: { width: 50 }
}))
