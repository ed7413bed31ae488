// A sheet of actions or choices. Selecting one closes the sheet and then calls its onSelect.

import { Divider } from './divider.js'
import { OptionRow } from './option-row.js'
import { Sheet } from './sheet.js'

export function MenuSheet ({ options, onClose, ...sheetProps }) {
  function selectOption (option) {
    onClose()
    option.onSelect()
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {options.map((option, index) => [
        (index === 0 || option.startsGroup) && <Divider key={`divider-${index}`} />,
        <OptionRow
          key={index}
          label={option.label}
          detail={option.detail}
          value={option.value}
          icon={option.icon}
          iconColor={option.iconColor}
          color={option.isDestructive ? 'error' : undefined}
          isSelected={option.isSelected}
          isDisabled={option.isDisabled}
          onPress={() => selectOption(option)}
        />
      ])}
    </Sheet>
  )
}
