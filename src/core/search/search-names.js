// Finds files by name: first the names that start with the query, the exact one leading, then the rest, newest first.

import { highlightName } from './build-snippet.js'
import { buildLeadingKey } from './name-tokens.js'
import { buildMatchExpression, parseQuery } from './parse-query.js'
import { getRowIdLimit, queryRowIds, readResultPage } from './result-pages.js'
import { buildFilterCondition } from './search-filters.js'

const MAX_CODE_POINT = '\u{10FFFF}'
// Sorts after the separators of a leading key and before every letter.
const AFTER_SEPARATORS = '`'

async function findRowIds (library, { query, filters, terms, limit }) {
  const filter = await buildFilterCondition(library, filters)
  const leadingKey = buildLeadingKey(query)
  const leadingRange = [leadingKey, leadingKey + (terms.at(-1).isPrefix ? MAX_CODE_POINT : AFTER_SEPARATORS)]
  // The unary plus keeps the planner on the index of name_tokens, whatever the filters.
  const leadingRowIds = await queryRowIds(
    library,
    `SELECT row_id FROM non_vault_files AS files WHERE name_tokens BETWEEN ? AND ? AND +(${filter.sql}) ORDER BY name_tokens LIMIT ?`,
    [...leadingRange, ...filter.params, limit]
  )
  if (leadingRowIds.length === limit) return leadingRowIds

  const otherRowIds = await queryRowIds(
    library,
    `SELECT row_id FROM search_name_index CROSS JOIN non_vault_files AS files ON row_id = search_name_index.rowid
     WHERE search_name_index MATCH ? AND name_tokens NOT BETWEEN ? AND ? AND ${filter.sql}
     ORDER BY search_name_index.rowid DESC LIMIT ?`,
    [buildMatchExpression(terms), ...leadingRange, ...filter.params, limit - leadingRowIds.length]
  )
  return [...leadingRowIds, ...otherRowIds]
}

/** Returns a result page. Each result also has highlightedName: { text, ranges }. */
export async function searchNames (library, { query, filters = {}, offset = 0 }) {
  const terms = parseQuery(query)
  const rowIds = terms.length === 0 ? [] : await findRowIds(library, { query, filters, terms, limit: getRowIdLimit(offset) })
  const page = await readResultPage(library, { rowIds, offset })
  return { ...page, results: page.results.map(result => ({ ...result, highlightedName: highlightName(result.file.name, terms) })) }
}
