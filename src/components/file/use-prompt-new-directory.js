// Returns promptNewDirectory(parentId), which resolves with the new directory, or undefined on Cancel.

import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { useCreateDirectoryMutation } from '#src/store/library/endpoints.js'

export function usePromptNewDirectory () {
  const { promptText } = useOverlays()
  const [createDirectory] = useCreateDirectoryMutation()

  return async function promptNewDirectory (parentId) {
    let directory
    await promptText({
      title: 'New folder',
      label: 'Name',
      confirmLabel: 'Create',
      onSubmit: async name => { directory = await createDirectory({ parentId, name }).unwrap() }
    })
    return directory
  }
}
