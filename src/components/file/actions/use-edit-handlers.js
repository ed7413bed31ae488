// The handlers of the actions that need no target directory.

import { useDispatch } from 'react-redux'

import { describeContents } from '#src/components/file/item-details.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { formatCount, formatSize } from '#src/core/formats/format-values.js'
import { splitExtension } from '#src/core/library/names.js'
import { getSelectionTotals } from '#src/core/library/totals.js'
import { useLibrary } from '#src/hooks/use-library.js'
import { compressSelection } from '#src/store/archive/operations.js'
import { useRenameItemMutation } from '#src/store/library/endpoints.js'
import { deleteSelection } from '#src/store/library/operations.js'

import { useReportOperation } from './use-report-operation.js'

function getDeleteMessage (totals) {
  const breakdown = totals.directoryCount > 0 && totals.fileCount > 0 ? ` (${describeContents(totals)})` : ''
  const itemCount = totals.fileCount + totals.directoryCount
  return `${formatCount(itemCount, 'item')}${breakdown}, ${formatSize(totals.sizeBytes)} in total, will be deleted. This can’t be undone.`
}

export function useEditHandlers () {
  const dispatch = useDispatch()
  const library = useLibrary()
  const { confirm, promptText } = useOverlays()
  const reportOperation = useReportOperation()
  const [renameItem] = useRenameItemMutation()

  async function promptRename ({ item: { kind, id, name }, onCommit }) {
    const typedName = await promptText({
      title: kind === 'file' ? 'Rename file' : 'Rename folder',
      label: 'Name',
      initialValue: name,
      initialSelection: { start: 0, end: (kind === 'file' ? splitExtension(name).stem : name).length },
      confirmLabel: 'Rename',
      onSubmit: nextName => renameItem({ kind, id, name: nextName }).unwrap()
    })
    if (typedName !== undefined) onCommit()
  }

  async function confirmDelete ({ selection, label, onCommit }) {
    const totals = await getSelectionTotals(library, { selection })
    if (!await confirm({ title: `Delete ${label}?`, message: getDeleteMessage(totals), confirmLabel: 'Delete', isDestructive: true })) return
    onCommit()
    await dispatch(deleteSelection({ selection }))
  }

  function compressItems ({ selection, isVault, onCommit }) {
    onCommit()
    return reportOperation(dispatch(compressSelection({ selection })), { isVault, getSuccessMessage: archive => `Created ${archive.name}` })
  }

  return {
    compress: compressItems,
    rename: promptRename,
    delete: target => reportOperation(confirmDelete(target))
  }
}
