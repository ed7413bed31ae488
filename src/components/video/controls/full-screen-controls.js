// The header, transport and options drawn over the picture in landscape and in full screen.

import LockOpen from 'lucide-react-native/icons/lock-open'
import Minimize from 'lucide-react-native/icons/minimize'
import Scan from 'lucide-react-native/icons/scan'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '#src/components/common/icon-button.js'
import { OptionButton } from '#src/components/player/option-button.js'
import { PlayButton } from '#src/components/player/play-button.js'
import { Timeline } from '#src/components/player/timeline.js'
import { formatResolution } from '#src/core/player/format-resolution.js'
import { createStyles } from '#src/styles/create-styles.js'
import { applyOpacity } from '#src/styles/palette.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { SkipButton } from './skip-button.js'
import { TrackButtons } from './track-buttons.js'
import { VideoHeader } from './video-header.js'

export const FULL_SCREEN_FOOTER_HEIGHT = 2 * sizes.touchTarget

// A narrower footer has room only for the tracks: Previous and Next join the transport, and Fit stays in the header's menu.
const MIN_WIDE_WIDTH = 640

function WideOptions ({ preferences, actions }) {
  const { openPrevious, openNext, toggleFitMode } = actions
  const isFilling = preferences.fitMode === 'fill'
  return (
    <>
      <OptionButton
        icon={Scan}
        value={isFilling ? 'Fill' : 'Fit'}
        color={isFilling ? 'accent' : 'text'}
        label={isFilling ? 'Fit to screen' : 'Fill screen'}
        onPress={toggleFitMode}
      />
      {openPrevious && <OptionButton icon={SkipBack} value='Previous' label='Previous video' onPress={openPrevious} />}
      {openNext && <OptionButton icon={SkipForward} value='Next' label='Next video' onPress={openNext} />}
    </>
  )
}

function SequenceButton (props) {
  const styles = useStyles()
  return <IconButton size={20} isDisabled={!props.onPress} style={styles.sequenceButton} {...props} />
}

export function FullScreenControls ({ player, preferences, actions, summary, visibility }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isWide = useWindowDimensions().width >= MIN_WIDE_WIDTH
  const { file, media, playback } = player
  const { clock, isPlaying, isEnded, seekTo, skipBy, togglePlayback } = playback
  const { openPrevious, openNext, setFullScreen, setLocked } = actions
  const { showControls, setPinned } = visibility
  const subtitle = [file.extension.toUpperCase(), media?.videoSize?.height > 0 && formatResolution(media.videoSize), isWide && summary].filter(Boolean).join(' · ')
  const exitButton = preferences.isFullScreenRequested && <IconButton icon={Minimize} size={20} label='Exit full screen' onPress={() => setFullScreen(false)} />
  const sideInset = Math.max(insets.left, insets.right, isWide ? spacing.xl : 0)

  return (
    <View onTouchStart={showControls} style={[styles.layer, { paddingTop: insets.top, paddingBottom: insets.bottom, paddingHorizontal: sideInset }]}>
      {!isEnded && (
        <View style={[styles.transport, isWide && styles.wideTransport]}>
          {!isWide && <SequenceButton icon={SkipBack} label='Previous video' onPress={openPrevious} />}
          <SkipButton isOverPicture onSkip={skipBy} />
          <PlayButton size={64} isPlaying={isPlaying} isLoading={!media} onPress={togglePlayback} />
          <SkipButton isOverPicture isForward onSkip={skipBy} />
          {!isWide && <SequenceButton icon={SkipForward} label='Next video' onPress={openNext} />}
        </View>
      )}
      <VideoHeader player={player} preferences={preferences} actions={actions} subtitle={subtitle} style={styles.bar}>
        {isWide && exitButton}
        <IconButton icon={LockOpen} size={20} label='Lock controls' onPress={() => setLocked(true)} />
      </VideoHeader>
      <View style={styles.bar}>
        <Timeline clock={clock} onSeek={seekTo} onScrubbingChange={setPinned} style={styles.timeline} />
        <View style={[styles.options, isWide && styles.wideOptions]}>
          <TrackButtons player={player} preferences={preferences} actions={actions} />
          <View style={styles.spacer} />
          {isWide ? <WideOptions preferences={preferences} actions={actions} /> : exitButton}
        </View>
      </View>
    </View>
  )
}

// `box-none` lets touches between the controls reach the gesture layer.
const useStyles = createStyles(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', pointerEvents: 'box-none' },
  transport: { ...StyleSheet.absoluteFill, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', pointerEvents: 'box-none' },
  wideTransport: { justifyContent: 'center', gap: 56 },
  sequenceButton: { borderRadius: sizes.touchTarget / 2, backgroundColor: colors.scrim },
  // On Android, Gesture Handler passes a touch through a view without a background, which would also hide the controls.
  bar: { backgroundColor: applyOpacity(colors.surface, 0.01) },
  timeline: { paddingHorizontal: spacing.page },
  options: { flexDirection: 'row', paddingLeft: spacing.sm, paddingRight: spacing.xs },
  wideOptions: { gap: spacing.sm, paddingRight: spacing.sm },
  spacer: { flex: 1 }
}))
