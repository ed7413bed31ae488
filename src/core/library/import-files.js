// The one path by which the app adds files: pickers, extraction, compression and copies.

import { executeDurableBatch } from '#src/core/database/execute-durable-batch.js'
import { AppError } from '#src/core/errors.js'
import { detectFormat } from '#src/core/formats/detect-format.js'
import { createId } from '#src/core/utilities/create-id.js'

import { requireDirectory } from './get-items.js'
import { IMPORT_BATCH_SIZE, insertImportedFiles } from './insert-imported-files.js'
import { buildPendingImportsDelete, buildPendingImportsInsert } from './item-statements.js'
import { sanitizeName } from './names.js'
import { getStoredRelativePath } from './paths.js'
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
    const name = sanitizeName(source.name)
    const createdAt = library.getTime()
    return {
      ...await detectFormat(fileSystem, { name, path: stagedPath }),
      id,
      name,
      stagedPath,
      sizeBytes,
      createdAt,
      modifiedAt: source.modifiedAt ?? createdAt,
      importedFrom: source.importedFrom ?? importedFrom,
      isVault: target.isVault,
      relativePath: getStoredRelativePath({ id, name, isVault: target.isVault }),
      targetDirectoryId: source.directoryId ?? target.id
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
    await fileSystem.remove(paths.getFilePath(stagedFile))
  }
  await Promise.allSettled([database.executeBatch([buildPendingImportsDelete(stagedFiles)])])
}

// The rows are written before the bytes leave staging, so that no crash leaves bytes without a row.
function commitStagedFiles (library, stagedFiles) {
  return library.runExclusive(async () => {
    try {
      await executeDurableBatch(library.database, [buildPendingImportsInsert(stagedFiles)])
      const moves = stagedFiles.map(stagedFile => library.fileSystem.moveFile(stagedFile.stagedPath, library.paths.getFilePath(stagedFile)))
      // Every move ends before a failed one is thrown, or it could outlast the clean-up.
      await Promise.allSettled(moves)
      await Promise.all(moves)
      await insertImportedFiles(library, stagedFiles)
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
  let batchBytes = 0

  async function commitBatch () {
    const stagedFiles = batch
    batch = []
    batchBytes = 0
    if (stagedFiles.length === 0) return
    try {
      await commitStagedFiles(library, stagedFiles)
      fileIds.push(...stagedFiles.map(({ id }) => id))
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
        if (signal?.aborted) break
        batch.push(stagedFile)
        batchBytes += stagedFile.sizeBytes
      } catch (error) {
        failures.push(toFailure(source, error))
      }
      completedBytes += source.sizeBytes ?? 0
      if (batch.length >= IMPORT_BATCH_SIZE || batchBytes >= IMPORT_BATCH_BYTES) await commitBatch()
    }
    await commitBatch()
  }

  try {
    await withStagingDirectory(library, target, stageSources)
  } catch (error) {
    if (error.code !== 'DISK_FULL') throw error
    for (const source of sources) failures.push(toFailure(source, error))
  }
  return { fileIds, failures, isCancelled: signal?.aborted ?? false }
}
