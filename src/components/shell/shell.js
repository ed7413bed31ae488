// The open app: the tabs, the full-screen routes above them, and the overlays and toasts above both.

import { useContext, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MiniPlayer } from '#src/components/audio/mini-player.js'
import { TabBarOverrideContext } from '#src/components/layout/tab-bar-override.js'
import { NavigationStateContext } from '#src/components/navigation/navigation-provider.js'
import { PageStack } from '#src/components/navigation/page-stack.js'
import { TabBar } from '#src/components/navigation/tab-bar.js'
import { OverlayProvider } from '#src/components/overlay/overlay-provider.js'
import { PortalHost } from '#src/components/overlay/portal-host.js'
import { createStyles } from '#src/styles/create-styles.js'
import { spacing } from '#src/styles/spacing.js'

import { BackgroundServices } from './background-services.js'
import { RunningJobs } from './running-jobs.js'
import { Toasts } from './toasts.js'

export function Shell ({ routes }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { activeTab, tabStacks, fullScreenStack } = useContext(NavigationStateContext)
  const [bottomBarsHeight, setBottomBarsHeight] = useState(0)
  const isCovered = fullScreenStack.length > 0

  // Sheets and players keep their controls at the bottom, so toasts move to the top there.
  const renderToasts = ({ hasOpenLayer }) => <Toasts bottomOffset={hasOpenLayer || isCovered ? null : bottomBarsHeight} />

  return (
    <PortalHost renderTopLayer={renderToasts}>
      <OverlayProvider>
        <BackgroundServices />
        <PageStack entries={fullScreenStack} routes={routes} isFullScreen>
          <TabLayout isCovered={isCovered} activeTab={activeTab} onBottomBarsLayout={event => setBottomBarsHeight(event.nativeEvent.layout.height)}>
            <PageStack key={activeTab} entries={tabStacks[activeTab]} routes={routes} isFocused={!isCovered} />
          </TabLayout>
        </PageStack>
        {isCovered && <View style={[styles.floatingJobs, { bottom: insets.bottom + spacing.sm }]}><RunningJobs /></View>}
      </OverlayProvider>
    </PortalHost>
  )
}

// The override's state lives below Shell, so setting it does not render the page that set it again.
function TabLayout ({ isCovered, activeTab, onBottomBarsLayout, children }) {
  const styles = useStyles()
  const [tabBarOverride, setTabBarOverride] = useState(null)
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.tabs}>
      <View style={styles.pages}>
        <TabBarOverrideContext value={setTabBarOverride}>{children}</TabBarOverrideContext>
      </View>
      <View onLayout={onBottomBarsLayout}>
        {!isCovered && <RunningJobs />}
        <MiniPlayer />
        {tabBarOverride ?? <TabBar activeTab={activeTab} />}
      </View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  tabs: { flex: 1, backgroundColor: colors.surface },
  pages: { flex: 1 },
  floatingJobs: { position: 'absolute', left: spacing.page, right: spacing.page }
}))
