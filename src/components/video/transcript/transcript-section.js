// The area below the controls: the searchable transcript of a subtitle file, or why there is none.

import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { Keyboard, StyleSheet, View } from 'react-native'

import { IconButton } from '#src/components/common/icon-button.js'
import { SectionLabel } from '#src/components/common/section-label.js'
import { TextField } from '#src/components/common/text-field.js'
import { Text } from '#src/components/common/text.js'
import { formatCount } from '#src/core/formats/format-values.js'
import { useBackHandler } from '#src/hooks/use-back-handler.js'
import { useTranscriptSearch } from '#src/hooks/video/use-transcript-search.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { TranscriptEmptyState } from './transcript-empty-state.js'
import { TranscriptList } from './transcript-list.js'
import { TranscriptSkeleton } from './transcript-skeleton.js'

// `query` is null while the search field is closed.
export function TranscriptSection ({ player, actions, query, onQueryChange }) {
  const { transcriptLines, cueClock, delayMs } = player.subtitles
  const isLoading = !player.media || player.subtitles.isLoading
  const isSearching = query !== null
  const { lines, query: activeQuery } = useTranscriptSearch(transcriptLines, query?.trim() ?? '')
  const closeSearch = () => onQueryChange(null)

  useBackHandler(closeSearch, isSearching)

  function seekToLine (line) {
    Keyboard.dismiss()
    player.playback.seekTo(line.startMs + delayMs)
  }

  return (
    <View style={styles.section}>
      {isSearching
        ? (
          <TextField
            autoFocus
            isLabelHidden
            icon={Search}
            label='Search the transcript'
            placeholder='Search the transcript'
            returnKeyType='search'
            value={query}
            trailing={<IconButton icon={X} size={18} label='Close search' onPress={closeSearch} />}
            onChangeText={onQueryChange}
            style={styles.field}
          />
          )
        : (
          <SectionLabel label='Transcript' style={[styles.heading, lines && styles.headingWithButton]}>
            {lines && <IconButton icon={Search} size={18} color='textSecondary' label='Search transcript' onPress={() => onQueryChange('')} />}
          </SectionLabel>
          )}
      {activeQuery !== '' && (
        <Text variant='meta' aria-live='polite' style={styles.count}>
          {lines.length === 0 ? 'No line has these words.' : formatCount(lines.length, 'line')}
        </Text>
      )}
      {lines && <TranscriptList key={activeQuery} lines={lines} query={activeQuery} cueClock={cueClock} delayMs={delayMs} onSelect={seekToLine} />}
      {!lines && (isLoading ? <TranscriptSkeleton /> : <TranscriptEmptyState player={player} actions={actions} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { flex: 1 },
  heading: { minHeight: sizes.touchTarget, marginTop: 0, gap: spacing.sm },
  headingWithButton: { paddingRight: spacing.xs },
  field: { marginHorizontal: spacing.page, marginVertical: spacing.sm },
  count: { paddingHorizontal: spacing.page, paddingBottom: spacing.xs }
})
