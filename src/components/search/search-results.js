// The name matches and content matches of the query. The previous results stay until the new ones arrive.

import { ErrorState } from '#src/components/common/error-state.js'
import { SkeletonRows } from '#src/components/common/skeleton-rows.js'
import { useSearchRoute } from '#src/hooks/use-search-route.js'
import { useSearchContentInfiniteQuery, useSearchNamesInfiniteQuery } from '#src/store/search/endpoints.js'

import { NoResults } from './no-results.js'
import { formatMatchCount, listResults, loadNextPage } from './paged-query.js'
import { ResultList } from './result-list.js'

// Few enough that the content matches start on the first screen.
const COLLAPSED_NAME_COUNT = 4

export function SearchResults () {
  const { query, filters, areNamesExpanded, updateSearch } = useSearchRoute()
  const names = useSearchNamesInfiniteQuery({ query, filters })
  const content = useSearchContentInfiniteQuery({ query, filters })

  const failedQueries = [names, content].filter(({ isError }) => isError)
  if (failedQueries.length > 0) {
    return <ErrorState title='Search failed' error={failedQueries[0].error} onRetry={() => failedQueries.forEach(({ refetch }) => refetch())} />
  }
  if (!names.data || !content.data) return <SkeletonRows />

  const nameResults = listResults(names)
  const contentResults = listResults(content)
  if (nameResults.length + contentResults.length === 0) return <NoResults />

  // The last section loads as the user scrolls. Name matches above content matches load on request.
  const nameSection = { id: 'name', label: 'Name matches', countLabel: formatMatchCount(names), results: nameResults }
  if (contentResults.length > 0 && !areNamesExpanded && nameResults.length > COLLAPSED_NAME_COUNT + 1) {
    nameSection.results = nameResults.slice(0, COLLAPSED_NAME_COUNT)
    nameSection.showMore = () => updateSearch({ areNamesExpanded: true })
  } else if (contentResults.length > 0 && names.hasNextPage) {
    nameSection.showMore = () => loadNextPage(names)
  }

  return (
    <ResultList
      sections={[nameSection, { id: 'content', label: 'Content matches', countLabel: formatMatchCount(content), results: contentResults }]}
      resetKey={JSON.stringify([query, filters])}
      onEndReached={() => loadNextPage(contentResults.length > 0 ? content : names)}
    />
  )
}
