// Moves files and directories, also into and out of the vault. The rows move in one transaction.

import { executeDurableBatch } from '#src/core/database/execute-durable-batch.js'
import { splitIntoBatches } from '#src/core/utilities/split-into-batches.js'

import { createDepthError, MAX_DIRECTORY_DEPTH } from './create-directory.js'
import { findAncestors, requireDirectory } from './get-items.js'
import { buildUpdate, getNameColumns } from './item-statements.js'
import { completePendingRelocations } from './pending-relocations.js'
import { buildTokenDeletionPreparation } from './prepare-token-deletion.js'
import { readSelectedItems } from './read-selection.js'
import { createNameResolver } from './resolve-name-conflicts.js'
import { listSelectedFileIds, withSelection } from './selection-sql.js'
import { ROOT_DIRECTORY_ID } from './system-directories.js'

// Bounds the names that one task resolves on the JavaScript thread.
const MOVE_BATCH_SIZE = 100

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
  const isVault = Number(target.isVault)
  const newPath = `'${target.isVault ? 'vault/' : 'files/'}' || substr(relative_path, 7)`
  return [
    buildTokenDeletionPreparation(selection),
    withSelection(selection, `INSERT INTO pending_relocations SELECT id, relative_path, ${newPath} FROM files WHERE id IN selected_files`),
    withSelection(selection, 'UPDATE directories SET is_vault = ? WHERE id IN selected_directories', [isVault]),
    withSelection(
      selection,
      `UPDATE files SET is_vault = ?, relative_path = ${newPath}, thumbnail_state = 'pending', index_state = 'pending'
       WHERE id IN selected_files`,
      [isVault]
    )
  ]
}

// An item that keeps its name is updated without the name columns, which would rewrite its search entry.
async function buildParentUpdates (library, items, target) {
  const resolveNames = createNameResolver(library, { directoryId: target.id })
  const statements = []
  for (const [kind, parentColumn] of [['directory', 'parent_id'], ['file', 'directory_id']]) {
    for (const batch of splitIntoBatches(items.filter(item => item.kind === kind), MOVE_BATCH_SIZE)) {
      const names = await resolveNames(batch)
      const rows = batch.map(({ id, name }, index) => (
        { id, [parentColumn]: target.id, ...names[index] !== name && getNameColumns({ kind, name: names[index] }) }
      ))
      const rowGroups = [rows.filter(row => 'name' in row), rows.filter(row => !('name' in row))]
      statements.push(...rowGroups.filter(group => group.length > 0).map(group => buildUpdate(kind, group)))
    }
  }
  return statements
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

  const crossingSelection = toSelection(items.filter(item => item.isVault !== target.isVault))
  const crossingFileIds = await listSelectedFileIds(library.database, crossingSelection)
  const parentUpdates = await buildParentUpdates(library, items, target)
  await executeDurableBatch(library.database, [...buildBoundaryStatements(crossingSelection, target), ...parentUpdates])
  if (target.isVault && crossingFileIds.length > 0) library.events.emit('filesMovedToVault', { fileIds: crossingFileIds })
  return failures
}

/** An item that is already in the target stays as it is. Returns { failures: [{ name, code, message }] }. */
export function moveItems (library, { selection, targetDirectoryId, onProgress }) {
  return library.runExclusive(async () => {
    try {
      await completePendingRelocations(library)
      const failures = await moveRows(library, { selection, targetDirectoryId })
      await completePendingRelocations(library, { onProgress })
      return { failures }
    } finally {
      library.events.emit('itemsChanged')
    }
  })
}
