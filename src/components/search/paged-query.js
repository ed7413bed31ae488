// Reads the state of an infinite query over result pages.

import { formatNumber } from '#src/core/formats/format-values.js'

// A file indexed between two page requests shifts the offsets, so a result can arrive twice.
export function listResults ({ data }) {
  const results = data.pages.flatMap(page => page.results)
  return [...new Map(results.map(result => [result.rowId, result])).values()]
}

export function formatMatchCount (queryState) {
  if (!queryState.hasNextPage) return formatNumber(listResults(queryState).length)
  const { matchCount, isCountExact } = queryState.data.pages.at(-1)
  return formatNumber(matchCount) + (isCountExact ? '' : '+')
}

export function loadNextPage ({ hasNextPage, isFetching, fetchNextPage }) {
  if (hasNextPage && !isFetching) fetchNextPage()
}
