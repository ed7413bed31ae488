// Creates directories.

import { AppError } from '#src/core/errors.js'
import { createId } from '#src/core/utilities/create-id.js'

import { findAncestors, requireDirectory } from './get-items.js'
import { buildDirectoryInsert } from './item-statements.js'
import { validateName } from './names.js'
import { resolveNameConflicts } from './resolve-name-conflicts.js'

export const MAX_DIRECTORY_DEPTH = 100

export function createDepthError (depth) {
  return new AppError('TOO_DEEP', `depth ${depth} exceeds MAX_DIRECTORY_DEPTH ${MAX_DIRECTORY_DEPTH}`, {
    userMessage: `Folders can be nested at most ${MAX_DIRECTORY_DEPTH} levels deep.`
  })
}

/** Appends " (2)" when the name is taken. Returns the new directory. */
export async function createDirectory (library, { parentId, name }) {
  const item = { kind: 'directory', name: validateName(name) }
  const directoryId = createId()

  await library.runExclusive(async () => {
    const parent = await requireDirectory(library, { directoryId: parentId })
    const { length: depth } = await findAncestors(library, { directoryId: parentId })
    if (depth > MAX_DIRECTORY_DEPTH) throw createDepthError(depth)
    const [freeName] = await resolveNameConflicts(library, { directoryId: parentId, items: [item] })
    await library.database.executeBatch([
      buildDirectoryInsert({ id: directoryId, parentId, name: freeName, isVault: parent.isVault, createdAt: library.getTime() })
    ])
  })
  library.events.emit('itemsChanged')
  return requireDirectory(library, { directoryId })
}
