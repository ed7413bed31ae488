// Opens the sort sheet for the page's listing. It shows the current order, or only an icon.

import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { IconButton } from '#src/components/common/icon-button.js'
import { Icon } from '#src/components/common/icon.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { getOptionLabel, SORT_DIRECTION_OPTIONS, SORT_KEY_OPTIONS } from '#src/components/file/sort-options.js'
import { spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

import { SortSheet } from './sort-sheet.js'

export function SortButton ({ order, onChange, keyOptions = SORT_KEY_OPTIONS, isIconOnly = false }) {
  const [isOpen, setIsOpen] = useState(false)
  const keyLabel = getOptionLabel(SORT_KEY_OPTIONS, order.sortKey)
  const buttonProps = {
    label: `Sort by ${keyLabel}, ${getOptionLabel(SORT_DIRECTION_OPTIONS, order.sortDirection)}`,
    onPress: () => setIsOpen(true)
  }

  return (
    <>
      {isIconOnly
        ? <IconButton icon={ArrowUpDown} {...buttonProps} />
        : (
          <Touchable style={styles.button} {...buttonProps}>
            <Text variant='meta' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} numberOfLines={1}>{keyLabel}</Text>
            <Icon icon={order.sortDirection === 'asc' ? ArrowUp : ArrowDown} size={13} color='textSecondary' />
          </Touchable>
          )}
      <SortSheet isOpen={isOpen} onClose={() => setIsOpen(false)} keyOptions={keyOptions} order={order} onChange={onChange} />
    </>
  )
}

const styles = StyleSheet.create({
  button: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.sm, paddingRight: spacing.xs }
})
