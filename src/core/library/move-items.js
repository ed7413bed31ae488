// Moves files and directories, also into and out of the vault. The rows move in one transaction.

import { createDepthError, MAX_DIRECTORY_DEPTH } from './create-directory.js'
import { findAncestors, requireDirectory } from './get-items.js'
import { buildUpdate, getNameColumns } from './item-statements.js'
import { completePendingRelocations } from './pending-relocations.js'
import { readSelectedItems } from './read-selection.js'
import { resolveNameConflicts } from './resolve-name-conflicts.js'
import { querySelection, withSelection } from './selection-sql.js'
import { ROOT_DIRECTORY_ID } from './system-directories.js'

async function getSubtreeHeight ({ database }, directoryId) {
  const [{ height }] = await database.query(
    `WITH RECURSIVE subtree (id, level) AS (
      SELECT ?, 0 UNION ALL SELECT directories.id, level + 1 FROM subtree JOIN directories ON directories.parent_id = subtree.id
    )
    SELECT max(level) AS height FROM subtree`,
    [directoryId]
  )
  return height
}

// Returns the message for the user, or null when the item can move. `targetPath` ends with the target.
async function getMoveError (library, item, targetPath) {
  if (item.kind === 'file') return targetPath.at(-1).id === ROOT_DIRECTORY_ID ? 'Choose a folder for this file.' : null
  if (item.isSystem) return `${item.name} can't be moved.`
  if (targetPath.some(({ id }) => id === item.id)) return 'A folder can\'t be moved into itself.'
  const depth = targetPath.length + await getSubtreeHeight(library, item.id)
  return depth > MAX_DIRECTORY_DEPTH ? createDepthError(depth).userMessage : null
}

function toSelection (items) {
  const getIds = kind => items.filter(item => item.kind === kind).map(item => item.id)
  return { fileIds: getIds('file'), directoryIds: getIds('directory') }
}

// "files/" and "vault/" have the same length, so the stored name starts at character 7 in both.
function buildBoundaryStatements (selection, target) {
  return [
    withSelection(selection, 'INSERT INTO pending_relocations SELECT id, relative_path FROM files WHERE id IN selected_files'),
    withSelection(selection, 'UPDATE directories SET is_vault = ? WHERE id IN selected_directories', [Number(target.isVault)]),
    withSelection(
      selection,
      `UPDATE files
       SET is_vault = ?, relative_path = ? || substr(relative_path, 7), thumbnail_state = 'pending', index_state = 'pending'
       WHERE id IN selected_files`,
      [Number(target.isVault), target.isVault ? 'vault/' : 'files/']
    )
  ]
}

function buildParentUpdate (item, name, target) {
  const nameColumns = name === item.name ? {} : getNameColumns({ kind: item.kind, name })
  return buildUpdate(item, { [item.kind === 'file' ? 'directory_id' : 'parent_id']: target.id, ...nameColumns })
}

async function moveRows (library, { selection, targetDirectoryId }) {
  const target = await requireDirectory(library, { directoryId: targetDirectoryId })
  const targetPath = await findAncestors(library, { directoryId: targetDirectoryId })
  const items = []
  const failures = []
  for (const item of await readSelectedItems(library, selection)) {
    if ((item.directoryId ?? item.parentId) === target.id) continue
    const message = await getMoveError(library, item, targetPath)
    if (message) failures.push({ name: item.name, code: 'INVALID_MOVE', message })
    else items.push(item)
  }

  const names = await resolveNameConflicts(library, { directoryId: target.id, items })
  const crossingSelection = toSelection(items.filter(item => item.isVault !== target.isVault))
  const crossingRows = await querySelection(library.database, crossingSelection, 'SELECT id FROM selected_files')
  await library.database.executeBatch([
    ...buildBoundaryStatements(crossingSelection, target),
    ...items.map((item, index) => buildParentUpdate(item, names[index], target))
  ])
  if (target.isVault && crossingRows.length > 0) library.events.emit('filesMovedToVault', { fileIds: crossingRows.map(row => row.id) })
  return failures
}

/** An item that is already in the target stays as it is. Returns { failures: [{ name, code, message }] }. */
export function moveItems (library, { selection, targetDirectoryId }) {
  return library.runExclusive(async () => {
    try {
      await completePendingRelocations(library)
      const failures = await moveRows(library, { selection, targetDirectoryId })
      await completePendingRelocations(library)
      return { failures }
    } finally {
      library.events.emit('itemsChanged')
    }
  })
}
