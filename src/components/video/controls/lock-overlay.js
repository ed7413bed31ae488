// The one control that remains while the others are locked.

import Lock from 'lucide-react-native/icons/lock'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '#src/components/common/button.js'
import { createStyles } from '#src/styles/create-styles.js'
import { applyOpacity } from '#src/styles/palette.js'
import { spacing } from '#src/styles/spacing.js'

export function LockOverlay ({ onUnlock }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.layer, { paddingTop: insets.top + spacing.lg, paddingRight: insets.right + spacing.lg }]}>
      <Button variant='secondary' icon={Lock} label='Unlock controls' onPress={onUnlock} style={styles.button} />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', pointerEvents: 'box-none' },
  button: { backgroundColor: applyOpacity(colors.surface, 0.85) }
}))
