// The square picture of a file or a directory.

import { View } from 'react-native'

import { Icon } from '#src/components/common/icon.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes } from '#src/styles/spacing.js'

import { getDirectoryIcon } from './directory-icons.js'
import { FileThumbnail } from './file-thumbnail.js'
import { LARGE_TILE_SIZE } from './type-tile.js'

export function ItemThumbnail ({ item, size = sizes.thumbnail }) {
  const styles = useStyles()
  if (item.kind === 'file') return <FileThumbnail file={item} size={size} />
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon icon={getDirectoryIcon(item.id)} size={size >= LARGE_TILE_SIZE ? 32 : 22} color='textSecondary' />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: sizes.line, borderColor: colors.border, backgroundColor: colors.surfaceSunken }
}))
