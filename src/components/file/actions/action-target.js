// Describes the items that an action applies to.

import { truncateMiddle } from '#src/components/common/truncate-middle.js'
import { formatCount } from '#src/core/formats/format-values.js'
import { getParentId } from '#src/core/library/records.js'

const MAX_LABEL_LENGTH = 48

/**
 * `item` is set for a single item with a full record, and `parentId` when one directory holds them all.
 * `label` names the items in a sentence. One loop reads the items, because a selection can hold the whole library.
 */
export function createActionTarget (items) {
  const selection = { fileIds: [], directoryIds: [] }
  let parentId = items[0] && getParentId(items[0])
  let isSystem = false
  let isVault = false
  for (const item of items) {
    if (item.kind === 'file') selection.fileIds.push(item.id)
    else selection.directoryIds.push(item.id)
    if (getParentId(item) !== parentId) parentId = undefined
    if (item.isSystem) isSystem = true
    if (item.isVault) isVault = true
  }

  const item = items.length === 1 && items[0].name ? items[0] : undefined
  const label = item ? `“${truncateMiddle(item.name, MAX_LABEL_LENGTH)}”` : formatCount(items.length, 'item')
  return { selection, item, parentId, label, hasDirectories: selection.directoryIds.length > 0, isSystem, isVault }
}
