// Copies files and directories through the import path.

import { importTree } from './import-tree.js'
import { readSelectionTree } from './read-selection.js'

/** The tree is read first, so a directory can be copied into itself. Returns { failures, isCancelled }. */
export async function copyItems (library, { selection, targetDirectoryId, signal, onProgress }) {
  const tree = await readSelectionTree(library, selection)
  const toSource = file => ({
    name: file.name,
    sizeBytes: file.sizeBytes,
    modifiedAt: file.modifiedAt,
    importedFrom: file.importedFrom,
    writeTo: path => library.fileSystem.copyFile(library.paths.getFilePath(file), path)
  })
  const { failures, isCancelled } = await importTree(library, { tree, toSource, targetDirectoryId, signal, onProgress })
  return { failures, isCancelled }
}
