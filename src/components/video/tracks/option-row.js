// One choice in the track sheet, with a check mark when it is selected.

import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'

import { Divider } from '#src/components/common/divider.js'
import { Icon } from '#src/components/common/icon.js'
import { Row } from '#src/components/common/row.js'

const ICON_SIZE = 18

export function OptionRow ({ icon, isSelected, ...rowProps }) {
  const shownIcon = isSelected ? Check : icon
  const leading = <View style={styles.icon}>{shownIcon && <Icon icon={shownIcon} size={ICON_SIZE} color={isSelected ? 'accent' : 'textSecondary'} />}</View>
  return (
    <>
      <Row leading={leading} isSelected={isSelected} numberOfLines={2} style={styles.row} {...rowProps} />
      <Divider />
    </>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 48 },
  icon: { width: ICON_SIZE }
})
