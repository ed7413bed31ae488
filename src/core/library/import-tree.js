// Imports a tree of directories and files, for copies and extracted archives.

import { getUserMessage } from '#src/core/errors.js'
import { forEachInSlices } from '#src/core/utilities/for-each-in-slices.js'
import { splitIntoBatches } from '#src/core/utilities/split-into-batches.js'

import { createDirectories, DIRECTORY_BATCH_SIZE } from './create-directory.js'
import { discardCreatedItems } from './delete-items.js'
import { importFiles } from './import-files.js'
import { sanitizeName } from './names.js'

/**
 * A tree is { files, directories: [{ name, files, directories }] }, and toSource(file) gives a source for importFiles.
 * Cancellation removes all that was imported. Returns { directories (those created directly in the target), failures, isCancelled }.
 */
export async function importTree (library, { tree, toSource, targetDirectoryId, importedFrom, signal, onProgress }) {
  const sources = []
  const directoryIds = []
  const failures = []

  async function createBatch (nodes, parentId) {
    try {
      return await createDirectories(library, { parentId, names: nodes.map(node => sanitizeName(node.name)) })
    } catch (error) {
      failures.push(...nodes.map(({ name }) => ({ name, code: error.code, message: getUserMessage(error) })))
      return []
    }
  }

  async function createChildren (node, directoryId) {
    await forEachInSlices(node.files, file => sources.push({ ...toSource(file), directoryId }))
    const children = []
    for (const childNodes of splitIntoBatches(node.directories, DIRECTORY_BATCH_SIZE)) {
      if (signal?.aborted) break
      for (const [index, child] of (await createBatch(childNodes, directoryId)).entries()) {
        children.push(child)
        directoryIds.push(child.id)
        await createChildren(childNodes[index], child.id)
      }
    }
    return children
  }

  const directories = await createChildren(tree, targetDirectoryId)
  library.events.emit('itemsChanged')
  const result = await importFiles(library, { sources, targetDirectoryId, importedFrom, signal, onProgress })
  if (result.isCancelled) {
    await discardCreatedItems(library, { fileIds: result.fileIds, directoryIds })
    return { directories: [], failures: [], isCancelled: true }
  }
  return { directories, failures: [...failures, ...result.failures], isCancelled: false }
}
