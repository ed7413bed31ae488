// The virtualized list that every listing screen shares: paging, scroll restoration, and a reset on a new order.

import { FlashList } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'

import { useScrollRestoration } from '#src/hooks/use-scroll-restoration.js'

// Anchoring would hide rows that arrive at the top, and follow a row to its new index after a sort.
const NO_ANCHORING = { disabled: true }

const getItemKey = item => item.id
const getItemKind = item => item.kind

export function ItemList ({ listing, query, ...listProps }) {
  const scrollProps = useScrollRestoration()
  const listRef = scrollProps.ref
  const orderKey = `${listing.sortKey} ${listing.sortDirection}`
  const orderKeyRef = useRef(orderKey)

  useEffect(() => {
    if (orderKeyRef.current === orderKey) return
    orderKeyRef.current = orderKey
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [orderKey, listRef])

  return (
    <FlashList
      testID='item-list'
      data={query.items}
      keyExtractor={getItemKey}
      getItemType={getItemKind}
      maintainVisibleContentPosition={NO_ANCHORING}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={2}
      {...scrollProps}
      {...listProps}
    />
  )
}
