// Deletes files and directories with everything inside them.

import { executeDurableBatch } from '#src/core/database/execute-durable-batch.js'
import { AppError } from '#src/core/errors.js'

import { completePendingDeletions } from './pending-deletions.js'
import { completePendingRelocations } from './pending-relocations.js'
import { buildTokenDeletionPreparation } from './prepare-token-deletion.js'
import { assertSelectionAccessible, readSelectedDirectories } from './read-selection.js'
import { listSelectedFileIds, withSelection } from './selection-sql.js'
import { withReservedSpace } from './space-reserve.js'

// Of the given directories, those that hold no file and no other directory at any depth.
const DELETE_EMPTY_DIRECTORIES = `
  WITH RECURSIVE candidates (id) AS (SELECT value FROM json_each(?)),
  occupied (id) AS (
    SELECT id FROM directories WHERE id IN candidates AND file_count > 0
    UNION SELECT parent_id FROM directories WHERE parent_id IN candidates AND id NOT IN candidates
    UNION SELECT parent_id FROM occupied JOIN directories USING (id) WHERE parent_id IS NOT NULL
  )
  DELETE FROM directories WHERE id IN candidates AND id NOT IN occupied`

// Runs `directoryStatement` in the transaction that deletes the files. The caller holds the library lock.
async function deleteSelectedFiles (library, { selection, directoryStatement, onProgress }) {
  const fileIds = await listSelectedFileIds(library.database, selection)
  await withReservedSpace(library, async () => {
    // Until then, a file's bytes may not be at the path that its row names.
    await completePendingRelocations(library)
    await executeDurableBatch(library.database, [
      withSelection(selection, 'INSERT INTO pending_deletions SELECT id, relative_path FROM files WHERE id IN selected_files'),
      buildTokenDeletionPreparation('pending_deletions'),
      { sql: 'DELETE FROM files WHERE id IN (SELECT file_id FROM pending_deletions)' },
      directoryStatement
    ])
  })
  library.events.emit('filesDeleted', { fileIds })
  library.events.emit('itemsChanged')
  await completePendingDeletions(library, { onProgress })
}

export function deleteItems (library, { selection, onProgress }) {
  return library.runExclusive(async () => {
    await assertSelectionAccessible(library, selection)
    const systemDirectory = (await readSelectedDirectories(library, selection)).find(directory => directory.isSystem)
    if (systemDirectory) {
      throw new AppError('SYSTEM_DIRECTORY', `deleteItems: directory ${systemDirectory.id} is a system directory`, {
        userMessage: `${systemDirectory.name} can't be deleted.`
      })
    }
    const directoryStatement = withSelection({ directoryIds: selection.directoryIds }, 'DELETE FROM directories WHERE id IN selected_directories')
    await deleteSelectedFiles(library, { selection, directoryStatement, onProgress })
  })
}

/** Deletes what a cancelled job created, also in the locked vault. A directory stays if the user has put an item into it. */
export function discardCreatedItems (library, { fileIds, directoryIds }) {
  const directoryStatement = { sql: DELETE_EMPTY_DIRECTORIES, params: [JSON.stringify(directoryIds)] }
  return library.runExclusive(() => deleteSelectedFiles(library, { selection: { fileIds }, directoryStatement }))
}
