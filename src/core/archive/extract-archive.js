// Extracts an archive into a new directory named after it. Entry names never reach the file system:
// the bytes are staged under entry indexes, and the tree is built in the database.

import { AppError } from '#src/core/errors.js'
import { formatSize } from '#src/core/formats/format-values.js'
import { requireDirectory } from '#src/core/library/get-items.js'
import { importTree } from '#src/core/library/import-tree.js'
import { splitExtension } from '#src/core/library/names.js'
import { withStagingDirectory } from '#src/core/library/staging.js'

import { getExtractedFiles } from './read-archive.js'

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

const createNode = name => ({ name, sources: [], directories: [], directoriesByName: new Map() })

function getChildNode (node, name) {
  if (!node.directoriesByName.has(name)) {
    node.directoriesByName.set(name, createNode(name))
    node.directories.push(node.directoriesByName.get(name))
  }
  return node.directoriesByName.get(name)
}

function buildTree ({ fileSystem }, { rootName, entries, stagingDirectory }) {
  const root = createNode(rootName)
  for (const { index, path, isDirectory, sizeBytes, modifiedAt } of entries.filter(entry => !entry.skipReason)) {
    const segments = path.split('/')
    const name = isDirectory ? null : segments.pop()
    const node = segments.reduce(getChildNode, root)
    if (isDirectory) continue
    node.sources.push({ name, sizeBytes, modifiedAt, writeTo: outputPath => fileSystem.moveFile(`${stagingDirectory}/${index}`, outputPath) })
  }
  // "Work.zip" that holds only "Work/" gives one directory, not two nested ones.
  const isWrapped = root.sources.length === 0 && root.directories.length === 1 && root.directories[0].name === rootName
  return isWrapped ? root.directories[0] : root
}

// The archiver reports a fraction of the bytes, which only grows.
function createProgressListener (files, totalBytes, onProgress) {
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
  const files = getExtractedFiles(archive.entries)
  if (files.length === 0) return
  try {
    await library.platform.archiver.extract({
      archivePath: library.paths.getFilePath(file),
      entryIndexes: files.map(entry => entry.index),
      outputDirectory: stagingDirectory,
      password,
      signal,
      onProgress: createProgressListener(files, archive.sizeBytes, onProgress)
    })
  } catch (error) {
    throw error.code in USER_MESSAGES ? new AppError(error.code, error.message, { userMessage: USER_MESSAGES[error.code], cause: error }) : error
  }
}

/** `archive` is the result of readArchive. Returns { directory, failures }, or throws CANCELLED and leaves nothing. */
export async function extractArchive (library, { file, archive, targetDirectoryId, password, signal, onProgress }) {
  const target = await requireDirectory(library, { directoryId: targetDirectoryId })
  await assertSpaceToExtract(library, { archive })

  return withStagingDirectory(library, { isVault: file.isVault || target.isVault }, async stagingDirectory => {
    await extractToStaging(library, { file, archive, password, stagingDirectory, signal, onProgress })
    const root = buildTree(library, { rootName: splitExtension(file.name).stem, entries: archive.entries, stagingDirectory })
    const tree = { sources: [], directories: [root] }
    const result = await importTree(library, { tree, targetDirectoryId, importedFrom: 'extract', signal, onProgress })
    if (result.isCancelled) throw new AppError('CANCELLED', 'extractArchive: signal was aborted')
    return { directory: result.directories[0] ?? null, failures: result.failures }
  })
}
