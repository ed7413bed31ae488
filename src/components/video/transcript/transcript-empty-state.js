// Says why there is no transcript, and how to get one.

import Plus from 'lucide-react-native/icons/plus'
import { ScrollView, StyleSheet } from 'react-native'

import { Button } from '#src/components/common/button.js'
import { Text } from '#src/components/common/text.js'
import { spacing } from '#src/styles/spacing.js'

// Each message is one line at 320 pt, which keeps the button in view.
function describeAbsence ({ tracks, subtitles }) {
  if (subtitles.error) return { title: 'Unreadable file', message: subtitles.error.userMessage }
  if (tracks.subtitleTrack) return { title: 'No transcript', message: 'Built-in subtitles don’t have one.' }
  if (tracks.subtitleTracks.length > 0) return { title: 'Subtitles are off', message: 'Choose a file to read along.' }
  return { title: 'No subtitles', message: 'Load a file to read along.' }
}

export function TranscriptEmptyState ({ player, actions }) {
  const { title, message } = describeAbsence(player)
  const { openSheet, loadSubtitle } = actions
  const hasSubtitleFiles = player.tracks.subtitleTracks.some(track => track.subtitle)
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Text variant='title' accessibilityRole='header' style={styles.title}>{title}</Text>
      <Text variant='secondary' style={styles.message}>{message}</Text>
      {hasSubtitleFiles
        ? <Button variant='secondary' label='Choose subtitles' onPress={() => openSheet('subtitles')} />
        : <Button variant='secondary' icon={Plus} label='Load subtitle file' onPress={loadSubtitle} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  title: { textAlign: 'center', textTransform: 'uppercase' },
  message: { maxWidth: 320, marginBottom: spacing.xs, textAlign: 'center' }
})
