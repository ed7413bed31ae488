// An Inbox row with its swipe actions, below the label of its group when it is the group's first.

import { SectionLabel } from '#src/components/common/section-label.js'
import { ITEM_ACTIONS } from '#src/components/file/actions/action-definitions.js'
import { classifyItems } from '#src/components/file/actions/action-target.js'
import { ItemRow } from '#src/components/file/item-row.js'
import { memoizeItemComponent } from '#src/components/file/memoize-item-component.js'

import { SwipeableRow } from './swipeable-row.js'

const SWIPE_ACTIONS = ITEM_ACTIONS.filter(({ id }) => ['move', 'addToCollection', 'delete'].includes(id))
// The touch that swipes a row, and the tap that closes it, must not open or select its item.
const IGNORED_PRESSES = { onPress: () => {}, onLongPress: () => {} }

export const InboxRow = memoizeItemComponent(function InboxRow ({ groupLabel, isSwiped, setSwipedItemId, onRunAction, ...rowProps }) {
  const { item, isSelecting } = rowProps
  const classification = classifyItems([item])
  const actions = SWIPE_ACTIONS.filter(action => action.isAvailable(classification)).map(action => ({ ...action, onSelect: () => onRunAction(action.id, [item]) }))

  return (
    <>
      {groupLabel && <SectionLabel label={groupLabel} />}
      <SwipeableRow
        itemId={item.id}
        actions={actions}
        isEnabled={!isSelecting}
        isActive={isSwiped}
        onActivate={() => setSwipedItemId(item.id)}
        onDeactivate={() => setSwipedItemId(currentId => currentId === item.id ? null : currentId)}
      >
        <ItemRow {...rowProps} {...isSwiped && IGNORED_PRESSES} />
      </SwipeableRow>
    </>
  )
})
