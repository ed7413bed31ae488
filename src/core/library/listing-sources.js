// Translates a listing's source into the FROM and WHERE clauses that select its files.

import { AppError } from '#src/core/errors.js'
import { TYPE_GROUP_LABELS } from '#src/core/formats/type-group-labels.js'

import { assertAccessible, requireDirectory } from './get-items.js'
import { SMART_CATEGORIES } from './smart-categories.js'

const DAY_MS = 24 * 60 * 60 * 1000
const NON_VAULT_FILES = 'non_vault_files AS files'

export const SELECT_SUBTREE_IDS = `
  WITH RECURSIVE subtree (id) AS (
    SELECT ? UNION ALL SELECT child.id FROM subtree JOIN non_vault_directories AS child ON child.parent_id = subtree.id
  )
  SELECT id FROM subtree`

// SQLite merges the parts of a UNION ALL in index order, where it would sort every match of an IN.
function describeTypeGroups (typeGroups) {
  const selects = typeGroups.map(() => 'SELECT * FROM non_vault_files WHERE type_group = ?')
  return { from: `(${selects.join(' UNION ALL ')}) AS files`, where: '1', params: typeGroups, typeGroups }
}

async function isMajorityInRange ({ database }, { column, minValue }) {
  const rows = await database.query(
    `SELECT 1 FROM non_vault_files WHERE ${column} >= ? LIMIT 1 OFFSET (SELECT sum(file_count) / 2 FROM type_totals WHERE is_vault = 0)`,
    [minValue]
  )
  return rows.length > 0
}

// No index serves both a range and another order. A small range is read and sorted. One that holds most of the library, as
// Recent does after a first import, is filtered out of the whole library in that order, which stops when the page is full.
async function describeRange (library, { column, minValue, isInListingOrder }) {
  const range = { from: NON_VAULT_FILES, where: `${column} >= ?`, params: [minValue] }
  if (isInListingOrder) return range
  if (!await isMajorityInRange(library, { column, minValue })) return { ...range, ignoresOrderIndex: true }
  const { from, params } = describeTypeGroups(Object.keys(TYPE_GROUP_LABELS))
  // The unary plus keeps the planner off the range's index.
  return { from, where: `+${column} >= ?`, params: [...params, minValue], excludedRange: { ...range, where: `${column} < ?` } }
}

function describeCategory (library, { categoryId }, sortKey) {
  const category = SMART_CATEGORIES.find(({ id }) => id === categoryId)
  if (!category) throw new AppError('NOT_FOUND', `categoryId ${categoryId} does not exist`)
  const { typeGroups, minSizeBytes, addedWithinDays } = category.rule
  if (typeGroups) return describeTypeGroups(typeGroups)
  if (minSizeBytes) return describeRange(library, { column: 'size_bytes', minValue: minSizeBytes, isInListingOrder: sortKey === 'size' })
  const minValue = library.getTime() - addedWithinDays * DAY_MS
  return describeRange(library, { column: 'created_at', minValue, isInListingOrder: sortKey === 'createdAt' })
}

async function describeDirectory (library, { directoryId }) {
  const directory = assertAccessible(library, await requireDirectory(library, { directoryId }))
  return { from: directory.isVault ? 'files' : NON_VAULT_FILES, where: 'directory_id = ?', params: [directoryId], directory }
}

const DESCRIBERS = {
  directory: describeDirectory,
  category: describeCategory,
  typeGroup: (library, { typeGroup }) => describeTypeGroups([typeGroup]),
  subtree: (library, { directoryId }) => ({ from: NON_VAULT_FILES, where: `directory_id IN (${SELECT_SUBTREE_IDS})`, params: [directoryId] }),
  collection: (library, { collectionId }) => ({
    from: `collection_items CROSS JOIN ${NON_VAULT_FILES} ON files.id = collection_items.file_id`,
    where: 'collection_id = ?',
    params: [collectionId],
    fixedOrderColumn: 'collection_items.position'
  }),
  files: (library, { fileIds }) => ({
    from: `json_each(?) AS ids CROSS JOIN ${NON_VAULT_FILES} ON files.id = ids.value`,
    where: '1',
    params: [JSON.stringify(fileIds)],
    fixedOrderColumn: 'ids.key'
  })
}

/**
 * Returns { from, where, params, fixedOrderColumn?, ignoresOrderIndex?, directory?, typeGroups?, excludedRange? }. The files
 * have the alias `files`. excludedRange selects the rest of the library, when that is the smaller part.
 */
export async function describeSource (library, source, { sortKey } = {}) {
  return DESCRIBERS[source.type](library, source, sortKey)
}
