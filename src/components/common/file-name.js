// A name, truncated in the middle so that its extension and numbering stay visible.

import { StyleSheet, useWindowDimensions } from 'react-native'

import { Text } from './text.js'

// In a window narrower than this, measured in unscaled points, one line holds too little of a name to tell files apart.
const MIN_SINGLE_LINE_WIDTH = 280
const WRAPPED_HEAD_LENGTH = 19
const WRAPPED_TAIL_LENGTH = 12

// Android truncates only a single line in the middle, so a wrapped name is cut by its character count.
function truncateMiddle (name) {
  const characters = [...name]
  if (characters.length <= WRAPPED_HEAD_LENGTH + 1 + WRAPPED_TAIL_LENGTH) return name
  return [...characters.slice(0, WRAPPED_HEAD_LENGTH), '…', ...characters.slice(-WRAPPED_TAIL_LENGTH)].join('')
}

// The name is on one line. With canWrap, it takes several when the system font size is large.
export function FileName ({ name, canWrap = false, style, ...textProps }) {
  const { width, fontScale } = useWindowDimensions()
  if (canWrap && width / fontScale < MIN_SINGLE_LINE_WIDTH) return <Text style={[styles.name, style]} {...textProps}>{truncateMiddle(name)}</Text>
  return <Text numberOfLines={1} ellipsizeMode='middle' style={[styles.name, style]} {...textProps}>{name}</Text>
}

const styles = StyleSheet.create({
  // A right-to-left name stays beside its thumbnail, like the other rows.
  name: { textAlign: 'left' }
})
