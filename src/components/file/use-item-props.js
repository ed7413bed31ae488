// Returns getItemProps(item, extraOptions): what a tap, a long press and the menu button do on a row or tile.

import SquareCheck from 'lucide-react-native/icons/square-check'
import { useNavigate } from 'react-router-native'

import { useOpenFile } from '#src/components/viewer/use-open-file.js'
import { getDirectoryPath } from '#src/hooks/route-paths.js'

import { useItemActions } from './use-item-actions.js'

export function useItemProps ({ listing, selection }) {
  const navigate = useNavigate()
  const openFile = useOpenFile()
  const { showItemMenu } = useItemActions()

  function openItem (item) {
    if (item.kind === 'file') openFile(item, { listing })
    else navigate(getDirectoryPath(item.id))
  }

  return function getItemProps (item, extraOptions = []) {
    const toggleItem = () => selection.toggleItem(item)
    const selectOptions = item.isSystem ? [] : [{ label: 'Select', icon: SquareCheck, onSelect: toggleItem }]
    return {
      item,
      isSelecting: selection.isSelecting && !item.isSystem,
      isSelected: selection.isSelected(item),
      onPress: selection.isSelecting ? toggleItem : () => openItem(item),
      onLongPress: toggleItem,
      onShowMenu: selection.isSelecting ? undefined : () => showItemMenu(item, { extraOptions: [...selectOptions, ...extraOptions] })
    }
  }
}
