// Returns pickDirectory(props of DirectoryPicker), which resolves with a directory, or undefined on Cancel.

import { useOverlays } from '#src/components/overlay/use-overlays.js'

import { DirectoryPicker } from './directory-picker.js'

export function usePickDirectory () {
  const { present } = useOverlays()
  return pickerProps => present(({ isOpen, close }) => <DirectoryPicker isOpen={isOpen} onClose={close} {...pickerProps} />)
}
