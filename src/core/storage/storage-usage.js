// What uses space: totals by type group, the largest files and the largest directories.

import { toDirectory, toFile } from '#src/core/library/records.js'
import { ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getTypeTotals, sumTotals } from '#src/core/library/totals.js'

const LARGEST_FILE_COUNT = 20
const LARGEST_DIRECTORY_COUNT = 10

/** typeTotals holds the type groups that use space, largest first. The vault appears only as vaultBytes. */
export async function getStorageTotals (library) {
  const typeTotals = await getTypeTotals(library)
  const vaultTotals = await getTypeTotals(library, { isVault: true })
  const [{ databaseBytes }] = await library.database.query(
    'SELECT page_count * page_size AS databaseBytes FROM pragma_page_count, pragma_page_size'
  )
  return {
    ...sumTotals(typeTotals),
    typeTotals: typeTotals.filter(({ sizeBytes }) => sizeBytes > 0).sort((first, second) => second.sizeBytes - first.sizeBytes),
    vaultBytes: sumTotals(vaultTotals).sizeBytes,
    databaseBytes,
    freeBytes: await library.platform.deviceInfo.getFreeBytes()
  }
}

export async function listLargestFiles (library) {
  const rows = await library.database.query(
    'SELECT * FROM non_vault_files WHERE size_bytes > 0 ORDER BY size_bytes DESC, row_id DESC LIMIT ?',
    [LARGEST_FILE_COUNT]
  )
  return rows.map(toFile)
}

/** Each directory gains totalBytes, which includes its descendants, and parentName (null below the root). */
export async function listLargestDirectories (library) {
  // Each directory's own size is credited to itself and to every ancestor, so no file row is read.
  const rows = await library.database.query(
    `WITH RECURSIVE credits (directory_id, size_bytes) AS (
      SELECT id, size_bytes FROM non_vault_directories WHERE size_bytes > 0
      UNION ALL
      SELECT child.parent_id, credits.size_bytes
        FROM credits JOIN non_vault_directories AS child ON child.id = credits.directory_id
        WHERE child.parent_id != ?
    ),
    totals AS (SELECT directory_id, sum(size_bytes) AS total_bytes FROM credits GROUP BY directory_id)
    SELECT directory.*, total_bytes, parent.name AS parent_name
      FROM totals
      CROSS JOIN non_vault_directories AS directory ON directory.id = totals.directory_id
      LEFT JOIN non_vault_directories AS parent ON parent.id = directory.parent_id AND parent.id != ?
      ORDER BY total_bytes DESC, directory.size_bytes, directory.sort_key
      LIMIT ?`,
    [ROOT_DIRECTORY_ID, ROOT_DIRECTORY_ID, LARGEST_DIRECTORY_COUNT]
  )
  return rows.map(row => ({ ...toDirectory(row), totalBytes: row.total_bytes, parentName: row.parent_name }))
}
