// A name on one line, truncated in the middle so that its extension and numbering stay visible.

import { Text } from './text.js'

export function FileName ({ name, ...textProps }) {
  return <Text numberOfLines={1} ellipsizeMode='middle' {...textProps}>{name}</Text>
}
