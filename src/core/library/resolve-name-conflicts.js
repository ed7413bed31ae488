// Finds free names in a directory by appending " (2)", " (3)" and so on.

import { getNameKey, joinName, splitExtension } from './names.js'

const SELECT_TAKEN_KEYS = `
  SELECT value AS name_key FROM json_each(?)
  WHERE EXISTS (SELECT 1 FROM files WHERE directory_id = ? AND name_key = value AND id IS NOT ?)
    OR EXISTS (SELECT 1 FROM directories WHERE parent_id = ? AND name_key = value AND id IS NOT ?)`

/**
 * Returns resolveNames(items), which gives each item ({ kind, name }) a name that is free in the directory and
 * among all earlier results. `ignoredId` is an item that gives up its present name. The caller holds the library lock.
 */
export function createNameResolver ({ database }, { directoryId, ignoredId = null }) {
  const takenKeys = new Set()
  // Items with equal names continue one count, so that n of them cost O(n).
  const lastNumbersByName = new Map()

  function getNextCandidate ({ kind, name }) {
    const number = (lastNumbersByName.get(name) ?? 1) + 1
    lastNumbersByName.set(name, number)
    return joinName({ ...kind === 'file' ? splitExtension(name) : { stem: name, extension: '' }, suffix: ` (${number})` })
  }

  // Returns whether each name was free.
  async function reserveNames (names) {
    const nameKeys = names.map(getNameKey)
    const rows = await database.query(SELECT_TAKEN_KEYS, [JSON.stringify(nameKeys), directoryId, ignoredId, directoryId, ignoredId])
    for (const row of rows) takenKeys.add(row.name_key)
    return nameKeys.map(nameKey => {
      const isFree = !takenKeys.has(nameKey)
      takenKeys.add(nameKey)
      return isFree
    })
  }

  return async function resolveNames (items) {
    const names = items.map(item => item.name)
    let unresolvedIndexes = [...items.keys()]
    while (unresolvedIndexes.length > 0) {
      const isFree = await reserveNames(unresolvedIndexes.map(index => names[index]))
      unresolvedIndexes = unresolvedIndexes.filter((_, candidateIndex) => !isFree[candidateIndex])
      for (const index of unresolvedIndexes) names[index] = getNextCandidate(items[index])
    }
    return names
  }
}

export function resolveNameConflicts (library, { items, ...options }) {
  return createNameResolver(library, options)(items)
}
