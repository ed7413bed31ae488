// A sheet that slides in from the right, for landscape, where a bottom sheet would cover the picture.

import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '#src/components/common/icon-button.js'
import { OverlayLayer } from '#src/components/overlay/overlay-layer.js'
import { createStyles } from '#src/styles/create-styles.js'
import { slideTiming } from '#src/styles/motion.js'
import { sizes, spacing } from '#src/styles/spacing.js'

export const SIDE_PANEL_WIDTH = 360

function Panel ({ progress, isOpen, onClose, label, header, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const width = SIDE_PANEL_WIDTH + insets.right
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - progress.get()) * width }] }))

  return (
    <Animated.View
      role='dialog'
      aria-modal={isOpen}
      accessibilityLabel={label}
      onAccessibilityEscape={onClose}
      style={[styles.panel, { width, paddingTop: insets.top + spacing.md, paddingRight: insets.right, paddingBottom: insets.bottom }, slideStyle]}
    >
      <View style={styles.header}>
        {header}
        <IconButton icon={X} size={20} label='Close' onPress={onClose} style={styles.close} />
      </View>
      {children}
    </Animated.View>
  )
}

export function SidePanel ({ isOpen, onClose, hasScrim, ...panelProps }) {
  return (
    <OverlayLayer isOpen={isOpen} onClose={onClose} hasScrim={hasScrim} timing={slideTiming}>
      {progress => <Panel progress={progress} isOpen={isOpen} onClose={onClose} {...panelProps} />}
    </OverlayLayer>
  )
}

const useStyles = createStyles(({ colors }) => ({
  panel: { position: 'absolute', top: 0, right: 0, bottom: 0, borderLeftWidth: sizes.line, borderColor: colors.border, backgroundColor: colors.surfaceRaised },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  close: { marginLeft: -spacing.md, marginRight: spacing.xs }
}))
