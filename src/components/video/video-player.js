// Lays out one playing video: above its controls and transcript in portrait, or filling the screen.
// The stage keeps its position in the tree in both layouts, so that rotating does not restart the engine.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Page } from '#src/components/layout/page.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { getSubtitleFileKey } from '#src/core/player/describe-tracks.js'
import { parseStandaloneName } from '#src/core/subtitles/subtitle-names.js'
import { useBackHandler } from '#src/hooks/use-back-handler.js'
import { useControlsVisibility } from '#src/hooks/video/use-controls-visibility.js'
import { useVideoPlayer } from '#src/hooks/video/use-video-player.js'
import { useVideoSequence } from '#src/hooks/video/use-video-sequence.js'
import { sizes } from '#src/styles/spacing.js'

import { FullScreenControls } from './controls/full-screen-controls.js'
import { InlineControls } from './controls/inline-controls.js'
import { LockOverlay } from './controls/lock-overlay.js'
import { VideoHeader } from './controls/video-header.js'
import { EndCard } from './stage/end-card.js'
import { GestureLayer } from './stage/gesture-layer.js'
import { VideoStage } from './stage/video-stage.js'
import { SubtitlePickerSheet } from './tracks/subtitle-picker-sheet.js'
import { TrackSheet } from './tracks/track-sheet.js'
import { TranscriptSection } from './transcript/transcript-section.js'
import { useStageLayout } from './use-stage-layout.js'

export function VideoPlayer ({ file, listing, setup, preferences, isFullScreen, onPreferencesChange, onOpenVideo, onFailure }) {
  const { present } = useOverlays()
  const player = useVideoPlayer({ file, setup, preferences })
  const sequence = useVideoSequence({ file, listing })
  const { media, playback, tracks } = player
  const { isLocked, isFullScreenRequested } = preferences
  const [sheetTab, setSheetTab] = useState(null)
  const [transcriptQuery, setTranscriptQuery] = useState(null)

  const isSearching = transcriptQuery !== null && Boolean(player.subtitles.cueIndex)
  const { isLandscape, aspectRatio, stageSize, sheetHeight } = useStageLayout({
    videoSize: media?.videoSize ?? file,
    isFullScreen,
    isSearching,
    isSheetOpen: sheetTab !== null
  })
  const visibility = useControlsVisibility({ canHide: isFullScreen && Boolean(media) && (isLocked || playback.isPlaying) && !sheetTab })
  const hasOverlayControls = isFullScreen && !isLocked && !sheetTab && (visibility.isVisible || playback.isEnded)

  function setFullScreen (isEnabled) {
    visibility.showControls()
    onPreferencesChange({ isFullScreenRequested: isEnabled, orientation: isEnabled && aspectRatio > 1 ? 'landscape' : null })
  }

  function setLocked (isEnabled) {
    visibility.showControls()
    onPreferencesChange({ isLocked: isEnabled })
  }

  // The track sheet closes meanwhile, because a rotation would mount it again above the picker.
  async function loadSubtitle () {
    setSheetTab(null)
    const subtitleFile = await present(({ isOpen, close }) => <SubtitlePickerSheet videoFile={file} isOpen={isOpen} onClose={close} />)
    setSheetTab(sheetTab)
    if (subtitleFile) tracks.chooseTrack('subtitle', { key: getSubtitleFileKey(subtitleFile.id), ...parseStandaloneName(subtitleFile.name) })
  }

  const createOpener = fileId => fileId && (() => onOpenVideo(fileId, tracks.choices))
  const actions = {
    setFullScreen,
    setLocked,
    loadSubtitle,
    openSheet: setSheetTab,
    toggleFitMode: () => onPreferencesChange({ fitMode: preferences.fitMode === 'fit' ? 'fill' : 'fit' }),
    setRate: rate => onPreferencesChange({ rate }),
    openPrevious: createOpener(sequence.previousFileId),
    openNext: createOpener(sequence.nextFileId)
  }
  const controlProps = { player, preferences, actions }

  useBackHandler(() => isLocked ? visibility.showControls() : setFullScreen(false), isLocked || isFullScreenRequested)

  return (
    <Page edges={isFullScreen ? [] : undefined}>
      {!isFullScreen && <VideoHeader {...controlProps} />}
      <VideoStage
        player={player}
        size={stageSize}
        fitMode={preferences.fitMode}
        aspectRatio={aspectRatio}
        isFullScreen={isFullScreen}
        hasControls={hasOverlayControls}
        onFailure={onFailure}
      >
        <GestureLayer
          player={player}
          size={stageSize}
          isEnabled={!isLocked && !playback.isEnded}
          label={isFullScreen ? 'Show controls' : 'Video'}
          onTap={isFullScreen ? visibility.toggleControls : playback.togglePlayback}
          onAccessibilityActivate={isFullScreen ? () => visibility.setPinned(true) : playback.togglePlayback}
        />
        {playback.isEnded && !isLocked && <EndCard nextFile={sequence.nextFile} onReplay={() => playback.seekTo(0)} onNext={() => actions.openNext()} />}
        {hasOverlayControls && <FullScreenControls {...controlProps} summary={sequence.summary} visibility={visibility} />}
        {isLocked && visibility.isVisible && <LockOverlay onUnlock={() => setLocked(false)} />}
      </VideoStage>
      {!isFullScreen && (
        <View style={styles.column}>
          {!isSearching && <InlineControls {...controlProps} />}
          <TranscriptSection {...controlProps} query={isSearching ? transcriptQuery : null} onQueryChange={setTranscriptQuery} />
        </View>
      )}
      <TrackSheet {...controlProps} tab={sheetTab} isSidePanel={isLandscape} height={sheetHeight} />
    </Page>
  )
}

const styles = StyleSheet.create({
  // As wide as the track sheet, which then covers it on a tablet too.
  column: { flex: 1, width: '100%', maxWidth: sizes.sheetWidth, alignSelf: 'center' }
})
