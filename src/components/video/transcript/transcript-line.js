// One line of the transcript. It follows the clock itself, so a cue change renders two lines and not the list.

import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { formatDuration } from '#src/core/formats/format-values.js'
import { findMatchRanges } from '#src/core/search/find-match-ranges.js'
import { usePlaybackClock } from '#src/hooks/use-playback-clock.js'
import { createStyles } from '#src/styles/create-styles.js'
import { spacing } from '#src/styles/spacing.js'

function renderMatches (text, query) {
  const ranges = findMatchRanges(text, query)
  return [
    ...ranges.flatMap(({ start, end }, index) => [text.slice(ranges[index - 1]?.end ?? 0, start), <Text key={start} isBold color='accent'>{text.slice(start, end)}</Text>]),
    text.slice(ranges.at(-1)?.end ?? 0)
  ]
}

export function TranscriptLine ({ line, query, cueClock, delayMs, onPress }) {
  const styles = useStyles()
  const isCurrent = usePlaybackClock(cueClock, ({ positionMs }) => line.startMs <= positionMs && positionMs < line.untilMs)
  const timeLabel = formatDuration(Math.max(0, line.startMs + delayMs))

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
      <Text variant='reading' color={isCurrent ? 'text' : 'textSecondary'} style={styles.text}>{query ? renderMatches(line.text, query) : line.text}</Text>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: 11 },
  currentLine: { backgroundColor: colors.accentWash },
  time: { minWidth: 38 },
  text: { flex: 1 }
}))
