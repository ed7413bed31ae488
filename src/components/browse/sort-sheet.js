// Chooses a sort key and a direction. It stays open, so that both can be set in one visit.

import { Divider } from '#src/components/common/divider.js'
import { OptionRow } from '#src/components/common/option-row.js'
import { SegmentedControl } from '#src/components/common/segmented-control.js'
import { Sheet } from '#src/components/common/sheet.js'
import { SORT_DIRECTION_OPTIONS } from '#src/components/file/sort-options.js'

export function SortSheet ({ isOpen, onClose, keyOptions, order, onChange }) {
  const directionControl = (
    <SegmentedControl
      isFullWidth
      label='Direction'
      options={SORT_DIRECTION_OPTIONS}
      value={order.sortDirection}
      onChange={sortDirection => onChange({ sortDirection })}
    />
  )
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title='Sort by' footer={directionControl}>
      <Divider />
      {keyOptions.map(({ value, label }) => (
        <OptionRow
          key={value}
          label={label}
          isSelected={value === order.sortKey}
          onPress={() => onChange({ sortKey: value })}
        />
      ))}
    </Sheet>
  )
}
