// Moves files and directories, also into and out of the vault. The rows move in one transaction.

import { executeDurableBatch } from '#src/core/database/execute-durable-batch.js'
import { forEachInSlices } from '#src/core/utilities/for-each-in-slices.js'
import { splitIntoBatches } from '#src/core/utilities/split-into-batches.js'

import { createDepthError, MAX_DIRECTORY_DEPTH } from './create-directory.js'
import { findAncestors, requireDirectory } from './get-items.js'
import { buildUpdate, getNameColumns } from './item-statements.js'
import { completePendingRelocations } from './pending-relocations.js'
import { buildTokenDeletionPreparation } from './prepare-token-deletion.js'
import { readSelectedDirectories, readSelectedFiles } from './read-selection.js'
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

// Returns the message for the user, or null when the directory can move. `targetPath` ends with the target.
async function getDirectoryMoveError (library, directory, targetPath) {
  if (directory.isSystem) return `${directory.name} can't be moved.`
  if (targetPath.some(({ id }) => id === directory.id)) return 'A folder can\'t be moved into itself.'
  const depth = targetPath.length + await getSubtreeHeight(library, directory.id)
  return depth > MAX_DIRECTORY_DEPTH ? createDepthError(depth).userMessage : null
}

// Returns { directories, files } that will move, and the failures of the rest.
async function planMove (library, { selection, target }) {
  const targetPath = await findAncestors(library, { directoryId: target.id })
  const plan = { directories: [], files: [], failures: [] }
  const addItem = (items, item, message) => message ? plan.failures.push({ name: item.name, code: 'INVALID_MOVE', message }) : items.push(item)

  for (const directory of await readSelectedDirectories(library, selection)) {
    if (directory.parentId !== target.id) addItem(plan.directories, directory, await getDirectoryMoveError(library, directory, targetPath))
  }
  const fileError = target.id === ROOT_DIRECTORY_ID ? 'Choose a folder for this file.' : null
  await forEachInSlices(await readSelectedFiles(library, selection), file => {
    if (file.directoryId !== target.id) addItem(plan.files, file, fileError)
  })
  return plan
}

async function listCrossingIds (items, target) {
  const ids = []
  await forEachInSlices(items, item => item.isVault !== target.isVault && ids.push(item.id))
  return ids
}

// "files/" and "vault/" have the same length, so the stored name starts at character 7 in both.
// pending_relocations is empty before these statements.
function buildBoundaryStatements (selection, target) {
  const isVault = Number(target.isVault)
  const newPath = `'${target.isVault ? 'vault/' : 'files/'}' || substr(relative_path, 7)`
  return [
    withSelection(selection, `INSERT INTO pending_relocations SELECT id, relative_path, ${newPath} FROM files WHERE id IN selected_files`),
    withSelection({ directoryIds: selection.directoryIds }, 'UPDATE directories SET is_vault = ? WHERE id IN selected_directories', [isVault]),
    buildTokenDeletionPreparation('pending_relocations'),
    {
      sql: `UPDATE files SET is_vault = ?, relative_path = ${newPath}, thumbnail_state = 'pending', index_state = 'pending'
        WHERE id IN (SELECT file_id FROM pending_relocations)`,
      params: [isVault]
    }
  ]
}

// An item that keeps its name is updated without the name columns, which would rewrite its search entry.
async function buildParentUpdates (library, { directories, files }, target) {
  const resolveNames = createNameResolver(library, { directoryId: target.id })
  const statements = []
  for (const [kind, items, parentColumn] of [['directory', directories, 'parent_id'], ['file', files, 'directory_id']]) {
    for (const batch of splitIntoBatches(items, MOVE_BATCH_SIZE)) {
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
  const plan = await planMove(library, { selection, target })
  const crossingSelection = { fileIds: await listCrossingIds(plan.files, target), directoryIds: await listCrossingIds(plan.directories, target) }
  const crossingFileIds = await listSelectedFileIds(library.database, crossingSelection)
  const parentUpdates = await buildParentUpdates(library, plan, target)
  await executeDurableBatch(library.database, [...buildBoundaryStatements(crossingSelection, target), ...parentUpdates])
  if (target.isVault && crossingFileIds.length > 0) library.events.emit('filesMovedToVault', { fileIds: crossingFileIds })
  return plan.failures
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
