// A file or a directory in a grid.

import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { Checkbox } from '#src/components/common/checkbox.js'
import { FileName } from '#src/components/common/file-name.js'
import { IconButton } from '#src/components/common/icon-button.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { selectPlayingFileId } from '#src/store/audio/slice.js'
import { createStyles } from '#src/styles/create-styles.js'
import { spacing } from '#src/styles/spacing.js'

import { TILE_GAP } from './grid-layout.js'
import { describeSize } from './item-details.js'
import { ItemThumbnail } from './item-thumbnail.js'
import { memoizeItemComponent } from './memoize-item-component.js'

export const ItemTile = memoizeItemComponent(function ItemTile ({ item, size, isSelecting, isSelected, onPress, onLongPress, onShowMenu }) {
  const styles = useStyles()
  const isPlaying = useSelector(state => selectPlayingFileId(state) === item.id)
  const detail = describeSize(item)

  return (
    <View testID='item-tile' style={[styles.tile, { width: size }]}>
      <Touchable label={`${item.name}, ${detail}`} onPress={() => onPress(item)} onLongPress={() => onLongPress(item)} aria-selected={isSelected}>
        <View style={styles.picture}>
          <ItemThumbnail item={item} size={size} />
          {isSelected && <View style={styles.outline} />}
          {isSelecting && <Checkbox isChecked={isSelected} style={styles.checkbox} />}
        </View>
        <FileName name={item.name} canWrap variant='meta' color={isPlaying ? 'accent' : 'text'} />
        <Text variant='meta' numberOfLines={1} style={styles.detail}>{detail}</Text>
      </Touchable>
      {onShowMenu && (
        <IconButton
          icon={Ellipsis}
          size={16}
          color='textSecondary'
          label={`Actions for ${item.name}`}
          onPress={() => onShowMenu(item)}
          style={styles.menuButton}
        />
      )}
    </View>
  )
})

const useStyles = createStyles(({ colors }) => ({
  tile: { alignSelf: 'center', marginBottom: TILE_GAP },
  picture: { marginBottom: spacing.xs },
  outline: { position: 'absolute', top: -3, right: -3, bottom: -3, left: -3, borderWidth: 2, borderColor: colors.accent },
  checkbox: { position: 'absolute', top: 6, right: 6 },
  detail: { marginRight: 20, fontSize: 11, lineHeight: 15 },
  menuButton: { position: 'absolute', right: 0, bottom: 0, alignItems: 'flex-end', justifyContent: 'flex-end' }
}))
