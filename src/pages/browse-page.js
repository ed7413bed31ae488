// The Browse tab: folders, smart categories and collections.

import { AddButton } from '#src/components/browse/add-button.js'
import { BrowseSkeleton } from '#src/components/browse/browse-skeleton.js'
import { CategoriesSection } from '#src/components/browse/categories-section.js'
import { CollectionsSection } from '#src/components/browse/collections-section.js'
import { DirectoriesSection } from '#src/components/browse/directories-section.js'
import { SortButton } from '#src/components/browse/sort-button.js'
import { useTopDirectories } from '#src/components/browse/use-top-directories.js'
import { describeTotals } from '#src/components/file/item-details.js'
import { ListingState } from '#src/components/file/listing-state.js'
import { SelectionControls } from '#src/components/file/selection/selection-controls.js'
import { SORT_KEY_OPTIONS } from '#src/components/file/sort-options.js'
import { Columns } from '#src/components/layout/columns.js'
import { PageHeader } from '#src/components/layout/page-header.js'
import { Page } from '#src/components/layout/page.js'
import { ScrollContent } from '#src/components/layout/scroll-content.js'
import { ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { sumTotals } from '#src/core/library/totals.js'
import { useListingOrder } from '#src/hooks/use-listing-order.js'
import { useSelection } from '#src/hooks/use-selection.js'
import { useGetTypeTotalsQuery } from '#src/store/library/endpoints.js'

// Directories have no size, type or modification date of their own.
const DIRECTORY_SORT_OPTIONS = SORT_KEY_OPTIONS.filter(({ value }) => value === 'name' || value === 'createdAt')

export function BrowsePage () {
  const [order, updateOrder] = useListingOrder({ sortKey: 'name', sortDirection: 'asc' })
  const query = useTopDirectories(order)
  const selection = useSelection({ items: query.items })
  const { data: typeTotals = [] } = useGetTypeTotalsQuery()

  const actions = (
    <>
      <SortButton isIconOnly keyOptions={DIRECTORY_SORT_OPTIONS} order={order} onChange={updateOrder} />
      <AddButton directoryId={ROOT_DIRECTORY_ID} directoryName='Browse' />
    </>
  )

  return (
    <Page>
      <SelectionControls selection={selection} header={<PageHeader title='Browse' subtitle={describeTotals(sumTotals(typeTotals))} actions={actions} />} />
      <ListingState query={query} skeleton={<BrowseSkeleton />}>
        <ScrollContent>
          <Columns
            first={<DirectoriesSection directories={query.items} isTruncated={query.isTruncated} selection={selection} />}
            second={<><CategoriesSection isDisabled={selection.isSelecting} /><CollectionsSection isDisabled={selection.isSelecting} /></>}
          />
        </ScrollContent>
      </ListingState>
    </Page>
  )
}
