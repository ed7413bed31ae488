// Deletes files and directories with everything inside them.

import { AppError } from '#src/core/errors.js'

import { completePendingDeletions } from './pending-deletions.js'
import { completePendingRelocations } from './pending-relocations.js'
import { assertSelectionAccessible, readSelectedDirectories } from './read-selection.js'
import { querySelection, withSelection } from './selection-sql.js'
import { withReservedSpace } from './space-reserve.js'

async function deleteRows (library, selection) {
  await assertSelectionAccessible(library, selection)
  const systemDirectory = (await readSelectedDirectories(library, selection)).find(directory => directory.isSystem)
  if (systemDirectory) {
    throw new AppError('SYSTEM_DIRECTORY', `deleteItems: directory ${systemDirectory.id} is a system directory`, {
      userMessage: `${systemDirectory.name} can't be deleted.`
    })
  }
  await completePendingRelocations(library)

  const rows = await querySelection(library.database, selection, 'SELECT id FROM selected_files')
  await withReservedSpace(library, () => library.database.executeBatch([
    withSelection(selection, 'INSERT INTO pending_deletions SELECT id, relative_path FROM files WHERE id IN selected_files'),
    withSelection(selection, 'DELETE FROM files WHERE id IN selected_files'),
    withSelection(selection, 'DELETE FROM directories WHERE id IN selected_directories')
  ]))
  return rows.map(row => row.id)
}

export async function deleteItems (library, { selection, onProgress }) {
  const fileIds = await library.runExclusive(() => deleteRows(library, selection))
  library.events.emit('filesDeleted', { fileIds })
  library.events.emit('itemsChanged')
  await completePendingDeletions(library, { onProgress })
}
