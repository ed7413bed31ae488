// File counts and sizes, read from the totals that triggers maintain wherever one exists.

import { describeSource, SELECT_SUBTREE_IDS } from './listing-sources.js'
import { querySelection } from './selection-sql.js'

/** Returns [{ typeGroup, fileCount, sizeBytes }] for the files outside the vault, or inside it. */
export function getTypeTotals (library, { isVault = false } = {}) {
  return library.database.query(
    'SELECT type_group AS typeGroup, file_count AS fileCount, size_bytes AS sizeBytes FROM type_totals WHERE is_vault = ?',
    [Number(isVault)]
  )
}

export function sumTotals (totals) {
  return {
    fileCount: totals.reduce((sum, { fileCount }) => sum + fileCount, 0),
    sizeBytes: totals.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
  }
}

async function countFiles (database, { from, where, params }) {
  const [totals] = await database.query(`SELECT count(*) AS fileCount, total(size_bytes) AS sizeBytes FROM ${from} WHERE ${where}`, params)
  return totals
}

async function getSubtreeTotals (database, { directoryId }) {
  const [totals] = await database.query(
    `SELECT total(file_count) AS fileCount, total(size_bytes) AS sizeBytes FROM non_vault_directories WHERE id IN (${SELECT_SUBTREE_IDS})`,
    [directoryId]
  )
  return totals
}

/** For a directory source, counts its own files and not those of its descendants. */
export async function getListingTotals (library, { source }) {
  if (source.type === 'subtree') return getSubtreeTotals(library.database, source)
  const { directory, typeGroups, excludedRange, ...query } = await describeSource(library, source)
  if (directory) return sumTotals([directory])
  if (typeGroups) return sumTotals((await getTypeTotals(library)).filter(({ typeGroup }) => typeGroups.includes(typeGroup)))
  if (!excludedRange) return countFiles(library.database, query)
  const [typeTotals, excluded] = await Promise.all([getTypeTotals(library), countFiles(library.database, excludedRange)])
  return sumTotals([...typeTotals, { fileCount: -excluded.fileCount, sizeBytes: -excluded.sizeBytes }])
}

/** Counts the selected items and everything inside them. */
export async function getSelectionTotals (library, { selection }) {
  const [totals] = await querySelection(library.database, selection, `
    SELECT count(*) AS fileCount, coalesce(sum(size_bytes), 0) AS sizeBytes,
      (SELECT count(*) FROM selected_directories) AS directoryCount
    FROM files WHERE id IN selected_files`)
  return totals
}
