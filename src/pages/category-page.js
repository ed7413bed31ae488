// The files of one smart category, from every directory outside the vault.

import { useParams } from 'react-router-native'

import { getCategoryAppearance } from '#src/components/browse/category-appearance.js'
import { SortableListing } from '#src/components/browse/sortable-listing.js'
import { useImport } from '#src/components/browse/use-import.js'
import { EmptyState } from '#src/components/common/empty-state.js'
import { describeTotals } from '#src/components/file/item-details.js'
import { BackHeader } from '#src/components/layout/back-header.js'
import { Page } from '#src/components/layout/page.js'
import { SMART_CATEGORIES } from '#src/core/library/smart-categories.js'
import { ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { useGetListingTotalsQuery } from '#src/store/library/endpoints.js'

// These categories are defined by a quantity, so they open in its order.
const DEFAULT_ORDERS = {
  recent: { sortKey: 'createdAt', sortDirection: 'desc' },
  'large-files': { sortKey: 'size', sortDirection: 'desc' }
}

export function CategoryPage () {
  const { categoryId } = useParams()
  const source = { type: 'category', categoryId }
  const { data: totals } = useGetListingTotalsQuery({ source })
  const { importFiles } = useImport({ directoryId: ROOT_DIRECTORY_ID })
  const category = SMART_CATEGORIES.find(({ id }) => id === categoryId)
  const { icon, emptyMessage } = getCategoryAppearance(category)

  return (
    <Page>
      <SortableListing
        source={source}
        segments={[{ id: ROOT_DIRECTORY_ID, name: 'Browse' }, category]}
        defaultOrder={DEFAULT_ORDERS[categoryId]}
        header={<BackHeader title={category.name} subtitle={totals && describeTotals(totals)} />}
        emptyState={<EmptyState icon={icon} title='Nothing here yet' message={emptyMessage} action={{ label: 'Import from Files', onPress: importFiles }} />}
      />
    </Page>
  )
}
