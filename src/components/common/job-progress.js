// A running job in the player scope: its count, a segmented meter, its bytes and Cancel.

import { View } from 'react-native'

import { formatNumber, formatSize } from '#src/core/formats/format-values.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { Button } from './button.js'
import { PlayerScope } from './player-scope.js'
import { Text } from './text.js'

const SEGMENT_COUNT = 40

export function JobProgress (props) {
  return <PlayerScope><JobPanel {...props} /></PlayerScope>
}

function JobPanel ({ label, progress, onCancel, style }) {
  const styles = useStyles()
  const { completedCount = 0, totalCount = 0, completedBytes = 0, totalBytes = 0 } = progress ?? {}
  const fraction = Math.min(1, totalBytes > 0 ? completedBytes / totalBytes : completedCount / Math.max(1, totalCount))
  const filledCount = Math.max(1, Math.round(fraction * SEGMENT_COUNT))

  return (
    <View style={[styles.panel, style]}>
      <View style={styles.heading}>
        <Text color='accent' style={styles.label}>
          {totalCount > 1 ? `${label} ${formatNumber(completedCount)} of ${formatNumber(totalCount)}` : label}
        </Text>
        {onCancel && <Button variant='text' color='text' label='Cancel' onPress={onCancel} style={styles.cancel} />}
      </View>
      <View
        accessible
        accessibilityRole='progressbar'
        accessibilityLabel={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        style={styles.meter}
      >
        {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
          <View key={index} style={[styles.segment, index < filledCount && styles.filledSegment]} />
        ))}
      </View>
      {totalBytes > 0 && <Text variant='meta' style={styles.bytes}>{`${formatSize(completedBytes)} of ${formatSize(totalBytes)}`}</Text>}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  panel: { paddingHorizontal: 14, paddingBottom: 14, borderWidth: sizes.line, borderColor: colors.divider, backgroundColor: colors.surface },
  heading: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingVertical: spacing.sm },
  cancel: { marginRight: -spacing.sm },
  meter: { height: 12, flexDirection: 'row', gap: 3 },
  segment: { flex: 1, backgroundColor: colors.divider },
  filledSegment: { backgroundColor: colors.accent },
  bytes: { marginTop: 10 }
}))
