// A name, truncated in the middle so that its extension and numbering stay visible.

import { StyleSheet } from 'react-native'

import { useIsTextLarge } from '#src/hooks/use-is-text-large.js'

import { Text } from './text.js'
import { truncateMiddle } from './truncate-middle.js'

const MAX_WRAPPED_LENGTH = 32

// The name is on one line. With canWrap, it takes several when the system font size is large.
export function FileName ({ name, canWrap = false, style, ...textProps }) {
  const isTextLarge = useIsTextLarge()
  if (canWrap && isTextLarge) return <Text style={[styles.name, style]} {...textProps}>{truncateMiddle(name, MAX_WRAPPED_LENGTH)}</Text>
  return <Text numberOfLines={1} ellipsizeMode='middle' style={[styles.name, style]} {...textProps}>{name}</Text>
}

const styles = StyleSheet.create({
  // A right-to-left name stays beside its thumbnail, like the other rows.
  name: { textAlign: 'left' }
})
