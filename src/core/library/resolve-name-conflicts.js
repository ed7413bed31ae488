// Finds free names in a directory by appending " (2)", " (3)" and so on.

import { getNameKey, joinName, splitExtension } from './names.js'

const SELECT_TAKEN_KEYS = `
  SELECT value AS name_key FROM json_each(?)
  WHERE EXISTS (SELECT 1 FROM files WHERE directory_id = ? AND name_key = value AND id IS NOT ?)
    OR EXISTS (SELECT 1 FROM directories WHERE parent_id = ? AND name_key = value AND id IS NOT ?)`

// Bounds the time that one round spends building names on the JavaScript thread.
const MAX_CANDIDATES_PER_NAME = 512

function buildCandidate ({ kind, name }, number) {
  const parts = kind === 'file' ? splitExtension(name) : { stem: name, extension: '' }
  return joinName({ ...parts, suffix: ` (${number})` })
}

/**
 * Returns a name for each of `items` ({ kind, name }) that is free in the directory and among
 * the results. `ignoredId` is an item that gives up its present name. The caller holds the library lock.
 */
export async function resolveNameConflicts ({ database }, { directoryId, items, ignoredId = null }) {
  const takenKeys = new Set()

  async function loadTakenKeys (names) {
    const params = [JSON.stringify(names.map(getNameKey)), directoryId, ignoredId, directoryId, ignoredId]
    for (const row of await database.query(SELECT_TAKEN_KEYS, params)) takenKeys.add(row.name_key)
  }

  function reserveName (name) {
    const nameKey = getNameKey(name)
    if (takenKeys.has(nameKey)) return false
    takenKeys.add(nameKey)
    return true
  }

  await loadTakenKeys(items.map(item => item.name))
  const names = items.map(item => reserveName(item.name) ? item.name : null)

  // Items with equal names share one sequence of candidates, so that n of them cost O(n).
  const sequences = new Map()
  for (const [index, item] of items.entries()) {
    const sequenceKey = `${item.kind}/${item.name}`
    const sequence = sequences.get(sequenceKey) ?? { candidates: [], nextNumber: 2 }
    sequences.set(sequenceKey, sequence)
    while (names[index] === null) {
      if (sequence.candidates.length === 0) {
        const length = Math.min(sequence.nextNumber, MAX_CANDIDATES_PER_NAME)
        sequence.candidates = Array.from({ length }, () => buildCandidate(item, sequence.nextNumber++))
        await loadTakenKeys(sequence.candidates)
      }
      const candidate = sequence.candidates.shift()
      if (reserveName(candidate)) names[index] = candidate
    }
  }
  return names
}
