// Compresses a selection into a new zip file beside it.

import { AppError, throwIfCancelled } from '#src/core/errors.js'
import { getFiles } from '#src/core/library/get-items.js'
import { importFiles } from '#src/core/library/import-files.js'
import { joinName } from '#src/core/library/names.js'
import { readSelectionTree } from '#src/core/library/read-selection.js'
import { withStagingDirectory } from '#src/core/library/staging.js'
import { INBOX_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getSelectionTotals } from '#src/core/library/totals.js'
import { getStagedNames } from '#src/core/sharing/staged-names.js'

// The zip library takes entry names from the disk, so the tree is copied under its display names.
async function stageTree (library, node, { outputDirectory, signal }) {
  await library.fileSystem.makeDirectory(outputDirectory)
  const items = [...node.directories, ...node.files]
  const names = getStagedNames(items.map(item => item.name))
  for (const [index, item] of items.entries()) {
    throwIfCancelled(signal)
    const outputPath = `${outputDirectory}/${names[index]}`
    if (item.kind === 'file') await library.fileSystem.copyFile(library.paths.getFilePath(item), outputPath)
    else await stageTree(library, item, { outputDirectory: outputPath, signal })
  }
}

// Items from several directories, as in a category, have no directory in common.
function getTargetDirectoryId (items) {
  const parentIds = new Set(items.map(item => item.directoryId ?? item.parentId))
  return parentIds.size === 1 ? [...parentIds][0] : INBOX_DIRECTORY_ID
}

/** Returns the new file, or throws CANCELLED and leaves nothing. */
export async function compressItems (library, { selection, signal, onProgress }) {
  const tree = await readSelectionTree(library, selection)
  const items = [...tree.directories, ...tree.files]
  if (items.length === 0) throw new AppError('NOT_FOUND', 'compressItems: no item of the selection exists')
  const { isVault } = items[0]
  const { sizeBytes: totalBytes } = await getSelectionTotals(library, { selection })

  return withStagingDirectory(library, { isVault }, async stagingDirectory => {
    const inputDirectory = `${stagingDirectory}/input`
    const archivePath = `${stagingDirectory}/output.zip`
    await stageTree(library, tree, { outputDirectory: inputDirectory, signal })
    await library.platform.archiver.compress({
      inputDirectory,
      archivePath,
      signal,
      onProgress: fraction => onProgress?.({ completedBytes: Math.round(fraction * totalBytes), totalBytes })
    })
    throwIfCancelled(signal)

    const name = joinName({ stem: items.length === 1 ? items[0].name : 'Archive', extension: 'zip' })
    const { fileIds, failures: [failure] } = await importFiles(library, {
      sources: [{ name, writeTo: path => library.fileSystem.moveFile(archivePath, path) }],
      targetDirectoryId: isVault ? items[0].directoryId ?? items[0].parentId : getTargetDirectoryId(items),
      importedFrom: 'compress'
    })
    if (failure) throw new AppError(failure.code, `compressItems: ${name} could not be imported`, { userMessage: failure.message })
    const [file] = await getFiles(library, { fileIds })
    return file
  })
}
