// Writes zip files byte by byte, so that tests can make the malformed and legacy ones that zip libraries refuse to.

import { crc32, deflateRawSync } from 'node:zlib'

const MAX_16_BIT_COUNT = 0xffff

// A field is [byteCount, value]. No value needs more than 4 bytes.
function packFields (fields) {
  const buffer = Buffer.alloc(fields.reduce((sum, [byteCount]) => sum + byteCount, 0))
  let offset = 0
  for (const [byteCount, value] of fields) {
    buffer.writeUIntLE(value, offset, Math.min(byteCount, 4))
    offset += byteCount
  }
  return buffer
}

function buildEndRecords ({ entryCount, length, offset }) {
  const shortCount = Math.min(entryCount, MAX_16_BIT_COUNT)
  const zip64Fields = [
    [4, 0x06064b50], [8, 44], [2, 45], [2, 45], [8, 0], [8, entryCount], [8, entryCount], [8, length], [8, offset],
    [4, 0x07064b50], [4, 0], [8, offset + length], [4, 1]
  ]
  const endFields = [[4, 0x06054b50], [4, 0], [2, shortCount], [2, shortCount], [4, length], [4, offset], [2, 0]]
  return packFields(entryCount < MAX_16_BIT_COUNT ? endFields : [...zip64Fields, ...endFields])
}

/** An entry is { name (text, or bytes in a legacy encoding), content?, method?, declaredSize?, unixMode? }. */
export function buildZip (entries) {
  const localRecords = []
  const centralRecords = []
  let offset = 0

  for (const { name, content = '', method = 8, declaredSize, unixMode = 0 } of entries) {
    const nameBytes = Buffer.from(name)
    const bytes = Buffer.from(content)
    const data = method === 0 ? bytes : deflateRawSync(bytes)
    const flags = typeof name === 'string' ? 0x800 : 0
    const sharedFields = packFields([
      [2, 20], [2, flags], [2, method], [2, 0x6000], [2, 0x5c21], [4, crc32(bytes)], [4, data.length], [4, declaredSize ?? bytes.length], [2, nameBytes.length], [2, 0]
    ])
    centralRecords.push(Buffer.concat([
      packFields([[4, 0x02014b50], [2, 0x0314]]), sharedFields, packFields([[2, 0], [2, 0], [2, 0], [2, 0], [2, unixMode], [4, offset]]), nameBytes
    ]))
    localRecords.push(Buffer.concat([packFields([[4, 0x04034b50]]), sharedFields, nameBytes, data]))
    offset += localRecords.at(-1).length
  }

  const centralDirectory = Buffer.concat(centralRecords)
  return Buffer.concat([...localRecords, centralDirectory, buildEndRecords({ entryCount: entries.length, length: centralDirectory.length, offset })])
}
