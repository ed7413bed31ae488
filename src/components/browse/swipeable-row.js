// Reveals a row's actions when it is swiped left. The list decides which one row is active.

import { useEffect, useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { Icon } from '#src/components/common/icon.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { createStyles } from '#src/styles/create-styles.js'
import { spacing } from '#src/styles/spacing.js'

const ACTION_WIDTH = 80
const OPEN_THRESHOLD = 48

export function SwipeableRow ({ itemId, actions, isEnabled, isActive, onActivate, onDeactivate, children }) {
  const styles = useStyles()
  const swipeableRef = useRef(null)

  // A recycled row would otherwise carry its offset to another item.
  useLayoutEffect(() => swipeableRef.current.reset(), [itemId])
  useEffect(() => {
    if (!isActive) return
    const swipeable = swipeableRef.current
    return () => swipeable.close()
  }, [isActive])

  function renderAction ({ id, label, icon, isDestructive, onSelect }, index) {
    const color = isDestructive ? 'onAccent' : 'text'
    const handlePress = () => {
      onDeactivate()
      onSelect()
    }
    return (
      <Touchable key={id} label={label} onPress={handlePress} style={[styles.action, index > 0 && styles.secondAction, isDestructive && styles.destructiveAction]}>
        <Icon icon={icon} size={18} color={color} />
        <Text variant='meta' color={color} maxFontSizeMultiplier={1} style={styles.label}>{label}</Text>
      </Touchable>
    )
  }

  // The buttons are mounted only for the active row, which keeps the others cheap and out of a screen reader's way.
  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>{isActive && actions.map(renderAction)}</View>
  )

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      rightThreshold={OPEN_THRESHOLD}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={onActivate}
      onSwipeableClose={onDeactivate}
    >
      {children}
    </ReanimatedSwipeable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  actions: { flexDirection: 'row', backgroundColor: colors.surfaceSunken },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  secondAction: { backgroundColor: colors.border },
  destructiveAction: { backgroundColor: colors.error },
  label: { fontSize: 11, lineHeight: 13, textAlign: 'center' }
}))
