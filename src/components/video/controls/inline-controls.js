// The timeline, transport and options below the picture in portrait.

import Maximize from 'lucide-react-native/icons/maximize'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '#src/components/common/icon-button.js'
import { OptionButton } from '#src/components/player/option-button.js'
import { PlayButton } from '#src/components/player/play-button.js'
import { Timeline } from '#src/components/player/timeline.js'
import { spacing } from '#src/styles/spacing.js'

import { SkipButton } from './skip-button.js'
import { TrackButtons } from './track-buttons.js'

export function InlineControls ({ player, preferences, actions }) {
  const { clock, isPlaying, isEnded, seekTo, skipBy, togglePlayback } = player.playback
  const { openPrevious, openNext, setFullScreen } = actions
  return (
    <View>
      <Timeline clock={clock} onSeek={seekTo} style={styles.timeline} />
      <View style={styles.transport}>
        <IconButton icon={SkipBack} size={24} label='Previous video' isDisabled={!openPrevious} onPress={openPrevious} />
        <SkipButton onSkip={skipBy} />
        <PlayButton size={56} isPlaying={isPlaying} isEnded={isEnded} onPress={togglePlayback} />
        <SkipButton isForward onSkip={skipBy} />
        <IconButton icon={SkipForward} size={24} label='Next video' isDisabled={!openNext} onPress={openNext} />
      </View>
      <View style={styles.options}>
        <TrackButtons player={player} preferences={preferences} actions={actions} />
        <OptionButton icon={Maximize} label='Full screen' onPress={() => setFullScreen(true)} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.page },
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: spacing.md },
  options: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.xs }
})
