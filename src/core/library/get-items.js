// Reads files and directories by id. A vault item is returned only while the vault is unlocked.

import { AppError } from '#src/core/errors.js'

import { toDirectory, toFile } from './records.js'

export function assertAccessible (library, item) {
  if (item?.isVault && !library.isVaultUnlocked) {
    throw new AppError('VAULT_LOCKED', `${item.kind} ${item.id} is in the locked vault`)
  }
  return item
}

export async function getFile (library, { fileId }) {
  const [file = null] = await getFiles(library, { fileIds: [fileId] })
  return file
}

/** Keeps the order of `fileIds` and leaves out those that no longer exist. */
export async function getFiles (library, { fileIds }) {
  const rows = await library.database.query(
    'SELECT files.* FROM json_each(?) AS ids CROSS JOIN files ON files.id = ids.value ORDER BY ids.key',
    [JSON.stringify(fileIds)]
  )
  return rows.map(row => assertAccessible(library, toFile(row)))
}

/** Reads a directory whether or not the vault is locked: items may be added to a locked vault. */
export async function findDirectory (library, { directoryId }) {
  const [row] = await library.database.query('SELECT * FROM directories WHERE id = ?', [directoryId])
  return row ? toDirectory(row) : null
}

export async function requireDirectory (library, { directoryId }) {
  const directory = await findDirectory(library, { directoryId })
  if (directory) return directory
  throw new AppError('NOT_FOUND', `directoryId ${directoryId} does not exist`, { userMessage: 'This folder no longer exists.' })
}

export async function getDirectory (library, { directoryId }) {
  return assertAccessible(library, await findDirectory(library, { directoryId }))
}

export async function getAncestors (library, { directoryId }) {
  const ancestors = await findAncestors(library, { directoryId })
  return ancestors.map(directory => assertAccessible(library, directory))
}

/** Returns the root first and the directory itself last, whether or not the vault is locked. */
export async function findAncestors (library, { directoryId }) {
  const rows = await library.database.query(
    `WITH RECURSIVE ancestors AS (
      SELECT *, 0 AS distance FROM directories WHERE id = ?
      UNION ALL
      SELECT directories.*, distance + 1 FROM ancestors JOIN directories ON directories.id = ancestors.parent_id
    )
    SELECT * FROM ancestors ORDER BY distance DESC`,
    [directoryId]
  )
  return rows.map(toDirectory)
}
