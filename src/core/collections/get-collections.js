// Reads collections as { id, name, createdAt, fileCount }.

import { AppError } from '#src/core/errors.js'

const SELECT_COLLECTIONS = `
  SELECT id, name, created_at AS createdAt,
    (SELECT count(*) FROM collection_items WHERE collection_id = collections.id) AS fileCount
  FROM collections`

export function listCollections ({ database }) {
  return database.query(`${SELECT_COLLECTIONS} ORDER BY sort_key, id`, [])
}

export async function requireCollection ({ database }, { collectionId }) {
  const [collection] = await database.query(`${SELECT_COLLECTIONS} WHERE id = ?`, [collectionId])
  if (collection) return collection
  throw new AppError('NOT_FOUND', `collectionId ${collectionId} does not exist`, { userMessage: 'This collection no longer exists.' })
}
