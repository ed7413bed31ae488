// The outline of a page of text, shown while a file opens.

import { StyleSheet, View } from 'react-native'

import { Skeleton } from '#src/components/common/skeleton.js'
import { spacing } from '#src/styles/spacing.js'

const LINE_WIDTHS = ['100%', '94%', '98%', '62%', '97%', '91%', '99%', '45%']

export function PageSkeleton () {
  return (
    <View accessible accessibilityRole='progressbar' accessibilityLabel='Opening' style={styles.page}>
      <Skeleton width='55%' height={22} style={styles.title} />
      {LINE_WIDTHS.map(width => <Skeleton key={width} width={width} height={10} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { gap: spacing.md, padding: spacing.xxl },
  title: { marginBottom: spacing.md }
})
