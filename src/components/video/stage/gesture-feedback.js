// The badge that confirms a gesture on the picture.

import FastForward from 'lucide-react-native/icons/fast-forward'
import Rewind from 'lucide-react-native/icons/rewind'
import Sun from 'lucide-react-native/icons/sun'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { StyleSheet, View } from 'react-native'

import { Icon } from '#src/components/common/icon.js'
import { ProgressBar } from '#src/components/common/progress-bar.js'
import { Text } from '#src/components/common/text.js'
import { formatRate } from '#src/core/player/playback-rates.js'
import { createStyles } from '#src/styles/create-styles.js'
import { applyOpacity } from '#src/styles/palette.js'
import { sizes, spacing } from '#src/styles/spacing.js'

const ICONS = { rewind: Rewind, forward: FastForward, hold: FastForward, brightness: Sun, volume: Volume2 }

function formatFeedback ({ type, skippedMs, level }, rate) {
  if (type === 'hold') return formatRate(rate)
  return level === undefined ? `${skippedMs / 1000} s` : `${Math.round(level * 100)}%`
}

export function GestureFeedback ({ feedback, rate, isCompact }) {
  const styles = useStyles()
  return (
    <View style={[styles.layer, styles[feedback.type] ?? (isCompact ? styles.compactTop : styles.top)]}>
      <View testID='gesture-feedback' style={styles.badge}>
        <Icon icon={ICONS[feedback.type]} size={18} />
        {feedback.level !== undefined && <ProgressBar progress={feedback.level} trackColor='border' style={styles.level} />}
        <Text variant='secondary' color='text' style={styles.value}>{formatFeedback(feedback, rate)}</Text>
      </View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', paddingHorizontal: '10%', pointerEvents: 'none' },
  top: { paddingTop: 72 },
  compactTop: { paddingTop: spacing.lg },
  rewind: { alignItems: 'flex-start', justifyContent: 'center' },
  forward: { alignItems: 'flex-end', justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: applyOpacity(colors.surface, 0.85)
  },
  level: { width: 112 },
  value: { minWidth: 32, textAlign: 'right' }
}))
