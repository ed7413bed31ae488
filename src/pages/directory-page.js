// One directory of Browse or of the vault.

import { useParams } from 'react-router-native'

import { DirectoryHeader } from '#src/components/browse/directory-header.js'
import { PendingPage } from '#src/components/browse/pending-page.js'
import { SortableListing } from '#src/components/browse/sortable-listing.js'
import { useImport } from '#src/components/browse/use-import.js'
import { EmptyState } from '#src/components/common/empty-state.js'
import { Page } from '#src/components/layout/page.js'
import { VaultGate } from '#src/components/vault/vault-gate.js'
import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { useGetAncestorsQuery } from '#src/store/library/endpoints.js'

const EMPTY_DIRECTORY = { drawing: 'directory', title: 'Empty folder', message: 'Import files, or move them here from another folder.' }
const EMPTY_VAULT = { drawing: 'directory', title: 'The vault is empty', message: 'Choose “Move to vault” on any file or folder to hide it here.' }

export function DirectoryPage () {
  const { directoryId } = useParams()
  const { currentData: ancestors, error, refetch } = useGetAncestorsQuery({ directoryId })
  const directory = ancestors?.at(-1)

  if (error?.code === 'VAULT_LOCKED') return <VaultGate><PendingPage /></VaultGate>
  if (error || !directory) return <PendingPage error={error} isMissing={ancestors?.length === 0} missingTitle='Folder not found' onRetry={refetch} />

  const content = <DirectoryContent directory={directory} ancestors={ancestors} />
  return directory.isVault ? <VaultGate>{content}</VaultGate> : content
}

function DirectoryContent ({ directory, ancestors }) {
  const { importFiles } = useImport({ directoryId: directory.id, isVault: directory.isVault })
  const emptyStateProps = directory.id === VAULT_DIRECTORY_ID ? EMPTY_VAULT : EMPTY_DIRECTORY
  return (
    <Page>
      <SortableListing
        source={{ type: 'directory', directoryId: directory.id }}
        segments={ancestors}
        header={<DirectoryHeader directory={directory} />}
        emptyState={<EmptyState {...emptyStateProps} action={{ label: 'Import from Files', onPress: importFiles }} />}
      />
    </Page>
  )
}
