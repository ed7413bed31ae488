// The Inbox rows, grouped by day, with swipe actions.

import { useState } from 'react'

import { ItemList } from '#src/components/file/item-list.js'
import { useItemActions } from '#src/components/file/use-item-actions.js'
import { useItemProps } from '#src/components/file/use-item-props.js'
import { formatGroupedDate, formatShortDate, getDayGroupLabel } from '#src/core/formats/format-dates.js'
import { useStableCallback } from '#src/hooks/use-stable-callback.js'
import { useStartOfToday } from '#src/hooks/use-start-of-today.js'

import { InboxRow } from './inbox-row.js'

export function InboxList ({ listing, query, selection }) {
  const runAction = useStableCallback(useItemActions().runAction)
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
    return (
      <InboxRow
        groupLabel={groupLabel === getGroupLabel(index - 1) ? null : groupLabel}
        startOfToday={startOfToday}
        formatDate={item.kind === 'file' ? formatGroupedDate : formatShortDate}
        hasDivider={groupLabel === getGroupLabel(index + 1)}
        isSwiped={item.id === swipedItemId && !selection.isSelecting}
        setSwipedItemId={setSwipedItemId}
        onRunAction={runAction}
        {...getItemProps(item)}
      />
    )
  }

  return <ItemList query={query} renderItem={renderItem} onScrollBeginDrag={() => setSwipedItemId(null)} />
}
