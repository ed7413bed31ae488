// Writes zip files byte by byte, so that tests can make the malformed and legacy ones that zip libraries refuse to.

import { crc32, deflateRawSync } from 'node:zlib'

function packFields (fields) {
  return Buffer.concat(fields.map(([byteCount, value]) => {
    const buffer = Buffer.alloc(byteCount)
    buffer.writeUIntLE(value, 0, byteCount)
    return buffer
  }))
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
  const endRecord = packFields([[4, 0x06054b50], [4, 0], [2, entries.length], [2, entries.length], [4, centralDirectory.length], [4, offset], [2, 0]])
  return Buffer.concat([...localRecords, centralDirectory, endRecord])
}
