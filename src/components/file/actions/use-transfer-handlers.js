// The handlers of the actions that put items in another directory.

import { useDispatch } from 'react-redux'

import { usePickDirectory } from '#src/components/file/use-pick-directory.js'
import { formatCount } from '#src/core/formats/format-values.js'
import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { copySelection, moveSelection } from '#src/store/library/operations.js'

import { useReportOperation } from './use-report-operation.js'

const MOVE = { verb: 'Move', pastParticiple: 'moved', createOperation: moveSelection }
const COPY = { verb: 'Copy', pastParticiple: 'copied', createOperation: copySelection }

export function useTransferHandlers () {
  const dispatch = useDispatch()
  const pickDirectory = usePickDirectory()
  const reportOperation = useReportOperation()

  function transferItems ({ selection, isVault, onCommit }, { pastParticiple, createOperation }, directory) {
    const itemCount = selection.fileIds.length + selection.directoryIds.length
    onCommit()
    return reportOperation(dispatch(createOperation({ selection, targetDirectoryId: directory.id })), {
      pastParticiple,
      isVault,
      getSuccessMessage: () => `${formatCount(itemCount, 'item')} ${pastParticiple} to ${directory.name}`
    })
  }

  async function transferToPickedDirectory (target, transfer, { isVault }) {
    const directory = await pickDirectory({
      title: `${transfer.verb} to…`,
      subtitle: target.label,
      confirmLabel: `${transfer.verb} here`,
      isVault,
      allowsRoot: target.selection.fileIds.length === 0,
      ...transfer === MOVE && { sourceDirectoryId: target.parentId, disabledDirectoryIds: target.selection.directoryIds }
    })
    if (directory) await transferItems(target, transfer, directory)
  }

  return {
    move: target => transferToPickedDirectory(target, MOVE, { isVault: target.isVault }),
    copy: target => transferToPickedDirectory(target, COPY, { isVault: target.isVault }),
    moveToVault: target => transferItems(target, MOVE, { id: VAULT_DIRECTORY_ID, name: 'the vault' }),
    moveOutOfVault: target => transferToPickedDirectory(target, MOVE, { isVault: false })
  }
}
