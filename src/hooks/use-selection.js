// Multi-select state for one list. It is local, so it ends when the list unmounts.

import { useMemo, useState } from 'react'
import { useDispatch } from 'react-redux'

import { listSelectableItems } from '#src/core/library/list-items.js'
import { showErrorToast } from '#src/store/toasts.js'

import { useBackHandler } from './use-back-handler.js'
import { useLibrary } from './use-library.js'

/** `items` are the loaded ones. With `hasNextPage`, selectAll reads the rest of `listing` as { kind, id, sizeBytes, isVault }. */
export function useSelection ({ listing, items, hasNextPage }) {
  const dispatch = useDispatch()
  const library = useLibrary()
  // null outside multi-select.
  const [itemsById, setItemsById] = useState(null)
  const selectedItems = useMemo(() => [...itemsById?.values() ?? []], [itemsById])
  const selectableItems = items.filter(item => !item.isSystem)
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
      const summaries = hasNextPage ? await listSelectableItems(library, { listing }) : []
      const next = new Map(summaries.map(summary => [summary.id, { ...summary, isVault: items[0].isVault }]))
      for (const item of selectableItems) next.set(item.id, item)
      setItemsById(current => current && next)
    } catch (error) {
      dispatch(showErrorToast(error))
    }
  }

  return {
    isSelecting,
    selectedItems,
    isAllSelected: isSelecting && selectableItems.every(item => itemsById.has(item.id)) && (!hasNextPage || itemsById.size > selectableItems.length),
    isSelected: item => itemsById?.has(item.id) ?? false,
    toggleItem,
    selectAll,
    selectNone: () => setItemsById(new Map()),
    endSelection
  }
}
