// The Search tab: the query field and filters above the results, or above recent files.

import { Page } from '#src/components/layout/page.js'
import { IndexingBanner } from '#src/components/search/indexing-banner.js'
import { RecentFiles } from '#src/components/search/recent-files.js'
import { SearchHeader } from '#src/components/search/search-header.js'
import { SearchResults } from '#src/components/search/search-results.js'
import { isSearchableQuery } from '#src/core/search/parse-query.js'
import { useSearchRoute } from '#src/hooks/use-search-route.js'

export function SearchPage () {
  const { query } = useSearchRoute()
  return (
    <Page>
      <SearchHeader />
      <IndexingBanner />
      {isSearchableQuery(query) ? <SearchResults /> : <RecentFiles />}
    </Page>
  )
}
