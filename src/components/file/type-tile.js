// A square with a file's type icon and extension in its type colour, for files that have no thumbnail.

import { StyleSheet, View } from 'react-native'

import { Icon } from '#src/components/common/icon.js'
import { Text } from '#src/components/common/text.js'
import { applyOpacity } from '#src/styles/palette.js'
import { sizes, spacing } from '#src/styles/spacing.js'
import { useTheme } from '#src/styles/theme.js'

import { getFileIcon } from './type-icons.js'

export const LARGE_TILE_SIZE = 80
const MAX_LABEL_LENGTH = 5

export function TypeTile ({ file, size }) {
  const typeColor = useTheme().colors.typeGroups[file.typeGroup]
  const isLarge = size >= LARGE_TILE_SIZE
  const hasLabel = size >= sizes.touchTarget && file.extension.length > 0 && file.extension.length <= MAX_LABEL_LENGTH
  const tint = { backgroundColor: applyOpacity(typeColor, 0.1), borderColor: applyOpacity(typeColor, 0.22) }
  return (
    <View aria-hidden style={[styles.tile, tint, { width: size, height: size }]}>
      <Icon icon={getFileIcon(file)} size={isLarge ? 32 : 18} color={typeColor} />
      {hasLabel && (
        <Text variant='label' color={typeColor} isBold allowFontScaling={false} numberOfLines={1} style={!isLarge && styles.smallLabel}>
          {file.extension}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxs, borderWidth: sizes.line },
  smallLabel: { fontSize: 10, lineHeight: 13, letterSpacing: 0.3 }
})
