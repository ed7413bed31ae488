// The Inbox rows, grouped by day, with swipe actions.

import { useState } from 'react'

import { SectionLabel } from '#src/components/common/section-label.js'
import { describeItem } from '#src/components/file/item-details.js'
import { ItemList } from '#src/components/file/item-list.js'
import { ItemRow } from '#src/components/file/item-row.js'
import { useItemActions } from '#src/components/file/use-item-actions.js'
import { useItemProps } from '#src/components/file/use-item-props.js'
import { formatGroupedDate, formatShortDate, getDayGroupLabel } from '#src/core/formats/format-dates.js'
import { useStartOfToday } from '#src/hooks/use-start-of-today.js'

import { SwipeableRow } from './swipeable-row.js'

const SWIPE_ACTION_IDS = ['move', 'addToCollection', 'delete']
// The touch that swipes a row, and the tap that closes it, must not open or select its item.
const IGNORED_PRESSES = { onPress: undefined, onLongPress: undefined }

export function InboxList ({ listing, query, selection }) {
  const { getActions } = useItemActions()
  const getItemProps = useItemProps({ listing, selection })
  const startOfToday = useStartOfToday()
  const [swipedItemId, setSwipedItemId] = useState(null)

  function getGroupLabel (index) {
    const item = query.items[index]
    if (!item) return null
    return item.kind === 'file' ? getDayGroupLabel(item.createdAt, startOfToday) : 'Folders'
  }

  function renderItem ({ item, index }) {
    const groupLabel = getGroupLabel(index)
    const formatDate = item.kind === 'file' ? formatGroupedDate : formatShortDate
    const isSwiped = item.id === swipedItemId && !selection.isSelecting
    return (
      <>
        {groupLabel !== getGroupLabel(index - 1) && <SectionLabel label={groupLabel} />}
        <SwipeableRow
          itemId={item.id}
          actions={getActions([item]).filter(action => SWIPE_ACTION_IDS.includes(action.id) && !action.isDisabled)}
          isEnabled={!selection.isSelecting}
          isActive={isSwiped}
          onActivate={() => setSwipedItemId(item.id)}
          onDeactivate={() => setSwipedItemId(currentId => currentId === item.id ? null : currentId)}
        >
          <ItemRow
            detail={describeItem(item, formatDate(item.createdAt, startOfToday))}
            hasDivider={groupLabel === getGroupLabel(index + 1)}
            {...getItemProps(item)}
            {...isSwiped && IGNORED_PRESSES}
          />
        </SwipeableRow>
      </>
    )
  }

  return <ItemList query={query} renderItem={renderItem} onScrollBeginDrag={() => setSwipedItemId(null)} />
}
