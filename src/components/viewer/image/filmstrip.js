// The thumbnails around the current image. A tap on one is the alternative to swiping.

import { View } from 'react-native'

import { Touchable } from '#src/components/common/touchable.js'
import { FileThumbnail } from '#src/components/file/file-thumbnail.js'
import { clamp } from '#src/core/images/zoom-geometry.js'
import { useGetFileQuery } from '#src/store/library/endpoints.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

const FRAME_SIZE = 50
export const FILMSTRIP_HEIGHT = FRAME_SIZE + 2 * spacing.sm

function Frame ({ fileId, isSelected, onPress }) {
  const styles = useStyles()
  const { currentData: file } = useGetFileQuery({ fileId })
  if (!file) return <View style={styles.frame} />
  return (
    <Touchable label={`Show ${file.name}`} aria-selected={isSelected} style={[styles.frame, isSelected && styles.selected]} onPress={onPress}>
      <FileThumbnail file={file} size={sizes.touchTarget} />
    </Touchable>
  )
}

export function Filmstrip ({ fileIds, index, width, onIndexChange }) {
  const styles = useStyles()
  const frameCount = Math.min(fileIds.length, Math.floor((width - 2 * spacing.sm) / FRAME_SIZE))
  const firstIndex = clamp(index - Math.floor(frameCount / 2), 0, fileIds.length - frameCount)
  return (
    <View style={styles.strip}>
      {fileIds.slice(firstIndex, firstIndex + frameCount).map((fileId, offset) => (
        <Frame key={fileId} fileId={fileId} isSelected={firstIndex + offset === index} onPress={() => onIndexChange(firstIndex + offset)} />
      ))}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  strip: { height: FILMSTRIP_HEIGHT, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  frame: { width: FRAME_SIZE, height: FRAME_SIZE, alignItems: 'center', justifyContent: 'center' },
  selected: { borderWidth: 2, borderColor: colors.accent }
}))
