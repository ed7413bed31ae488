// Groups of files with the same SHA-256, read from the hashes that scanDuplicates stored.

import { toFile } from '#src/core/library/records.js'
import { INBOX_DIRECTORY_ID } from '#src/core/library/system-directories.js'

const MAX_LISTED_GROUP_COUNT = 200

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
 * Returns [{ sha256, reclaimableBytes, files }], most reclaimable first. Each file gains directoryName.
 * A group's first file is the one to keep: one in a collection, else one outside the Inbox, else the oldest.
 */
export async function listDuplicateGroups (library, { limit = MAX_LISTED_GROUP_COUNT } = {}) {
  const rows = await library.database.query(
    `SELECT file.*, reclaimable_bytes, directory.name AS directory_name
      FROM (${GROUPS} ORDER BY reclaimable_bytes DESC, sha256 LIMIT ?) AS duplicates
      CROSS JOIN non_vault_files AS file ON file.sha256 = duplicates.sha256
      CROSS JOIN non_vault_directories AS directory ON directory.id = file.directory_id
      ORDER BY reclaimable_bytes DESC, file.sha256,
        NOT EXISTS (SELECT 1 FROM collection_items WHERE file_id = file.id), file.directory_id = ?, file.created_at, file.row_id`,
    [limit, INBOX_DIRECTORY_ID]
  )
  const groups = []
  for (const row of rows) {
    if (groups.at(-1)?.sha256 !== row.sha256) groups.push({ sha256: row.sha256, reclaimableBytes: row.reclaimable_bytes, files: [] })
    groups.at(-1).files.push({ ...toFile(row), directoryName: row.directory_name })
  }
  return groups
}
