// The header, transport and options drawn over the picture in landscape and in full screen.

import LockOpen from 'lucide-react-native/icons/lock-open'
import Minimize from 'lucide-react-native/icons/minimize'
import Scan from 'lucide-react-native/icons/scan'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '#src/components/common/icon-button.js'
import { PlayButton } from '#src/components/player/play-button.js'
import { Timeline } from '#src/components/player/timeline.js'
import { createStyles } from '#src/styles/create-styles.js'
import { applyOpacity } from '#src/styles/palette.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { OptionButton } from './option-button.js'
import { SkipButton } from './skip-button.js'
import { TrackButtons } from './track-buttons.js'
import { VideoHeader } from './video-header.js'

export const FULL_SCREEN_FOOTER_HEIGHT = 2 * sizes.touchTarget

// Names the class by width as well, since a 1920x800 film is 1080p.
const formatResolution = ({ width, height }) => `${Math.max(Math.min(width, height), Math.round(Math.max(width, height) * 9 / 16))}p`

export function FullScreenControls ({ player, preferences, actions, summary, visibility }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isWide = useWindowDimensions().width >= sizes.wideLayout
  const { file, media, playback } = player
  const { clock, isPlaying, isEnded, seekTo, skipBy, togglePlayback } = playback
  const { openPrevious, openNext, setFullScreen, setLocked, toggleFitMode } = actions
  const { showControls, setPinned } = visibility
  const subtitle = [file.extension.toUpperCase(), media?.videoSize?.height > 0 && formatResolution(media.videoSize), summary].filter(Boolean).join(' · ')
  const isFilling = preferences.fitMode === 'fill'
  const sideInset = Math.max(insets.left, insets.right, isWide ? spacing.xl : 0)

  return (
    <View onTouchStart={showControls} style={[styles.layer, { paddingTop: insets.top, paddingBottom: insets.bottom, paddingHorizontal: sideInset }]}>
      {!isEnded && (
        <View style={styles.transport}>
          <SkipButton isOverPicture onSkip={skipBy} />
          <PlayButton size={64} isPlaying={isPlaying} isLoading={!media} onPress={togglePlayback} />
          <SkipButton isOverPicture isForward onSkip={skipBy} />
        </View>
      )}
      <VideoHeader player={player} preferences={preferences} actions={actions} subtitle={subtitle} style={styles.bar}>
        {preferences.isFullScreen && <IconButton icon={Minimize} size={20} label='Exit full screen' onPress={() => setFullScreen(false)} />}
        <IconButton icon={LockOpen} size={20} label='Lock controls' onPress={() => setLocked(true)} />
      </VideoHeader>
      <View style={styles.bar}>
        <Timeline clock={clock} onSeek={seekTo} onScrubbingChange={setPinned} style={styles.timeline} />
        <View style={[styles.options, isWide && styles.wideOptions]}>
          <TrackButtons player={player} preferences={preferences} actions={actions} />
          <View style={styles.spacer} />
          <OptionButton
            icon={Scan}
            value={isWide && (isFilling ? 'Fill' : 'Fit')}
            color={isFilling ? 'accent' : 'text'}
            label={isFilling ? 'Fit to screen' : 'Fill screen'}
            onPress={toggleFitMode}
          />
          {openPrevious && <OptionButton icon={SkipBack} value={isWide && 'Previous'} label='Previous video' onPress={openPrevious} />}
          {openNext && <OptionButton icon={SkipForward} value={isWide && 'Next'} label='Next video' onPress={openNext} />}
        </View>
      </View>
    </View>
  )
}

// `box-none` lets touches between the controls reach the gesture layer.
const useStyles = createStyles(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', pointerEvents: 'box-none' },
  transport: { ...StyleSheet.absoluteFill, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 56, pointerEvents: 'box-none' },
  // On Android, Gesture Handler passes a touch through a view without a background, which would also hide the controls.
  bar: { backgroundColor: applyOpacity(colors.surface, 0.01) },
  timeline: { paddingHorizontal: spacing.page },
  options: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  wideOptions: { gap: spacing.sm },
  spacer: { flex: 1 }
}))
