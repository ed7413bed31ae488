// The transcript's lines while the video or its subtitle file loads.

import { StyleSheet, View } from 'react-native'

import { Skeleton } from '#src/components/common/skeleton.js'
import { sizes, spacing } from '#src/styles/spacing.js'

const LINE_WIDTHS = ['58%', '74%', '46%', '66%']

export function TranscriptSkeleton () {
  return (
    <View testID='transcript-skeleton' style={styles.skeleton}>
      {LINE_WIDTHS.map(width => (
        <View key={width} style={styles.line}><Skeleton width={36} height={12} /><Skeleton width={width} height={14} /></View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  line: { height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.page }
})
