import { MAX_CELL_LENGTH } from '#src/core/offline-page/limits.js'
import { readDelimitedText } from '#src/webview/operations/read-delimited-text.js'
import { getColumnName, layOutSheet } from '#src/webview/viewer/table/sheet-layout.js'
import { addDrawing, createWorkbook } from '#test/support/document-fixtures.js'
import { loadPageModule } from '#dev/stand-ins/load-page-module.js'

const { readWorkbook } = loadPageModule('operations/read-workbook.js')

const readCsv = (text, options) => readDelimitedText(Buffer.from(text), { format: 'csv', ...options })

describe('readDelimitedText', () => {
  test.each([
    ['commas', 'id,price\n007,1/2\n', [['id', 'price'], ['007', '1/2']]],
    ['semicolons with decimal commas', 'a;b\r\n1,5;2,5\r\n3,5;4,5', [['a', 'b'], ['1,5', '2,5'], ['3,5', '4,5']]],
    ['tabs', 'a\tb\nx, y\tz', [['a', 'b'], ['x, y', 'z']]],
    ['a title above the header', 'Sales, 2026\n\na;b;c\n1;2;3', [['Sales, 2026'], [''], ['a', 'b', 'c'], ['1', '2', '3']]],
    ['a sep= line', 'sep=|\na,b|c', [['a,b', 'c']]],
    ['quoted delimiters and line ends', 'a,b\n"x,\ny","say ""hi"""', [['a', 'b'], ['x,\ny', 'say "hi"']]],
    ['empty rows at the end', 'a,b\n,\n \n\n', [['a', 'b']]],
    ['one column', 'name\nAda', [['name'], ['Ada']]]
  ])('reads %s', async (description, text, expectedRows) => {
    expect((await readCsv(text)).rows).toEqual(expectedRows)
  })

  test('maps a line number to its row past a value with line ends', async () => {
    expect((await readCsv('a,b\n"1\n2\n3",x\nlast,y', { line: 5 })).rowIndex).toBe(2)
  })

  test('truncates a value at MAX_CELL_LENGTH and reports it', async () => {
    const expectedRows = [['x'.repeat(MAX_CELL_LENGTH), 'b']]
    expect(await readCsv(`${'x'.repeat(MAX_CELL_LENGTH + 1)},b`)).toMatchObject({ rows: expectedRows, hasTruncatedCell: true })
  })

  test('reports the first row with an unmatched quote', async () => {
    expect((await readCsv('a,b\n1,2\n"3,4\n5,6')).malformedRowIndex).toBe(2)
  })
})

describe('readWorkbook', () => {
  test('applies number and date formats', async () => {
    const cells = [{ t: 'n', v: 1234.5, z: '#,##0.00' }, { t: 'n', v: 0.25, z: '0%' }, { t: 'n', v: 46_023, z: 'yyyy-mm-dd' }]
    expect((await readWorkbook(createWorkbook({ Sheet: [cells] })))[0].rows).toEqual([['1,234.50', '25%', '2026-01-01']])
  })

  test.each([
    [['chart'], ['chart']],
    [['image', 'chart', 'image'], ['chart', 'picture']],
    [[], []]
  ])('reports a drawing of %j as %j, on its own sheet only', async (relationshipTypes, expectedTypes) => {
    const sheets = await readWorkbook(addDrawing(createWorkbook({ Sales: [[1]], Notes: [[2]] }), relationshipTypes))
    expect(sheets.map(sheet => sheet.drawingTypes)).toEqual([expectedTypes, []])
  })

  test('keeps empty rows and columns before the values', async () => {
    expect((await readWorkbook(createWorkbook({ Sheet: [[], [null, 'B2']] })))[0].rows).toEqual([[], ['', 'B2']])
  })
})

describe('layOutSheet', () => {
  test('finds the header below title rows', () => {
    expect(layOutSheet({ rows: [['Report'], [], ['Region', '2025', '2026'], ['North', '1', '2']] }).headerRowIndex).toBe(2)
  })

  test('finds no header when the first row holds values', () => {
    expect(layOutSheet({ rows: [['North', '1.5'], ['South', '2']] }).headerRowIndex).toBeNull()
  })

  test('lets long text overflow into empty cells only', () => {
    const layout = layOutSheet({ rows: [['x'.repeat(99), '', 'stop']] })
    expect(layout.getCellBounds(0, 0).width).toBe(layout.offsets[2])
  })
})

test.each([[0, 'A'], [25, 'Z'], [26, 'AA'], [701, 'ZZ'], [702, 'AAA']])('getColumnName(%i) is %s', (columnIndex, expectedName) => {
  expect(getColumnName(columnIndex)).toBe(expectedName)
})
