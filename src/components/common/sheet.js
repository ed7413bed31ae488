// A bottom sheet. It scrolls, stays above the keyboard, and closes when its header is dragged down.

import X from 'lucide-react-native/icons/x'
import { useRef } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { OverlayLayer } from '#src/components/overlay/overlay-layer.js'
import { createStyles } from '#src/styles/create-styles.js'
import { slideTiming } from '#src/styles/motion.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { Heading } from './heading.js'
import { IconButton } from './icon-button.js'

const CLOSE_DISTANCE = 80
const CLOSE_VELOCITY = 800

export function Sheet ({ isOpen, onClose, hasScrim, ...panelProps }) {
  return (
    <OverlayLayer isOpen={isOpen} onClose={onClose} hasScrim={hasScrim} timing={slideTiming}>
      {progress => <SheetPanel progress={progress} isOpen={isOpen} onClose={onClose} {...panelProps} />}
    </OverlayLayer>
  )
}

// scalableHeight is a height that grows with the system font size. Either height shrinks to fit the window.
function SheetPanel ({
  progress, isOpen, onClose, title, subtitle, leading, header, footer, label = title, isScrollable = true, height, scalableHeight, children
}) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { height: windowHeight, fontScale } = useWindowDimensions()
  const panelHeight = useSharedValue(windowHeight)
  const dragDistance = useSharedValue(0)
  const requestClose = () => onClose()

  const dragGesture = usePanGesture({
    activeOffsetY: [-8, 8],
    onUpdate: event => dragDistance.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) scheduleOnRN(requestClose)
      // The owner may refuse to close, so the drag offset always returns to 0.
      dragDistance.set(withTiming(0, slideTiming))
    }
  })
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragDistance.get() }]
  }))

  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.lg, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Animated.View
        role='dialog'
        aria-modal={isOpen}
        accessibilityLabel={label}
        onAccessibilityEscape={requestClose}
        onLayout={event => panelHeight.set(event.nativeEvent.layout.height)}
        style={[styles.panel, { height: scalableHeight ? scalableHeight * Math.max(1, fontScale) : height, paddingBottom: Math.max(insets.bottom, spacing.sm) }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View testID='sheet-header' collapsable={false}>
            <View style={styles.handle} />
            {Boolean(title) && (
              <View style={styles.titleRow}>
                {leading}
                <Heading title={title} subtitle={subtitle} isBold style={styles.titles} />
                <IconButton icon={X} size={20} label='Close' onPress={requestClose} />
              </View>
            )}
            {header}
          </View>
        </GestureDetector>
        {isScrollable ? <ScrollingBody>{children}</ScrollingBody> : <View style={styles.body}>{children}</View>}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  )
}

// The scroll indicator is the only sign of more rows when the last visible one ends at the sheet's edge.
function ScrollingBody ({ children }) {
  const scrollViewRef = useRef(null)
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps='handled'
      alwaysBounceVertical={false}
      persistentScrollbar
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
    >
      {children}
    </ScrollView>
  )
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: sizes.sheetWidth,
    flexShrink: 1,
    borderTopWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 -4px 24px ${colors.shadow}`
  },
  handle: { width: 36, height: 3, alignSelf: 'center', marginTop: spacing.sm, marginBottom: 9, backgroundColor: colors.border },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.page, paddingRight: spacing.xs, paddingBottom: spacing.sm },
  titles: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopWidth: sizes.line,
    borderColor: colors.divider
  },
  body: { flexGrow: 1, flexShrink: 1 }
}))
