// Computes the hashes that duplicate detection needs: a sample hash for files that share a size, then SHA-256
// for those that also share a sample hash. Each batch is stored, so a stopped scan resumes where it ended.

import { throwIfCancelled } from '#src/core/errors.js'

import { computeSampleHash } from './sample-hash.js'

const hasMatch = condition => `EXISTS (
  SELECT 1 FROM non_vault_files AS other WHERE other.size_bytes = file.size_bytes AND other.row_id != file.row_id AND ${condition}
)`

// A batch is read concurrently. A native hash cannot be cancelled, so that stage keeps few in flight.
const STAGES = [
  {
    name: 'sampling',
    column: 'sample_hash',
    batchSize: 32,
    isPending: `sample_hash IS NULL AND ${hasMatch('1')}`,
    computeHash: computeSampleHash
  },
  {
    name: 'hashing',
    column: 'sha256',
    batchSize: 2,
    isPending: `sample_hash IS NOT NULL AND sha256 IS NULL AND ${hasMatch('other.sample_hash = file.sample_hash')}`,
    computeHash: (fileSystem, { path }) => fileSystem.hashFile(path)
  }
]

// Largest first, where the most space is. The key also steps past files that could not be read.
function selectBatch (database, stage, afterRow) {
  return database.query(
    `SELECT row_id, size_bytes, relative_path FROM non_vault_files AS file
      WHERE size_bytes > 0 AND (size_bytes, row_id) < (?, ?) AND ${stage.isPending}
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
  const [{ totalCount }] = await library.database.query(
    `SELECT count(*) AS totalCount FROM non_vault_files AS file WHERE size_bytes > 0 AND ${stage.isPending}`
  )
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
