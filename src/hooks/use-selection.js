// Multi-select state for one list. It is local, so it ends when the list unmounts.

import { useMemo, useState } from 'react'
import { useDispatch } from 'react-redux'

import { listSelectableItems } from '#src/core/library/list-items.js'
import { forEachInSlices } from '#src/core/utilities/for-each-in-slices.js'
import { showErrorToast } from '#src/store/toasts.js'

import { useBackHandler } from './use-back-handler.js'
import { useLibrary } from './use-library.js'

// The actions on a single item need its current record, where the selection may hold only a summary.
function listSelectedItems (itemsById, loadedItems) {
  const loadedItem = itemsById?.size === 1 && loadedItems.find(item => itemsById.has(item.id))
  return loadedItem ? [loadedItem] : [...itemsById?.values() ?? []]
}

// Returns a Map of { kind, id, sizeBytes, isVault, parentId } by id. parentId is set only when the source is one directory.
async function readItemSummaries (library, { listing, isVault }) {
  const parentId = listing.source.type === 'directory' ? listing.source.directoryId : undefined
  const summariesById = new Map()
  await forEachInSlices(await listSelectableItems(library, { listing }), ({ kind, id, sizeBytes }) => {
    summariesById.set(id, { kind, id, sizeBytes, isVault, parentId })
  })
  return summariesById
}

/** `items` are the loaded ones. With `hasNextPage`, selectAll reads summaries of the rest of `listing`. */
export function useSelection ({ listing, items, hasNextPage }) {
  const dispatch = useDispatch()
  const library = useLibrary()
  // null outside multi-select.
  const [itemsById, setItemsById] = useState(null)
  const selectedItems = useMemo(() => listSelectedItems(itemsById, items), [itemsById, items])
  const selectableItems = useMemo(() => items.filter(item => !item.isSystem), [items])
  const isSelecting = itemsById !== null
  const endSelection = () => setItemsById(null)

  useBackHandler(endSelection, isSelecting)

  function toggleItem (item) {
    if (item.isSystem) return
    setItemsById(current => {
      const next = new Map(current ?? [])
      if (!next.delete(item.id)) next.set(item.id, item)
      return next
    })
  }

  async function selectAll () {
    try {
      const next = hasNextPage ? await readItemSummaries(library, { listing, isVault: items[0].isVault }) : new Map()
      for (const item of selectableItems) next.set(item.id, item)
      setItemsById(current => current && next)
    } catch (error) {
      dispatch(showErrorToast(error))
    }
  }

  return {
    isSelecting,
    itemsById,
    selectedItems,
    isAllSelected: isSelecting && selectableItems.every(item => itemsById.has(item.id)) && (!hasNextPage || itemsById.size > selectableItems.length),
    toggleItem,
    selectAll,
    selectNone: () => setItemsById(new Map()),
    endSelection
  }
}
