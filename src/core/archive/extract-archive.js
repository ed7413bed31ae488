// Extracts an archive into a new directory named after it. Entry names never reach the file system:
// the bytes are staged under entry indexes, and the tree is built in the database.

import { AppError } from '#src/core/errors.js'
import { formatSize } from '#src/core/formats/format-values.js'
import { createDepthError, MAX_DIRECTORY_DEPTH } from '#src/core/library/create-directory.js'
import { findAncestors, requireDirectory } from '#src/core/library/get-items.js'
import { importTree } from '#src/core/library/import-tree.js'
import { splitExtension } from '#src/core/library/names.js'
import { withStagingDirectory } from '#src/core/library/staging.js'

export const FREE_SPACE_MARGIN_BYTES = 200_000_000

const USER_MESSAGES = {
  WRONG_PASSWORD: 'Incorrect password.',
  SIZE_EXCEEDED: 'This archive is larger than it says it is, so extraction was stopped.',
  ARCHIVE_FAILED: 'This archive is damaged and can\'t be extracted.'
}

export async function assertSpaceToExtract (library, { archive }) {
  const requiredBytes = archive.sizeBytes + FREE_SPACE_MARGIN_BYTES
  const freeBytes = await library.platform.deviceInfo.getFreeBytes()
  if (freeBytes <= requiredBytes) {
    throw new AppError('DISK_FULL', `extractArchive: requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`, {
      userMessage: `Not enough space to extract (needs ${formatSize(requiredBytes)}).`
    })
  }
}

// "Work.zip" that holds only "Work/" gives one directory, not two nested ones.
function getRootNode ({ tree }, name) {
  const isWrapped = tree.files.length === 0 && tree.directories.length === 1 && tree.directories[0].name === name
  return isWrapped ? tree.directories[0] : { ...tree, name }
}

// Refuses before anything is written what importTree would only notice after decompression.
async function assertDepthToExtract (library, { archive, root, targetDirectoryId }) {
  const { length: rootDepth } = await findAncestors(library, { directoryId: targetDirectoryId })
  const depth = rootDepth + archive.depth - root.depth
  if (depth > MAX_DIRECTORY_DEPTH) throw createDepthError(depth)
}

// The archiver reports a fraction of the bytes, which only grows.
function createProgressListener ({ files, sizeBytes: totalBytes }, onProgress) {
  let completedCount = 0
  let completedBytes = 0
  return fraction => {
    while (completedCount < files.length && completedBytes + files[completedCount].sizeBytes <= Math.round(fraction * totalBytes)) {
      completedBytes += files[completedCount++].sizeBytes
    }
    onProgress?.({ completedCount, totalCount: files.length, completedBytes, totalBytes })
  }
}

async function extractToStaging (library, { file, archive, password, stagingDirectory, signal, onProgress }) {
  if (archive.files.length === 0) return
  try {
    await library.platform.archiver.extract({
      archivePath: library.paths.getFilePath(file),
      entryIndexes: archive.files.map(entry => entry.index),
      outputDirectory: stagingDirectory,
      password,
      signal,
      onProgress: createProgressListener(archive, onProgress)
    })
  } catch (error) {
    throw error.code in USER_MESSAGES ? new AppError(error.code, error.message, { userMessage: USER_MESSAGES[error.code], cause: error }) : error
  }
}

/**
 * `archive` is the result of readArchive. onProgress follows the decompression, and onImportProgress the import after it.
 * Returns { directory, failures }, or throws CANCELLED and leaves nothing.
 */
export async function extractArchive (library, { file, archive, targetDirectoryId, password, signal, onProgress, onImportProgress }) {
  const target = await requireDirectory(library, { directoryId: targetDirectoryId })
  const root = getRootNode(archive, splitExtension(file.name).stem)
  await assertDepthToExtract(library, { archive, root, targetDirectoryId })
  await assertSpaceToExtract(library, { archive })

  return withStagingDirectory(library, { isVault: file.isVault || target.isVault }, async stagingDirectory => {
    await extractToStaging(library, { file, archive, password, stagingDirectory, signal, onProgress })
    const toSource = ({ index, path, sizeBytes, modifiedAt }) => ({
      name: path.slice(path.lastIndexOf('/') + 1),
      sizeBytes,
      modifiedAt,
      writeTo: outputPath => library.fileSystem.moveFile(`${stagingDirectory}/${index}`, outputPath)
    })
    const tree = { files: [], directories: [root] }
    const result = await importTree(library, { tree, toSource, targetDirectoryId, importedFrom: 'extract', signal, onProgress: onImportProgress })
    if (result.isCancelled) throw new AppError('CANCELLED', 'extractArchive: signal was aborted')
    return { directory: result.directories[0] ?? null, failures: result.failures }
  })
}
