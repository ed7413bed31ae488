// The store's toasts. Each is announced to screen readers and leaves on a tap or after a timeout.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { Icon } from '#src/components/common/icon.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { dismissToast, selectToasts } from '#src/store/toasts.js'
import { createStyles } from '#src/styles/create-styles.js'
import { fadeTiming } from '#src/styles/motion.js'
import { sizes, spacing } from '#src/styles/spacing.js'

const TIMEOUT_MS = 3500
const ERROR_TIMEOUT_MS = 7000

// With a null bottomOffset, the toasts appear below the header instead.
export function Toasts ({ bottomOffset }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const toasts = useSelector(selectToasts)
  const position = bottomOffset === null ? { top: insets.top + sizes.header } : { bottom: bottomOffset }
  return <View style={[styles.list, position]}>{toasts.map(toast => <Toast key={toast.id} {...toast} />)}</View>
}

function Toast ({ id, message, tone }) {
  const styles = useStyles()
  const dispatch = useDispatch()
  const isError = tone === 'error'
  const opacity = useSharedValue(0)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withTiming(1, fadeTiming))
    AccessibilityInfo.announceForAccessibility(message)
    const timer = setTimeout(() => dispatch(dismissToast(id)), isError ? ERROR_TIMEOUT_MS : TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [dispatch, id, isError, message, opacity])

  return (
    <Animated.View style={[styles.toast, isError && styles.errorToast, fadeStyle]}>
      <Touchable accessibilityRole='alert' label={message} onPress={() => dispatch(dismissToast(id))} style={styles.content}>
        {isError && <Icon icon={TriangleAlert} size={18} color='surface' />}
        <Text variant='secondary' color='surface' style={styles.message}>{message}</Text>
      </Touchable>
    </Animated.View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  list: { position: 'absolute', left: 0, right: 0, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.md, pointerEvents: 'box-none' },
  toast: { width: '100%', maxWidth: sizes.dialogWidth, backgroundColor: colors.text, boxShadow: `0 4px 16px ${colors.shadow}` },
  errorToast: { backgroundColor: colors.error },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  message: { flexShrink: 1 }
}))
