// A file's square picture: its thumbnail or its type tile, with the playback progress and, when large, the duration.

import { StyleSheet, View } from 'react-native'

import { Text } from '#src/components/common/text.js'
import { formatDuration } from '#src/core/formats/format-values.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { useThumbnail } from '#src/hooks/use-thumbnail.js'
import { createStyles } from '#src/styles/create-styles.js'
import { applyOpacity, playerColors } from '#src/styles/palette.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { LARGE_TILE_SIZE, TypeTile } from './type-tile.js'

export function FileThumbnail ({ file, size = sizes.thumbnail }) {
  const styles = useStyles()
  const { ImageView } = usePlatform()
  const { path, onError, durationMs } = useThumbnail(file)
  const progress = durationMs > 0 ? Math.min(1, (file.positionMs ?? 0) / durationMs) : 0

  return (
    <View aria-hidden testID='file-thumbnail' style={{ width: size, height: size }}>
      {path
        ? (
          <View style={[styles.picture, file.format === 'pdf' && styles.pageOutline]}>
            {/* The key keeps a recycled row from showing the previous file while this one loads. */}
            <ImageView key={path} path={path} isVault={file.isVault} fitMode='fill' style={getImageStyle(file)} onError={onError} />
          </View>
          )
        : <TypeTile file={file} size={size} />}
      {size >= LARGE_TILE_SIZE && durationMs > 0 && (
        <Text variant='label' color={playerColors.text} allowFontScaling={false} style={styles.duration}>{formatDuration(durationMs)}</Text>
      )}
      {progress > 0 && (
        <View testID='playback-progress' style={styles.track}>
          <View style={[styles.progress, { width: `${progress * 100}%` }]} />
        </View>
      )}
    </View>
  )
}

// A page is cropped from its top, where the title is, instead of around its centre.
const PAGE_STYLE = { width: '100%', aspectRatio: Math.SQRT1_2 }
const getImageStyle = file => file.format === 'pdf' ? PAGE_STYLE : StyleSheet.absoluteFill

const useStyles = createStyles(({ colors }) => ({
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceSunken },
  pageOutline: { borderWidth: sizes.line, borderColor: colors.border },
  duration: {
    position: 'absolute',
    left: spacing.xs,
    bottom: 6,
    paddingHorizontal: spacing.xs,
    letterSpacing: 0,
    backgroundColor: applyOpacity(playerColors.surface, 0.8)
  },
  track: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3, backgroundColor: applyOpacity(playerColors.surface, 0.6) },
  progress: { height: '100%', backgroundColor: playerColors.accent }
}))
