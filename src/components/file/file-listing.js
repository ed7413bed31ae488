// A listing as a list or a grid, with multi-select and the item actions.

import { StyleSheet } from 'react-native'

import { useListing } from '#src/hooks/use-listing.js'
import { useSelection } from '#src/hooks/use-selection.js'
import { useStartOfToday } from '#src/hooks/use-start-of-today.js'
import { spacing } from '#src/styles/spacing.js'

import { GRID_PADDING, useGridLayout } from './grid-layout.js'
import { ItemList } from './item-list.js'
import { ItemRow } from './item-row.js'
import { ItemTile } from './item-tile.js'
import { ListingState } from './listing-state.js'
import { SelectionControls } from './selection/selection-controls.js'
import { SkeletonGrid } from './skeleton-grid.js'
import { useItemProps } from './use-item-props.js'

// The selection header replaces `header` during multi-select, while `toolbar` stays.
export function FileListing ({ listing, viewMode = 'list', header, toolbar, emptyState }) {
  const query = useListing({ listing })
  const selection = useSelection({ listing, ...query })
  const getItemProps = useItemProps({ listing, selection })
  const startOfToday = useStartOfToday()
  const { columnCount, tileSize } = useGridLayout()
  const isGrid = viewMode === 'grid'

  function renderItem ({ item }) {
    if (isGrid) return <ItemTile size={tileSize} {...getItemProps(item)} />
    const timeMs = listing.sortKey === 'modifiedAt' ? item.modifiedAt : item.createdAt
    return <ItemRow timeMs={timeMs} startOfToday={startOfToday} {...getItemProps(item)} />
  }

  return (
    <>
      <SelectionControls selection={selection} header={header} />
      {toolbar}
      <ListingState query={query} skeleton={isGrid ? <SkeletonGrid /> : undefined} emptyState={emptyState}>
        <ItemList
          key={viewMode}
          query={query}
          renderItem={renderItem}
          numColumns={isGrid ? columnCount : 1}
          contentContainerStyle={isGrid ? styles.grid : undefined}
        />
      </ListingState>
    </>
  )
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_PADDING, paddingTop: spacing.md }
})
