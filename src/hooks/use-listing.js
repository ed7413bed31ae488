// The loaded pages of a listing as one array. The previous items stay while another order loads.

import { useMemo } from 'react'

import { useListItemsInfiniteQuery } from '#src/store/library/endpoints.js'

export function useListing ({ listing, itemKind }) {
  const { data, currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = useListItemsInfiniteQuery({ listing, itemKind })
  const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data])

  function loadNextPage () {
    if (currentData && hasNextPage && !isFetching) fetchNextPage()
  }

  return { items, error, isLoading: !data && !error, hasNextPage, loadNextPage, refetch }
}
