// The "+" button and its menu for one directory.

import FileDown from 'lucide-react-native/icons/file-down'
import FolderPlus from 'lucide-react-native/icons/folder-plus'
import Images from 'lucide-react-native/icons/images'
import Plus from 'lucide-react-native/icons/plus'

import { IconButton } from '#src/components/common/icon-button.js'
import { usePromptNewDirectory } from '#src/components/file/use-prompt-new-directory.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'

import { useImport } from './use-import.js'

export function AddButton ({ directoryId, directoryName, isVault, style }) {
  const { showMenu } = useOverlays()
  const promptNewDirectory = usePromptNewDirectory()
  const { importFiles, importPhotos } = useImport({ directoryId, isVault })
  const importDetail = directoryId === ROOT_DIRECTORY_ID ? 'Into Inbox' : undefined

  const options = [
    { label: 'New folder', icon: FolderPlus, onSelect: () => promptNewDirectory(directoryId) },
    { label: 'Import from Files', detail: importDetail, icon: FileDown, onSelect: importFiles },
    { label: 'Import photos', detail: importDetail, icon: Images, onSelect: importPhotos }
  ]
  return <IconButton variant='primary' icon={Plus} label='Add' onPress={() => showMenu({ title: `Add to ${directoryName}`, options })} style={style} />
}
