// Loads the items of a selection ({ fileIds, directoryIds }) for an operation.

import { AppError } from '#src/core/errors.js'
import { forEachInSlices } from '#src/core/utilities/for-each-in-slices.js'
import { splitIntoBatches } from '#src/core/utilities/split-into-batches.js'

import { assertAccessible, getFiles } from './get-items.js'
import { toDirectory } from './records.js'
import { listSelectedFileIds, querySelection } from './selection-sql.js'

// Bounds the rows that one task converts on the JavaScript thread.
const READ_BATCH_SIZE = 500

async function readFiles (library, fileIds) {
  const files = []
  for (const batch of splitIntoBatches(fileIds, READ_BATCH_SIZE)) files.push(...await getFiles(library, { fileIds: batch }))
  return files
}

export function readSelectedFiles (library, { fileIds }) {
  return readFiles(library, [...new Set(fileIds)])
}

export async function readSelectedDirectories (library, { directoryIds = [] }) {
  const directories = []
  for (const batch of splitIntoBatches(directoryIds, READ_BATCH_SIZE)) {
    const rows = await library.database.query(
      'SELECT * FROM directories WHERE id IN (SELECT value FROM json_each(?)) ORDER BY sort_key',
      [JSON.stringify(batch)]
    )
    directories.push(...rows.map(row => assertAccessible(library, toDirectory(row))))
  }
  return directories
}

export async function assertSelectionAccessible (library, selection) {
  if (library.isVaultUnlocked) return
  await readSelectedDirectories(library, selection)
  const [row] = await querySelection(library.database, { fileIds: selection.fileIds }, 'SELECT id FROM files WHERE id IN selected_files AND is_vault = 1 LIMIT 1')
  if (row) throw new AppError('VAULT_LOCKED', `file ${row.id} is in the locked vault`)
}

/** The selection with all of its descendants, as { files, directories: [{ ...directory, files, directories }] }. */
export async function readSelectionTree (library, selection) {
  const [{ ids }] = await querySelection(library.database, selection, 'SELECT json_group_array(id) AS ids FROM selected_directories')
  const directories = await readSelectedDirectories(library, { directoryIds: JSON.parse(ids) })
  const files = await readFiles(library, await listSelectedFileIds(library.database, selection))

  const root = { files: [], directories: [] }
  const nodesById = new Map()
  const getParentNode = parentId => nodesById.get(parentId) ?? root
  await forEachInSlices(directories, directory => nodesById.set(directory.id, { ...directory, files: [], directories: [] }))
  await forEachInSlices(directories, ({ id, parentId }) => getParentNode(parentId).directories.push(nodesById.get(id)))
  await forEachInSlices(files, file => getParentNode(file.directoryId).files.push(file))
  return root
}
