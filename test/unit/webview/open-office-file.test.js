import fc from 'fast-check'
import { zipSync } from 'fflate'

import { createDoc, createPpt, encryptPackage } from '#test/support/compound-file-fixtures.js'
import { createDocx, createWorkbook } from '#test/support/document-fixtures.js'
import { loadPageModule } from '#dev/stand-ins/load-page-module.js'
import { createMutationArbitrary } from '#test/support/mutate-bytes.js'

const { openOfficeFile } = loadPageModule('operations/open-office-file.js')
const { readPptSections } = loadPageModule('office/read-ppt-sections.js')

describe.each(['standard', 'agile'])('%s encryption', scheme => {
  const workbook = createWorkbook({ Sheet: [['secret']] })
  const encrypted = encryptPackage(workbook, { password: 'pässword', scheme })

  test('restores the package with the right password', async () => {
    const { bytes } = await openOfficeFile(encrypted, { format: 'xlsx', password: 'pässword' })
    expect(Buffer.compare(bytes, workbook)).toBe(0)
  })

  test('rejects another password with WRONG_PASSWORD', async () => {
    await expect(openOfficeFile(encrypted, { format: 'xlsx', password: 'password' })).rejects.toMatchObject({ code: 'WRONG_PASSWORD' })
  })
})

test('rejects an encrypted DOC file with UNSUPPORTED_ENCRYPTION', async () => {
  await expect(openOfficeFile(createDoc('x', { isEncrypted: true }), { format: 'doc' })).rejects.toMatchObject({ code: 'UNSUPPORTED_ENCRYPTION' })
})

test.each([
  ['docx', 'doc', createDocx('')],
  ['doc', 'docx', createDoc('x')],
  ['xls', 'xlsx', createWorkbook({ Sheet: [[1]] }, { bookType: 'xls' })],
  ['xls', 'xls', Buffer.from('<table><tr><td>1</td></tr></table>')]
])('finds format %s in a file declared as %s', async (expectedFormat, format, bytes) => {
  expect((await openOfficeFile(bytes, { format })).format).toBe(expectedFormat)
})

test('rejects a zip that is not an Office package', async () => {
  await expect(openOfficeFile(zipSync({ 'a.txt': Uint8Array.of(1) }), { format: 'docx' })).rejects.toMatchObject({ code: 'CORRUPT_FILE' })
})

test('rejects a package whose entries declare more than the limit', async () => {
  const bytes = Buffer.from(zipSync({ 'word/document.xml': new Uint8Array(500_000) }, { level: 0 }))
  bytes.writeUInt32LE(500_000_000, bytes.indexOf('PK\x01\x02') + 24)
  await expect(openOfficeFile(bytes, { format: 'docx' })).rejects.toMatchObject({ code: 'TOO_LARGE' })
})

test('returns sections or throws an error for any damaged PPT records', () => {
  const ppt = createPpt([{ title: 'One', body: 'first' }, { title: 'Two', body: 'second' }])
  const recordsOffset = Buffer.from(ppt).indexOf(Buffer.of(0x0f, 0, 0xe8, 0x03))
  fc.assert(fc.property(createMutationArbitrary(ppt.slice(recordsOffset, recordsOffset + 192)), records => {
    const bytes = ppt.slice()
    bytes.set(records, recordsOffset)
    try {
      return readPptSections(bytes).every(({ text }) => typeof text === 'string')
    } catch (error) {
      return error.message !== ''
    }
  }), { seed: 1, numRuns: 500 })
})
