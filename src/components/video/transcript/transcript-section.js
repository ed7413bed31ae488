// The area below the controls: the searchable transcript of a subtitle file, or why there is none.

import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useDeferredValue, useMemo } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { IconButton } from '#src/components/common/icon-button.js'
import { SectionLabel } from '#src/components/common/section-label.js'
import { TextField } from '#src/components/common/text-field.js'
import { Text } from '#src/components/common/text.js'
import { formatCount } from '#src/core/formats/format-values.js'
import { createTranscript, searchTranscript } from '#src/core/subtitles/transcript.js'
import { useBackHandler } from '#src/hooks/use-back-handler.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { TranscriptList } from './transcript-list.js'
import { TranscriptPlaceholder } from './transcript-placeholder.js'

// `query` is null while the search field is closed.
export function TranscriptSection ({ player, actions, query, onQueryChange }) {
  const { cueIndex, cueClock, delayMs } = player.subtitles
  const isSearching = query !== null
  const activeQuery = useDeferredValue(query?.trim() ?? '')
  const allLines = useMemo(() => cueIndex ? createTranscript(cueIndex.cues) : [], [cueIndex])
  const lines = useMemo(() => searchTranscript(allLines, activeQuery), [activeQuery, allLines])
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
          <SectionLabel label='Transcript' style={[styles.heading, cueIndex && styles.headingWithButton]}>
            {cueIndex && <IconButton icon={Search} size={18} color='textSecondary' label='Search transcript' onPress={() => onQueryChange('')} />}
          </SectionLabel>
          )}
      {activeQuery !== '' && (
        <Text variant='meta' aria-live='polite' style={styles.count}>
          {lines.length === 0 ? 'No line has these words.' : formatCount(lines.length, 'line')}
        </Text>
      )}
      {cueIndex
        ? <TranscriptList key={activeQuery} lines={lines} query={activeQuery} cueClock={cueClock} delayMs={delayMs} onSelect={seekToLine} />
        : <TranscriptPlaceholder player={player} actions={actions} />}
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
