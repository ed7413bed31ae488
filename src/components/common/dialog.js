// A centred question with a message, optional content, and a row of buttons.

import { ScrollView, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { OverlayLayer } from '#src/components/overlay/overlay-layer.js'
import { createStyles } from '#src/styles/create-styles.js'
import { fadeTiming } from '#src/styles/motion.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { Button } from './button.js'
import { Text } from './text.js'

// actions is an array of Button props.
export function Dialog ({ isOpen, onClose, onScrimPress, ...panelProps }) {
  return (
    <OverlayLayer isOpen={isOpen} onClose={onClose} onScrimPress={onScrimPress} timing={fadeTiming}>
      {progress => <DialogPanel progress={progress} isOpen={isOpen} onClose={onClose} {...panelProps} />}
    </OverlayLayer>
  )
}

function DialogPanel ({ progress, isOpen, onClose, title, message, actions = [], children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))

  return (
    <View style={[styles.container, { marginTop: insets.top }]}>
      <Animated.View role='dialog' aria-modal={isOpen} onAccessibilityEscape={() => onClose()} style={[styles.panel, fadeStyle]}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps='handled' alwaysBounceVertical={false}>
          <Text isBold accessibilityRole='header' style={styles.title}>{title}</Text>
          {Boolean(message) && <Text variant='secondary' style={styles.message}>{message}</Text>}
          {children}
          <View style={styles.actions}>
            {actions.map(action => <Button key={action.label} style={styles.action} {...action} />)}
          </View>
        </ScrollView>
      </Animated.View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg, pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    flexShrink: 1,
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 32px ${colors.shadow}`
  },
  content: { gap: spacing.md, padding: 20 },
  title: { fontSize: 16, lineHeight: 23 },
  message: { fontSize: 14, lineHeight: 21 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' }
}))
