// The item actions of every list and of the viewer, in menu order. Each id names a handler in use-item-actions.js.

import Copy from 'lucide-react-native/icons/copy'
import FileArchive from 'lucide-react-native/icons/file-archive'
import FolderInput from 'lucide-react-native/icons/folder-input'
import Info from 'lucide-react-native/icons/info'
import Layers from 'lucide-react-native/icons/layers'
import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash-2'

const isEditable = target => !target.isSystem

export const ITEM_ACTIONS = [
  { id: 'showInfo', label: 'Info', icon: Info, isAvailable: target => Boolean(target.item) },
  { id: 'share', label: 'Share', icon: Share, isAvailable: target => !target.hasDirectories },
  { id: 'rename', label: 'Rename', icon: Pencil, isAvailable: target => Boolean(target.item) && isEditable(target) },
  { id: 'move', label: 'Move', icon: FolderInput, isAvailable: isEditable },
  { id: 'copy', label: 'Copy', icon: Copy, isAvailable: isEditable },
  { id: 'compress', label: 'Compress', icon: FileArchive, isAvailable: isEditable },
  { id: 'addToCollection', label: 'Add to collection', icon: Layers, isAvailable: target => !target.hasDirectories && !target.isVault },
  {
    id: 'moveToVault',
    label: 'Move to vault',
    icon: Lock,
    isAvailable: (target, settings) => settings.isVaultEnabled && !target.isVault && isEditable(target)
  },
  { id: 'moveOutOfVault', label: 'Move out of vault', icon: LockOpen, isAvailable: target => target.isVault && isEditable(target) },
  { id: 'delete', label: 'Delete', icon: Trash, isDestructive: true, startsGroup: true, isAvailable: isEditable }
]
