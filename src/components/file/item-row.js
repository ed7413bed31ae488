// A file or a directory in a list: thumbnail, name, detail line, and its menu button or its checkbox.

import AudioLines from 'lucide-react-native/icons/audio-lines'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { Checkbox } from '#src/components/common/checkbox.js'
import { FileName } from '#src/components/common/file-name.js'
import { IconButton } from '#src/components/common/icon-button.js'
import { Icon } from '#src/components/common/icon.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { formatShortDate } from '#src/core/formats/format-dates.js'
import { selectPlayingFileId } from '#src/store/audio/slice.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { describeItem, preventBreaksWithinDetails } from './item-details.js'
import { ItemThumbnail } from './item-thumbnail.js'
import { memoizeItemComponent } from './memoize-item-component.js'

// The buttons are siblings of the row's own target, because a screen reader cannot reach a control inside another.
export const ItemRow = memoizeItemComponent(function ItemRow ({
  item, timeMs = item.createdAt, startOfToday, formatDate = formatShortDate,
  isSelecting, isSelected, hasDivider = true, trailing, onPress, onLongPress, onShowMenu
}) {
  const styles = useStyles()
  const isPlaying = useSelector(state => selectPlayingFileId(state) === item.id)
  const detail = describeItem(item, formatDate(timeMs, startOfToday))
  const buttonCount = isSelecting ? 0 : [onShowMenu, trailing].filter(Boolean).length

  return (
    <View testID='item-row' style={styles.row}>
      <Touchable
        label={[item.name, detail, isPlaying && 'Now playing'].filter(Boolean).join(', ')}
        feedback='highlight'
        onPress={() => onPress(item)}
        onLongPress={() => onLongPress(item)}
        style={[styles.target, buttonCount > 0 && { paddingRight: buttonCount * sizes.touchTarget + spacing.xs }, isSelected && styles.selected]}
        aria-selected={isSelected}
      >
        <ItemThumbnail item={item} />
        <View style={styles.labels}>
          <FileName name={item.name} canWrap color={isPlaying ? 'accent' : 'text'} />
          <Text variant='meta'>{preventBreaksWithinDetails(detail)}</Text>
        </View>
        {isPlaying && <Icon icon={AudioLines} size={18} color='accent' />}
        {isSelecting && <Checkbox isChecked={isSelected} style={styles.checkbox} />}
      </Touchable>
      {buttonCount > 0 && (
        <View style={styles.buttons}>
          {onShowMenu && <IconButton icon={Ellipsis} size={20} color='textSecondary' label={`Actions for ${item.name}`} onPress={() => onShowMenu(item)} />}
          {trailing}
        </View>
      )}
      {hasDivider && <View style={styles.divider} />}
    </View>
  )
})

const useStyles = createStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  target: {
    minHeight: sizes.fileRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm
  },
  selected: { backgroundColor: colors.accentWash },
  labels: { flex: 1 },
  // The labels keep the width that they have beside the menu button, so that they do not wrap anew under a long press.
  checkbox: { marginLeft: -spacing.xxs },
  buttons: { position: 'absolute', top: 0, right: spacing.xs, bottom: 0, flexDirection: 'row' },
  divider: {
    position: 'absolute',
    left: spacing.page + sizes.thumbnail + spacing.md,
    right: 0,
    bottom: 0,
    height: sizes.line,
    backgroundColor: colors.divider
  }
}))
