// Small Word, Excel and PDF files, built in memory.

import { utils, write } from '@e965/xlsx'
import { strToU8, zipSync } from 'fflate'

const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
const DOCUMENT_NAMESPACES = {
  w: 'http://schemas.openxmlformats.org/wordprocessingml/2006/main',
  r: RELATIONSHIP_TYPE,
  wp: 'http://schemas.openxmlformats.org/drawingml/2006/wordprocessingDrawing',
  a: 'http://schemas.openxmlformats.org/drawingml/2006/main',
  pic: 'http://schemas.openxmlformats.org/drawingml/2006/picture'
}

function createRelationships (relationships) {
  const elements = relationships.map(({ id, type, target, isExternal }) => (
    `<Relationship Id="${id}" Type="${RELATIONSHIP_TYPE}/${type}" Target="${target}"${isExternal ? ' TargetMode="External"' : ''}/>`
  ))
  return `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${elements.join('')}</Relationships>`
}

export const createParagraph = (text, properties = '') => `<w:p><w:pPr>${properties}</w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`

export const PAGE_BREAK = '<w:p><w:r><w:br w:type="page"/></w:r></w:p>'

// `body` is WordprocessingML, and `parts` are further entries by path.
export function createDocx (body, { relationships = [], parts = {} } = {}) {
  const namespaces = Object.entries(DOCUMENT_NAMESPACES).map(([prefix, url]) => `xmlns:${prefix}="${url}"`).join(' ')
  const entries = {
    '[Content_Types].xml': '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"><Default Extension="xml" ContentType="application/xml"/></Types>',
    '_rels/.rels': createRelationships([{ id: 'main', type: 'officeDocument', target: 'word/document.xml' }]),
    'word/_rels/document.xml.rels': createRelationships(relationships),
    'word/document.xml': `<w:document ${namespaces}><w:body>${body}</w:body></w:document>`,
    ...parts
  }
  return zipSync(Object.fromEntries(Object.entries(entries).map(([path, xml]) => [path, strToU8(xml)])))
}

// A cell is a value or a SheetJS cell object.
export function createWorkbook (rowsBySheetName, { bookType = 'xlsx', hiddenSheetName } = {}) {
  const workbook = utils.book_new()
  for (const [name, rows] of Object.entries(rowsBySheetName)) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name)
  if (hiddenSheetName) utils.book_set_sheet_visibility(workbook, hiddenSheetName, 1)
  return new Uint8Array(write(workbook, { type: 'buffer', bookType }))
}

export const HELVETICA_FONT = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>'

// A font that is not embedded, whose Shift JIS codes only a CMap can map to Unicode.
export const SHIFT_JIS_FONT = `<< /Type /Font /Subtype /Type0 /BaseFont /MS-Gothic /Encoding /90ms-RKSJ-H /DescendantFonts [<<
  /Type /Font /Subtype /CIDFontType2 /BaseFont /MS-Gothic /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
  /FontDescriptor << /Type /FontDescriptor /FontName /MS-Gothic /Flags 4 >> >>] >>`

// Each page shows one PDF string, such as "(Hello)" or "<82a0>".
export function createPdf (pageStrings, { font = HELVETICA_FONT } = {}) {
  const pageIds = pageStrings.map((_, index) => 3 + 2 * index)
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageIds.length} /Kids [${pageIds.map(id => `${id} 0 R`).join(' ')}] >>`,
    ...pageStrings.flatMap((pdfString, index) => {
      const content = `BT /F1 12 Tf 72 700 Td ${pdfString} Tj ET`
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Resources << /Font << /F1 ${font} >> >> /Contents ${pageIds[index] + 1} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`
      ]
    })
  ]
  let pdf = '%PDF-1.4\n'
  const entries = objects.map((object, index) => {
    const entry = `${String(pdf.length).padStart(10, '0')} 00000 n \n`
    pdf += `${index + 1} 0 obj\n${object}\nendobj\n`
    return entry
  })
  const size = objects.length + 1
  return strToU8(`${pdf}xref\n0 ${size}\n0000000000 65535 f \n${entries.join('')}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${pdf.length}\n%%EOF`)
}
