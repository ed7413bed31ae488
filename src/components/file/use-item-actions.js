// Binds the item actions to their handlers, for menus, the selection bar, swipe actions and the viewer.

import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { useAddToCollection } from '#src/components/collection/use-add-to-collection.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { useSettings } from '#src/hooks/use-settings.js'
import { openFileInOtherApp, shareFiles } from '#src/store/sharing/operations.js'

import { ITEM_ACTIONS } from './actions/action-definitions.js'
import { classifyItems, createActionTarget } from './actions/action-target.js'
import { useEditHandlers } from './actions/use-edit-handlers.js'
import { useReportOperation } from './actions/use-report-operation.js'
import { useTransferHandlers } from './actions/use-transfer-handlers.js'
import { getAncestorPath } from './breadcrumbs.js'
import { InfoSheet } from './info-sheet.js'
import { describeSize } from './item-details.js'
import { ItemThumbnail } from './item-thumbnail.js'

export function useItemActions () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const [settings] = useSettings()
  const { present, showMenu } = useOverlays()
  const reportOperation = useReportOperation()
  const shareFileIds = fileIds => reportOperation(dispatch(shareFiles({ fileIds })))

  async function showInfo ({ item }) {
    const directoryId = await present(({ isOpen, close }) => <InfoSheet item={item} isOpen={isOpen} onClose={close} />)
    if (directoryId) navigate(getAncestorPath(directoryId))
  }

  const handlers = {
    ...useTransferHandlers(),
    ...useEditHandlers(),
    addToCollection: useAddToCollection(),
    share: ({ selection }) => shareFileIds(selection.fileIds),
    showInfo
  }

  /** onCommit(actionId) runs once the user has confirmed a change. */
  function runAction (actionId, items, { onCommit } = {}) {
    return handlers[actionId]({ ...createActionTarget(items), onCommit: () => onCommit?.(actionId) })
  }

  /** Returns every action as a menu option with `id` and `isDisabled`. */
  function getActions (items, { onCommit } = {}) {
    const classification = classifyItems(items)
    return ITEM_ACTIONS.map(({ isAvailable, ...action }) => ({
      ...action,
      isDisabled: items.length === 0 || !isAvailable(classification, settings),
      onSelect: () => runAction(action.id, items, { onCommit })
    }))
  }

  function showItemMenu (item, { extraOptions = [], onCommit } = {}) {
    const [firstOption, ...otherOptions] = getActions([item], { onCommit }).filter(action => !action.isDisabled)
    return showMenu({
      title: item.name,
      subtitle: describeSize(item),
      leading: <ItemThumbnail item={item} />,
      options: [...extraOptions, { ...firstOption, startsGroup: true }, ...otherOptions]
    })
  }

  return {
    runAction,
    getActions,
    showItemMenu,
    shareItem: file => shareFileIds([file.id]),
    openInOtherApp: file => reportOperation(dispatch(openFileInOtherApp({ file })))
  }
}
