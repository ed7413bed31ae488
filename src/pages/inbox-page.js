// The Inbox tab: what has arrived, newest first.

import { AddButton } from '#src/components/browse/add-button.js'
import { InboxList } from '#src/components/browse/inbox-list.js'
import { useImport } from '#src/components/browse/use-import.js'
import { EmptyState } from '#src/components/common/empty-state.js'
import { describeTotals } from '#src/components/file/item-details.js'
import { ListingState } from '#src/components/file/listing-state.js'
import { SelectionControls } from '#src/components/file/selection/selection-controls.js'
import { PageHeader } from '#src/components/layout/page-header.js'
import { Page } from '#src/components/layout/page.js'
import { INBOX_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { useListing } from '#src/hooks/use-listing.js'
import { useSelection } from '#src/hooks/use-selection.js'
import { useGetListingTotalsQuery } from '#src/store/library/endpoints.js'

const source = { type: 'directory', directoryId: INBOX_DIRECTORY_ID }
const listing = { source, sortKey: 'createdAt', sortDirection: 'desc' }

export function InboxPage () {
  const query = useListing({ listing })
  const selection = useSelection({ listing, ...query })
  const { data: totals } = useGetListingTotalsQuery({ source })
  const { importFiles } = useImport({ directoryId: INBOX_DIRECTORY_ID })

  const header = (
    <PageHeader
      title='Inbox'
      subtitle={totals?.fileCount > 0 && describeTotals(totals)}
      actions={<AddButton directoryId={INBOX_DIRECTORY_ID} directoryName='Inbox' />}
    />
  )
  const emptyState = (
    <EmptyState title='Nothing here yet' message='Share files from any app to see them here' action={{ label: 'Import from Files', onPress: importFiles }} />
  )

  return (
    <Page>
      <SelectionControls selection={selection} header={header} />
      <ListingState query={query} emptyState={emptyState}>
        <InboxList listing={listing} query={query} selection={selection} />
      </ListingState>
    </Page>
  )
}
