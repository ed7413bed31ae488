// Loads the items of a selection ({ fileIds, directoryIds }) for an operation.

import { AppError } from '#src/core/errors.js'
import { splitIntoBatches } from '#src/core/utilities/split-into-batches.js'

import { assertAccessible, getFiles } from './get-items.js'
import { toDirectory } from './records.js'
import { querySelection } from './selection-sql.js'

// Bounds the rows that one task converts on the JavaScript thread.
const READ_BATCH_SIZE = 500

async function readFiles (library, fileIds) {
  const files = []
  for (const batch of splitIntoBatches(fileIds, READ_BATCH_SIZE)) files.push(...await getFiles(library, { fileIds: batch }))
  return files
}

export async function readSelectedDirectories (library, { directoryIds = [] }) {
  const rows = await library.database.query(
    'SELECT * FROM directories WHERE id IN (SELECT value FROM json_each(?)) ORDER BY sort_key',
    [JSON.stringify(directoryIds)]
  )
  return rows.map(row => assertAccessible(library, toDirectory(row)))
}

/** The selected items themselves, without their descendants. */
export async function readSelectedItems (library, selection) {
  return [...await readSelectedDirectories(library, selection), ...await readFiles(library, [...new Set(selection.fileIds)])]
}

export async function assertSelectionAccessible (library, selection) {
  if (library.isVaultUnlocked) return
  await readSelectedDirectories(library, selection)
  const [row] = await querySelection(library.database, { fileIds: selection.fileIds }, 'SELECT id FROM files WHERE id IN selected_files AND is_vault = 1 LIMIT 1')
  if (row) throw new AppError('VAULT_LOCKED', `file ${row.id} is in the locked vault`)
}

/** The selection with all of its descendants, as { files, directories: [{ ...directory, files, directories }] }. */
export async function readSelectionTree (library, selection) {
  const directoryRows = await querySelection(library.database, selection, 'SELECT * FROM directories WHERE id IN selected_directories ORDER BY sort_key')
  const fileRows = await querySelection(library.database, selection, 'SELECT id FROM files WHERE id IN selected_files ORDER BY sort_key')

  const root = { files: [], directories: [] }
  const nodesById = new Map(directoryRows.map(row => [row.id, { ...assertAccessible(library, toDirectory(row)), files: [], directories: [] }]))
  const getParentNode = parentId => nodesById.get(parentId) ?? root
  for (const node of nodesById.values()) getParentNode(node.parentId).directories.push(node)
  for (const file of await readFiles(library, fileRows.map(row => row.id))) getParentNode(file.directoryId).files.push(file)
  return root
}
