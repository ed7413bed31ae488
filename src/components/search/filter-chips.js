// The type, directory and date filters. A chip without a value opens its choices, and one with a value clears it.

import ChevronDown from 'lucide-react-native/icons/chevron-down'
import X from 'lucide-react-native/icons/x'
import { Keyboard, ScrollView, StyleSheet } from 'react-native'

import { Chip } from '#src/components/common/chip.js'
import { TYPE_GROUP_ICONS } from '#src/components/file/type-icons.js'
import { usePickDirectory } from '#src/components/file/use-pick-directory.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { TYPE_GROUP_LABELS } from '#src/core/formats/type-group-labels.js'
import { DATE_RANGES } from '#src/core/search/search-filters.js'
import { useSearchRoute } from '#src/hooks/use-search-route.js'
import { useGetDirectoryQuery } from '#src/store/library/endpoints.js'
import { spacing } from '#src/styles/spacing.js'

function FilterChip ({ name, valueLabel, onChoose, onClear }) {
  function handleChoose () {
    Keyboard.dismiss()
    onChoose()
  }

  if (!valueLabel) return <Chip label={name} accessibilityLabel={`Filter by ${name.toLowerCase()}`} icon={ChevronDown} onPress={handleChoose} />
  return <Chip label={valueLabel} accessibilityLabel={`Remove filter: ${valueLabel}`} icon={X} isSelected onPress={onClear} style={styles.selectedChip} />
}

export function FilterChips ({ style }) {
  const { filters: { typeGroup, directoryId, dateRangeId }, updateSearch } = useSearchRoute()
  const { showMenu } = useOverlays()
  const pickDirectory = usePickDirectory()
  const { currentData: directory } = useGetDirectoryQuery({ directoryId }, { skip: !directoryId })

  const chooseTypeGroup = () => showMenu({
    title: 'Type',
    options: Object.entries(TYPE_GROUP_LABELS).map(([id, label]) => ({ label, icon: TYPE_GROUP_ICONS[id], onSelect: () => updateSearch({ typeGroup: id }) }))
  })
  const chooseDateRange = () => showMenu({
    title: 'Date added',
    options: DATE_RANGES.map(({ id, label }) => ({ label, onSelect: () => updateSearch({ dateRangeId: id }) }))
  })
  async function chooseDirectory () {
    const pickedDirectory = await pickDirectory({ title: 'Search in', confirmLabel: 'Search here', isVault: false, allowsRoot: false })
    if (pickedDirectory) updateSearch({ directoryId: pickedDirectory.id })
  }

  // The chip stays removable after its directory is deleted or moved to the vault.
  const directoryLabel = directoryId && (directory && !directory.isVault ? directory.name : 'Folder')
  const dateRangeLabel = DATE_RANGES.find(({ id }) => id === dateRangeId)?.label

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps='handled' style={[styles.row, style]} contentContainerStyle={styles.chips}>
      <FilterChip name='Type' valueLabel={TYPE_GROUP_LABELS[typeGroup]} onChoose={chooseTypeGroup} onClear={() => updateSearch({ typeGroup: undefined })} />
      <FilterChip name='Folder' valueLabel={directoryLabel} onChoose={chooseDirectory} onClear={() => updateSearch({ directoryId: undefined })} />
      <FilterChip name='Date' valueLabel={dateRangeLabel} onChoose={chooseDateRange} onClear={() => updateSearch({ dateRangeId: undefined })} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
  selectedChip: { maxWidth: 240 }
})
