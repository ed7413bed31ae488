// The virtualized list of a page's listing, with paging and scroll restoration.

import { FlashList } from '@shopify/flash-list'

import { useScrollRestoration } from '#src/hooks/use-scroll-restoration.js'

// Anchoring would hide rows that arrive at the top, and follow a row to its new index after a sort.
const NO_ANCHORING = { disabled: true }

// By default, the first screen is measured two rows at a time, with a render of the list for each pair.
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 6 }
// The phones' default, so that the preview mounts as many rows as they do.
const DRAW_DISTANCE = 250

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
      overrideProps={FIRST_RENDER_OPTIONS}
      drawDistance={DRAW_DISTANCE}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      {...useScrollRestoration()}
      {...listProps}
    />
  )
}
