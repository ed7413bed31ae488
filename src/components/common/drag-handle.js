// The handle of a row in a ReorderableList. A screen reader cannot drag, so its double tap calls onActivate.

import GripVertical from 'lucide-react-native/icons/grip-vertical'
import { useReorderableDrag } from 'react-native-reorderable-list'

import { IconButton } from './icon-button.js'

const ACTIVATE_ACTIONS = [{ name: 'activate' }]

export function DragHandle ({ label, onActivate }) {
  const startDrag = useReorderableDrag()
  return (
    <IconButton
      icon={GripVertical}
      size={20}
      color='textTertiary'
      label={label}
      onPressIn={startDrag}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={onActivate}
    />
  )
}
