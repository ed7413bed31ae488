// Chooses the text reader for a Word, Excel, PowerPoint or RTF file. Each reader's library loads on demand.

import { openOfficeFile } from '../operations/open-office-file.js'

async function readSheetSections (bytes) {
  const { readWorkbook } = await import('../operations/read-workbook.js')
  const sheets = await readWorkbook(bytes)
  return sheets.map(({ rows }, index) => ({ text: rows.map(cells => cells.join('\t')).join('\n'), position: { sheet: index + 1 } }))
}

export async function readOfficeSections (fileBytes, declaredFormat) {
  const { bytes, format } = await openOfficeFile(fileBytes, { format: declaredFormat })
  if (format === 'xlsx' || format === 'xls') return readSheetSections(bytes)
  if (format === 'doc') return (await import('../office/read-doc-sections.js')).readDocSections(bytes)
  if (format === 'ppt') return (await import('../office/read-ppt-sections.js')).readPptSections(bytes)
  return (await import('../office/read-parsed-sections.js')).readParsedSections(bytes, format)
}
