// Cuts a name by its character count, for text that wraps: the system truncates only a single line in the middle.

const TAIL_LENGTH = 12

export function truncateMiddle (name, maxLength) {
  const characters = [...name]
  if (characters.length <= maxLength) return name
  return [...characters.slice(0, maxLength - TAIL_LENGTH - 1), '…', ...characters.slice(-TAIL_LENGTH)].join('')
}
