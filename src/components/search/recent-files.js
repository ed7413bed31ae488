// What the search screen shows until there is a query: the files added last.

import { useImport } from '#src/components/browse/use-import.js'
import { EmptyState } from '#src/components/common/empty-state.js'
import { ErrorState } from '#src/components/common/error-state.js'
import { SkeletonRows } from '#src/components/common/skeleton-rows.js'
import { INBOX_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { useSearchRoute } from '#src/hooks/use-search-route.js'
import { useListRecentFilesInfiniteQuery } from '#src/store/search/endpoints.js'

import { NoResults } from './no-results.js'
import { listResults, loadNextPage } from './paged-query.js'
import { ResultList } from './result-list.js'

export function RecentFiles () {
  const { importFiles } = useImport({ directoryId: INBOX_DIRECTORY_ID, isVault: false })
  const { filters, hasFilters } = useSearchRoute()
  const recentFiles = useListRecentFilesInfiniteQuery({ filters })

  if (recentFiles.isError) return <ErrorState error={recentFiles.error} onRetry={() => recentFiles.refetch()} />
  if (!recentFiles.data) return <SkeletonRows />

  const results = listResults(recentFiles)
  if (results.length > 0) {
    return <ResultList sections={[{ id: 'recent', label: 'Recent files', results }]} resetKey={JSON.stringify(filters)} onEndReached={() => loadNextPage(recentFiles)} />
  }
  if (hasFilters) return <NoResults />
  return (
    <EmptyState
      drawing='search'
      title='Nothing to search'
      message='Add files, then find them by name or by the words inside.'
      action={{ label: 'Import from Files', onPress: importFiles }}
    />
  )
}
