// The scrolling body of a page that is not a virtualized list. It restores its scroll position.

import { ScrollView, StyleSheet } from 'react-native'

import { useScrollRestoration } from '#src/hooks/use-scroll-restoration.js'
import { spacing } from '#src/styles/spacing.js'

export function ScrollContent ({ style, children }) {
  return <ScrollView contentContainerStyle={[styles.content, style]} {...useScrollRestoration()}>{children}</ScrollView>
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg }
})
