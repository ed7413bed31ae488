// Whether the system font size leaves so few characters on a line that a row must wrap or stack.

import { useWindowDimensions } from 'react-native'

// The window's width divided by the font scale: 140% text on a phone that is 390 pt wide.
const MIN_SCALED_WIDTH = 280

export function useIsTextLarge () {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_SCALED_WIDTH
}
