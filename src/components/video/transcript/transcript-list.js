// The transcript's lines, virtualized. Unfiltered, it scrolls with playback unless the user has just scrolled it.

import { FlashList } from '@shopify/flash-list'
import { useEffect, useRef, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import { findLastStartedCueIndex } from '#src/core/subtitles/cue-index.js'

import { TranscriptLine } from './transcript-line.js'

const FOLLOW_RESUME_MS = 5000
const CURRENT_LINE_VIEW_POSITION = 0.35
// Animating a longer jump would render every line on the way.
const MAX_ANIMATED_LINE_COUNT = 10

const findCurrentIndex = (lines, cueClock) => Math.max(0, findLastStartedCueIndex(lines, cueClock.getSnapshot().positionMs))

export function TranscriptList ({ lines, query, cueClock, delayMs, onSelect }) {
  const listRef = useRef(null)
  const scrolledAtRef = useRef(0)
  const isMotionReduced = useReducedMotion()
  const [isListReady, setIsListReady] = useState(false)
  const isFollowing = query === '' && isListReady && lines.length > 0

  useEffect(() => {
    if (!isFollowing) return
    let shownIndex = -Infinity
    function followPlayback () {
      const index = findCurrentIndex(lines, cueClock)
      if (index === shownIndex || Date.now() - scrolledAtRef.current < FOLLOW_RESUME_MS) return
      const animated = !isMotionReduced && Math.abs(index - shownIndex) <= MAX_ANIMATED_LINE_COUNT
      shownIndex = index
      listRef.current.scrollToIndex({ index, animated, viewPosition: CURRENT_LINE_VIEW_POSITION })
    }
    followPlayback()
    return cueClock.subscribe(followPlayback)
  }, [cueClock, isFollowing, isMotionReduced, lines])

  const suspendFollowing = () => { scrolledAtRef.current = Date.now() }

  function selectLine (line) {
    scrolledAtRef.current = 0
    onSelect(line)
  }

  return (
    <FlashList
      ref={listRef}
      testID='transcript'
      data={lines}
      renderItem={({ item }) => <TranscriptLine line={item} query={query} cueClock={cueClock} delayMs={delayMs} onPress={selectLine} />}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode={query ? 'on-drag' : 'none'}
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => setIsListReady(true)}
      onTouchMove={suspendFollowing}
      onScrollEndDrag={suspendFollowing}
    />
  )
}
