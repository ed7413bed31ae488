// Compresses a selection into a new zip file beside it.

import { AppError, throwIfCancelled } from '#src/core/errors.js'
import { importFiles } from '#src/core/library/import-files.js'
import { joinName } from '#src/core/library/names.js'
import { readSelectionTree } from '#src/core/library/read-selection.js'
import { getParentId } from '#src/core/library/records.js'
import { withStagingDirectory } from '#src/core/library/staging.js'
import { INBOX_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getSelectionTotals } from '#src/core/library/totals.js'
import { createStagedNameResolver } from '#src/core/sharing/staged-names.js'

// The zip library takes entry names from the disk, so the tree is copied under its display names.
async function stageTree (library, node, { outputDirectory, signal, onFileStaged }) {
  await library.fileSystem.makeDirectory(outputDirectory)
  const reserveName = createStagedNameResolver()
  for (const item of [...node.directories, ...node.files]) {
    throwIfCancelled(signal)
    const outputPath = `${outputDirectory}/${reserveName(item.name)}`
    if (item.kind === 'file') {
      await library.fileSystem.copyFile(library.paths.getFilePath(item), outputPath)
      onFileStaged(item)
    } else {
      await stageTree(library, item, { outputDirectory: outputPath, signal, onFileStaged })
    }
  }
}

// Items from several directories, as in a category, have no directory in common.
function getTargetDirectoryId (items) {
  if (items.every(item => getParentId(item) === getParentId(items[0]))) return getParentId(items[0])
  return items[0].isVault ? VAULT_DIRECTORY_ID : INBOX_DIRECTORY_ID
}

/**
 * onStagingProgress follows the copy of the items, and onProgress the compression after it.
 * Returns { id, name } of the new file, or throws CANCELLED and leaves nothing.
 */
export async function compressItems (library, { selection, signal, onStagingProgress, onProgress }) {
  const tree = await readSelectionTree(library, selection)
  const items = [...tree.directories, ...tree.files]
  if (items.length === 0) throw new AppError('NOT_FOUND', 'compressItems: no item of the selection exists')
  const { isVault } = items[0]
  const { sizeBytes: totalBytes } = await getSelectionTotals(library, { selection })

  return withStagingDirectory(library, { isVault }, async stagingDirectory => {
    const inputDirectory = `${stagingDirectory}/input`
    const archivePath = `${stagingDirectory}/output.zip`
    let completedBytes = 0
    function onFileStaged (file) {
      completedBytes += file.sizeBytes
      onStagingProgress?.({ completedBytes, totalBytes })
    }
    await stageTree(library, tree, { outputDirectory: inputDirectory, signal, onFileStaged })
    const reportFraction = fraction => onProgress?.({ completedBytes: Math.round(fraction * totalBytes), totalBytes })
    reportFraction(0)
    await library.platform.archiver.compress({ inputDirectory, archivePath, signal, onProgress: reportFraction })
    throwIfCancelled(signal)

    const name = joinName({ stem: items.length === 1 ? items[0].name : 'Archive', extension: 'zip' })
    const { fileIds, failures: [failure] } = await importFiles(library, {
      sources: [{ name, writeTo: path => library.fileSystem.moveFile(archivePath, path) }],
      targetDirectoryId: getTargetDirectoryId(items),
      importedFrom: 'compress'
    })
    if (failure) throw new AppError(failure.code, `compressItems: ${name} could not be imported`, { userMessage: failure.message })
    // Not getFile, which throws if the vault has locked during the job.
    const [file] = await library.database.query('SELECT id, name FROM files WHERE id = ?', fileIds)
    return file
  })
}
