// Groups of files with the same SHA-256, read from the hashes that scanDuplicates stored.

import { DIRECTORY_PATH_SQL } from '#src/core/library/directory-path.js'
import { toFile } from '#src/core/library/records.js'
import { INBOX_DIRECTORY_ID } from '#src/core/library/system-directories.js'

const MAX_LISTED_GROUP_COUNT = 200
// One file can have thousands of copies, and reading them all would block the JavaScript thread.
const MAX_LISTED_FILE_COUNT = 1500

const GROUPS = `
  SELECT sha256, count(*) AS file_count, (count(*) - 1) * size_bytes AS reclaimable_bytes
    FROM non_vault_files WHERE sha256 IS NOT NULL AND +size_bytes > 0
    GROUP BY sha256, size_bytes HAVING count(*) > 1`

/** reclaimableBytes is what keeping one file of each group would free. */
export async function getDuplicateTotals (library) {
  const [totals] = await library.database.query(
    `SELECT count(*) AS groupCount, coalesce(sum(file_count), 0) AS fileCount, coalesce(sum(reclaimable_bytes), 0) AS reclaimableBytes
      FROM (${GROUPS})`
  )
  return totals
}

/**
 * Returns [{ sha256, fileCount, reclaimableBytes, files }], most reclaimable first. Each file gains directoryPath.
 * The last group may list fewer files than its fileCount.
 * A group's first file is the one to keep: one in a collection, else one outside the Inbox, else the oldest.
 */
export async function listDuplicateGroups (library, { maxFileCount = MAX_LISTED_FILE_COUNT } = {}) {
  const rows = await library.database.query(
    `SELECT files.*, file_count, reclaimable_bytes, ${DIRECTORY_PATH_SQL} AS directory_path
      FROM (${GROUPS} ORDER BY reclaimable_bytes DESC, sha256 LIMIT ?) AS duplicates
      CROSS JOIN non_vault_files AS files ON files.sha256 = duplicates.sha256
      ORDER BY reclaimable_bytes DESC, files.sha256,
        NOT EXISTS (SELECT 1 FROM collection_items WHERE file_id = files.id), files.directory_id = ?, files.created_at, files.row_id
      LIMIT ?`,
    [MAX_LISTED_GROUP_COUNT, INBOX_DIRECTORY_ID, maxFileCount]
  )
  const groups = []
  for (const row of rows) {
    if (groups.at(-1)?.sha256 !== row.sha256) {
      groups.push({ sha256: row.sha256, fileCount: row.file_count, reclaimableBytes: row.reclaimable_bytes, files: [] })
    }
    groups.at(-1).files.push({ ...toFile(row), directoryPath: row.directory_path })
  }
  return groups
}
