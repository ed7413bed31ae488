// The header of every viewer: Back, the file's name and the renderer's own actions.

import { BackHeader } from '#src/components/layout/back-header.js'

export function ViewerHeader ({ file, ...headerProps }) {
  return <BackHeader title={file.name} hasDivider {...headerProps} />
}
