// Replaces the tab bar during multi-select: four actions, and the others behind More.

import Ellipsis from 'lucide-react-native/icons/ellipsis'

import { useItemActions } from '#src/components/file/use-item-actions.js'
import { BottomBar, BottomBarItem } from '#src/components/layout/bottom-bar.js'
import { TabBarOverride } from '#src/components/layout/tab-bar-override.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { formatCount } from '#src/core/formats/format-values.js'

const BAR_ACTION_IDS = ['move', 'copy', 'share', 'delete']

export function SelectionBar ({ selection: { selectedItems, endSelection }, extraOptions = [] }) {
  const { showMenu } = useOverlays()
  const actions = useItemActions().getActions(selectedItems, { onCommit: endSelection })
  const barActions = BAR_ACTION_IDS.map(id => actions.find(action => action.id === id))
  const options = [...extraOptions, ...actions.filter(action => !action.isDisabled && !barActions.includes(action))]

  return (
    <TabBarOverride>
      <BottomBar accessibilityRole='toolbar'>
        {barActions.map(({ id, label, icon, isDisabled, onSelect }) => (
          <BottomBarItem key={id} label={label} icon={icon} isDisabled={isDisabled} onPress={onSelect} />
        ))}
        <BottomBarItem
          label='More'
          icon={Ellipsis}
          isDisabled={selectedItems.length === 0}
          onPress={() => showMenu({ title: formatCount(selectedItems.length, 'item'), options })}
        />
      </BottomBar>
    </TabBarOverride>
  )
}
