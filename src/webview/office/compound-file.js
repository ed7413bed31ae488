// Reads streams from a Compound File, the container of Office 97-2003 files and of encrypted newer ones.

import { CFB } from '@e965/xlsx'

// Returns a function that gives a top-level stream's bytes by name, or null.
export function openCompoundFile (bytes) {
  const container = CFB.read(bytes, { type: 'array' })
  return name => {
    const entry = CFB.find(container, `/${name}`)
    return entry?.content ? Uint8Array.from(entry.content) : null
  }
}

export const createDataView = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
