// The full player's layout: one scrolling column in portrait, the cover beside it in landscape.

import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { sizes, spacing } from '#src/styles/spacing.js'

import { AudioHeader } from './audio-header.js'
import { CoverArt } from './cover-art.js'
import { PlaybackOptions } from './playback-options.js'
import { QueueList } from './queue-list.js'
import { TrackSummary } from './track-summary.js'
import { TransportControls } from './transport-controls.js'

const MIN_COVER_SIZE = 128
const MAX_COVER_SIZE = 480
// What the header, the controls and the first queue rows need beside the cover.
const PORTRAIT_CONTROLS_HEIGHT = 534
const LANDSCAPE_MARGINS_HEIGHT = 112

function getCoverSize ({ width, height }) {
  const availableSize = width > height
    ? Math.min(width * 0.38, height - LANDSCAPE_MARGINS_HEIGHT)
    : Math.min(width - 80, height - PORTRAIT_CONTROLS_HEIGHT)
  return Math.round(Math.min(Math.max(availableSize, MIN_COVER_SIZE), MAX_COVER_SIZE))
}

export function AudioPlayer ({ audio }) {
  const windowSize = useWindowDimensions()
  const isLandscape = windowSize.width > windowSize.height
  const { file, tags, coverArtPath, source, queue, repeatMode, rate, sleepTimer } = audio

  const cover = (
    <View style={isLandscape ? styles.sideCover : styles.topCover}>
      <CoverArt path={coverArtPath} isVault={file.isVault} isLoading={!tags} size={getCoverSize(windowSize)} />
    </View>
  )
  const controls = (
    <>
      {!isLandscape && cover}
      <TrackSummary file={file} tags={tags} />
      <TransportControls audio={audio} playButtonSize={isLandscape ? 56 : 64} />
      <PlaybackOptions rate={rate} sleepTimer={sleepTimer} />
    </>
  )

  return (
    <>
      <AudioHeader file={file} source={source} />
      <View style={styles.body}>
        {isLandscape && cover}
        <View style={styles.column}><QueueList queue={queue} repeatMode={repeatMode} header={controls} /></View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  column: { flex: 1, maxWidth: sizes.sheetWidth },
  topCover: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.lg + spacing.xs },
  sideCover: { paddingTop: spacing.xs, paddingLeft: spacing.xl, paddingRight: spacing.sm }
})
