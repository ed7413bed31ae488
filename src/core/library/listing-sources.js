// Translates a listing's source into the FROM and WHERE clauses that select its files.

import { AppError } from '#src/core/errors.js'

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

function describeCategory (library, { categoryId }) {
  const category = SMART_CATEGORIES.find(({ id }) => id === categoryId)
  if (!category) throw new AppError('NOT_FOUND', `categoryId ${categoryId} does not exist`)
  const { typeGroups, minSizeBytes, addedWithinDays } = category.rule
  if (typeGroups) return describeTypeGroups(typeGroups)
  if (minSizeBytes) return { from: NON_VAULT_FILES, where: 'size_bytes >= ?', params: [minSizeBytes] }
  return { from: NON_VAULT_FILES, where: 'created_at >= ?', params: [library.getTime() - addedWithinDays * DAY_MS] }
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

/** Returns { from, where, params, fixedOrderColumn?, directory?, typeGroups? }. The files have the alias `files`. */
export async function describeSource (library, source) {
  return DESCRIBERS[source.type](library, source)
}
