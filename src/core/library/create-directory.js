// Creates directories.

import { AppError } from '#src/core/errors.js'
import { createId } from '#src/core/utilities/create-id.js'

import { findAncestors, requireDirectory } from './get-items.js'
import { buildDirectoriesInsert } from './item-statements.js'
import { validateName } from './names.js'
import { resolveNameConflicts } from './resolve-name-conflicts.js'

export const MAX_DIRECTORY_DEPTH = 100

// The most names for one call of createDirectories.
export const DIRECTORY_BATCH_SIZE = 100

export function createDepthError (depth) {
  return new AppError('TOO_DEEP', `depth ${depth} exceeds MAX_DIRECTORY_DEPTH ${MAX_DIRECTORY_DEPTH}`, {
    userMessage: `Folders can be nested at most ${MAX_DIRECTORY_DEPTH} levels deep.`
  })
}

/** `names` are valid ones; " (2)" is appended to one that is taken. Returns [{ id, name }]. The caller emits itemsChanged. */
export function createDirectories (library, { parentId, names }) {
  return library.runExclusive(async () => {
    const { isVault } = await requireDirectory(library, { directoryId: parentId })
    const { length: depth } = await findAncestors(library, { directoryId: parentId })
    if (depth > MAX_DIRECTORY_DEPTH) throw createDepthError(depth)
    const freeNames = await resolveNameConflicts(library, { directoryId: parentId, items: names.map(name => ({ kind: 'directory', name })) })
    const directories = freeNames.map(name => ({ id: createId(), name, parentId, isVault, createdAt: library.getTime() }))
    await library.database.executeBatch([buildDirectoriesInsert(directories)])
    return directories
  })
}

/** Appends " (2)" when the name is taken. Returns the new directory. */
export async function createDirectory (library, { parentId, name }) {
  const [{ id }] = await createDirectories(library, { parentId, names: [validateName(name)] })
  library.events.emit('itemsChanged')
  return requireDirectory(library, { directoryId: id })
}
