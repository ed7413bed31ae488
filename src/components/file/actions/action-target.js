// Describes the items that an action applies to.

import { formatCount } from '#src/core/formats/format-values.js'

export function toSelection (items) {
  const getIds = kind => items.filter(item => item.kind === kind).map(item => item.id)
  return { fileIds: getIds('file'), directoryIds: getIds('directory') }
}

/** `item` is set for a single item. `label` names the items in a sentence. */
export function createActionTarget (items) {
  const selection = toSelection(items)
  const item = items.length === 1 ? items[0] : undefined
  return {
    selection,
    item,
    label: item ? `“${item.name}”` : formatCount(items.length, 'item'),
    hasDirectories: selection.directoryIds.length > 0,
    isSystem: items.some(({ isSystem }) => isSystem),
    isVault: items.some(({ isVault }) => isVault)
  }
}
