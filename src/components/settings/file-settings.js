// The default sort order, the view mode and the theme.

import { FramedSection } from '#src/components/common/framed-section.js'
import { Row } from '#src/components/common/row.js'
import { SegmentedControl } from '#src/components/common/segmented-control.js'
import { useSettings } from '#src/hooks/use-settings.js'

const VIEW_MODES = [{ label: 'List', value: 'list' }, { label: 'Grid', value: 'grid' }]
const THEMES = [{ label: 'Auto', value: 'auto' }, { label: 'Light', value: 'light' }, { label: 'Dark', value: 'dark' }]

export function FileSettings () {
  const [settings, updateSettings] = useSettings()
  return (
    <FramedSection title='Files'>
      <Row label='View'>
        <SegmentedControl label='View' options={VIEW_MODES} value={settings.viewMode} onChange={viewMode => updateSettings({ viewMode })} />
      </Row>
      <Row label='Theme'>
        <SegmentedControl label='Theme' options={THEMES} value={settings.theme} onChange={theme => updateSettings({ theme })} />
      </Row>
    </FramedSection>
  )
}
