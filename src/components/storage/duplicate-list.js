// Duplicate groups as a virtualized list: a heading with Keep one, then a selectable row for each copy.

import { FlashList } from '@shopify/flash-list'
import Eye from 'lucide-react-native/icons/eye'
import { View } from 'react-native'

import { Button } from '#src/components/common/button.js'
import { Checkbox } from '#src/components/common/checkbox.js'
import { FileName } from '#src/components/common/file-name.js'
import { IconButton } from '#src/components/common/icon-button.js'
import { SectionLabel } from '#src/components/common/section-label.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { FileThumbnail } from '#src/components/file/file-thumbnail.js'
import { useOpenFile } from '#src/components/viewer/use-open-file.js'
import { formatCount, formatSize } from '#src/core/formats/format-values.js'
import { selectExtraCopies } from '#src/core/storage/duplicate-selection.js'
import { useScrollRestoration } from '#src/hooks/use-scroll-restoration.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

export function DuplicateList ({ groups, selectedIds, onChange }) {
  const styles = useStyles()
  const scrollProps = useScrollRestoration()

  function toggleFile (fileId) {
    const nextIds = new Set(selectedIds)
    if (!nextIds.delete(fileId)) nextIds.add(fileId)
    onChange(nextIds)
  }

  const renderItem = ({ item }) => item.kind === 'file'
    ? <DuplicateRow file={item} isSelected={selectedIds.has(item.id)} onToggle={() => toggleFile(item.id)} />
    : <GroupHeading group={item} onKeepOne={() => onChange(selectExtraCopies(selectedIds, [item]))} />

  return (
    <FlashList
      data={groups.flatMap(group => [group, ...group.files])}
      keyExtractor={item => item.id ?? item.sha256}
      getItemType={item => item.kind ?? 'group'}
      renderItem={renderItem}
      ListHeaderComponent={groups.length > 1 && (
        <Button variant='secondary' label='Select all extra copies' onPress={() => onChange(selectExtraCopies(selectedIds, groups))} style={styles.selectAll} />
      )}
      {...scrollProps}
    />
  )
}

function GroupHeading ({ group, onKeepOne }) {
  const styles = useStyles()
  return (
    <SectionLabel label={`${formatCount(group.fileCount, 'copy', 'copies')} · frees ${formatSize(group.reclaimableBytes)}`}>
      <Touchable label={`Keep one of ${group.files[0].name}`} onPress={onKeepOne} style={styles.link}>
        <Text variant='label' color='accent' isBold>Keep one</Text>
      </Touchable>
    </SectionLabel>
  )
}

function DuplicateRow ({ file, isSelected, onToggle }) {
  const styles = useStyles()
  const openFile = useOpenFile()
  const detail = `${file.directoryPath} · ${formatSize(file.sizeBytes)}`
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable accessibilityRole='checkbox' aria-checked={isSelected} label={`${file.name}, ${detail}`} onPress={onToggle} style={styles.file}>
        <Checkbox isChecked={isSelected} />
        <FileThumbnail file={file} />
        <View style={styles.labels}>
          <FileName name={file.name} canWrap />
          <Text variant='meta'>{detail}</Text>
        </View>
      </Touchable>
      <IconButton icon={Eye} size={20} color='textSecondary' label={`Open ${file.name}`} onPress={() => openFile(file)} />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  selectAll: { marginHorizontal: spacing.page, marginTop: spacing.lg },
  link: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  selectedRow: { backgroundColor: colors.accentWash },
  file: { flex: 1, minHeight: sizes.fileRow, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.page, paddingVertical: spacing.sm },
  labels: { flex: 1 }
}))
