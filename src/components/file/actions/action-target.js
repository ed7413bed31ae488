// Describes the items that an action applies to.

import { truncateMiddle } from '#src/components/common/truncate-middle.js'
import { formatCount } from '#src/core/formats/format-values.js'
import { getParentId } from '#src/core/library/records.js'

const MAX_LABEL_LENGTH = 48

export const listItemIds = (items, kind) => items.filter(item => item.kind === kind).map(item => item.id)

/**
 * What decides an action's availability. It builds no list, because it runs on each change of a selection of any size.
 * `item` is set for a single item with a full record.
 */
export function classifyItems (items) {
  return {
    item: items.length === 1 && items[0].name ? items[0] : undefined,
    hasDirectories: items.some(item => item.kind === 'directory'),
    isSystem: items.some(item => item.isSystem),
    isVault: items.some(item => item.isVault)
  }
}

/** `parentId` is set when one directory holds every item. `label` names the items in a sentence. */
export function createActionTarget (items) {
  const classification = classifyItems(items)
  const firstParentId = items[0] && getParentId(items[0])
  return {
    ...classification,
    selection: { fileIds: listItemIds(items, 'file'), directoryIds: listItemIds(items, 'directory') },
    parentId: items.every(item => getParentId(item) === firstParentId) ? firstParentId : undefined,
    label: classification.item ? `“${truncateMiddle(classification.item.name, MAX_LABEL_LENGTH)}”` : formatCount(items.length, 'item')
  }
}
