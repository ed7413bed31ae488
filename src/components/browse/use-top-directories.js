// The directories that the Browse root shows: Inbox, then the first ones of the order.
// The limit keeps the sections below within reach; "All folders" lists the rest.

import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { useListing } from '#src/hooks/use-listing.js'

const MAX_DIRECTORY_COUNT = 20

const ROOT_SOURCE = { type: 'directory', directoryId: ROOT_DIRECTORY_ID }
// Inbox has the lowest sort key, so the first page of this order always holds it.
const INBOX_FIRST_LISTING = { source: ROOT_SOURCE, sortKey: 'name', sortDirection: 'asc' }

export function useTopDirectories (order) {
  const query = useListing({ listing: { source: ROOT_SOURCE, ...order } })
  const inboxQuery = useListing({ listing: INBOX_FIRST_LISTING })
  const userDirectories = query.items.filter(({ id }) => id !== INBOX_DIRECTORY_ID)
  return {
    ...query,
    items: [...inboxQuery.items.slice(0, 1), ...userDirectories.slice(0, MAX_DIRECTORY_COUNT)],
    isLoading: query.isLoading || inboxQuery.isLoading,
    isTruncated: userDirectories.length > MAX_DIRECTORY_COUNT
  }
}
