// Paging for search results. A search selects row ids only; whole rows are read for one page.

import { DIRECTORY_PATH_SQL } from '#src/core/library/directory-path.js'
import { toFile } from '#src/core/library/records.js'

export const PAGE_SIZE = 20
// Counting every match of a common word would cost more than the search.
const MAX_COUNTED_MATCHES = 100

export const getRowIdLimit = offset => Math.max(MAX_COUNTED_MATCHES, offset + PAGE_SIZE) + 1

/** Runs selectSql, which selects row_id. One JSON array crosses the native boundary faster than a row for each id. */
export async function queryRowIds ({ database }, selectSql, params) {
  const [{ row_ids: rowIds }] = await database.query(`SELECT json_group_array(row_id) AS row_ids FROM (${selectSql})`, params)
  return JSON.parse(rowIds)
}

async function readResults ({ database }, column, values) {
  if (values.length === 0) return []
  const rows = await database.query(
    `SELECT files.*, ${DIRECTORY_PATH_SQL} AS directory_path
     FROM json_each(?) AS ids CROSS JOIN non_vault_files AS files ON files.${column} = ids.value ORDER BY ids.key`,
    [JSON.stringify(values)]
  )
  return rows.map(row => ({ rowId: row.row_id, file: toFile(row), directoryPath: row.directory_path }))
}

export const readResultsByFileId = (library, fileIds) => readResults(library, 'id', fileIds)

/**
 * rowIds holds at most getRowIdLimit(offset) ids. Returns { results: [{ rowId, file, directoryPath }], nextOffset,
 * matchCount, isCountExact }; when the count is not exact, there are more than matchCount matches.
 */
export async function readResultPage (library, { rowIds, offset }) {
  const endOffset = offset + PAGE_SIZE
  const isCountExact = rowIds.length < getRowIdLimit(offset)
  return {
    results: await readResults(library, 'row_id', rowIds.slice(offset, endOffset)),
    nextOffset: rowIds.length > endOffset ? endOffset : null,
    matchCount: isCountExact ? rowIds.length : rowIds.length - 1,
    isCountExact
  }
}
