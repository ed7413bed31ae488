// The window's width divided by the system font scale: the room for text, in points at the default size.

import { useWindowDimensions } from 'react-native'

export function useScaledWidth () {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale
}
