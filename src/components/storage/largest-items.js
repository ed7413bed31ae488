// The largest files and directories, each with a bar relative to the largest.

import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Divider } from '#src/components/common/divider.js'
import { FileName } from '#src/components/common/file-name.js'
import { ProgressBar } from '#src/components/common/progress-bar.js'
import { SectionLabel } from '#src/components/common/section-label.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { ItemThumbnail } from '#src/components/file/item-thumbnail.js'
import { formatSize } from '#src/core/formats/format-values.js'
import { getStorageListPath } from '#src/hooks/route-paths.js'
import { useIsTextLarge } from '#src/hooks/use-is-text-large.js'
import { sizes, spacing } from '#src/styles/spacing.js'
import { useTheme } from '#src/styles/theme.js'

const PREVIEW_FILE_COUNT = 5

export function LargestFiles ({ files }) {
  const navigate = useNavigate()
  const { colors } = useTheme()
  const openList = () => navigate(getStorageListPath())
  const rows = files.slice(0, PREVIEW_FILE_COUNT).map(file => ({
    ...file,
    color: colors.typeGroups[file.typeGroup],
    onPress: openList
  }))
  return (
    <SizeRanking label='Largest files' rows={rows}>
      <Touchable label={`All ${files.length} largest files`} onPress={openList} style={styles.link}>
        <Text variant='label' color='accent'>{`All ${files.length}`}</Text>
      </Touchable>
    </SizeRanking>
  )
}

export function LargestDirectories ({ directories }) {
  const navigate = useNavigate()
  const { colors } = useTheme()
  const rows = directories.map(directory => ({
    ...directory,
    name: directory.parentName ? `${directory.parentName} / ${directory.name}` : directory.name,
    sizeBytes: directory.totalBytes,
    color: colors.typeGroups.other,
    onPress: () => navigate(getStorageListPath({ directoryId: directory.id }))
  }))
  return <SizeRanking label='Largest folders' rows={rows} />
}

function SizeRanking ({ label, rows, children }) {
  const isInline = !useIsTextLarge()
  if (rows.length === 0) return null
  return (
    <View style={styles.ranking}>
      <SectionLabel label={label} style={styles.heading}>{children}</SectionLabel>
      {rows.map(({ color, onPress, ...item }, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider inset={spacing.page + sizes.thumbnail + spacing.md} />}
          <Touchable label={`${item.name}, ${formatSize(item.sizeBytes)}`} feedback='highlight' onPress={onPress} style={styles.row}>
            <ItemThumbnail item={item} />
            <View style={styles.details}>
              <View style={isInline && styles.line}>
                <FileName name={item.name} canWrap style={isInline && styles.name} />
                <Text variant='secondary' color='text'>{formatSize(item.sizeBytes)}</Text>
              </View>
              <ProgressBar progress={item.sizeBytes / rows[0].sizeBytes} color={color} />
            </View>
          </Touchable>
        </Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  ranking: { marginBottom: spacing.sm },
  heading: { minHeight: sizes.touchTarget, marginTop: 0 },
  link: { alignItems: 'flex-end', justifyContent: 'center' },
  row: { minHeight: sizes.fileRow, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  details: { flex: 1, gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 }
})
