// Reports every touch to the vault's idle timer without taking the touch from its target.

import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { recordVaultActivity } from '#src/store/vault/thunks.js'

export function VaultActivityBoundary ({ children }) {
  const dispatch = useDispatch()
  const recordActivity = () => dispatch(recordVaultActivity())

  return <View style={styles.fill} onTouchStart={recordActivity} onTouchEnd={recordActivity} onPointerDown={recordActivity}>{children}</View>
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
