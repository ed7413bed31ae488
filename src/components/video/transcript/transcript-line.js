// One line of the transcript. It follows the clock itself, so a cue change renders two lines and not the list.

import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { HighlightedText } from '#src/components/search/highlighted-text.js'
import { formatDuration } from '#src/core/formats/format-values.js'
import { findMatchRanges } from '#src/core/search/find-match-ranges.js'
import { usePlaybackClock } from '#src/hooks/use-playback-clock.js'
import { createStyles } from '#src/styles/create-styles.js'
import { spacing } from '#src/styles/spacing.js'

export function TranscriptLine ({ line, query, cueClock, delayMs, onPress }) {
  const styles = useStyles()
  const isCurrent = usePlaybackClock(cueClock, ({ positionMs }) => line.startMs <= positionMs && positionMs < line.untilMs)
  const timeLabel = formatDuration(Math.max(0, line.startMs + delayMs))
  const excerpt = { text: line.text, ranges: query ? findMatchRanges(line.text, query) : [] }

  return (
    <Touchable
      label={`${timeLabel}, ${line.text}`}
      accessibilityHint='Jumps to this line'
      aria-selected={isCurrent}
      feedback='highlight'
      onPress={() => onPress(line)}
      style={[styles.line, isCurrent && styles.currentLine]}
    >
      <Text variant='meta' color={isCurrent ? 'accent' : 'textTertiary'} style={styles.time}>{timeLabel}</Text>
      <HighlightedText excerpt={excerpt} variant='reading' color={isCurrent ? 'text' : 'textSecondary'} style={styles.text} />
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: 11 },
  currentLine: { backgroundColor: colors.accentWash },
  time: { minWidth: 38 },
  text: { flex: 1 }
}))
