// The viewer's header with the video's title. Children are extra actions.

import Lock from 'lucide-react-native/icons/lock'
import Scan from 'lucide-react-native/icons/scan'

import { ViewerHeader } from '#src/components/viewer/viewer-header.js'
import { splitExtension } from '#src/core/library/names.js'

export function VideoHeader ({ player, preferences, actions, subtitle, style, children }) {
  const extraOptions = [
    { label: preferences.fitMode === 'fill' ? 'Fit to screen' : 'Fill screen', icon: Scan, onSelect: actions.toggleFitMode },
    { label: 'Lock controls', icon: Lock, onSelect: () => actions.setLocked(true) }
  ]
  return (
    <ViewerHeader
      file={player.file}
      title={splitExtension(player.file.name).stem}
      subtitle={subtitle}
      actions={children}
      extraOptions={extraOptions}
      hasDivider={false}
      style={style}
    />
  )
}
