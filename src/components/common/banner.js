// A one-line notice: neutral, warning or error, with an optional trailing control.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { applyOpacity } from '#src/styles/palette.js'
import { spacing } from '#src/styles/spacing.js'

import { Icon } from './icon.js'
import { Text } from './text.js'

export function Banner ({ message, tone = 'neutral', icon = tone === 'neutral' ? null : TriangleAlert, style, children }) {
  const styles = useStyles()
  const color = tone === 'neutral' ? 'textSecondary' : tone
  return (
    <View aria-live='polite' style={[styles.banner, styles[tone], style]}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant='secondary' color={color} style={styles.message}>{message}</Text>
      {children}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: spacing.lg },
  neutral: { backgroundColor: colors.surfaceSunken },
  warning: { backgroundColor: applyOpacity(colors.warning, 0.1) },
  error: { backgroundColor: applyOpacity(colors.error, 0.1) },
  message: { flex: 1, paddingVertical: spacing.sm }
}))
