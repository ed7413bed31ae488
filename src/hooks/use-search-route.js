// The search screen's view state, which lives in the route's query.

import { useSearchParams } from 'react-router-native'

export const NO_FILTERS = { typeGroup: undefined, directoryId: undefined, dateRangeId: undefined }

export function useSearchRoute () {
  const [searchParams, setSearchParams] = useSearchParams()
  const { query = '', areNamesExpanded, ...otherParams } = Object.fromEntries(searchParams)
  const filters = Object.fromEntries(Object.keys(NO_FILTERS).map(key => [key, otherParams[key]]))

  // Any change collapses the name matches again. It replaces the history entry, so Back does not retrace the typing.
  function updateSearch (changes) {
    const entries = Object.entries({ query, ...filters, ...changes }).filter(([, value]) => value)
    setSearchParams(entries, { replace: true })
  }

  return { query, filters, hasFilters: Object.values(filters).some(Boolean), areNamesExpanded: Boolean(areNamesExpanded), updateSearch }
}
