// The rules for file and directory names, and the keys that compare and sort them.

import { AppError } from '#src/core/errors.js'

const MAX_NAME_LENGTH = 255

const FALLBACK_NAME = 'Untitled'
const EXTENSION_PATTERN = /^(.+)\.([^.\s]{1,16})$/s
const CONTROL_CHARACTER_PATTERN = /\p{Cc}/u

// A lone surrogate has no UTF-8 form, so SQLite would store something else.
const LONE_SURROGATE_PATTERN = /\p{Cs}/gu

export function normalizeName (name) {
  return name.replace(LONE_SURROGATE_PATTERN, '\ufffd').normalize('NFC').trim()
}

/** Returns the message for the user, or null when the name is valid. */
function getNameError (rawName) {
  const name = normalizeName(rawName)
  if (name === '') return 'Enter a name.'
  if (/[/:]/.test(name)) return 'A name can\'t contain "/" or ":".'
  if (name === '.' || name === '..') return `"${name}" can't be used as a name.`
  if (CONTROL_CHARACTER_PATTERN.test(name)) return 'A name can\'t contain line breaks or control characters.'
  if ([...name].length > MAX_NAME_LENGTH) return `A name can be at most ${MAX_NAME_LENGTH} characters long.`
  return null
}

/** For names that the user types: returns the normalized name or throws INVALID_NAME. */
export function validateName (rawName) {
  const userMessage = getNameError(rawName)
  if (userMessage) throw new AppError('INVALID_NAME', `validateName: name ${JSON.stringify(rawName)} is invalid`, { userMessage })
  return normalizeName(rawName)
}

/** For names that arrive with a file: returns the nearest valid name. */
export function sanitizeName (rawName) {
  const name = normalizeName((rawName ?? '').replace(/[/:]/g, '-').replace(/\p{Cc}/gu, ' '))
  if (name === '' || name === '.' || name === '..') return FALLBACK_NAME
  return name.length > MAX_NAME_LENGTH ? joinName(splitExtension(name)) : name
}

/** "Report.final.PDF" gives { stem: 'Report.final', extension: 'PDF' }. ".gitignore" has no extension. */
export function splitExtension (name) {
  const [, stem = name, extension = ''] = EXTENSION_PATTERN.exec(name) ?? []
  return { stem, extension }
}

export function getExtension (name) {
  return splitExtension(name).extension.toLowerCase()
}

/** Shortens the stem as far as needed to keep the suffix and the extension. */
export function joinName ({ stem, suffix = '', extension }) {
  const ending = extension === '' ? suffix : `${suffix}.${extension}`
  return [...stem].slice(0, MAX_NAME_LENGTH - [...ending].length).join('') + ending
}

/** Two names in one directory conflict when their keys are equal. */
export function getNameKey (name) {
  return name.toUpperCase().toLowerCase().normalize('NFC')
}

// The digit count precedes each number, so that text order is numeric order.
function encodeNumber (digits) {
  const significantDigits = digits.replace(/^0+(?=\d)/, '')
  return String(significantDigits.length).padStart(3, '0') + significantDigits
}

/** Orders names without regard to case or accents, with 2 before 10 and "a.txt" before "a (2).txt". */
export function getSortKey (name) {
  const { stem, extension } = splitExtension(name.toLowerCase().normalize('NFKD').replace(/[\u0300-\u036f]/g, ''))
  return `${stem.replace(/\d+/g, encodeNumber)}\t${extension.replace(/\d+/g, encodeNumber)}`
}
