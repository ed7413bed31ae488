// Builds a PDF whose pages each show their number. With a password it is encrypted (40-bit RC4) and its pages are blank.

import { createHash } from 'node:crypto'

const PASSWORD_PADDING = Buffer.from('28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a', 'hex')
const DOCUMENT_ID = Buffer.alloc(16, 1)
const OWNER_ENTRY = Buffer.alloc(32, 2)
const ALL_PERMISSIONS = Buffer.from('fcffffff', 'hex')

// Node's OpenSSL no longer provides RC4.
function encryptRc4 (key, bytes) {
  const state = Array.from({ length: 256 }, (_, index) => index)
  const swapEntries = (first, second) => { [state[first], state[second]] = [state[second], state[first]] }
  for (let index = 0, swapIndex = 0; index < 256; index++) {
    swapIndex = (swapIndex + state[index] + key[index % key.length]) % 256
    swapEntries(index, swapIndex)
  }
  let swapIndex = 0
  return bytes.map((byte, position) => {
    const index = (position + 1) % 256
    swapIndex = (swapIndex + state[index]) % 256
    swapEntries(index, swapIndex)
    return byte ^ state[(state[index] + state[swapIndex]) % 256]
  })
}

function createEncryptionEntries (password) {
  const paddedPassword = Buffer.concat([Buffer.from(password), PASSWORD_PADDING], 32)
  const key = createHash('md5').update(Buffer.concat([paddedPassword, OWNER_ENTRY, ALL_PERMISSIONS, DOCUMENT_ID])).digest().subarray(0, 5)
  const [id, owner, user] = [DOCUMENT_ID, OWNER_ENTRY, encryptRc4(key, PASSWORD_PADDING)].map(bytes => `<${bytes.toString('hex')}>`)
  return `/ID [${id} ${id}] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${owner} /U ${user} >>`
}

const HELVETICA_FONT = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>'

// A font that is not embedded, whose Shift JIS codes only a CMap can map to Unicode.
export const SHIFT_JIS_FONT = `<< /Type /Font /Subtype /Type0 /BaseFont /MS-Gothic /Encoding /90ms-RKSJ-H /DescendantFonts [<<
  /Type /Font /Subtype /CIDFontType2 /BaseFont /MS-Gothic /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
  /FontDescriptor << /Type /FontDescriptor /FontName /MS-Gothic /Flags 4 >> >>] >>`

// `pageStrings` replaces the pages' text with PDF strings, such as "(Hello)" or "<82a0>".
export function createPdf ({ pageStrings, pageCount = pageStrings.length, font = HELVETICA_FONT, password }) {
  const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 1)
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageCount} /Kids [${pageNumbers.map(page => `${2 * page + 1} 0 R`).join(' ')}] /MediaBox [0 0 595 842]
      /Resources << /Font << /F1 ${font} >> >> >>`,
    ...pageNumbers.flatMap(page => {
      const pdfString = pageStrings?.[page - 1] ?? `(Chapter ${page})`
      const content = password ? '' : `BT /F1 48 Tf 72 720 Td ${pdfString} Tj ET`
      return [`<< /Type /Page /Parent 2 0 R /Contents ${2 * page + 2} 0 R >>`, `<< /Length ${content.length} >>\nstream\n${content}\nendstream`]
    })
  ]

  let body = '%PDF-1.4\n'
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`
    body += `${index + 1} 0 obj\n${object}\nendobj\n`
  })
  const trailer = `<< /Size ${objects.length + 1} /Root 1 0 R ${password ? createEncryptionEntries(password) : ''} >>`
  return Buffer.from(`${body}${crossReferences}trailer\n${trailer}\nstartxref\n${body.length}\n%%EOF\n`)
}
