// Opens the library, and shows the launch state or the failure until it is open.

import { StyleSheet, View } from 'react-native'

import { Drawing } from '#src/components/common/drawing.js'
import { ErrorState } from '#src/components/common/error-state.js'
import { Text } from '#src/components/common/text.js'
import { Page } from '#src/components/layout/page.js'
import { useOpenLibraryQuery } from '#src/store/library/launch-api.js'
import { spacing } from '#src/styles/spacing.js'

export function LibraryGate ({ children }) {
  const { isSuccess, isError, error, refetch } = useOpenLibraryQuery()

  if (isSuccess) return children
  if (isError) return <Page><ErrorState title='Sheaf couldn’t start' error={error} onRetry={refetch} /></Page>
  return (
    <Page edges={[]}>
      <View accessible accessibilityRole='progressbar' accessibilityLabel='Opening your library' style={styles.launch}>
        <Drawing name='tray' />
        <Text variant='display'>SHEAF</Text>
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl }
})
