// A file in "Up next": a tap plays it, its handle drags it, and its menu moves or removes it.

import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import ListX from 'lucide-react-native/icons/list-x'
import { memo } from 'react'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { DragHandle } from '#src/components/common/drag-handle.js'
import { IconButton } from '#src/components/common/icon-button.js'
import { Skeleton } from '#src/components/common/skeleton.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { formatDuration } from '#src/core/formats/format-values.js'
import { getTrackTitle } from '#src/core/player/describe-audio.js'
import { useGetQueueEntryQuery } from '#src/store/audio/endpoints.js'
import { moveUpcomingFile, removeQueuedFiles, selectQueueIndex } from '#src/store/audio/queue-thunks.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

export const QueueRow = memo(function QueueRow ({ fileId, queueIndex, isFirst, isLast }) {
  const styles = useStyles()
  const dispatch = useDispatch()
  const { showMenu } = useOverlays()
  const { data: entry, isLoading } = useGetQueueEntryQuery({ fileId })
  if (isLoading) return <View style={styles.row}><View style={styles.track}><Skeleton width='55%' height={14} /></View></View>

  const title = entry ? getTrackTitle(entry.file, entry.tags) : 'Unavailable file'
  const duration = entry?.tags.durationMs ? formatDuration(entry.tags.durationMs) : ''
  const moveBy = offset => () => dispatch(moveUpcomingFile(fileId, offset))
  const openMenu = () => showMenu({
    title,
    options: [
      { label: 'Play next', icon: ArrowUpToLine, isDisabled: isFirst, onSelect: moveBy(-Infinity) },
      { label: 'Move up', icon: ArrowUp, isDisabled: isFirst, onSelect: moveBy(-1) },
      { label: 'Move down', icon: ArrowDown, isDisabled: isLast, onSelect: moveBy(1) },
      { label: 'Remove from queue', icon: ListX, onSelect: () => dispatch(removeQueuedFiles([fileId])) }
    ]
  })

  return (
    <View testID='queue-row' style={styles.row}>
      <Touchable label={`Play ${title}`} feedback='highlight' onPress={() => dispatch(selectQueueIndex(queueIndex))} style={styles.track}>
        <Text color='textTertiary' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{String(queueIndex + 1).padStart(2, '0')}</Text>
        <Text numberOfLines={2} style={styles.title}>{title}</Text>
        <Text variant='meta' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{duration}</Text>
      </Touchable>
      <IconButton icon={Ellipsis} size={18} color='textTertiary' label={`Queue actions for ${title}`} onPress={openMenu} />
      <DragHandle label={`Reorder ${title}`} onActivate={openMenu} />
    </View>
  )
})

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    paddingRight: spacing.sm,
    borderBottomWidth: sizes.line,
    borderColor: colors.divider,
    backgroundColor: colors.surface
  },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: spacing.xl, paddingVertical: spacing.sm },
  title: { flex: 1, minWidth: 0 }
}))
