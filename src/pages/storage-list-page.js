// The files behind a slice or a row of the Storage tab, largest first, for selecting and deleting.

import { useSearchParams } from 'react-router-native'

import { EmptyState } from '#src/components/common/empty-state.js'
import { ErrorState } from '#src/components/common/error-state.js'
import { SkeletonRows } from '#src/components/common/skeleton-rows.js'
import { FileListing } from '#src/components/file/file-listing.js'
import { BackHeader } from '#src/components/layout/back-header.js'
import { Page } from '#src/components/layout/page.js'
import { formatCount, formatSize } from '#src/core/formats/format-values.js'
import { TYPE_GROUP_LABELS } from '#src/core/formats/type-group-labels.js'
import { useGoBack } from '#src/hooks/use-go-back.js'
import { useGetDirectoryQuery, useGetListingTotalsQuery } from '#src/store/library/endpoints.js'
import { useGetStorageOverviewQuery } from '#src/store/storage/endpoints.js'

export function StorageListPage () {
  const [searchParams] = useSearchParams()
  const typeGroup = searchParams.get('typeGroup')
  const directoryId = searchParams.get('directoryId')

  if (typeGroup) return <FilesBySize title={TYPE_GROUP_LABELS[typeGroup]} source={{ type: 'typeGroup', typeGroup }} />
  return directoryId ? <DirectoryFiles directoryId={directoryId} /> : <LargestFiles />
}

function DirectoryFiles ({ directoryId }) {
  const { data: directory } = useGetDirectoryQuery({ directoryId })
  return <FilesBySize title={directory?.name} source={{ type: 'subtree', directoryId }} />
}

function LargestFiles () {
  const { data: overview, error, refetch } = useGetStorageOverviewQuery()
  if (overview) return <FilesBySize title='Largest files' source={{ type: 'files', fileIds: overview.largestFiles.map(file => file.id) }} />
  return (
    <Page>
      <BackHeader title='Largest files' hasDivider />
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />}
    </Page>
  )
}

function FilesBySize ({ title, source }) {
  const goBack = useGoBack()
  const { data: totals } = useGetListingTotalsQuery({ source })
  const subtitle = totals && `${formatCount(totals.fileCount, 'file')} · ${formatSize(totals.sizeBytes)}`
  return (
    <Page>
      <FileListing
        listing={{ source, sortKey: 'size', sortDirection: 'desc' }}
        header={<BackHeader title={title} subtitle={subtitle} hasDivider />}
        emptyState={<EmptyState title='No files left' message='Nothing here takes up space any more.' action={{ label: 'Back to Storage', onPress: goBack }} />}
      />
    </Page>
  )
}
