// Draws the active cues over the picture. It renders again only when a cue appears or disappears.

import { StyleSheet, View } from 'react-native'

import { Text } from '#src/components/common/text.js'
import { findActiveCues, findNextCueChangeMs } from '#src/core/subtitles/cue-index.js'
import { usePlaybackClock } from '#src/hooks/use-playback-clock.js'
import { createStyles } from '#src/styles/create-styles.js'
import { spacing } from '#src/styles/spacing.js'

const MIN_FONT_SIZE = 16
const FONT_SIZE_PER_STAGE_HEIGHT = 0.052
const FONT_SIZE_PER_STAGE_WIDTH = 0.03
const LINE_HEIGHT_RATIO = 1.3
// A karaoke script can have dozens of simultaneous cues.
const MAX_VISIBLE_CUE_COUNT = 4

// An ASS script repeats a cue's text for each layer of an effect.
function listVisibleCues (cues) {
  const cuesByText = new Map()
  for (const cue of cues) {
    if (cue.text && !cuesByText.has(cue.text)) cuesByText.set(cue.text, cue)
  }
  return [...cuesByText.values()].slice(0, MAX_VISIBLE_CUE_COUNT)
}

function CueText ({ cue, fontSize }) {
  const styles = useStyles()
  return (
    <Text testID='subtitle-cue' variant='reading' allowFontScaling={false} style={[styles.cue, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}>
      {cue.spans?.map((span, index) => <Text key={index} isBold={span.isBold} style={span.isItalic && styles.italic}>{span.text}</Text>) ?? cue.text}
    </Text>
  )
}

export function SubtitleOverlay ({ cueIndex, cueClock, textScale, stageSize, letterboxHeight, insets }) {
  const styles = useStyles()
  // The time of the next change is constant until that change, and the same cues are active just before it.
  const nextChangeMs = usePlaybackClock(cueClock, ({ positionMs }) => findNextCueChangeMs(cueIndex, positionMs))
  const cues = listVisibleCues(findActiveCues(cueIndex, nextChangeMs - 1))

  const baseFontSize = Math.max(MIN_FONT_SIZE, Math.min(stageSize.height * FONT_SIZE_PER_STAGE_HEIGHT, stageSize.width * FONT_SIZE_PER_STAGE_WIDTH))
  const margin = letterboxHeight + baseFontSize * 0.75
  const renderCue = cue => <CueText key={cue.text} cue={cue} fontSize={Math.round(baseFontSize * textScale)} />

  return (
    <View style={[styles.overlay, { paddingTop: Math.max(margin, insets.top), paddingBottom: Math.max(margin, insets.bottom) }]}>
      <View style={styles.cues}>{cues.filter(cue => cue.isTop).map(renderCue)}</View>
      <View style={styles.cues}>{cues.filter(cue => !cue.isTop).map(renderCue)}</View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', paddingHorizontal: spacing.lg, pointerEvents: 'none' },
  cues: { alignItems: 'center', gap: spacing.xxs },
  // React Native has no text outline; a translucent backing keeps the contrast on a white picture.
  cue: { paddingHorizontal: 6, paddingVertical: 1, textAlign: 'center', backgroundColor: colors.scrim },
  italic: { fontStyle: 'italic' }
}))
