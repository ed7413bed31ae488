// The seek bar with the elapsed and remaining time. It subscribes to the clock, so progress re-renders nothing above it.

import { useState } from 'react'
import { View } from 'react-native'
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler'

import { Text } from '#src/components/common/text.js'
import { formatDuration } from '#src/core/formats/format-values.js'
import { usePlaybackClock } from '#src/hooks/use-playback-clock.js'
import { createStyles } from '#src/styles/create-styles.js'
import { applyOpacity } from '#src/styles/palette.js'
import { sizes, spacing } from '#src/styles/spacing.js'

const ACCESSIBILITY_STEPS_MS = { increment: 10_000, decrement: -10_000 }
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS_MS).map(name => ({ name }))
const THUMB_SIZE = 12
const SCRUB_LABEL_WIDTH = 160

export function Timeline ({ clock, onSeek, onScrubbingChange, style }) {
  const styles = useStyles()
  const { positionMs, durationMs } = usePlaybackClock(clock, snapshot => snapshot)
  const [barWidth, setBarWidth] = useState(0)
  const [scrubPositionMs, setScrubPositionMs] = useState(null)

  const isSeekable = durationMs > 0
  const isScrubbing = scrubPositionMs !== null
  const clampPosition = valueMs => Math.round(Math.min(Math.max(valueMs, 0), durationMs))
  const getPositionAt = event => clampPosition(event.x / Math.max(barWidth, 1) * durationMs)

  const panGesture = usePanGesture({
    runOnJS: true,
    enabled: isSeekable,
    activeOffsetX: [-4, 4],
    onActivate: () => onScrubbingChange?.(true),
    onUpdate: event => setScrubPositionMs(getPositionAt(event)),
    onDeactivate: event => {
      if (!event.canceled) onSeek(getPositionAt(event))
      setScrubPositionMs(null)
      onScrubbingChange?.(false)
    }
  })
  const tapGesture = useTapGesture({ runOnJS: true, enabled: isSeekable, onActivate: event => onSeek(getPositionAt(event)) })
  const gesture = useCompetingGestures(panGesture, tapGesture)

  const shownPositionMs = scrubPositionMs ?? (isSeekable ? clampPosition(positionMs) : positionMs)
  const percent = `${isSeekable ? shownPositionMs / durationMs * 100 : 0}%`
  const durationLabel = formatDuration(durationMs)
  // Whole seconds, so that both labels change together and add up to the duration.
  const remainingMs = durationMs - Math.floor(shownPositionMs / 1000) * 1000
  // The font is monospaced: padding keeps the bar's width constant as the labels gain digits.
  const elapsedLabel = formatDuration(shownPositionMs).padStart(durationLabel.length, '\u00A0')
  const remainingLabel = (isSeekable ? `-${formatDuration(remainingMs)}` : '--:--').padStart(durationLabel.length + 1, '\u00A0')

  return (
    <View style={[styles.timeline, style]}>
      <Text variant='meta' color='text' maxFontSizeMultiplier={1.5} aria-hidden testID='elapsed-time'>{elapsedLabel}</Text>
      <GestureDetector gesture={gesture} touchAction='pan-y'>
        <View
          accessible
          accessibilityRole='adjustable'
          accessibilityLabel='Playback position'
          aria-disabled={!isSeekable}
          aria-valuemin={0}
          aria-valuemax={Math.floor(durationMs / 1000)}
          aria-valuenow={Math.floor(Math.min(shownPositionMs, durationMs) / 1000)}
          aria-valuetext={`${formatDuration(shownPositionMs)} of ${durationLabel}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event => onSeek(clampPosition(positionMs + ACCESSIBILITY_STEPS_MS[event.nativeEvent.actionName]))}
          onLayout={event => setBarWidth(event.nativeEvent.layout.width)}
          collapsable={false}
          style={styles.bar}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: percent }]} />
            {isSeekable && <View style={[styles.thumb, isScrubbing && styles.activeThumb, { left: percent }]} />}
            {isScrubbing && (
              <View style={[styles.scrubLabelFrame, { left: percent }]}>
                <Text isBold color='accent' style={styles.scrubLabel} testID='scrub-time'>{formatDuration(scrubPositionMs)}</Text>
              </View>
            )}
          </View>
        </View>
      </GestureDetector>
      <Text variant='meta' color='text' maxFontSizeMultiplier={1.5} aria-hidden>{remainingLabel}</Text>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  timeline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: 4, justifyContent: 'center', backgroundColor: applyOpacity(colors.text, 0.22), pointerEvents: 'none' },
  fill: { height: 4, backgroundColor: colors.accent, boxShadow: `0 0 8px ${applyOpacity(colors.accent, 0.4)}` },
  thumb: { position: 'absolute', width: THUMB_SIZE, height: THUMB_SIZE, marginLeft: -THUMB_SIZE / 2, backgroundColor: colors.accent },
  activeThumb: { transform: [{ scale: 1.5 }] },
  scrubLabelFrame: { position: 'absolute', bottom: spacing.xl, width: SCRUB_LABEL_WIDTH, marginLeft: -SCRUB_LABEL_WIDTH / 2, alignItems: 'center' },
  scrubLabel: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised
  }
}))
