// How far the duplicate scan has come.

import { StyleSheet, View } from 'react-native'

import { ProgressBar } from '#src/components/common/progress-bar.js'
import { Text } from '#src/components/common/text.js'
import { formatNumber } from '#src/core/formats/format-values.js'
import { spacing } from '#src/styles/spacing.js'

const STAGE_LABELS = { sampling: 'Comparing', hashing: 'Confirming' }

export function ScanProgress ({ progress, style }) {
  const { stage, completedCount = 0, totalCount = 1 } = progress ?? {}
  return (
    <View style={[styles.scan, style]}>
      <Text variant='meta'>
        {stage ? `${STAGE_LABELS[stage]} ${formatNumber(completedCount)} of ${formatNumber(totalCount)} files…` : 'Looking for duplicates…'}
      </Text>
      <ProgressBar label='Looking for duplicates' progress={completedCount / totalCount} />
    </View>
  )
}

const styles = StyleSheet.create({
  scan: { gap: spacing.sm }
})
