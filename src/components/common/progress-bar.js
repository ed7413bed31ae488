// A horizontal bar filled to progress (0 to 1). Without a label it is decorative.

import { View } from 'react-native'

import { useColor } from '#src/styles/theme.js'

export function ProgressBar ({ progress, label, color = 'accent', trackColor = 'divider', height = 4, style }) {
  const percent = Math.min(100, Math.max(0, (progress || 0) * 100))
  const accessibilityProps = label && {
    accessible: true,
    accessibilityRole: 'progressbar',
    accessibilityLabel: label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percent)
  }
  return (
    <View style={[{ height, backgroundColor: useColor(trackColor) }, style]} {...accessibilityProps}>
      <View style={{ width: `${percent}%`, height, backgroundColor: useColor(color) }} />
    </View>
  )
}
