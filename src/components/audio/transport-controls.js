// The timeline, and the row of shuffle, previous, play, next and repeat.

import Repeat from 'lucide-react-native/icons/repeat'
import RepeatOne from 'lucide-react-native/icons/repeat-1'
import Shuffle from 'lucide-react-native/icons/shuffle'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { IconButton } from '#src/components/common/icon-button.js'
import { PlayButton } from '#src/components/player/play-button.js'
import { Timeline } from '#src/components/player/timeline.js'
import { audioClock } from '#src/store/audio/clock.js'
import { toggleShuffle } from '#src/store/audio/queue-thunks.js'
import { cycleRepeatMode, hasNextTrack } from '#src/store/audio/slice.js'
import { seekAudio, skipToNext, skipToPrevious, toggleAudio } from '#src/store/audio/thunks.js'
import { createStyles } from '#src/styles/create-styles.js'
import { spacing } from '#src/styles/spacing.js'

const REPEAT_LABELS = { off: 'Repeat off', all: 'Repeat all', one: 'Repeat one' }

// The mark below the icon shows the state without relying on colour.
function ModeButton ({ isOn, ...buttonProps }) {
  const styles = useStyles()
  return (
    <View>
      <IconButton size={20} color={isOn ? 'accent' : 'textTertiary'} {...buttonProps} />
      {isOn && <View style={styles.modeMark} />}
    </View>
  )
}

export function TransportControls ({ audio, playButtonSize }) {
  const styles = useStyles()
  const dispatch = useDispatch()
  const { status, isPaused, isShuffled, repeatMode } = audio
  return (
    <View>
      <Timeline clock={audioClock} onSeek={positionMs => dispatch(seekAudio(positionMs))} style={styles.timeline} />
      <View style={styles.buttons}>
        <ModeButton icon={Shuffle} label={isShuffled ? 'Shuffle on' : 'Shuffle off'} isOn={isShuffled} onPress={() => dispatch(toggleShuffle())} />
        <IconButton icon={SkipBack} size={26} label='Previous' onPress={() => dispatch(skipToPrevious())} />
        <PlayButton
          size={playButtonSize}
          isPlaying={!isPaused}
          isLoading={status === 'loading' && !isPaused}
          isEnded={status === 'ended'}
          onPress={() => dispatch(toggleAudio())}
        />
        <IconButton icon={SkipForward} size={26} label='Next' isDisabled={!hasNextTrack(audio)} onPress={() => dispatch(skipToNext())} />
        <ModeButton
          icon={repeatMode === 'one' ? RepeatOne : Repeat}
          label={REPEAT_LABELS[repeatMode]}
          isOn={repeatMode !== 'off'}
          onPress={() => dispatch(cycleRepeatMode())}
        />
      </View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  timeline: { paddingHorizontal: spacing.xl },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: spacing.md },
  modeMark: { position: 'absolute', bottom: spacing.xxs, alignSelf: 'center', width: 4, height: 4, backgroundColor: colors.accent, pointerEvents: 'none' }
}))
