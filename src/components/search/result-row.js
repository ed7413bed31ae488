// One search result: the file, the snippet of a content match, and where the hit is.

import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Play from 'lucide-react-native/icons/play'
import { StyleSheet, View } from 'react-native'

import { FileName } from '#src/components/common/file-name.js'
import { IconButton } from '#src/components/common/icon-button.js'
import { Icon } from '#src/components/common/icon.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { FileThumbnail } from '#src/components/file/file-thumbnail.js'
import { formatDuration, formatNumber, formatSize } from '#src/core/formats/format-values.js'
import { useIsTextLarge } from '#src/hooks/use-is-text-large.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { HighlightedText } from './highlighted-text.js'

const POSITION_UNITS = ['line', 'page', 'slide', 'sheet']

function describeDetail ({ file, position = {} }) {
  if (position.timeMs !== undefined) return `play from ${formatDuration(position.timeMs)}`
  const unit = POSITION_UNITS.find(unit => position[unit] !== undefined)
  return unit ? `${unit} ${formatNumber(position[unit])}` : formatSize(file.sizeBytes)
}

export function ResultRow ({ result, onShowMenu, ...touchableProps }) {
  const { file, directoryPath, highlightedName, snippet, position } = result
  const isInline = !useIsTextLarge()
  const isDialogue = position?.timeMs !== undefined
  const detail = describeDetail(result)
  const label = [file.name, snippet?.text, directoryPath, detail].filter(Boolean).join(', ')

  return (
    <View>
      <Touchable label={label} feedback='highlight' onLongPress={onShowMenu} style={[styles.row, snippet && styles.snippetRow]} {...touchableProps}>
        <FileThumbnail file={file} />
        <View style={styles.lines}>
          {highlightedName ? <HighlightedText excerpt={highlightedName} /> : <FileName name={file.name} canWrap />}
          {snippet && <HighlightedText excerpt={snippet} variant='secondary' isQuoted={isDialogue} />}
          <View style={isInline && styles.line}>
            <Text variant='meta' color='textTertiary' numberOfLines={1} ellipsizeMode='head' style={styles.shrinking}>{directoryPath}</Text>
            <View style={styles.line}>
              {isInline && <Text variant='meta' color='textTertiary'>·</Text>}
              {isDialogue && <Icon icon={Play} size={9} color='accent' isFilled />}
              <Text variant='meta' color={isDialogue ? 'accent' : 'textTertiary'} style={styles.shrinking}>{detail}</Text>
            </View>
          </View>
        </View>
      </Touchable>
      <IconButton icon={Ellipsis} size={20} color='textSecondary' label={`Actions for ${file.name}`} onPress={onShowMenu} style={styles.menuButton} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.fileRow,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingLeft: spacing.page,
    paddingRight: sizes.touchTarget + spacing.xs,
    paddingVertical: spacing.sm
  },
  menuButton: { position: 'absolute', top: (sizes.fileRow - sizes.touchTarget) / 2, right: spacing.xs },
  snippetRow: { paddingVertical: 10 },
  lines: { flex: 1, minHeight: sizes.thumbnail, justifyContent: 'center', gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  shrinking: { flexShrink: 1 }
})
