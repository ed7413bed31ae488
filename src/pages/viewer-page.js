// The route /view/:fileId?listing=&position=&term=, which loads a file and shows it in its renderer.

import { useEffect, useMemo } from 'react'
import { useParams, useSearchParams } from 'react-router-native'

import { ErrorState } from '#src/components/common/error-state.js'
import { BackHeader } from '#src/components/layout/back-header.js'
import { Page } from '#src/components/layout/page.js'
import { VaultGate } from '#src/components/vault/vault-gate.js'
import { FileViewer } from '#src/components/viewer/file-viewer.js'
import { PageSkeleton } from '#src/components/viewer/page-skeleton.js'
import { useGoBack } from '#src/hooks/use-go-back.js'
import { useLibrary } from '#src/hooks/use-library.js'
import { useGetFileQuery } from '#src/store/library/endpoints.js'

function useJsonParameter (searchParams, name) {
  const json = searchParams.get(name)
  return useMemo(() => json === null ? undefined : JSON.parse(json), [json])
}

// A file that was deleted, or just hidden in the vault, has nothing left to show here.
function useLeaveWhenRemoved (fileId, isMissing) {
  const goBack = useGoBack()
  const { events } = useLibrary()
  useEffect(() => {
    if (isMissing) goBack()
  }, [isMissing, goBack])
  useEffect(() => events.on('filesMovedToVault', ({ fileIds }) => fileIds.includes(fileId) && goBack()), [events, fileId, goBack])
}

function PendingPage ({ children }) {
  return (
    <Page>
      <BackHeader />
      {children}
    </Page>
  )
}

export function ViewerPage () {
  const { fileId } = useParams()
  const [searchParams] = useSearchParams()
  const listing = useJsonParameter(searchParams, 'listing')
  const position = useJsonParameter(searchParams, 'position')
  // While the next file loads, data is still the previous one, which keeps its renderer mounted.
  const { data: file, currentData, error, refetch } = useGetFileQuery({ fileId })
  useLeaveWhenRemoved(fileId, currentData === null)

  if (error?.code === 'VAULT_LOCKED') return <VaultGate><PendingPage><PageSkeleton /></PendingPage></VaultGate>
  if (error) return <PendingPage><ErrorState error={error} onRetry={refetch} /></PendingPage>
  if (!file) return <PendingPage>{file === undefined && <PageSkeleton />}</PendingPage>

  const viewer = <FileViewer file={file} listing={listing} position={position} term={searchParams.get('term') ?? undefined} />
  return file.isVault ? <VaultGate>{viewer}</VaultGate> : viewer
}
