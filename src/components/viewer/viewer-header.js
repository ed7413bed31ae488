// The header of every viewer: Back, the file's name, the renderer's own actions and the file menu.

import Ellipsis from 'lucide-react-native/icons/ellipsis'

import { IconButton } from '#src/components/common/icon-button.js'
import { useItemActions } from '#src/components/file/use-item-actions.js'
import { BackHeader } from '#src/components/layout/back-header.js'

// extraOptions are menu options of the renderer. Other props go to BackHeader.
export function ViewerHeader ({ file, actions, extraOptions, ...headerProps }) {
  const { showItemMenu } = useItemActions()
  return (
    <BackHeader
      title={file.name}
      hasDivider
      actions={(
        <>
          {actions}
          <IconButton icon={Ellipsis} label='More actions' onPress={() => showItemMenu(file, { extraOptions })} />
        </>
      )}
      {...headerProps}
    />
  )
}
