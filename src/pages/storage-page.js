// The Storage tab: what uses space, by type, file and directory, and the duplicates.

import { useNavigate } from 'react-router-native'

import { EmptyState } from '#src/components/common/empty-state.js'
import { ErrorState } from '#src/components/common/error-state.js'
import { Columns } from '#src/components/layout/columns.js'
import { Page } from '#src/components/layout/page.js'
import { PageHeader } from '#src/components/layout/page-header.js'
import { ScrollContent } from '#src/components/layout/scroll-content.js'
import { AppTotals } from '#src/components/storage/app-totals.js'
import { DuplicatesSummary } from '#src/components/storage/duplicates-summary.js'
import { LargestDirectories, LargestFiles } from '#src/components/storage/largest-items.js'
import { StorageSkeleton } from '#src/components/storage/storage-skeleton.js'
import { TypeBreakdown } from '#src/components/storage/type-breakdown.js'
import { formatSize } from '#src/core/formats/format-values.js'
import { INBOX_PATH } from '#src/hooks/route-paths.js'
import { useGetStorageOverviewQuery } from '#src/store/storage/endpoints.js'

export function StoragePage () {
  // Free space changes outside the app, so each visit reads it again.
  const { data: overview, error, refetch } = useGetStorageOverviewQuery(undefined, { refetchOnMountOrArgChange: true })
  return (
    <Page>
      <PageHeader title='Storage' subtitle={overview ? `${formatSize(overview.freeBytes)} free on this device` : ' '} />
      {error ? <ErrorState error={error} onRetry={refetch} /> : <StorageOverview overview={overview} />}
    </Page>
  )
}

function StorageOverview ({ overview }) {
  const navigate = useNavigate()
  if (!overview) return <StorageSkeleton />
  if (overview.sizeBytes + overview.vaultBytes === 0) {
    const action = { label: 'Go to Inbox', onPress: () => navigate(INBOX_PATH) }
    return <EmptyState drawing='chart' title='No space used' message='Import some files to see where the space goes.' action={action} />
  }

  return (
    <ScrollContent>
      <Columns
        first={<><TypeBreakdown {...overview} /><DuplicatesSummary /><LargestFiles files={overview.largestFiles} /></>}
        second={<><LargestDirectories directories={overview.largestDirectories} /><AppTotals {...overview} /></>}
      />
    </ScrollContent>
  )
}
