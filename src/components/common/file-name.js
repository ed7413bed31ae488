// A name on one line, truncated in the middle so that its extension and numbering stay visible.

import { StyleSheet } from 'react-native'

import { Text } from './text.js'

export function FileName ({ name, style, ...textProps }) {
  return <Text numberOfLines={1} ellipsizeMode='middle' style={[styles.name, style]} {...textProps}>{name}</Text>
}

const styles = StyleSheet.create({
  // A right-to-left name stays beside its thumbnail, like the other rows.
  name: { textAlign: 'left' }
})
