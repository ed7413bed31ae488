// Display names as a file system accepts them: at most 255 bytes, and unique within one directory.

import { getNameKey, splitExtension } from '#src/core/library/names.js'

const MAX_NAME_BYTES = 255

const getByteLength = text => new TextEncoder().encode(text).length

function buildName (name, suffix) {
  const { stem, extension } = splitExtension(name)
  const ending = extension === '' ? suffix : `${suffix}.${extension}`
  const characters = [...stem]
  let byteLength = getByteLength(stem + ending)
  while (byteLength > MAX_NAME_BYTES) byteLength -= getByteLength(characters.pop())
  return characters.join('') + ending
}

/**
 * Returns reserveName(name) for one directory. Equal names occur in a category or a collection,
 * and when two long names differ only in the part that is cut.
 */
export function createStagedNameResolver () {
  const takenKeys = new Set()
  const nextNumbers = new Map()

  return function reserveName (name) {
    let stagedName = buildName(name, '')
    const nameKey = getNameKey(stagedName)
    let number = nextNumbers.get(nameKey) ?? 2
    while (takenKeys.has(getNameKey(stagedName))) stagedName = buildName(name, ` (${number++})`)
    nextNumbers.set(nameKey, number)
    takenKeys.add(getNameKey(stagedName))
    return stagedName
  }
}

export function getStagedNames (names) {
  return names.map(createStagedNameResolver())
}
