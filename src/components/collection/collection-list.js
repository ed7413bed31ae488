// A collection's files in their manual order, with a drag handle on each row.

import ReorderableList from 'react-native-reorderable-list'

import { DragHandle } from '#src/components/common/drag-handle.js'
import { ItemRow } from '#src/components/file/item-row.js'
import { memoizeItemComponent } from '#src/components/file/memoize-item-component.js'
import { useItemProps } from '#src/components/file/use-item-props.js'
import { useScrollRestoration } from '#src/hooks/use-scroll-restoration.js'
import { useStableCallback } from '#src/hooks/use-stable-callback.js'
import { useStartOfToday } from '#src/hooks/use-start-of-today.js'

// Screen heights of mounted rows. Each row has animated reactions, so the default of 21 is too costly.
const WINDOW_SIZE = 5

const DraggableRow = memoizeItemComponent(function DraggableRow ({ onShowPositionMenu, ...rowProps }) {
  const { item } = rowProps
  return <ItemRow trailing={<DragHandle label={`Reorder ${item.name}`} onActivate={() => onShowPositionMenu(item)} />} {...rowProps} />
})

export function CollectionList ({ listing, query: { items, loadNextPage }, selection, fileActions }) {
  const findIndex = file => items.findIndex(({ id }) => id === file.id)
  const getItemProps = useItemProps({ listing, selection, getExtraOptions: file => fileActions.getRowOptions(file, findIndex(file)) })
  const showPositionMenu = useStableCallback(file => fileActions.showPositionMenu(file, findIndex(file)))
  const startOfToday = useStartOfToday()
  const { onScroll, ...scrollProps } = useScrollRestoration()

  const renderItem = ({ item }) => <DraggableRow startOfToday={startOfToday} onShowPositionMenu={showPositionMenu} {...getItemProps(item)} />

  // The list owns onScroll for its worklet, so the offset is recorded when scrolling ends.
  return (
    <ReorderableList
      testID='item-list'
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      windowSize={WINDOW_SIZE}
      onReorder={({ from, to }) => fileActions.moveFile(items[from], to)}
      onEndReached={loadNextPage}
      onScrollEndDrag={onScroll}
      onMomentumScrollEnd={onScroll}
      {...scrollProps}
    />
  )
}
