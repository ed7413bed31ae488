// The root component. It takes the store and library that createStore built from a platform object.

import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { NavigationProvider } from '#src/components/navigation/navigation-provider.js'
import { ErrorBoundary } from '#src/components/shell/error-boundary.js'
import { LibraryGate } from '#src/components/shell/library-gate.js'
import { Shell } from '#src/components/shell/shell.js'
import { ThemeProvider } from '#src/components/shell/theme-provider.js'
import { VaultBoundary } from '#src/components/vault/vault-boundary.js'
import { AppProvider } from '#src/hooks/app-context.js'
import { routes } from '#src/routes.js'

export function App ({ store, library, initialPath }) {
  const ConversionWorkerHost = library.platform.conversionWorker.Host

  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <AppProvider store={store} library={library}>
          <View aria-hidden style={styles.hiddenHost}><ConversionWorkerHost /></View>
          <ThemeProvider>
            <ErrorBoundary>
              <LibraryGate>
                <VaultBoundary>
                  <NavigationProvider initialPath={initialPath}>
                    <Shell routes={routes} />
                  </NavigationProvider>
                </VaultBoundary>
              </LibraryGate>
            </ErrorBoundary>
          </ThemeProvider>
        </AppProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hiddenHost: { position: 'absolute' }
})
