// Describes the items that an action applies to.

import { truncateMiddle } from '#src/components/common/truncate-middle.js'
import { formatCount } from '#src/core/formats/format-values.js'

const MAX_LABEL_LENGTH = 48

export const getParentId = item => item.directoryId ?? item.parentId

export function toSelection (items) {
  const getIds = kind => items.filter(item => item.kind === kind).map(item => item.id)
  return { fileIds: getIds('file'), directoryIds: getIds('directory') }
}

/** `item` is set for a single item, and `parentId` when one directory holds them all. `label` names the items in a sentence. */
export function createActionTarget (items) {
  const selection = toSelection(items)
  const item = items.length === 1 ? items[0] : undefined
  const firstParentId = items[0] && getParentId(items[0])
  return {
    selection,
    item,
    parentId: items.every(other => getParentId(other) === firstParentId) ? firstParentId : undefined,
    label: item ? `“${truncateMiddle(item.name, MAX_LABEL_LENGTH)}”` : formatCount(items.length, 'item'),
    hasDirectories: selection.directoryIds.length > 0,
    isSystem: items.some(({ isSystem }) => isSystem),
    isVault: items.some(({ isVault }) => isVault)
  }
}
