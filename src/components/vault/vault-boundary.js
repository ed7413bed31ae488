// Wraps the whole interface for the vault lock. It reports every touch to the idle timer without taking the touch
// from its target, and covers everything from backgrounding until the auto-lock delay has been checked.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Drawing } from '#src/components/common/drawing.js'
import { selectIsVaultLockScheduled } from '#src/store/vault/slice.js'
import { recordVaultActivity } from '#src/store/vault/thunks.js'
import { createStyles } from '#src/styles/create-styles.js'

export function VaultBoundary ({ children }) {
  const styles = useStyles()
  const dispatch = useDispatch()
  const isCovered = useSelector(selectIsVaultLockScheduled)
  const recordActivity = () => dispatch(recordVaultActivity())

  // The children stay mounted, so that a return within the delay finds the viewer where it was.
  return (
    <View style={styles.fill} onTouchStart={recordActivity} onTouchEnd={recordActivity} onPointerDown={recordActivity}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>{children}</View>
      {isCovered && <View testID='vault-cover' style={styles.cover}><Drawing name='tray' /></View>}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface }
}))
