// Renames a file or a directory. The stored bytes keep their path.

import { AppError } from '#src/core/errors.js'
import { detectFormat } from '#src/core/formats/detect-format.js'

import { getDirectory, getFile } from './get-items.js'
import { buildUpdate, getFormatColumns, getNameColumns } from './item-statements.js'
import { validateName } from './names.js'
import { resolveNameConflicts } from './resolve-name-conflicts.js'

// A new extension can change the format, and with it the thumbnail and the indexed text.
async function getChangedFormatColumns (library, file, name) {
  const format = await detectFormat(library.fileSystem, { name, path: library.paths.getFilePath(file) })
  if (format.format === file.format) return {}
  return { ...getFormatColumns(format), thumbnail_state: 'pending', index_state: 'pending' }
}

/** Appends " (2)" when the name is taken. Returns the name that the item now has. */
export async function renameItem (library, { kind, id, name }) {
  const validName = validateName(name)

  const freeName = await library.runExclusive(async () => {
    const item = kind === 'file' ? await getFile(library, { fileId: id }) : await getDirectory(library, { directoryId: id })
    if (!item) throw new AppError('NOT_FOUND', `renameItem: ${kind} ${id} does not exist`)
    if (item.isSystem) {
      throw new AppError('SYSTEM_DIRECTORY', `renameItem: directory ${id} is a system directory`, { userMessage: `${item.name} can't be renamed.` })
    }
    const directoryId = item.directoryId ?? item.parentId
    const [freeName] = await resolveNameConflicts(library, { directoryId, items: [{ kind, name: validName }], ignoredId: id })
    const formatColumns = kind === 'file' ? await getChangedFormatColumns(library, item, freeName) : {}
    await library.database.executeBatch([buildUpdate(kind, [{ id, ...getNameColumns({ kind, name: freeName }), ...formatColumns }])])
    return freeName
  })
  library.events.emit('itemsChanged')
  return freeName
}
