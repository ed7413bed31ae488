// Two groups of sections: side by side on a wide window, one after the other on a phone.

import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { sizes } from '#src/styles/spacing.js'

export const useColumnCount = () => useWindowDimensions().width >= sizes.wideLayout ? 2 : 1

export function Columns ({ first, second }) {
  const isWide = useColumnCount() === 2
  return (
    <View style={isWide && styles.row}>
      <View style={isWide && styles.column}>{first}</View>
      <View style={isWide && styles.column}>{second}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 }
})
