// Returns getItemProps(item): the selection state of a row or tile, and what a tap, a long press and the menu button do.
// The handlers take the item and keep their identity, so that a memoized row renders only when its own state changes.

import SquareCheck from 'lucide-react-native/icons/square-check'
import { useDeferredValue } from 'react'
import { useNavigate } from 'react-router-native'

import { useOpenFile } from '#src/components/viewer/use-open-file.js'
import { getDirectoryPath } from '#src/hooks/route-paths.js'
import { useStableCallback } from '#src/hooks/use-stable-callback.js'

import { useItemActions } from './use-item-actions.js'

// getExtraOptions(item) returns the menu options that only this list has.
export function useItemProps ({ listing, selection, getExtraOptions }) {
  const navigate = useNavigate()
  const openFile = useOpenFile()
  const { showItemMenu } = useItemActions()
  const toggleItem = useStableCallback(selection.toggleItem)

  const handlePress = useStableCallback(item => {
    if (selection.isSelecting) toggleItem(item)
    else if (item.kind === 'file') openFile(item, { listing })
    else navigate(getDirectoryPath(item.id))
  })

  const showMenu = useStableCallback(item => {
    const selectOptions = item.isSystem ? [] : [{ label: 'Select', icon: SquareCheck, onSelect: () => toggleItem(item) }]
    showItemMenu(item, { extraOptions: [...selectOptions, ...getExtraOptions?.(item) ?? []] })
  })

  // Deferring splits the rendering of every row into short tasks. The handlers read the current selection, so a quick tap is not misread.
  const shownItemsById = useDeferredValue(selection.itemsById)
  const isSelectionShown = shownItemsById !== null

  return item => ({
    item,
    isSelecting: isSelectionShown && !item.isSystem,
    isSelected: isSelectionShown && shownItemsById.has(item.id),
    onPress: handlePress,
    onLongPress: toggleItem,
    onShowMenu: isSelectionShown ? undefined : showMenu
  })
}
