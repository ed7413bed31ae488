// One collection: files from any directory, in a manual order.

import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useNavigate, useParams } from 'react-router-native'

import { PendingPage } from '#src/components/browse/pending-page.js'
import { CollectionList } from '#src/components/collection/collection-list.js'
import { useCollectionActions } from '#src/components/collection/use-collection-actions.js'
import { useCollectionFileActions } from '#src/components/collection/use-collection-file-actions.js'
import { EmptyState } from '#src/components/common/empty-state.js'
import { IconButton } from '#src/components/common/icon-button.js'
import { describeTotals } from '#src/components/file/item-details.js'
import { ListingState } from '#src/components/file/listing-state.js'
import { SelectionControls } from '#src/components/file/selection/selection-controls.js'
import { BackHeader } from '#src/components/layout/back-header.js'
import { Page } from '#src/components/layout/page.js'
import { BROWSE_PATH } from '#src/hooks/route-paths.js'
import { useGoBack } from '#src/hooks/use-go-back.js'
import { useListing } from '#src/hooks/use-listing.js'
import { useSelection } from '#src/hooks/use-selection.js'
import { useGetCollectionQuery } from '#src/store/collections/endpoints.js'
import { getCollectionListing } from '#src/store/collections/reorder.js'
import { useGetListingTotalsQuery } from '#src/store/library/endpoints.js'

export function CollectionPage () {
  const { collectionId } = useParams()
  const { data: collection, error, refetch } = useGetCollectionQuery({ collectionId })
  if (collection && !error) return <CollectionContent collection={collection} />
  return <PendingPage error={error} isMissing={error?.code === 'NOT_FOUND'} missingTitle='Collection not found' onRetry={refetch} />
}

function CollectionContent ({ collection }) {
  const navigate = useNavigate()
  const goBack = useGoBack()
  const listing = getCollectionListing(collection.id)
  const query = useListing({ listing })
  const selection = useSelection({ listing, ...query })
  const { data: totals } = useGetListingTotalsQuery({ source: listing.source })
  const { showCollectionMenu } = useCollectionActions()
  const fileActions = useCollectionFileActions(collection)

  const menuButton = <IconButton icon={Ellipsis} label='Collection actions' onPress={() => showCollectionMenu(collection, { onDelete: goBack })} />
  const emptyState = (
    <EmptyState
      drawing='collection'
      title='Empty collection'
      message='Choose “Add to collection” on any file. It stays in its folder.'
      action={{ label: 'Browse files', onPress: () => navigate(BROWSE_PATH) }}
    />
  )

  return (
    <Page>
      <SelectionControls
        selection={selection}
        header={<BackHeader title={collection.name} subtitle={totals && describeTotals(totals)} actions={menuButton} hasDivider />}
        extraOptions={[fileActions.getRemoveOption(selection.selectedItems, selection.endSelection)]}
      />
      <ListingState query={query} emptyState={emptyState}>
        <CollectionList listing={listing} query={query} selection={selection} fileActions={fileActions} />
      </ListingState>
    </Page>
  )
}
