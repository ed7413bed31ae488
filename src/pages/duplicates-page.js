// The duplicate groups, for choosing which copies to delete.

import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Banner } from '#src/components/common/banner.js'
import { EmptyState } from '#src/components/common/empty-state.js'
import { ErrorState } from '#src/components/common/error-state.js'
import { SkeletonRows } from '#src/components/common/skeleton-rows.js'
import { BackHeader } from '#src/components/layout/back-header.js'
import { Page } from '#src/components/layout/page.js'
import { DuplicateActionBar } from '#src/components/storage/duplicate-action-bar.js'
import { DuplicateList } from '#src/components/storage/duplicate-list.js'
import { describeDuplicateTotals } from '#src/components/storage/duplicates-summary.js'
import { ScanProgress } from '#src/components/storage/scan-progress.js'
import { describeSelection } from '#src/core/storage/duplicate-selection.js'
import { useDuplicateScan } from '#src/hooks/use-duplicate-scan.js'
import { useGoBack } from '#src/hooks/use-go-back.js'
import { useGetDuplicateTotalsQuery, useListDuplicateGroupsQuery } from '#src/store/storage/endpoints.js'
import { spacing } from '#src/styles/spacing.js'

export function DuplicatesPage () {
  const goBack = useGoBack()
  const scan = useDuplicateScan()
  const { data: totals } = useGetDuplicateTotalsQuery()
  const { data: groups = [], error, isFetching, refetch } = useListDuplicateGroupsQuery()
  const [selectedIds, setSelectedIds] = useState(() => new Set())
  const selection = describeSelection(selectedIds, groups)
  const listedFileCount = groups.reduce((sum, group) => sum + group.files.length, 0)

  function renderBody () {
    if (error) return <ErrorState error={error} onRetry={refetch} />
    if (groups.length > 0) return <DuplicateList groups={groups} selectedIds={selectedIds} onChange={setSelectedIds} />
    if (scan.isScanning || isFetching) return <SkeletonRows />
    if (scan.error) return <ErrorState error={scan.error} onRetry={() => scan.retry()} />
    return <EmptyState drawing='copies' title='No duplicates' message='Every file is stored once.' action={{ label: 'Back to Storage', onPress: goBack }} />
  }

  return (
    <Page>
      <BackHeader title='Duplicates' subtitle={totals?.groupCount > 0 && describeDuplicateTotals(totals)} hasDivider />
      {scan.progress && <ScanProgress progress={scan.progress} style={styles.scan} />}
      {listedFileCount > 0 && totals?.fileCount > listedFileCount && !isFetching && (
        <Banner message='These copies free the most. More appear as you clear them.' />
      )}
      {renderBody()}
      {selection.fileIds.length > 0 && <DuplicateActionBar selection={selection} onClear={() => setSelectedIds(new Set())} />}
    </Page>
  )
}

const styles = StyleSheet.create({
  scan: { paddingHorizontal: spacing.page, paddingTop: spacing.md }
})
