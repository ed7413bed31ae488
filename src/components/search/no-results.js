// The empty state of a search, which offers to clear the filters when there are any.

import { EmptyState } from '#src/components/common/empty-state.js'
import { NO_FILTERS, useSearchRoute } from '#src/hooks/use-search-route.js'

export function NoResults () {
  const { hasFilters, updateSearch } = useSearchRoute()
  return hasFilters
    ? <EmptyState drawing='search' title='No matches' message='Nothing was found with these filters.' action={{ label: 'Clear filters', onPress: () => updateSearch(NO_FILTERS) }} />
    : <EmptyState drawing='search' title='No matches' message='Check the spelling, or try the start of a word.' action={{ label: 'New search', variant: 'secondary', onPress: () => updateSearch({ query: '' }) }} />
}
