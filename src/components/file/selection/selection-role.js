// During multi-select, a row or tile is a checkbox for screen readers.

export function getSelectionRoleProps ({ isSelecting, isSelected }) {
  return isSelecting ? { accessibilityRole: 'checkbox', 'aria-checked': isSelected } : {}
}
