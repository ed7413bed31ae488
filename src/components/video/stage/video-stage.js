// The picture with its subtitles and loading state. Children are drawn over it.

import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes } from '#src/styles/spacing.js'
import { useTheme } from '#src/styles/theme.js'

import { FULL_SCREEN_FOOTER_HEIGHT } from '../controls/full-screen-controls.js'
import { AudioOnlyNotice } from './audio-only-notice.js'
import { EdgeShade } from './edge-shade.js'
import { SubtitleOverlay } from './subtitle-overlay.js'
import { VideoEngine } from './video-engine.js'

export function VideoStage ({ player, size, fitMode, aspectRatio, isFullScreen, hasControls, onFailure, children }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { media, playback, tracks, subtitles } = player
  const pictureHeight = fitMode === 'fill' ? size.height : Math.min(size.height, size.width / aspectRatio)
  const subtitleInsets = {
    top: (isFullScreen ? insets.top : 0) + (hasControls ? sizes.header : 0),
    bottom: (isFullScreen ? insets.bottom : 0) + (hasControls ? FULL_SCREEN_FOOTER_HEIGHT : 0)
  }

  return (
    <View style={[styles.stage, size]}>
      <VideoEngine key={playback.engineKey} player={player} fitMode={fitMode} onFailure={onFailure} />
      {!media && !hasControls && <ActivityIndicator accessibilityLabel='Loading video' color={colors.accent} size='large' style={StyleSheet.absoluteFill} />}
      {media && !tracks.hasVideoTrack && <AudioOnlyNotice file={player.file} stageSize={size} hasCaption={!hasControls} />}
      {hasControls && <EdgeShade />}
      {media && subtitles.isDrawnByApp && !playback.isEnded && (
        <SubtitleOverlay
          cueIndex={subtitles.cueIndex}
          cueClock={subtitles.cueClock}
          textScale={subtitles.textScale}
          stageSize={size}
          letterboxHeight={(size.height - pictureHeight) / 2}
          insets={subtitleInsets}
        />
      )}
      {children}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  stage: { overflow: 'hidden', backgroundColor: colors.surface }
}))
