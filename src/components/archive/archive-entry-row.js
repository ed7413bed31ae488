// One entry of an archive: its path with the name emphasized, and its size or "Skipped".

import Ban from 'lucide-react-native/icons/ban'
import Folder from 'lucide-react-native/icons/folder'
import { StyleSheet, View } from 'react-native'

import { Icon } from '#src/components/common/icon.js'
import { Skeleton } from '#src/components/common/skeleton.js'
import { Text } from '#src/components/common/text.js'
import { getFileIcon } from '#src/components/file/type-icons.js'
import { FILE_FORMATS, findFormatByExtension } from '#src/core/formats/file-formats.js'
import { formatSize } from '#src/core/formats/format-values.js'
import { getExtension } from '#src/core/library/names.js'
import { useIsTextLarge } from '#src/hooks/use-is-text-large.js'
import { spacing } from '#src/styles/spacing.js'
import { useTheme } from '#src/styles/theme.js'

const ENTRY_ROW_HEIGHT = 48
const ICON_SIZE = 18
const SKELETON_PATH_WIDTHS = ['44%', '58%', '70%', '52%', '38%', '64%']

function EntryIcon ({ entry }) {
  const { colors } = useTheme()
  if (entry.skipReason || entry.isDirectory) return <Icon icon={entry.skipReason ? Ban : Folder} size={ICON_SIZE} color='textSecondary' />
  const format = FILE_FORMATS[findFormatByExtension(getExtension(entry.path)) ?? 'unknown']
  return <Icon icon={getFileIcon(format)} size={ICON_SIZE} color={colors.typeGroups[format.typeGroup]} />
}

export function ArchiveEntryRow ({ entry }) {
  const nameIndex = entry.path.lastIndexOf('/') + 1
  const sizeLabel = entry.isDirectory ? null : formatSize(entry.sizeBytes)
  const detail = entry.skipReason ? 'Skipped' : sizeLabel
  const isInline = !useIsTextLarge()

  return (
    <View accessible style={styles.row}>
      <EntryIcon entry={entry} />
      <View style={[styles.labels, isInline && styles.inlineLabels]}>
        <Text color='textTertiary' numberOfLines={1} ellipsizeMode='head' style={[isInline && styles.inlinePath, entry.skipReason && styles.skippedPath]}>
          {entry.path.slice(0, nameIndex)}
          <Text color={entry.skipReason ? 'textTertiary' : 'text'}>{entry.path.slice(nameIndex)}</Text>
        </Text>
        {detail && <Text variant='meta'>{detail}</Text>}
      </View>
    </View>
  )
}

export function ArchiveEntrySkeletons () {
  return (
    <View accessible accessibilityRole='progressbar' accessibilityLabel='Loading' style={styles.skeletons}>
      {SKELETON_PATH_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={ICON_SIZE} height={ICON_SIZE} />
          <View style={styles.labels}><Skeleton width={width} height={13} /></View>
          <Skeleton width={40} height={10} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: ENTRY_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.page },
  labels: { flex: 1, paddingVertical: spacing.sm },
  inlineLabels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlinePath: { flex: 1 },
  skeletons: { flexShrink: 1, overflow: 'hidden' },
  skippedPath: { textDecorationLine: 'line-through' }
})
