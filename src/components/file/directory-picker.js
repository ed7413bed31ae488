// A sheet that walks one directory tree, either Browse or the vault, and closes with the chosen directory.

import { FlashList } from '@shopify/flash-list'
import FolderPlus from 'lucide-react-native/icons/folder-plus'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '#src/components/common/button.js'
import { Divider } from '#src/components/common/divider.js'
import { IconButton } from '#src/components/common/icon-button.js'
import { Sheet } from '#src/components/common/sheet.js'
import { Text } from '#src/components/common/text.js'
import { ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { useListing } from '#src/hooks/use-listing.js'
import { useGetAncestorsQuery } from '#src/store/library/endpoints.js'
import { spacing } from '#src/styles/spacing.js'

import { Breadcrumbs } from './breadcrumbs.js'
import { DirectoryRow } from './directory-row.js'
import { ListingState } from './listing-state.js'
import { Toolbar } from './toolbar.js'
import { usePromptNewDirectory } from './use-prompt-new-directory.js'

const SHEET_HEIGHT = 580

// The Browse root holds directories only, so a caller that places files passes allowsRoot: false.
// sourceDirectoryId can be entered but not chosen; disabledDirectoryIds cannot be entered.
export function DirectoryPicker ({
  isOpen, onClose, title, subtitle, confirmLabel, isVault = false, allowsRoot = true, sourceDirectoryId, disabledDirectoryIds = []
}) {
  const promptNewDirectory = usePromptNewDirectory()
  const [directoryId, setDirectoryId] = useState(isVault ? VAULT_DIRECTORY_ID : ROOT_DIRECTORY_ID)
  const { data: ancestors = [] } = useGetAncestorsQuery({ directoryId })
  const directory = ancestors.at(-1)

  function getDisabledReason () {
    if (directoryId === ROOT_DIRECTORY_ID && !allowsRoot) return 'Choose a folder'
    return directoryId === sourceDirectoryId ? 'Already here' : null
  }

  async function createDirectory () {
    const newDirectory = await promptNewDirectory(directoryId)
    if (newDirectory) setDirectoryId(newDirectory.id)
  }

  const disabledReason = getDisabledReason()
  const canConfirm = !disabledReason && directory?.id === directoryId
  const footer = (
    <Button variant={disabledReason ? 'secondary' : 'primary'} label={disabledReason ?? confirmLabel} isDisabled={!canConfirm} onPress={() => onClose(directory)} />
  )

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} subtitle={subtitle} footer={footer} isScrollable={false} scalableHeight={SHEET_HEIGHT}>
      <Divider />
      <Toolbar>
        <Breadcrumbs segments={ancestors} onSelect={setDirectoryId} />
        <IconButton icon={FolderPlus} label='New folder' color='accent' onPress={createDirectory} />
      </Toolbar>
      <Subdirectories key={directoryId} directoryId={directoryId} disabledDirectoryIds={disabledDirectoryIds} onSelect={setDirectoryId} />
    </Sheet>
  )
}

function Subdirectories ({ directoryId, disabledDirectoryIds, onSelect }) {
  const query = useListing({ listing: { source: { type: 'directory', directoryId }, sortKey: 'name', sortDirection: 'asc' }, itemKind: 'directory' })
  return (
    <ListingState query={query} emptyState={<Text variant='secondary' style={styles.emptyMessage}>No folders inside this one</Text>}>
      <FlashList
        data={query.items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <DirectoryRow directory={item} hasChevron isDisabled={disabledDirectoryIds.includes(item.id)} onPress={() => onSelect(item.id)} />
        )}
        ItemSeparatorComponent={Divider}
        onEndReached={() => query.loadNextPage()}
      />
    </ListingState>
  )
}

const styles = StyleSheet.create({
  emptyMessage: { padding: spacing.xl, textAlign: 'center' }
})
