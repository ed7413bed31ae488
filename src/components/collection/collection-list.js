// A collection's files in their manual order, with a drag handle on each row.

import ReorderableList from 'react-native-reorderable-list'

import { DragHandle } from '#src/components/common/drag-handle.js'
import { describeItem } from '#src/components/file/item-details.js'
import { ItemRow } from '#src/components/file/item-row.js'
import { useItemProps } from '#src/components/file/use-item-props.js'
import { formatShortDate } from '#src/core/formats/format-dates.js'
import { useScrollRestoration } from '#src/hooks/use-scroll-restoration.js'
import { useStartOfToday } from '#src/hooks/use-start-of-today.js'

// Screen heights of mounted rows. Each row has animated reactions, so the default of 21 is too costly.
const WINDOW_SIZE = 5

export function CollectionList ({ listing, query: { items, loadNextPage }, selection, fileActions }) {
  const getItemProps = useItemProps({ listing, selection })
  const startOfToday = useStartOfToday()
  const { onScroll, ...scrollProps } = useScrollRestoration()

  function renderItem ({ item, index }) {
    return (
      <ItemRow
        detail={describeItem(item, formatShortDate(item.createdAt, startOfToday))}
        trailing={<DragHandle label={`Reorder ${item.name}`} onActivate={() => fileActions.showPositionMenu(item, index)} />}
        {...getItemProps(item, fileActions.getRowOptions(item, index))}
      />
    )
  }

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
