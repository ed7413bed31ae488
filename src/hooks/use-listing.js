// The loaded pages of a listing as one array. The previous items stay while another order loads.

import { useEffect, useMemo, useState } from 'react'

import { useListItemsInfiniteQuery } from '#src/store/library/endpoints.js'

export function useListing ({ listing, itemKind }) {
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useListItemsInfiniteQuery({ listing, itemKind })
  const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data])
  // A list reports its end only once, so a request made during a refetch is kept until that finishes.
  const [exhaustedCount, setExhaustedCount] = useState(null)
  const shouldFetch = exhaustedCount === items.length && hasNextPage && !isFetching && !error
  const loadNextPage = () => setExhaustedCount(items.length)

  useEffect(() => {
    if (shouldFetch) fetchNextPage()
  }, [shouldFetch, exhaustedCount, fetchNextPage])

  return { items, error, isLoading: !data && !error, hasNextPage, loadNextPage, refetch }
}
