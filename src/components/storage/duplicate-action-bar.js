// Replaces the tab bar while duplicates are selected, and deletes them after confirmation.

import Trash2 from 'lucide-react-native/icons/trash-2'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { Button } from '#src/components/common/button.js'
import { IconButton } from '#src/components/common/icon-button.js'
import { Text } from '#src/components/common/text.js'
import { BottomBar } from '#src/components/layout/bottom-bar.js'
import { TabBarOverride } from '#src/components/layout/tab-bar-override.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { formatCount, formatNumber, formatSize } from '#src/core/formats/format-values.js'
import { useBackHandler } from '#src/hooks/use-back-handler.js'
import { deleteSelection } from '#src/store/library/operations.js'
import { showErrorToast, showToast } from '#src/store/toasts.js'
import { sizes, spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

function describeFullySelectedGroups ([firstGroup, ...otherGroups]) {
  const others = otherGroups.length > 0 ? ` and of ${formatCount(otherGroups.length, 'other file')}` : ''
  return `You selected every copy of “${firstGroup.files[0].name}”${others}. None will be left.`
}

export function DuplicateActionBar ({ selection: { fileIds, sizeBytes, fullySelectedGroups }, onClear }) {
  const dispatch = useDispatch()
  const { confirm } = useOverlays()
  useBackHandler(onClear)

  async function confirmDeletion () {
    const isConfirmed = await confirm({
      title: `Delete ${formatCount(fileIds.length, 'copy', 'copies')}?`,
      message: `This frees ${formatSize(sizeBytes)} and can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true
    })
    if (!isConfirmed || fullySelectedGroups.length === 0) return isConfirmed
    return confirm({ title: 'Delete every copy?', message: describeFullySelectedGroups(fullySelectedGroups), confirmLabel: 'Delete all', isDestructive: true })
  }

  async function deleteCopies () {
    if (!await confirmDeletion()) return
    try {
      await dispatch(deleteSelection({ selection: { fileIds, directoryIds: [] } }))
      onClear()
      dispatch(showToast({ message: `Freed ${formatSize(sizeBytes)}.` }))
    } catch (error) {
      dispatch(showErrorToast(error))
    }
  }

  return (
    <TabBarOverride>
      <BottomBar>
        <View style={styles.bar}>
          <IconButton icon={X} size={20} label='Clear selection' onPress={onClear} />
          <View style={styles.summary}>
            <Text variant='secondary' color='text' isBold maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{`${formatNumber(fileIds.length)} selected`}</Text>
            <Text variant='meta' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{formatSize(sizeBytes)}</Text>
          </View>
          <Button variant='destructive' icon={Trash2} label='Delete' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} onPress={deleteCopies} style={styles.button} />
        </View>
      </BottomBar>
    </TabBarOverride>
  )
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 6, paddingRight: spacing.md },
  summary: { flex: 1 },
  button: { minHeight: sizes.touchTarget }
})
