// Collection names follow the rules for file names, with a shorter limit.

import { AppError } from '#src/core/errors.js'
import { getNameKey, getSortKey, normalizeName, validateName } from '#src/core/library/names.js'

const MAX_COLLECTION_NAME_LENGTH = 100

function validateCollectionName (rawName) {
  const { length } = [...normalizeName(rawName)]
  if (length <= MAX_COLLECTION_NAME_LENGTH) return validateName(rawName)
  throw new AppError('INVALID_NAME', `name length ${length} exceeds MAX_COLLECTION_NAME_LENGTH ${MAX_COLLECTION_NAME_LENGTH}`, {
    userMessage: `A collection name can be at most ${MAX_COLLECTION_NAME_LENGTH} characters long.`
  })
}

function appendNumber (name, number) {
  const suffix = ` (${number})`
  return [...name].slice(0, MAX_COLLECTION_NAME_LENGTH - suffix.length).join('') + suffix
}

/** Returns [name, name_key, sort_key], with " (2)" appended when another collection has the name. The caller holds the library lock. */
export async function resolveNameColumns ({ database }, { collectionId, name }) {
  const validName = validateCollectionName(name)
  const rows = await database.query('SELECT name_key FROM collections WHERE id != ?', [collectionId])
  const takenKeys = new Set(rows.map(row => row.name_key))

  let freeName = validName
  for (let number = 2; takenKeys.has(getNameKey(freeName)); number++) freeName = appendNumber(validName, number)
  return [freeName, getNameKey(freeName), getSortKey(freeName)]
}
