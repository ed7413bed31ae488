// Touch gestures on the picture: tap, double-tap to skip, hold for double speed, and vertical swipes for brightness and volume.

import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector, useCompetingGestures, useExclusiveGestures, useLongPressGesture, usePanGesture, useTapGesture
} from 'react-native-gesture-handler'

import { usePlatform } from '#src/hooks/use-platform.js'
import { SKIP_MS } from '#src/hooks/video/use-video-playback.js'

import { GestureFeedback } from './gesture-feedback.js'

const SKIP_ZONE_FRACTION = 0.35
const FEEDBACK_TIMEOUT_MS = 700
const MAX_SWIPE_RANGE = 300
// Swipes from the screen's top and bottom edges belong to the system.
const SWIPE_HIT_SLOP = { top: -24, bottom: -24 }

export function GestureLayer ({ player, size, isEnabled, label, onTap, onAccessibilityActivate }) {
  const { screenControls } = usePlatform()
  const { playback } = player
  const [feedback, setFeedback] = useState(null)
  const swipeRef = useRef(null)

  useEffect(() => {
    if (!feedback || feedback.isHeld) return
    const timeoutId = setTimeout(() => setFeedback(null), FEEDBACK_TIMEOUT_MS)
    return () => clearTimeout(timeoutId)
  }, [feedback])

  function handleDoubleTap ({ x }) {
    const direction = x < size.width * SKIP_ZONE_FRACTION ? -1 : Number(x > size.width * (1 - SKIP_ZONE_FRACTION))
    if (direction === 0) return playback.togglePlayback()
    const type = direction < 0 ? 'rewind' : 'forward'
    playback.skipBy(direction * SKIP_MS)
    setFeedback(current => ({ type, skippedMs: SKIP_MS + (current?.type === type ? current.skippedMs : 0) }))
  }

  function setHolding (isHolding) {
    player.setIsHolding(isHolding)
    setFeedback(isHolding ? { type: 'hold', isHeld: true } : null)
  }

  async function startSwipe ({ x }) {
    const swipe = { type: x < size.width / 2 ? 'brightness' : 'volume', startLevel: null }
    swipeRef.current = swipe
    swipe.startLevel = await (swipe.type === 'brightness' ? screenControls.getBrightness() : screenControls.getVolume())
  }

  function updateSwipe ({ translationY }) {
    const swipe = swipeRef.current
    if (swipe.startLevel === null) return
    const level = Math.min(1, Math.max(0, swipe.startLevel - translationY / Math.min(size.height, MAX_SWIPE_RANGE)))
    if (swipe.type === 'brightness') screenControls.setBrightness(level)
    else screenControls.setVolume(level)
    setFeedback({ type: swipe.type, level, isHeld: true })
  }

  function endSwipe () {
    setFeedback(current => current && { ...current, isHeld: false })
  }

  const tapGesture = useTapGesture({ runOnJS: true, maxDistance: 12, onActivate: onTap })
  const doubleTapGesture = useTapGesture({ runOnJS: true, enabled: isEnabled, numberOfTaps: 2, maxDelay: 250, maxDistance: 40, onActivate: handleDoubleTap })
  const holdGesture = useLongPressGesture({
    runOnJS: true,
    enabled: isEnabled && playback.isPlaying,
    onActivate: () => setHolding(true),
    onDeactivate: () => setHolding(false)
  })
  const swipeGesture = usePanGesture({
    runOnJS: true,
    enabled: isEnabled,
    activeOffsetY: [-12, 12],
    failOffsetX: [-24, 24],
    hitSlop: SWIPE_HIT_SLOP,
    onActivate: startSwipe,
    onUpdate: updateSwipe,
    onDeactivate: endSwipe
  })
  const gesture = useCompetingGestures(swipeGesture, holdGesture, useExclusiveGestures(doubleTapGesture, tapGesture))

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID='video-surface'
        accessible
        accessibilityRole='button'
        accessibilityLabel={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onAccessibilityActivate}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {feedback && <GestureFeedback feedback={feedback} rate={player.rate} isCompact={size.height < MAX_SWIPE_RANGE} />}
      </View>
    </GestureDetector>
  )
}
