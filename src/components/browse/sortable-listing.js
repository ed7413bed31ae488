// A source's listing below a toolbar with breadcrumbs, the sort order and the list or grid toggle.

import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import List from 'lucide-react-native/icons/list'
import { useNavigate } from 'react-router-native'

import { IconButton } from '#src/components/common/icon-button.js'
import { Breadcrumbs, getAncestorPath } from '#src/components/file/breadcrumbs.js'
import { FileListing } from '#src/components/file/file-listing.js'
import { Toolbar } from '#src/components/file/toolbar.js'
import { useListingOrder } from '#src/hooks/use-listing-order.js'
import { useSettings } from '#src/hooks/use-settings.js'

import { SortButton } from './sort-button.js'

const VIEW_MODE_TOGGLES = {
  list: { icon: LayoutGrid, label: 'Show as grid', nextViewMode: 'grid' },
  grid: { icon: List, label: 'Show as list', nextViewMode: 'list' }
}

export function SortableListing ({ source, segments, defaultOrder, header, emptyState }) {
  const navigate = useNavigate()
  const [order, updateOrder] = useListingOrder(defaultOrder)
  const [{ viewMode }, updateSettings] = useSettings()
  const { icon, label, nextViewMode } = VIEW_MODE_TOGGLES[viewMode]

  const toolbar = (
    <Toolbar>
      <Breadcrumbs segments={segments} onSelect={directoryId => navigate(getAncestorPath(directoryId))} />
      <SortButton order={order} onChange={updateOrder} />
      <IconButton icon={icon} size={18} color='textSecondary' label={label} onPress={() => updateSettings({ viewMode: nextViewMode })} />
    </Toolbar>
  )
  return <FileListing listing={{ source, ...order }} viewMode={viewMode} header={header} toolbar={toolbar} emptyState={emptyState} />
}
