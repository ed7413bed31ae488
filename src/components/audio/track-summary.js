// The current track's title, artist and format.

import { StyleSheet, View } from 'react-native'

import { Text } from '#src/components/common/text.js'
import { formatAudioFormat, formatCredits, getTrackTitle } from '#src/core/player/describe-audio.js'
import { spacing } from '#src/styles/spacing.js'

// Longer titles use the smaller display size.
const MAX_LARGE_TITLE_LENGTH = 18

export function TrackSummary ({ file, tags }) {
  const title = getTrackTitle(file, tags)
  const credits = tags ? formatCredits(tags) || 'Unknown artist' : '\u00A0'
  return (
    <View accessible testID='track-summary' style={styles.summary}>
      <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'display'} color='accent' numberOfLines={2} style={styles.title}>{title}</Text>
      <Text color='textSecondary' numberOfLines={2} style={styles.credits}>{credits}</Text>
      <Text variant='meta' color='textTertiary'>{formatAudioFormat(file, tags)}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xl },
  // A right-to-left title or artist stays aligned with the other lines.
  title: { marginBottom: spacing.xxs, textAlign: 'left' },
  credits: { fontSize: 14, textAlign: 'left' }
})
