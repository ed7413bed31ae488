// The default sort order, the view mode and the theme.

import { useState } from 'react'

import { SortSheet } from '#src/components/browse/sort-sheet.js'
import { FramedSection } from '#src/components/common/framed-section.js'
import { Row } from '#src/components/common/row.js'
import { SegmentedControl } from '#src/components/common/segmented-control.js'
import { getOptionLabel, SORT_DIRECTION_OPTIONS, SORT_KEY_OPTIONS } from '#src/components/file/sort-options.js'
import { useSettings } from '#src/hooks/use-settings.js'

const VIEW_MODES = [{ label: 'List', value: 'list' }, { label: 'Grid', value: 'grid' }]
const THEMES = [{ label: 'Auto', value: 'auto' }, { label: 'Light', value: 'light' }, { label: 'Dark', value: 'dark' }]

export function FileSettings () {
  const [settings, updateSettings] = useSettings()
  return (
    <FramedSection title='Files'>
      <DefaultSortRow />
      <Row label='View'>
        <SegmentedControl label='View' options={VIEW_MODES} value={settings.viewMode} onChange={viewMode => updateSettings({ viewMode })} />
      </Row>
      <Row label='Theme'>
        <SegmentedControl label='Theme' options={THEMES} value={settings.theme} onChange={theme => updateSettings({ theme })} />
      </Row>
    </FramedSection>
  )
}

function DefaultSortRow () {
  const [settings, updateSettings] = useSettings()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const keyLabel = getOptionLabel(SORT_KEY_OPTIONS, settings.sortKey)
  return (
    <>
      <Row
        label='Default sort'
        value={`${keyLabel}\u00A0${settings.sortDirection === 'asc' ? '↑' : '↓'}`}
        accessibilityLabel={`Default sort, ${keyLabel}, ${getOptionLabel(SORT_DIRECTION_OPTIONS, settings.sortDirection)}`}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <SortSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} keyOptions={SORT_KEY_OPTIONS} order={settings} onChange={updateSettings} />
    </>
  )
}
