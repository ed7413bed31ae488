// A route's root view: the surface, the safe areas, the status bar style and room for the keyboard.

import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { usePage } from '#src/hooks/use-page.js'
import { useTheme } from '#src/styles/theme.js'

// In a tab, the tab bar covers the bottom inset.
const TAB_EDGES = ['top', 'left', 'right']
const FULL_SCREEN_EDGES = [...TAB_EDGES, 'bottom']

export function Page ({ edges, style, children }) {
  const { colors, isDark } = useTheme()
  const { isFocused, isFullScreen } = usePage()
  const insets = useSafeAreaInsets()
  const paddedEdges = edges ?? (isFullScreen ? FULL_SCREEN_EDGES : TAB_EDGES)
  const getInset = edge => paddedEdges.includes(edge) ? insets[edge] : 0
  const padding = { paddingTop: getInset('top'), paddingRight: getInset('right'), paddingBottom: getInset('bottom'), paddingLeft: getInset('left') }

  return (
    <KeyboardAvoidingView behavior='padding' style={[styles.fill, { backgroundColor: colors.surface }]}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <View style={[styles.fill, padding, style]}>{children}</View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
