// Imports a tree of directories and files, for copies and extracted archives.

import { getUserMessage } from '#src/core/errors.js'

import { createDirectory } from './create-directory.js'
import { deleteItems } from './delete-items.js'
import { importFiles } from './import-files.js'
import { sanitizeName } from './names.js'

/**
 * A tree is { sources, directories: [{ name, sources, directories }] }. Cancellation removes all that
 * was imported. Returns { directories (those created directly in the target), failures, isCancelled }.
 */
export async function importTree (library, { tree, targetDirectoryId, importedFrom, signal, onProgress }) {
  const sources = []
  const failures = []

  async function createChildren (node, directoryId) {
    for (const source of node.sources) sources.push({ ...source, directoryId })
    const directories = []
    for (const child of node.directories) {
      if (signal?.aborted) break
      try {
        const directory = await createDirectory(library, { parentId: directoryId, name: sanitizeName(child.name) })
        directories.push(directory)
        await createChildren(child, directory.id)
      } catch (error) {
        failures.push({ name: child.name, code: error.code, message: getUserMessage(error) })
      }
    }
    return directories
  }

  const directories = await createChildren(tree, targetDirectoryId)
  const result = await importFiles(library, { sources, targetDirectoryId, importedFrom, signal, onProgress })
  if (result.isCancelled) {
    await deleteItems(library, { selection: { fileIds: result.fileIds, directoryIds: directories.map(({ id }) => id) } })
    return { directories: [], failures: [], isCancelled: true }
  }
  return { directories, failures: [...failures, ...result.failures], isCancelled: false }
}
