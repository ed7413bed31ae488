// Creates, renames and deletes collections.

import { createId } from '#src/core/utilities/create-id.js'

import { resolveNameColumns } from './collection-names.js'
import { requireCollection } from './get-collections.js'

export function createCollection (library, { name }) {
  return library.runExclusive(async () => {
    const collectionId = createId()
    const nameColumns = await resolveNameColumns(library, { collectionId, name })
    await library.database.executeBatch([{
      sql: 'INSERT INTO collections (name, name_key, sort_key, id, created_at) VALUES (?, ?, ?, ?, ?)',
      params: [...nameColumns, collectionId, library.getTime()]
    }])
    return requireCollection(library, { collectionId })
  })
}

export function renameCollection (library, { collectionId, name }) {
  return library.runExclusive(async () => {
    const nameColumns = await resolveNameColumns(library, { collectionId, name })
    await library.database.executeBatch([{
      sql: 'UPDATE collections SET name = ?, name_key = ?, sort_key = ? WHERE id = ?',
      params: [...nameColumns, collectionId]
    }])
    return requireCollection(library, { collectionId })
  })
}

/** The collection's files stay in their directories. */
export function deleteCollection (library, { collectionId }) {
  return library.runExclusive(() => library.database.executeBatch([{ sql: 'DELETE FROM collections WHERE id = ?', params: [collectionId] }]))
}
