// Word, Excel and PowerPoint files.

import { readFileSync, writeFileSync } from 'node:fs'
import { utils, write } from '@e965/xlsx'
import { Document, HeadingLevel, ImageRun, Packer, Paragraph, Table, TableCell, TableRow, WidthType } from 'docx'
import PptxGenJS from 'pptxgenjs'

import { PALETTES, drawLandscape } from './artwork.mjs'
import { getOutputPath, getTemporaryPath, rasterizeSvg } from './tools.mjs'

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec']
const SEASONAL_FACTORS = [0.6, 0.6, 0.7, 0.9, 1.1, 1.4, 1.7, 1.6, 1.2, 0.9, 0.7, 0.6]
const MONTHLY_COSTS = { Crew: 182000, Fuel: 96400, Maintenance: 41200, 'Harbour fees': 28800, Insurance: 17500, Café: 12300, Marketing: 8600 }
const MONTHLY_REVENUE = { 'Outer islands': 264000, 'North pier': 148000, Lighthouse: 61000, 'Night ferry': 39000 }

const buildMonthlyRows = (label, amounts) => [
  [label, ...MONTHS],
  ...Object.entries(amounts).map(([name, amount]) => [name, ...SEASONAL_FACTORS.map(factor => ({ t: 'n', z: '#,##0', v: Math.round(amount * factor) }))])
]

function writeWorkbook (path, rowsBySheetName) {
  const workbook = utils.book_new()
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, { ...utils.aoa_to_sheet(rows), '!cols': [{ wch: 18 }] }, sheetName)
  }
  writeFileSync(getOutputPath(path), write(workbook, { type: 'buffer', compression: true }))
}

async function writeProposal (picturePath) {
  const createHeading = text => new Paragraph({ text, heading: HeadingLevel.HEADING_1 })
  const createRow = cells => new TableRow({ children: cells.map(text => new TableCell({ children: [new Paragraph(text)] })) })
  const schedule = [['Stage', 'Weeks', 'Result'], ['Survey', '2', 'Map of every sign'], ['Design', '5', 'Type, colour and symbols'], ['Pilot', '3', 'North pier fitted']]
  const children = [
    new Paragraph({ text: 'Signs for the harbour', heading: HeadingLevel.TITLE }),
    new Paragraph({ children: [new ImageRun({ type: 'jpg', data: readFileSync(picturePath), transformation: { width: 600, height: 338 } })] }),
    createHeading('The brief'),
    new Paragraph('Passengers should find the right pier in fog, in the dark and in a hurry. This proposal replaces 140 signs with one family that reads from 30 metres.'),
    createHeading('What we deliver'),
    ...['A sign family in three sizes', 'Timetable boards for each pier', 'A quarterly check of wear and lighting'].map(text => new Paragraph({ text, bullet: { level: 0 } })),
    createHeading('Schedule'),
    new Table({ width: { size: 9000, type: WidthType.DXA }, columnWidths: [2500, 1500, 5000], rows: schedule.map(createRow) })
  ]
  const styles = { default: { document: { run: { font: 'Arial', size: 24 }, paragraph: { spacing: { before: 80, after: 120 } } } } }
  const document = new Document({ creator: 'Sheaf', lastModifiedBy: 'Sheaf', styles, sections: [{ children }] })
  writeFileSync(getOutputPath('Clients/Harbour ferries/Proposal.docx'), await Packer.toBuffer(document))
}

async function writePresentation (picturePath) {
  const presentation = Object.assign(new PptxGenJS(), { author: 'Sheaf', company: 'Sheaf', title: 'Night ferry launch' })
  const textStyle = { x: 0.6, w: 8.8, fontFace: 'Arial', color: '1F4E5F' }
  const addSlide = title => Object.assign(presentation.addSlide(), { background: { color: 'F8F6F1' } })
    .addText(title, { ...textStyle, y: 0.4, h: 0.8, fontSize: 32, bold: true })

  presentation.addSlide()
    .addImage({ path: picturePath, x: 0, y: 0, w: '100%', h: '100%' })
    .addText('Night ferry launch', { ...textStyle, y: 4.3, h: 1, fontSize: 44, bold: true, color: 'FFD9A0' })
  const goals = ['One crossing every night from May', 'Cabins bookable 90 days ahead', 'Break even by the third quarter']
  addSlide('Goals').addText(goals.map(text => ({ text, options: { bullet: true } })), { ...textStyle, y: 1.4, h: 3, fontSize: 24, paraSpaceAfter: 14, valign: 'top' })
  const passengers = [{ name: 'Passengers', labels: MONTHS.slice(4, 10), values: [1800, 3100, 4600, 4400, 2900, 1700] }]
  addSlide('Expected passengers').addChart('bar', passengers, { x: 0.6, y: 1.3, w: 8.8, h: 3.9, chartColors: ['C8432B'] })
  const milestones = [['March', 'Sea trials'], ['April', 'Bookings open'], ['May', 'First crossing']]
  addSlide('Milestones').addTable(milestones, { ...textStyle, y: 1.5, rowH: 0.8, fontSize: 22, valign: 'middle', border: { pt: 1, color: 'D5CDBF' } })
  await presentation.writeFile({ fileName: getOutputPath('Work/Launch plan.pptx'), compression: true })
}

export async function generateOfficeFiles (page) {
  const picture = drawLandscape({ width: 1280, height: 720, palette: PALETTES.dusk, seed: 5 })
  const picturePath = await rasterizeSvg(page, picture, getTemporaryPath('office.jpg'))
  await writeProposal(picturePath)
  await writePresentation(picturePath)
  writeWorkbook('Inbox/Budget 2027.xlsx', {
    Costs: buildMonthlyRows('Cost', MONTHLY_COSTS),
    Assumptions: [['Subject', 'Assumption'], ['Fuel', 'Price fixed until June'], ['Fares', 'Reviewed quarterly'], ['Dock', 'Six weeks in November']]
  })
  writeWorkbook('Work/Finance/Quarterly forecast.xlsx', { Revenue: buildMonthlyRows('Route', MONTHLY_REVENUE), Costs: buildMonthlyRows('Cost', MONTHLY_COSTS) })
}
