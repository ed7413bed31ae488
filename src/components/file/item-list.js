// The virtualized list of a page's listing, with paging and scroll restoration.

import { FlashList } from '@shopify/flash-list'

import { useScrollRestoration } from '#src/hooks/use-scroll-restoration.js'

// Anchoring would hide rows that arrive at the top, and follow a row to its new index after a sort.
const NO_ANCHORING = { disabled: true }

const getItemKey = item => item.id
const getItemKind = item => item.kind

export function ItemList ({ query: { items, loadNextPage }, ...listProps }) {
  return (
    <FlashList
      testID='item-list'
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemKind}
      maintainVisibleContentPosition={NO_ANCHORING}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      {...useScrollRestoration()}
      {...listProps}
    />
  )
}
