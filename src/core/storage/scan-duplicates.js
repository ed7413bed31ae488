// Computes the hashes that duplicate detection needs: a sample hash for files that share a size, then SHA-256
// for those that also share a sample hash. Each batch is stored, so a stopped scan resumes where it ended.

import { throwIfCancelled } from '#src/core/errors.js'

import { computeSampleHash } from './sample-hash.js'

// A stage fills `column` for the files that equal another file in all of matchColumns.
// A batch is read concurrently. A native hash cannot be cancelled, so that stage keeps few in flight.
const STAGES = [
  {
    name: 'sampling',
    column: 'sample_hash',
    batchSize: 32,
    matchColumns: ['size_bytes'],
    computeHash: computeSampleHash
  },
  {
    name: 'hashing',
    column: 'sha256',
    batchSize: 2,
    matchColumns: ['size_bytes', 'sample_hash'],
    computeHash: (fileSystem, { path }) => fileSystem.hashFile(path)
  }
]

async function countPendingFiles (database, { column, matchColumns }) {
  const [{ pendingCount }] = await database.query(
    `SELECT coalesce(sum(unhashed_count), 0) AS pendingCount FROM (
      SELECT sum(${column} IS NULL) AS unhashed_count FROM non_vault_files
        WHERE size_bytes > 0 AND ${matchColumns.at(-1)} IS NOT NULL GROUP BY ${matchColumns} HAVING count(*) > 1
    )`
  )
  return pendingCount
}

// Largest first, where the most space is. The key also steps past files that could not be read.
function selectBatch (database, stage, afterRow) {
  const isMatch = stage.matchColumns.map(column => `other.${column} = file.${column}`).join(' AND ')
  return database.query(
    `SELECT row_id, size_bytes, relative_path FROM non_vault_files AS file
      WHERE size_bytes > 0 AND (size_bytes, row_id) < (?, ?) AND ${stage.column} IS NULL
        AND EXISTS (SELECT 1 FROM non_vault_files AS other WHERE ${isMatch} AND other.row_id != file.row_id)
      ORDER BY size_bytes DESC, row_id DESC LIMIT ?`,
    [afterRow?.size_bytes ?? Number.MAX_SAFE_INTEGER, afterRow?.row_id ?? 0, stage.batchSize]
  )
}

/** Returns the number of files that could not be read. One that was deleted or moved meanwhile is not counted. */
async function hashBatch ({ database, fileSystem, paths }, stage, rows) {
  const results = await Promise.allSettled(rows.map(async row => ({
    sql: `UPDATE files SET ${stage.column} = ? WHERE row_id = ? AND is_vault = 0`,
    params: [await stage.computeHash(fileSystem, { path: paths.resolvePath(row.relative_path), sizeBytes: row.size_bytes }), row.row_id]
  })))
  await database.executeBatch(results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value))
  return results.filter(({ status, reason }) => status === 'rejected' && reason.code !== 'NOT_FOUND').length
}

async function runStage (library, stage, { signal, onProgress }) {
  const totalCount = await countPendingFiles(library.database, stage)
  let completedCount = 0
  let unreadableCount = 0
  let rows = totalCount > 0 ? await selectBatch(library.database, stage) : []
  while (rows.length > 0) {
    throwIfCancelled(signal)
    onProgress?.({ stage: stage.name, completedCount: Math.min(completedCount, totalCount), totalCount })
    unreadableCount += await hashBatch(library, stage, rows)
    completedCount += rows.length
    rows = await selectBatch(library.database, stage, rows.at(-1))
  }
  return unreadableCount
}

/** Returns { unreadableCount }. Rejects with CANCELLED when signal is aborted. */
export async function scanDuplicates (library, options = {}) {
  let unreadableCount = 0
  for (const stage of STAGES) unreadableCount += await runStage(library, stage, options)
  return { unreadableCount }
}
