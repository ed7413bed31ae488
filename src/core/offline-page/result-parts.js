// Divides an operation's result into parts, so that the app never parses one large message in a single task.

// The JSON length that a part aims at. One array item is never divided.
export const MAX_PART_LENGTH = 512 * 1024

const getJsonLength = value => JSON.stringify(value)?.length ?? 0

// MAX_PART_LENGTH is a multiple of 4, so each part of a base64 string decodes on its own.
export function splitString (text) {
  return Array.from({ length: Math.ceil(text.length / MAX_PART_LENGTH) }, (_, index) => text.slice(index * MAX_PART_LENGTH, (index + 1) * MAX_PART_LENGTH))
}

function splitArray (items) {
  const parts = []
  let partLength = Infinity
  for (const item of items) {
    const itemLength = getJsonLength(item)
    if (partLength + itemLength > MAX_PART_LENGTH) {
      parts.push([])
      partLength = 0
    }
    parts.at(-1).push(item)
    partLength += itemLength
  }
  return parts
}

// Returns one or more values of the same type as `result`, which mergeResultParts joins in order.
export function splitResult (result) {
  if (getJsonLength(result) <= MAX_PART_LENGTH) return [result]
  if (typeof result === 'string') return splitString(result)
  if (Array.isArray(result)) return splitArray(result)
  return Object.entries(result).flatMap(([key, value]) => splitResult(value).map(part => ({ [key]: part })))
}

// `merged` is undefined for the first part.
export function mergeResultParts (merged, part) {
  if (merged === undefined) return part
  if (typeof part === 'string' || Array.isArray(part)) return merged.concat(part)
  return { ...merged, ...Object.fromEntries(Object.entries(part).map(([key, value]) => [key, mergeResultParts(merged[key], value)])) }
}
