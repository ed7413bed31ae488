// The five tabs. Tapping the active one returns to its root, and from there scrolls to the top.

import ChartPie from 'lucide-react-native/icons/chart-pie'
import Folder from 'lucide-react-native/icons/folder'
import Inbox from 'lucide-react-native/icons/inbox'
import Search from 'lucide-react-native/icons/search'
import Settings from 'lucide-react-native/icons/settings'

import { BottomBar, BottomBarItem } from '#src/components/layout/bottom-bar.js'
import { BROWSE_PATH, INBOX_PATH, SEARCH_PATH, SETTINGS_PATH, STORAGE_PATH } from '#src/hooks/route-paths.js'
import { useNavigation } from '#src/hooks/use-navigation.js'

const TABS = [
  { path: INBOX_PATH, label: 'Inbox', icon: Inbox },
  { path: BROWSE_PATH, label: 'Browse', icon: Folder },
  { path: SEARCH_PATH, label: 'Search', icon: Search },
  { path: STORAGE_PATH, label: 'Storage', icon: ChartPie },
  { path: SETTINGS_PATH, label: 'Settings', icon: Settings }
]

export function TabBar ({ activeTab }) {
  const { selectTab, scrollPositions } = useNavigation()

  function handlePress (tabPath) {
    // A root entry's id is its tab's path, and only a mounted page listens for the reset.
    scrollPositions.resetOffset(tabPath)
    selectTab(tabPath)
  }

  return (
    <BottomBar accessibilityRole='tablist'>
      {TABS.map(({ path, label, icon }) => (
        <BottomBarItem
          key={path}
          label={label}
          icon={icon}
          accessibilityRole='tab'
          aria-selected={path === activeTab}
          color={path === activeTab ? 'accent' : 'textSecondary'}
          isBold={path === activeTab}
          onPress={() => handlePress(path)}
        />
      ))}
    </BottomBar>
  )
}
