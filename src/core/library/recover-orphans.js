// Brings stored files that no row names back into the library, in a directory named "Recovered".

import { splitIntoBatches } from '#src/core/utilities/split-into-batches.js'

import { createDirectory } from './create-directory.js'
import { buildPendingImportsInsert } from './item-statements.js'
import { getNameKey, splitExtension } from './names.js'
import { ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from './system-directories.js'

const RECOVERED_DIRECTORY_NAME = 'Recovered'
const RECOVERY_BATCH_SIZE = 500

async function getRecoveredDirectoryId (library, { isVault }) {
  const parentId = isVault ? VAULT_DIRECTORY_ID : ROOT_DIRECTORY_ID
  const [row] = await library.database.query(
    'SELECT id FROM directories WHERE parent_id = ? AND name_key = ?',
    [parentId, getNameKey(RECOVERED_DIRECTORY_NAME)]
  )
  return (row ?? await createDirectory(library, { parentId, name: RECOVERED_DIRECTORY_NAME })).id
}

async function filterOrphans ({ database }, entries) {
  const rows = await database.query(
    `SELECT key FROM json_each(?)
     WHERE value NOT IN (SELECT id FROM files) AND value NOT IN (SELECT id FROM pending_imports)`,
    [JSON.stringify(entries.map(entry => splitExtension(entry.name).stem))]
  )
  return rows.map(row => entries[row.key])
}

/** Writes a pending import for each orphan among `entries`, the listing of one directory of the store. */
export async function recoverOrphans (library, { entries, isVault }) {
  for (const batch of splitIntoBatches(entries.filter(entry => !entry.isDirectory), RECOVERY_BATCH_SIZE)) {
    const orphans = await filterOrphans(library, batch)
    if (orphans.length === 0) continue
    const targetDirectoryId = await getRecoveredDirectoryId(library, { isVault })
    const pendingImports = orphans.map(({ name, path, modifiedAt }) => ({
      id: splitExtension(name).stem,
      relativePath: path.slice(library.paths.storeDirectory.length + 1),
      targetDirectoryId,
      name,
      importedFrom: 'recovery',
      createdAt: library.getTime(),
      modifiedAt
    }))
    await library.database.executeBatch([buildPendingImportsInsert(pendingImports)])
  }
}
