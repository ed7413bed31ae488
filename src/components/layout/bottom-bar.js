// The bar at the bottom of a tab and its items, shared by the tab bar and whatever overrides it.

import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '#src/components/common/icon.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

export function BottomBar ({ children, ...viewProps }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const padding = { paddingBottom: Math.max(insets.bottom - spacing.xs, 0), paddingLeft: insets.left + spacing.xs, paddingRight: insets.right + spacing.xs }
  return (
    <View style={[styles.bar, padding]}>
      <View style={styles.items} {...viewProps}>{children}</View>
    </View>
  )
}

// Five labels share the width, so they scale less than body text, as in the system's tab bars.
export function BottomBarItem ({ icon, label, color = 'text', isBold = false, ...touchableProps }) {
  const styles = useStyles()
  const { width, height } = useWindowDimensions()
  // A split-screen window can be short and also too narrow for labels beside their icons.
  const isCompact = height < sizes.compactHeight && width >= sizes.sheetWidth
  return (
    <Touchable label={label} style={[styles.item, isCompact && styles.compactItem]} {...touchableProps}>
      <Icon icon={icon} size={22} color={color} strokeWidth={isBold ? 1.9 : 1.5} />
      <Text variant='meta' color={color} isBold={isBold} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>{label}</Text>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  bar: { alignItems: 'center', borderTopWidth: sizes.line, borderColor: colors.border, backgroundColor: colors.surfaceSunken },
  items: { width: '100%', maxWidth: sizes.sheetWidth, flexDirection: 'row' },
  item: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 3, paddingTop: spacing.xs },
  compactItem: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: 6, paddingTop: 0 },
  label: { fontSize: 11, lineHeight: 15 }
}))
