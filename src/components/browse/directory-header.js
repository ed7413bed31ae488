// The header of a directory page: its totals, its own actions, "+" and, in the vault, Lock.

import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Lock from 'lucide-react-native/icons/lock'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import { IconButton } from '#src/components/common/icon-button.js'
import { describeTotals } from '#src/components/file/item-details.js'
import { useItemActions } from '#src/components/file/use-item-actions.js'
import { BackHeader } from '#src/components/layout/back-header.js'
import { ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { useGoBack } from '#src/hooks/use-go-back.js'
import { lockVault } from '#src/store/vault/thunks.js'
import { spacing } from '#src/styles/spacing.js'

import { AddButton } from './add-button.js'

// After these actions the directory cannot be shown any more.
const LEAVING_ACTION_IDS = ['delete', 'moveToVault']

export function DirectoryHeader ({ directory }) {
  const dispatch = useDispatch()
  const goBack = useGoBack()
  const { showItemMenu } = useItemActions()

  function showDirectoryMenu () {
    showItemMenu(directory, { onCommit: actionId => LEAVING_ACTION_IDS.includes(actionId) && goBack() })
  }

  const actions = (
    <>
      {directory.isVault && <IconButton icon={Lock} size={20} label='Lock vault' onPress={() => dispatch(lockVault())} />}
      {!directory.isSystem && <IconButton icon={Ellipsis} label='Folder actions' onPress={showDirectoryMenu} />}
      <AddButton directoryId={directory.id} directoryName={directory.name} isVault={directory.isVault} style={styles.addButton} />
    </>
  )
  return (
    <BackHeader
      title={directory.id === ROOT_DIRECTORY_ID ? 'All folders' : directory.name}
      subtitle={directory.fileCount > 0 && describeTotals(directory)}
      actions={actions}
    />
  )
}

const styles = StyleSheet.create({
  addButton: { marginLeft: spacing.xs, marginRight: spacing.sm }
})
