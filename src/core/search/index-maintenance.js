// Reports the state of the index, and rebuilds it.

import { FTS_TABLE_NAMES, IS_INDEXABLE } from '#src/core/database/schema/search.js'

/** Returns { pendingCount, fileCount, progress }; progress is the indexed fraction of the files that have text. */
export async function getIndexStatus ({ database }) {
  const [row] = await database.query(
    `SELECT (SELECT count(*) FROM non_vault_files WHERE index_state = 'pending') AS pending_count,
       sum(file_count) AS file_count, sum(file_count) FILTER (WHERE ${IS_INDEXABLE}) AS indexable_count
     FROM type_totals WHERE is_vault = 0`
  )
  return { pendingCount: row.pending_count, fileCount: row.file_count, progress: 1 - row.pending_count / Math.max(1, row.indexable_count) }
}

/** Names are searchable again at once. The indexer then reads every file's text anew, also where it failed before. */
export async function rebuildSearchIndex (library) {
  const statements = [
    ...FTS_TABLE_NAMES.map(tableName => `INSERT INTO ${tableName} (${tableName}) VALUES ('delete-all')`),
    ...['search_texts', 'search_chunks', 'search_attempts'].map(tableName => `DELETE FROM ${tableName}`),
    'INSERT INTO search_name_index (rowid, tokens) SELECT row_id, name_tokens FROM non_vault_files ORDER BY row_id',
    `UPDATE files SET index_state = 'pending' WHERE is_vault = 0 AND ${IS_INDEXABLE}`
  ]
  await library.database.executeBatch(statements.map(sql => ({ sql, params: [] })))
  library.events.emit('searchIndexCleared')
}
