// Copies files and directories through the import path.

import { importTree } from './import-tree.js'
import { readSelectionTree } from './read-selection.js'

function toImportTree (library, { name, files, directories }) {
  return {
    name,
    directories: directories.map(directory => toImportTree(library, directory)),
    sources: files.map(file => ({
      name: file.name,
      sizeBytes: file.sizeBytes,
      modifiedAt: file.modifiedAt,
      importedFrom: file.importedFrom,
      writeTo: path => library.fileSystem.copyFile(library.paths.getFilePath(file), path)
    }))
  }
}

/** The tree is read first, so a directory can be copied into itself. Returns { failures, isCancelled }. */
export async function copyItems (library, { selection, targetDirectoryId, signal, onProgress }) {
  const tree = toImportTree(library, await readSelectionTree(library, selection))
  const { failures, isCancelled } = await importTree(library, { tree, targetDirectoryId, signal, onProgress })
  return { failures, isCancelled }
}
