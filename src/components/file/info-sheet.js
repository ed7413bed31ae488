// The properties of a file or a directory. Tapping Where closes the sheet with that directory's id.

import { skipToken } from '@reduxjs/toolkit/query'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useWindowDimensions, View } from 'react-native'

import { Icon } from '#src/components/common/icon.js'
import { Sheet } from '#src/components/common/sheet.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { getParentId } from '#src/core/library/records.js'
import { useIsTextLarge } from '#src/hooks/use-is-text-large.js'
import { useGetAncestorsQuery, useGetFileQuery, useGetSelectionTotalsQuery } from '#src/store/library/endpoints.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { getDirectoryProperties, getFileProperties } from './item-properties.js'
import { ItemThumbnail } from './item-thumbnail.js'

const LABEL_WIDTH = 80

export function InfoSheet ({ item, isOpen, onClose }) {
  const styles = useStyles()
  const { fontScale } = useWindowDimensions()
  // A full-width label moves its value to the next line.
  const labelStyle = { minWidth: useIsTextLarge() ? '100%' : LABEL_WIDTH * fontScale }
  const isFile = item.kind === 'file'
  const parentId = getParentId(item)
  // Thumbnail generation stores dimensions and duration without invalidating the cache.
  const { data: file } = useGetFileQuery(isFile ? { fileId: item.id } : skipToken, { refetchOnMountOrArgChange: true })
  const { data: totals } = useGetSelectionTotalsQuery(isFile ? skipToken : { selection: { fileIds: [], directoryIds: [item.id] } })
  const { data: ancestors = [] } = useGetAncestorsQuery(parentId ? { directoryId: parentId } : skipToken)
  const properties = isFile ? getFileProperties(file ?? item) : getDirectoryProperties(item, totals)
  const location = ancestors.map(({ name }) => name).join(' / ')

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={item.name} subtitle='Info' leading={<ItemThumbnail item={item} />}>
      {properties.map(([label, value]) => (
        <View key={label} accessible style={styles.row}>
          <Text variant='secondary' style={labelStyle}>{label}</Text>
          <Text variant='secondary' color='text' selectable style={styles.value}>{value}</Text>
        </View>
      ))}
      {Boolean(parentId) && (
        <Touchable label={`Show in folder, ${location}`} feedback='highlight' onPress={() => onClose(parentId)} style={styles.row}>
          <Text variant='secondary' style={labelStyle}>Where</Text>
          <Text variant='secondary' color='accent' style={styles.value}>{location}</Text>
          <Icon icon={ChevronRight} size={16} color='accent' />
        </Touchable>
      )}
    </Sheet>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.line,
    borderColor: colors.divider
  },
  value: { flex: 1 }
}))
