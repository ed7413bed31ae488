// The icon, colour role and empty-state message of a smart category.

import Clock from 'lucide-react-native/icons/clock'
import HardDrive from 'lucide-react-native/icons/hard-drive'

import { TYPE_GROUP_ICONS } from '#src/components/file/type-icons.js'
import { formatSize } from '#src/core/formats/format-values.js'

export function getCategoryAppearance ({ rule: { typeGroups, minSizeBytes, addedWithinDays } }) {
  if (minSizeBytes) return { icon: HardDrive, emptyMessage: `Files of ${formatSize(minSizeBytes)} or more appear here.` }
  if (addedWithinDays) return { icon: Clock, emptyMessage: `Files added in the last ${addedWithinDays} days appear here.` }
  const [typeGroup] = typeGroups
  return { icon: TYPE_GROUP_ICONS[typeGroup], typeGroup, emptyMessage: 'Files of this kind appear here, whichever folder they are in.' }
}
