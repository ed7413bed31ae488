// What sheets and dialogs share: the portal, the scrim, the back handler, and staying mounted while they close.

import { useEffect, useState } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useBackHandler } from '#src/hooks/use-back-handler.js'
import { applyOpacity } from '#src/styles/palette.js'
import { useTheme } from '#src/styles/theme.js'

import { Portal } from './portal.js'

// children(progress) receives a shared value that runs from 0 (closed) to 1 (open).
export function OverlayLayer ({ isOpen, onClose, onScrimPress = onClose, hasScrim = true, timing, children }) {
  const { colors } = useTheme()
  const [isMounted, setIsMounted] = useState(isOpen)
  const progress = useSharedValue(0)
  if (isOpen && !isMounted) setIsMounted(true)

  useBackHandler(() => { onClose() }, isOpen)

  useEffect(() => {
    if (!isMounted) return
    progress.set(withTiming(isOpen ? 1 : 0, timing, isFinished => {
      if (isFinished && !isOpen) scheduleOnRN(setIsMounted, false)
    }))
  }, [isOpen, isMounted, progress, timing])

  if (!isMounted) return null

  // On Android, Gesture Handler passes a touch through a view without a background to the gestures below it.
  const backdropStyle = [StyleSheet.absoluteFill, !hasScrim && { backgroundColor: applyOpacity(colors.surface, 0.01) }]
  return (
    <Portal isOpen={isOpen}>
      {hasScrim && <Scrim progress={progress} color={colors.scrim} />}
      {isOpen && <Pressable testID='scrim' aria-hidden tabIndex={-1} onPress={() => onScrimPress()} style={backdropStyle} />}
      {children(progress)}
    </Portal>
  )
}

function Scrim ({ progress, color }) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: color }, fadeStyle]} />
}
