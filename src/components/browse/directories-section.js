// The Folders section of the Browse root: Inbox, the top-level directories, and the vault when it is enabled.

import Folders from 'lucide-react-native/icons/folders'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Checkbox } from '#src/components/common/checkbox.js'
import { FramedSection } from '#src/components/common/framed-section.js'
import { Row } from '#src/components/common/row.js'
import { getDirectoryIcon } from '#src/components/file/directory-icons.js'
import { DirectoryRow } from '#src/components/file/directory-row.js'
import { useItemProps } from '#src/components/file/use-item-props.js'
import { ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getDirectoryPath, VAULT_PATH } from '#src/hooks/route-paths.js'
import { useSettings } from '#src/hooks/use-settings.js'
import { selectIsVaultUnlocked } from '#src/store/vault/slice.js'

export function DirectoriesSection ({ directories, isTruncated, selection }) {
  const navigate = useNavigate()
  const [{ isVaultEnabled }] = useSettings()
  const isVaultUnlocked = useSelector(selectIsVaultUnlocked)
  const getItemProps = useItemProps({ selection })

  function renderDirectory (directory) {
    const { isSelecting, isSelected, onPress, onLongPress } = getItemProps(directory)
    return (
      <DirectoryRow
        key={directory.id}
        directory={directory}
        isDisabled={selection.isSelecting && directory.isSystem}
        onPress={() => onPress(directory)}
        onLongPress={() => onLongPress(directory)}
        isSelected={isSelected}
        trailing={isSelecting && <Checkbox isChecked={isSelected} />}
      />
    )
  }

  return (
    <FramedSection title='Folders'>
      {directories.map(renderDirectory)}
      {isTruncated && (
        <Row icon={Folders} label='All folders' hasChevron isDisabled={selection.isSelecting} onPress={() => navigate(getDirectoryPath(ROOT_DIRECTORY_ID))} />
      )}
      {isVaultEnabled && (
        <Row
          icon={getDirectoryIcon(VAULT_DIRECTORY_ID)}
          label='Vault'
          value={isVaultUnlocked ? 'Unlocked' : 'Locked'}
          isDisabled={selection.isSelecting}
          onPress={() => navigate(VAULT_PATH)}
        />
      )}
    </FramedSection>
  )
}
