// The most recently added files, which the search screen shows until there is a query.

import { PAGE_SIZE, queryRowIds, readResultPage } from './result-pages.js'
import { buildFilterCondition } from './search-filters.js'

/** Returns a result page, without a count: the list goes on through the whole library. */
export async function listRecentFiles (library, { filters = {}, offset = 0 }) {
  const filter = await buildFilterCondition(library, filters)
  // The bound on created_at keeps the planner on an index in date order when there is a directory filter.
  const rowIds = await queryRowIds(
    library,
    `SELECT row_id FROM non_vault_files AS files WHERE ${filter.sql} AND created_at >= 0 ORDER BY created_at DESC, row_id DESC LIMIT ?`,
    [...filter.params, offset + PAGE_SIZE + 1]
  )
  const { results, nextOffset } = await readResultPage(library, { rowIds, offset })
  return { results, nextOffset }
}
