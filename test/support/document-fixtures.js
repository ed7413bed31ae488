// Small Word and Excel files, built in memory.

import { utils, write } from '@e965/xlsx'
import { strToU8, unzipSync, zipSync } from 'fflate'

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

// Gives the first sheet of an XLSX workbook a drawing part with relationships of these types, such as 'chart' and 'image'.
export function addDrawing (workbook, types) {
  const relationships = types.map((type, index) => ({ id: `item${index}`, type, target: `../media/${type}${index}` }))
  return zipSync({
    ...unzipSync(workbook),
    'xl/worksheets/_rels/sheet1.xml.rels': strToU8(createRelationships([{ id: 'drawing', type: 'drawing', target: '../drawings/drawing1.xml' }])),
    'xl/drawings/_rels/drawing1.xml.rels': strToU8(createRelationships(relationships))
  })
}
