// Thumbnails, decoded previews and other files that derive from a stored file.

import { AppError } from '#src/core/errors.js'

import { getParentPath } from './paths.js'
import { withStagingDirectory } from './staging.js'

/**
 * Calls write(temporaryPath), moves its output to `outputPath` and returns its result. If the file
 * was deleted or crossed the vault boundary in the meantime, discards the output and throws NOT_FOUND.
 */
export function writeDerivedFile (library, { file, outputPath, write }) {
  const { database, fileSystem } = library

  return withStagingDirectory(library, file, async stagingDirectory => {
    const temporaryPath = stagingDirectory + outputPath.slice(outputPath.lastIndexOf('/'))
    const result = await write(temporaryPath)

    await library.runExclusive(async () => {
      const rows = await database.query('SELECT 1 FROM files WHERE id = ? AND relative_path = ?', [file.id, file.relativePath])
      if (rows.length === 0) throw new AppError('NOT_FOUND', `writeDerivedFile: file ${file.id} is no longer at ${file.relativePath}`)
      await fileSystem.makeDirectory(getParentPath(outputPath))
      await fileSystem.remove(outputPath)
      await fileSystem.moveFile(temporaryPath, outputPath)
    })
    return result
  })
}

export async function removeDerivedFiles ({ fileSystem, paths }, file) {
  await fileSystem.remove(paths.getThumbnailPath(file))
  await fileSystem.remove(paths.getDerivedDirectory(file))
}
