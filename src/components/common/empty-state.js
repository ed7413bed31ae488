// A centred drawing, headline and message, followed by the actions that resolve the state.

import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { sizes, spacing } from '#src/styles/spacing.js'

import { Button } from './button.js'
import { Drawing } from './drawing.js'
import { IconFrame } from './icon-frame.js'
import { Text } from './text.js'

const MESSAGE_WIDTH = 280

// action is the props of a Button. icon, when given, replaces the drawing.
export function EmptyState ({ drawing = 'tray', icon, title, message, action, children }) {
  const { height, fontScale } = useWindowDimensions()
  const hasDrawing = height / fontScale >= sizes.compactHeight
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps='handled' alwaysBounceVertical={false}>
      {hasDrawing && <View style={styles.drawing}>{icon ? <IconFrame icon={icon} /> : <Drawing name={drawing} />}</View>}
      <Text variant='title' accessibilityRole='header' style={styles.title}>{title}</Text>
      {Boolean(message) && <Text color='textSecondary' style={[styles.message, { maxWidth: MESSAGE_WIDTH * fontScale }]}>{message}</Text>}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  drawing: { marginBottom: spacing.xl },
  title: { textAlign: 'center', textTransform: 'uppercase' },
  message: { marginTop: spacing.lg, textAlign: 'center', fontSize: 14, lineHeight: 22 },
  actions: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.xl }
})
