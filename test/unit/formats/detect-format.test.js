import fc from 'fast-check'

import { createMemoryFileSystem } from '#dev/stand-ins/file-system.js'
import { detectFormat } from '#src/core/formats/detect-format.js'
import { FILE_FORMATS } from '#src/core/formats/file-formats.js'
import { findFormatBySignature, SIGNATURE_LENGTH } from '#src/core/formats/signatures.js'

const TRANSPORT_STREAM = 'G'.padEnd(188, '\0').repeat(4)
const HEADERS = [
  ['png', '\x89PNG\r\n\x1a\n'],
  ['jpeg', '\xff\xd8\xff\xe0'],
  ['heic', '\0\0\0\x18ftypheic'],
  ['mp4', '\0\0\0\x18ftypisom'],
  ['mkv', '\x1a\x45\xdf\xa3\x01matroska'],
  ['flv', 'FLV\x01\x05'],
  ['pdf', '%PDF-1.7'],
  ['docx', 'PK\x03\x04\0[Content_Types].xml\0word/document.xml'],
  ['zip', 'PK\x03\x04\0password/list.txt'],
  ['svg', '<?xml version="1.0"?>\n<svg xmlns="">'],
  ['code', '#!/bin/sh\necho'],
  ['text', 'BMW service history'],
  ['unknown', '\0\x01\x02\x03']
]

async function detect (name, content) {
  const fileSystem = createMemoryFileSystem()
  fileSystem.setBytes('/file', Buffer.from(content, 'latin1'))
  return (await detectFormat(fileSystem, { name, path: '/file' })).format
}

test('the extension comes before the content, in any case', async () => {
  expect(await detect('photo.JPG', '%PDF-1.7')).toBe('jpeg')
})

test.each(HEADERS)('a file without an extension is recognized as %s', async (format, header) => {
  expect(await detect('download', header)).toBe(format)
})

test('a .ts file with transport packets is video', async () => {
  expect(await detect('episode.ts', TRANSPORT_STREAM)).toBe('mpegts')
})

test('a .ts file with source text is code', async () => {
  expect(await detect('main.ts', 'G'.repeat(1000))).toBe('code')
})

test('a mutated header gives a known format or none', () => {
  const mutations = fc.array(fc.tuple(fc.nat(40), fc.nat(255)), { maxLength: 4 })
  fc.assert(fc.property(fc.constantFrom(...HEADERS), fc.nat(SIGNATURE_LENGTH), mutations, ([, header], length, changes) => {
    const bytes = Buffer.from(header.repeat(SIGNATURE_LENGTH).slice(0, length), 'latin1')
    for (const [index, value] of changes) bytes[index] = value
    expect([undefined, ...Object.keys(FILE_FORMATS)]).toContain(findFormatBySignature(bytes))
  }), { seed: 1, numRuns: 500 })
})
