// Chooses where to split encoded text: after a line end when one is near, and never inside a character.

export const LOOKAHEAD_BYTES = 4096

const LINE_FEED = 0x0a
const CARRIAGE_RETURN = 0x0d

function isCharacterStart (unit, encoding) {
  if (encoding === 'utf-8') return (unit & 0xc0) !== 0x80
  if (encoding.startsWith('utf-16')) return (unit & 0xfc00) !== 0xdc00
  // No multi-byte legacy encoding has a trail byte this low.
  return unit < 0x30
}

// Returns an offset in [offset, offset + LOOKAHEAD_BYTES] that depends only on the bytes in that range.
export function findBlockStart (bytes, offset, encoding) {
  const unitBytes = encoding.startsWith('utf-16') ? 2 : 1
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  const getUnit = position => unitBytes === 1 ? bytes[position] : view.getUint16(position, encoding === 'utf-16le')
  let characterStart = null

  for (let position = offset; position <= offset + LOOKAHEAD_BYTES - 2 * unitBytes; position += unitBytes) {
    const unit = getUnit(position)
    if (unit === LINE_FEED || (unit === CARRIAGE_RETURN && getUnit(position + unitBytes) !== LINE_FEED)) return position + unitBytes
    if (characterStart === null && isCharacterStart(unit, encoding)) characterStart = position
  }
  return characterStart ?? offset
}
