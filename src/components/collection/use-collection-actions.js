// Creating, renaming and deleting a collection, with their dialogs.

import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash-2'

import { useReportOperation } from '#src/components/file/actions/use-report-operation.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { formatCount } from '#src/core/formats/format-values.js'
import { useCreateCollectionMutation, useDeleteCollectionMutation, useRenameCollectionMutation } from '#src/store/collections/endpoints.js'

export function useCollectionActions () {
  const { confirm, promptText, showMenu } = useOverlays()
  const reportOperation = useReportOperation()
  const [createCollection] = useCreateCollectionMutation()
  const [renameCollection] = useRenameCollectionMutation()
  const [deleteCollection] = useDeleteCollectionMutation()

  /** Resolves with the new collection, or undefined on Cancel. */
  async function promptNewCollection () {
    let collection
    await promptText({
      title: 'New collection',
      label: 'Name',
      confirmLabel: 'Create',
      onSubmit: async name => { collection = await createCollection({ name }).unwrap() }
    })
    return collection
  }

  function promptRename (collection) {
    return promptText({
      title: 'Rename collection',
      label: 'Name',
      initialValue: collection.name,
      confirmLabel: 'Rename',
      onSubmit: name => renameCollection({ collectionId: collection.id, name }).unwrap()
    })
  }

  async function confirmDelete ({ id, name }, onDelete) {
    const isConfirmed = await confirm({
      title: `Delete “${name}”?`,
      message: 'Only the collection is deleted. Its files stay in their folders.',
      confirmLabel: 'Delete',
      isDestructive: true
    })
    if (!isConfirmed) return
    onDelete?.()
    await reportOperation(deleteCollection({ collectionId: id }).unwrap())
  }

  function showCollectionMenu (collection, { onDelete } = {}) {
    return showMenu({
      title: collection.name,
      subtitle: formatCount(collection.fileCount, 'file'),
      options: [
        { label: 'Rename', icon: Pencil, onSelect: () => promptRename(collection) },
        { label: 'Delete collection', icon: Trash, isDestructive: true, onSelect: () => confirmDelete(collection, onDelete) }
      ]
    })
  }

  return { promptNewCollection, showCollectionMenu }
}
