// The transactions that index one file. Each write depends on the file's row in search_attempts, which a trigger
// deletes when the file is deleted, changes format or moves to the vault.

import { CHUNK_ID_STRIDE, listChunkDeletions } from '#src/core/database/schema/search.js'
import { splitIntoBatches } from '#src/core/utilities/split-into-batches.js'

// About 128 KB of text, so that a screen's query never waits long behind a write.
const CHUNKS_PER_TRANSACTION = 32

const FROM_ATTEMPT = 'FROM search_attempts WHERE file_row_id = ?'

/** An interrupted attempt may have left chunks, which the next one deletes first. */
export function buildAttemptTransaction ({ rowId, format, attemptCount }) {
  return [
    ...attemptCount > 0 ? listChunkDeletions(rowId).map(sql => ({ sql, params: [] })) : [],
    {
      sql: `INSERT OR REPLACE INTO search_attempts
        SELECT row_id, ? FROM non_vault_files WHERE row_id = ? AND format = ? AND index_state = 'pending'`,
      params: [attemptCount + 1, rowId, format]
    }
  ]
}

export function buildStateTransaction (rowId, indexState) {
  return [
    { sql: `UPDATE files SET index_state = ? WHERE row_id = (SELECT file_row_id ${FROM_ATTEMPT})`, params: [indexState, rowId] },
    { sql: `DELETE ${FROM_ATTEMPT}`, params: [rowId] }
  ]
}

// One statement for many chunks: FTS5 writes a new segment for each statement.
function buildChunkStatements (rowId, chunks, firstChunkIndex) {
  const firstChunkId = rowId * CHUNK_ID_STRIDE + firstChunkIndex
  return [
    {
      sql: `INSERT INTO search_chunks (id, anchors, text, tokens)
        SELECT ? + key, value ->> 'anchors', value ->> 'text', value ->> 'tokens' FROM json_each(?) WHERE EXISTS (SELECT 1 ${FROM_ATTEMPT})`,
      params: [firstChunkId, JSON.stringify(chunks), rowId]
    },
    {
      sql: `INSERT INTO search_chunk_index (rowid, tokens)
        SELECT id, tokens FROM search_chunks WHERE id BETWEEN ? AND ? AND tokens IS NOT NULL AND EXISTS (SELECT 1 ${FROM_ATTEMPT})`,
      params: [firstChunkId, firstChunkId + chunks.length - 1, rowId]
    }
  ]
}

/** Yields the transactions that store an index entry. The file matches queries only after the last one. */
export function * generateEntryTransactions (rowId, { tokens, chunks }) {
  const chunkBatches = splitIntoBatches(chunks, CHUNKS_PER_TRANSACTION)
  const lastBatch = chunkBatches.pop() ?? []
  for (const [batchIndex, batch] of chunkBatches.entries()) yield buildChunkStatements(rowId, batch, batchIndex * CHUNKS_PER_TRANSACTION)
  yield [
    ...buildChunkStatements(rowId, lastBatch, chunks.length - lastBatch.length),
    { sql: `INSERT INTO search_texts SELECT file_row_id, ? ${FROM_ATTEMPT}`, params: [tokens, rowId] },
    { sql: `INSERT INTO search_text_index (rowid, tokens) SELECT file_row_id, ? ${FROM_ATTEMPT}`, params: [tokens, rowId] },
    ...buildStateTransaction(rowId, 'indexed')
  ]
}
