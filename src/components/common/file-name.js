// A name on one line, truncated in the middle so that its extension and numbering stay visible.

import { StyleSheet, View } from 'react-native'

import { Text } from './text.js'

const MIN_SPLIT_LENGTH = 14
// The suffix is ASCII, so the split never falls inside a grapheme or a joined script.
// Neither side of the split is a space, which text layout would trim.
const SUFFIX_PATTERN = /(?<=\S)[!-~][ -~]{0,9}$/

export function FileName ({ name, style, ...textProps }) {
  const suffixIndex = name.length < MIN_SPLIT_LENGTH ? -1 : name.search(SUFFIX_PATTERN)
  if (suffixIndex < 0) return <Text numberOfLines={1} ellipsizeMode='middle' style={style} {...textProps}>{name}</Text>

  return (
    <View style={[styles.name, style]}>
      <Text numberOfLines={1} style={styles.prefix} {...textProps}>{name.slice(0, suffixIndex)}</Text>
      <Text numberOfLines={1} ellipsizeMode='head' style={styles.suffix} {...textProps}>{name.slice(suffixIndex)}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', maxWidth: '100%' },
  prefix: { flexShrink: 1 },
  suffix: { flexShrink: 0, maxWidth: '100%' }
})
