// Copies files under their display names for the share sheet, because the store names them by id.

import { AppError, throwIfCancelled } from '#src/core/errors.js'
import { getFiles } from '#src/core/library/get-items.js'
import { sumTotals } from '#src/core/library/totals.js'
import { createId } from '#src/core/utilities/create-id.js'

import { getStagedNames } from './staged-names.js'

// Android passes every URI in one Binder transaction, which is limited to 1 MB.
export const MAX_SHARED_FILE_COUNT = 500

async function readSharedFiles (library, fileIds) {
  if (fileIds.length > MAX_SHARED_FILE_COUNT) {
    throw new AppError('TOO_MANY_FILES', `fileIds.length ${fileIds.length} exceeds MAX_SHARED_FILE_COUNT ${MAX_SHARED_FILE_COUNT}`, {
      userMessage: `You can share up to ${MAX_SHARED_FILE_COUNT} files at once. Compress them and share the archive.`
    })
  }
  const files = await getFiles(library, { fileIds })
  if (files.length === 0) throw new AppError('NOT_FOUND', `none of fileIds ${fileIds} exists`)
  return files
}

async function copyFiles (library, { files, paths, signal, onProgress }) {
  const { sizeBytes: totalBytes } = sumTotals(files)
  let completedBytes = 0
  for (const [index, file] of files.entries()) {
    onProgress?.({ completedCount: index, totalCount: files.length, completedBytes, totalBytes })
    await library.fileSystem.copyFile(library.paths.getFilePath(file), paths[index])
    completedBytes += file.sizeBytes
    throwIfCancelled(signal)
  }
}

/**
 * Returns the paths of the copies. The receiving app may read them after the sheet has closed,
 * so they stay until the next share replaces them.
 */
export async function stageSharedFiles (library, { fileIds, signal, onProgress }) {
  const { fileSystem } = library
  const files = await readSharedFiles(library, fileIds)
  const shareDirectory = library.paths.getShareDirectory({ isVault: files.some(file => file.isVault) })
  // An Android URI grant covers a path, so a reused path would expose a later file to an earlier receiver.
  const outputDirectory = `${shareDirectory}/${createId()}`
  const paths = getStagedNames(files.map(file => file.name)).map(name => `${outputDirectory}/${name}`)

  await fileSystem.remove(library.paths.getShareDirectory())
  try {
    await fileSystem.makeDirectory(outputDirectory)
    await copyFiles(library, { files, paths, signal, onProgress })
  } catch (error) {
    await fileSystem.remove(outputDirectory)
    throw error
  }
  return paths
}
