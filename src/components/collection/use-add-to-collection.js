// Returns the handler of "Add to collection".

import { useReportOperation } from '#src/components/file/actions/use-report-operation.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { formatCount } from '#src/core/formats/format-values.js'
import { useAddCollectionFilesMutation } from '#src/store/collections/endpoints.js'

import { CollectionPicker } from './collection-picker.js'

export function useAddToCollection () {
  const { present } = useOverlays()
  const reportOperation = useReportOperation()
  const [addCollectionFiles] = useAddCollectionFilesMutation()

  return async function addToCollection ({ selection: { fileIds }, label, onCommit }) {
    const collection = await present(({ isOpen, close }) => <CollectionPicker subtitle={label} isOpen={isOpen} onClose={close} />)
    if (!collection) return
    onCommit()
    await reportOperation(addCollectionFiles({ collectionId: collection.id, fileIds }).unwrap(), {
      getSuccessMessage: ({ addedCount }) => `${addedCount > 0 ? `${formatCount(addedCount, 'file')} added to` : 'Already in'} ${collection.name}`
    })
  }
}
