// Brings stored files that no row names back into the library: under their salvaged name and directory
// where there is one, and otherwise in a directory named "Recovered".

import { executeDurableBatch } from '#src/core/database/execute-durable-batch.js'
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
export async function recoverOrphans (library, { entries, isVault, findSalvagedFile }) {
  let recoveredDirectoryId
  for (const batch of splitIntoBatches(entries.filter(entry => !entry.isDirectory), RECOVERY_BATCH_SIZE)) {
    const orphans = await filterOrphans(library, batch)
    if (orphans.length === 0) continue
    const pendingImports = []
    for (const entry of orphans) {
      const id = splitExtension(entry.name).stem
      const salvagedFile = findSalvagedFile?.(id)
      if (!salvagedFile?.directoryId) recoveredDirectoryId ??= await getRecoveredDirectoryId(library, { isVault })
      pendingImports.push({
        id,
        relativePath: entry.path.slice(library.paths.storeDirectory.length + 1),
        targetDirectoryId: salvagedFile?.directoryId ?? recoveredDirectoryId,
        name: salvagedFile?.name ?? entry.name,
        importedFrom: 'recovery',
        createdAt: salvagedFile?.createdAt ?? library.getTime(),
        modifiedAt: salvagedFile?.modifiedAt ?? entry.modifiedAt
      })
    }
    await library.runExclusive(() => executeDurableBatch(library.database, [buildPendingImportsInsert(pendingImports)]))
  }
}
