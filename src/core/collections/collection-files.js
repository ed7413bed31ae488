// A collection's files and their manual order. Positions are unique within a collection and may have gaps.

import { AppError } from '#src/core/errors.js'

import { requireCollection } from './get-collections.js'

/** Appends the files in the order given, skipping present, deleted and vault files. Returns { addedCount }. */
export function addCollectionFiles (library, { collectionId, fileIds }) {
  return library.runExclusive(async () => {
    const { fileCount: previousCount } = await requireCollection(library, { collectionId })
    const [{ nextPosition }] = await library.database.query(
      'SELECT coalesce(max(position) + 1, 0) AS nextPosition FROM collection_items WHERE collection_id = ?',
      [collectionId]
    )
    await library.database.executeBatch([{
      sql: `INSERT OR IGNORE INTO collection_items (collection_id, file_id, position)
            SELECT ?, files.id, ? + ids.key FROM json_each(?) AS ids CROSS JOIN non_vault_files AS files ON files.id = ids.value`,
      params: [collectionId, nextPosition, JSON.stringify(fileIds)]
    }])
    const { fileCount } = await requireCollection(library, { collectionId })
    return { addedCount: fileCount - previousCount }
  })
}

/** The files stay in their directories. */
export function removeCollectionFiles (library, { collectionId, fileIds }) {
  return library.runExclusive(() => library.database.executeBatch([{
    sql: 'DELETE FROM collection_items WHERE collection_id = ? AND file_id IN (SELECT value FROM json_each(?))',
    params: [collectionId, JSON.stringify(fileIds)]
  }]))
}

async function getPositions ({ database }, { collectionId, fileId, toIndex }) {
  const [positions] = await database.query(
    `SELECT position AS fromPosition,
       (SELECT position FROM collection_items WHERE collection_id = moved.collection_id ORDER BY position LIMIT 1 OFFSET ?) AS toPosition
     FROM collection_items AS moved WHERE collection_id = ? AND file_id = ?`,
    [toIndex, collectionId, fileId]
  )
  if (positions) return positions
  throw new AppError('NOT_FOUND', `fileId ${fileId} is not in collectionId ${collectionId}`, {
    userMessage: 'This file is no longer in the collection.'
  })
}

/** Moves a file so that its zero-based index becomes `toIndex`, clamped to the collection. */
export function moveCollectionFile (library, { collectionId, fileId, toIndex }) {
  return library.runExclusive(async () => {
    const { fileCount } = await requireCollection(library, { collectionId })
    const clampedIndex = Math.max(0, Math.min(toIndex, fileCount - 1))
    const { fromPosition, toPosition } = await getPositions(library, { collectionId, fileId, toIndex: clampedIndex })
    await library.database.executeBatch([{
      sql: `UPDATE collection_items SET position = CASE file_id WHEN ? THEN ? ELSE position + ? END
            WHERE collection_id = ? AND position BETWEEN ? AND ?`,
      params: [
        fileId, toPosition, Math.sign(fromPosition - toPosition),
        collectionId, Math.min(fromPosition, toPosition), Math.max(fromPosition, toPosition)
      ]
    }])
  })
}
