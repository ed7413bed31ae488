// The actions that a file has only inside a collection: changing its position, and removing it.

import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line'
import ListX from 'lucide-react-native/icons/list-x'
import { useDispatch } from 'react-redux'

import { useReportOperation } from '#src/components/file/actions/use-report-operation.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { formatCount, formatNumber } from '#src/core/formats/format-values.js'
import { useRemoveCollectionFilesMutation } from '#src/store/collections/endpoints.js'
import { reorderCollectionFile } from '#src/store/collections/reorder.js'

export function useCollectionFileActions ({ id: collectionId, name, fileCount }) {
  const dispatch = useDispatch()
  const { showMenu } = useOverlays()
  const reportOperation = useReportOperation()
  const [removeCollectionFiles] = useRemoveCollectionFilesMutation()

  function moveFile (file, toIndex) {
    return reportOperation(dispatch(reorderCollectionFile({ collectionId, fileId: file.id, toIndex })))
  }

  function showPositionMenu (file, index) {
    const lastIndex = fileCount - 1
    const options = [
      { label: 'Move to top', icon: ArrowUpToLine, toIndex: 0 },
      { label: 'Move up', icon: ArrowUp, toIndex: Math.max(0, index - 1) },
      { label: 'Move down', icon: ArrowDown, toIndex: Math.min(lastIndex, index + 1) },
      { label: 'Move to bottom', icon: ArrowDownToLine, toIndex: lastIndex }
    ].map(({ toIndex, ...option }) => ({ ...option, isDisabled: toIndex === index, onSelect: () => moveFile(file, toIndex) }))
    return showMenu({ title: file.name, subtitle: `${formatNumber(index + 1)} of ${formatNumber(fileCount)}`, options })
  }

  function getRemoveOption (files, onCommit) {
    function removeFiles () {
      onCommit?.()
      return reportOperation(removeCollectionFiles({ collectionId, fileIds: files.map(file => file.id) }).unwrap(), {
        getSuccessMessage: () => `${formatCount(files.length, 'file')} removed from ${name}`
      })
    }
    return { label: 'Remove from collection', icon: ListX, onSelect: removeFiles }
  }

  function getRowOptions (file, index) {
    const positionOptions = fileCount > 1 ? [{ label: 'Change position', icon: ArrowUpDown, onSelect: () => showPositionMenu(file, index) }] : []
    return [...positionOptions, getRemoveOption([file])]
  }

  return { moveFile, showPositionMenu, getRemoveOption, getRowOptions }
}
