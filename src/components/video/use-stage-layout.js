// The size of the picture's stage, and of the track sheet that must leave it visible.

import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { sizes, spacing } from '#src/styles/spacing.js'

import { SIDE_PANEL_WIDTH } from './tracks/side-panel.js'

const DEFAULT_ASPECT_RATIO = 16 / 9
const MAX_STAGE_FRACTION = 0.45
// Leaves room for results between the picture and the keyboard.
const SEARCHING_STAGE_FRACTION = 0.2

export function useStageLayout ({ videoSize, isFullScreen, isSearching, isSheetOpen }) {
  const { width, height } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const isLandscape = width > height
  const aspectRatio = videoSize.width > 0 && videoSize.height > 0 ? videoSize.width / videoSize.height : DEFAULT_ASPECT_RATIO

  const maxInlineHeight = height * (isSearching ? SEARCHING_STAGE_FRACTION : MAX_STAGE_FRACTION)
  const inlineHeight = Math.round(Math.min(width / Math.min(aspectRatio, DEFAULT_ASPECT_RATIO), maxInlineHeight))
  const sheetHeight = height - insets.top - sizes.header - inlineHeight - spacing.md

  // In full screen the picture shrinks to make room for the sheet.
  function getStageSize () {
    if (!isFullScreen) return { width, height: inlineHeight }
    if (!isSheetOpen) return { width, height }
    return isLandscape ? { width: width - SIDE_PANEL_WIDTH - insets.right, height } : { width, height: height - sheetHeight }
  }

  return { isLandscape, aspectRatio, stageSize: getStageSize(), sheetHeight }
}
