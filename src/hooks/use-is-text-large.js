// Whether the system font size leaves so few characters on a line that a row must wrap or stack.

import { useScaledWidth } from './use-scaled-width.js'

// 140% text on a phone that is 390 pt wide.
const MIN_SCALED_WIDTH = 280

export function useIsTextLarge () {
  return useScaledWidth() < MIN_SCALED_WIDTH
}
