import { readFileSync } from 'node:fs'

import { createPdf, SHIFT_JIS_FONT } from '#dev/automation/create-pdf.js'
import { createDoc, createPpt, encryptPackage } from '#test/support/compound-file-fixtures.js'
import { createDocx, createParagraph, createWorkbook } from '#test/support/document-fixtures.js'
import { loadPageModule } from '#dev/stand-ins/load-page-module.js'

const { extractSections, MAX_TEXT_LENGTH } = loadPageModule('extraction/extract-sections.js')

async function extract (content, format) {
  const sections = await extractSections(new Uint8Array(Buffer.from(content)), { format })
  return sections.map(({ text, position }) => ({ text: text.trim(), position }))
}

test('returns a text file as one section with LF line ends', async () => {
  expect(await extract('one\r\ntwo\rthree', 'text')).toEqual([{ text: 'one\ntwo\nthree', position: { line: 1 } }])
})

test('leaves out terminal colour codes, which would join the word after them', async () => {
  expect((await extract('\x1b[31mfailed\x1b[0m', 'text'))[0].text).toBe('failed')
})

test('stops at MAX_TEXT_LENGTH', async () => {
  const [{ text }] = await extract('a'.repeat(MAX_TEXT_LENGTH + 10), 'code')
  expect(text.length).toBe(MAX_TEXT_LENGTH)
})

test('gives each PDF page with text its page number', async () => {
  expect(await extract(createPdf({ pageStrings: ['(First)', '()', '(Third)'] }), 'pdf')).toEqual([
    { text: 'First', position: { page: 1 } },
    { text: 'Third', position: { page: 3 } }
  ])
})

test('reads PDF text in a CJK font that is not embedded', async () => {
  expect(await extract(createPdf({ pageStrings: ['<82a082a2>'], font: SHIFT_JIS_FONT }), 'pdf')).toEqual([{ text: 'あい', position: { page: 1 } }])
})

test('rejects a PDF that needs a password with ENCRYPTED', async () => {
  await expect(extract(createPdf({ pageCount: 1, password: 'x' }), 'pdf')).rejects.toMatchObject({ code: 'ENCRYPTED' })
})

test('joins the runs of a DOCX paragraph and separates paragraphs', async () => {
  const docx = createDocx(`<w:p><w:r><w:t>quar</w:t></w:r><w:r><w:t>terly</w:t></w:r></w:p>${createParagraph('review')}`)
  expect(await extract(docx, 'docx')).toEqual([{ text: 'quarterly\nreview', position: {} }])
})

test('decodes RTF escapes in the declared code page', async () => {
  expect(await extract("{\\rtf1\\ansi\\ansicpg1251 \\'ec\\'e8\\'f0\\par}", 'rtf')).toEqual([{ text: 'мир', position: {} }])
})

test('reads the body of a DOC file', async () => {
  expect(await extract(createDoc('Größe “one”\rtwo\r'), 'doc')).toEqual([{ text: 'Größe “one”\ntwo', position: {} }])
})

test('reads PPT slides in presentation order', async () => {
  expect(await extract(createPpt([{ title: 'Café', body: '日本語' }, { title: 'Next', body: 'a\rb' }]), 'ppt')).toEqual([
    { text: 'Café\n日本語', position: { slide: 1 } },
    { text: 'Next\na\nb', position: { slide: 2 } }
  ])
})

test('gives each PPTX slide its slide number', async () => {
  const sections = await extract(readFileSync('dev/sample-library/files/Work/Launch plan.pptx'), 'pptx')
  expect(sections.slice(0, 2).map(section => section.position)).toEqual([{ slide: 1 }, { slide: 2 }])
})

test.each(['xlsx', 'xls'])('numbers the visible sheets of an %s workbook', async bookType => {
  const workbook = createWorkbook({ First: [['a', 1]], Lookup: [['hidden']], Last: [['b']] }, { bookType, hiddenSheetName: 'Lookup' })
  expect(await extract(workbook, bookType)).toEqual([{ text: 'a\t1', position: { sheet: 1 } }, { text: 'b', position: { sheet: 2 } }])
})

test('reads an RTF file that has the extension .doc', async () => {
  expect(await extract('{\\rtf1 letter\\par}', 'doc')).toEqual([{ text: 'letter', position: {} }])
})

test('rejects an encrypted package with ENCRYPTED', async () => {
  await expect(extract(encryptPackage(createDocx(''), { password: 'x' }), 'docx')).rejects.toMatchObject({ code: 'ENCRYPTED' })
})

describe.each(['pdf', 'rtf', 'docx', 'doc', 'xlsx', 'xls', 'pptx', 'ppt'])('format %s', format => {
  test.each([['is empty', []], ['holds binary noise', [1, 0, 254, 7, 0, 0, 200, 3]]])('rejects a file that %s', async (description, bytes) => {
    await expect(extract(bytes, format)).rejects.toMatchObject({ message: expect.any(String) })
  })
})
