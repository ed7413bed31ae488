// The icon of a directory.

import Folder from 'lucide-react-native/icons/folder'
import Inbox from 'lucide-react-native/icons/inbox'
import Lock from 'lucide-react-native/icons/lock'

import { INBOX_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'

const SYSTEM_DIRECTORY_ICONS = { [INBOX_DIRECTORY_ID]: Inbox, [VAULT_DIRECTORY_ID]: Lock }

export const getDirectoryIcon = directoryId => SYSTEM_DIRECTORY_ICONS[directoryId] ?? Folder
