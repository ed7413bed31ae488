// The one path by which the app adds files: pickers, extraction, compression and copies.

import { AppError } from '#src/core/errors.js'
import { correctPhotoExtension } from '#src/core/formats/detect-format.js'
import { createId } from '#src/core/utilities/create-id.js'

import { requireDirectory } from './get-items.js'
import { buildPendingImportsInsert } from './item-statements.js'
import { getPendingRelativePath } from './paths.js'
import { buildPendingImportsDelete, completePendingImports, getDestinationRelativePath, IMPORT_BATCH_SIZE } from './pending-imports.js'
import { withStagingDirectory } from './staging.js'

// A batch is committed once it holds this much, so that large files appear one by one.
const IMPORT_BATCH_BYTES = 32_000_000

function toFailure ({ name }, error) {
  const message = error.code === 'DISK_FULL' ? 'Not enough storage to import.' : error.userMessage ?? 'This file could not be read.'
  return { name, code: error.code ?? 'UNKNOWN', message }
}

async function stageSource (library, { source, stagingDirectory, target, importedFrom }) {
  const { fileSystem } = library
  const id = createId()
  const stagedPath = `${stagingDirectory}/${id}`
  try {
    await source.writeTo(stagedPath)
    const { sizeBytes, isDirectory } = await fileSystem.stat(stagedPath)
    // The iOS document picker offers a package, such as an .rtfd or a GarageBand project, as one item.
    if (isDirectory) {
      throw new AppError('UNSUPPORTED_SOURCE', `stageSource: source ${id} is a directory`, {
        userMessage: 'This document is a folder of files. Compress it in Files, then import the zip.'
      })
    }
    return {
      id,
      stagedPath,
      sizeBytes,
      importedFrom: source.importedFrom ?? importedFrom,
      name: importedFrom === 'photos' ? await correctPhotoExtension(fileSystem, { name: source.name, path: stagedPath }) : source.name,
      relativePath: getPendingRelativePath({ id, isVault: target.isVault }),
      targetDirectoryId: source.directoryId ?? target.id,
      createdAt: library.getTime(),
      modifiedAt: source.modifiedAt ?? null
    }
  } catch (error) {
    await fileSystem.remove(stagedPath)
    throw error
  }
}

// Bytes go first: that frees the space which deleting the rows needs, and a row without bytes is dropped later anyway.
async function discardStagedFiles ({ database, fileSystem, paths }, stagedFiles) {
  for (const stagedFile of stagedFiles) {
    await fileSystem.remove(stagedFile.stagedPath)
    await fileSystem.remove(paths.resolvePath(stagedFile.relativePath))
    await fileSystem.remove(paths.resolvePath(getDestinationRelativePath(stagedFile)))
  }
  await Promise.allSettled([database.executeBatch([buildPendingImportsDelete(stagedFiles)])])
}

// The rows are written before the bytes leave staging, so that no crash leaves bytes without a row.
function commitStagedFiles (library, stagedFiles) {
  return library.runExclusive(async () => {
    try {
      await library.database.executeBatch([buildPendingImportsInsert(stagedFiles)])
      for (const { stagedPath, relativePath } of stagedFiles) {
        await library.fileSystem.moveFile(stagedPath, library.paths.resolvePath(relativePath))
      }
      return await completePendingImports(library, stagedFiles)
    } catch (error) {
      await discardStagedFiles(library, stagedFiles)
      throw error
    }
  })
}

/**
 * A source is { name, writeTo(path), sizeBytes?, modifiedAt?, directoryId?, importedFrom? }; its directoryId,
 * if any, is a descendant of the target. A file that fails does not stop the others. On cancellation the
 * files that were already complete stay. Returns { fileIds, failures: [{ name, code, message }], isCancelled }.
 */
export async function importFiles (library, { sources, targetDirectoryId, importedFrom, signal, onProgress }) {
  const target = await requireDirectory(library, { directoryId: targetDirectoryId })
  const totalBytes = sources.reduce((sum, source) => sum + (source.sizeBytes ?? 0), 0)
  const fileIds = []
  const failures = []
  let batch = []

  async function commitBatch () {
    const stagedFiles = batch
    batch = []
    if (stagedFiles.length === 0) return
    try {
      fileIds.push(...await commitStagedFiles(library, stagedFiles))
      library.events.emit('itemsChanged')
    } catch (error) {
      failures.push(...stagedFiles.map(stagedFile => toFailure(stagedFile, error)))
    }
  }

  async function stageSources (stagingDirectory) {
    let completedBytes = 0
    for (const [index, source] of sources.entries()) {
      onProgress?.({ completedCount: index, totalCount: sources.length, completedBytes, totalBytes })
      if (signal?.aborted) break
      try {
        const stagedFile = await stageSource(library, { source, stagingDirectory, target, importedFrom })
        if (!signal?.aborted) batch.push(stagedFile)
      } catch (error) {
        failures.push(toFailure(source, error))
      }
      completedBytes += source.sizeBytes ?? 0
      const batchBytes = batch.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
      if (batch.length >= IMPORT_BATCH_SIZE || batchBytes >= IMPORT_BATCH_BYTES) await commitBatch()
    }
    await commitBatch()
  }

  try {
    await withStagingDirectory(library, target, stageSources)
  } catch (error) {
    if (error.code !== 'DISK_FULL') throw error
    failures.push(...sources.map(source => toFailure(source, error)))
  }
  return { fileIds, failures, isCancelled: signal?.aborted ?? false }
}
