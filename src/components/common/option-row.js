// A row of a menu sheet, with a check mark when it is selected.

import Check from 'lucide-react-native/icons/check'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { sizes } from '#src/styles/spacing.js'

import { Icon } from './icon.js'
import { Row } from './row.js'

// Below this window height, a file's menu does not fit at sizes.row.
const MIN_REGULAR_WINDOW_HEIGHT = 640

export function OptionRow ({ isSelected, ...rowProps }) {
  const { height } = useWindowDimensions()
  return (
    <Row
      isSelected={isSelected}
      trailing={isSelected && <Icon icon={Check} size={18} color='accent' />}
      style={height < MIN_REGULAR_WINDOW_HEIGHT && styles.compact}
      {...rowProps}
    />
  )
}

const styles = StyleSheet.create({
  compact: { minHeight: sizes.touchTarget }
})
