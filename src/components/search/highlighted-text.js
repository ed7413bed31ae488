// An excerpt ({ text, ranges }) with its matches marked.

import { Text } from '#src/components/common/text.js'
import { createStyles } from '#src/styles/create-styles.js'
import { applyOpacity } from '#src/styles/palette.js'

export function HighlightedText ({ excerpt: { text, ranges }, isQuoted = false, ...textProps }) {
  const styles = useStyles()
  const parts = ranges.flatMap(({ start, end }, index) => [
    text.slice(ranges[index - 1]?.end ?? 0, start),
    <Text key={start} testID='search-highlight' color='text' isBold style={styles.match}>{text.slice(start, end)}</Text>
  ])
  return <Text style={styles.excerpt} {...textProps}>{isQuoted && '“'}{parts}{text.slice(ranges.at(-1)?.end ?? 0)}{isQuoted && '”'}</Text>
}

const useStyles = createStyles(({ colors }) => ({
  // Right-to-left text stays beside its thumbnail, like the other rows.
  excerpt: { textAlign: 'left' },
  match: { backgroundColor: applyOpacity(colors.accent, 0.2) }
}))
