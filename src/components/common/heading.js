// A title that may be a file name, with a summary line, as one heading for screen readers.

import { View } from 'react-native'

import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

import { FileName } from './file-name.js'
import { Text } from './text.js'

export function Heading ({ title, subtitle, isBold, subtitleLineCount, style }) {
  return (
    <View accessible accessibilityRole='header' accessibilityLabel={[title, subtitle].filter(Boolean).join(', ')} style={style}>
      <FileName name={title} isBold={isBold} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />
      {Boolean(subtitle) && <Text variant='meta' numberOfLines={subtitleLineCount} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{subtitle}</Text>}
    </View>
  )
}
