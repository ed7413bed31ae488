// A five-page report and a one-page invoice, printed by Chromium.

import { PALETTES, drawLandscape } from './artwork.mjs'
import { getOutputPath } from './tools.mjs'

const STYLE = `<style>
  body { margin: 0; font: 20px/1.55 'Liberation Sans', sans-serif; color: #211E1A }
  section { break-after: page; padding: 72px }
  h1 { font-size: 56px; line-height: 1.1; margin: 32px 0 8px }
  h2 { font-size: 36px; margin: 0 0 24px; padding-bottom: 12px; border-bottom: 4px solid #1F4E5F }
  table { width: 100%; margin: 32px 0; border-collapse: collapse }
  th, td { padding: 12px; border-bottom: 1px solid #D5CDBF; text-align: right }
  th { background: #EFE8DC }
  tr > :first-child { text-align: left }
</style>`

const renderRow = (cells, tag) => `<tr>${cells.map(cell => `<${tag}>${cell}</${tag}>`).join('')}</tr>`
const renderTable = (header, ...rows) => `<table>${renderRow(header, 'th')}${rows.map(row => renderRow(row, 'td')).join('')}</table>`

function renderBarChart (valuesByLabel) {
  const bars = Object.entries(valuesByLabel).map(([label, value], barIndex) => `
    <rect x="${barIndex * 110}" y="${340 - value * 3}" width="84" height="${value * 3}" fill="${barIndex < 3 ? '#6E93A9' : '#1F4E5F'}"/>
    <text x="${barIndex * 110 + 42}" y="${330 - value * 3}" text-anchor="middle">${value}k</text>
    <text x="${barIndex * 110 + 42}" y="370" text-anchor="middle">${label}</text>`)
  return `<svg width="640" height="380">${bars.join('')}</svg>`
}

const REPORT_PAGES = [
  `${drawLandscape({ width: 650, height: 520, palette: PALETTES.morning, seed: 3 })}
   <h1>Q3 board report</h1><p>July to September 2026</p>
   <p>Summary, passengers, revenue and the outlook for the winter timetable.</p>`,
  `<h2>Summary</h2>
   <p>The summer season closed ahead of plan. All four routes ran a full timetable, and 97 of every 100 crossings left on time.</p>
   <ul><li>The night ferry carried twice its forecast.</li><li>Fuel use per crossing fell by 8%.</li><li>The north pier reopened in August.</li></ul>
   ${renderTable(['Route', 'Crossings', 'On time'], ['Outer islands', '1,104', '96%'], ['North pier', '736', '98%'], ['Lighthouse', '368', '99%'], ['Night ferry', '184', '95%'])}`,
  `<h2>Passengers</h2>
   <p>Traffic peaked in July and stayed above last year until the end of September. Half of all tickets are now bought before the day of travel.</p>
   ${renderBarChart({ Apr: 41, May: 56, Jun: 78, Jul: 102, Aug: 96, Sep: 71 })}`,
  `<h2>Revenue</h2>
   <p>Ticket revenue rose 12% over the quarter, led by renewals in season passes. Freight held steady, and the café paid for its refit.</p>
   ${renderTable(['Thousands', 'Q2', 'Q3', 'Change'], ['Tickets', '1,840', '2,061', '+12%'], ['Freight', '612', '618', '+1%'], ['Café', '148', '203', '+37%'], ['Total', '2,600', '2,882', '+11%'])}`,
  `<h2>Outlook</h2>
   <p>The winter timetable starts on 1 November. One vessel goes into dock for six weeks, and the lighthouse route runs at weekends only.</p>
   <p>The board is asked to approve the budget for 2027 and a quarterly review of fares.</p>`
]

const INVOICE_PAGES = [
  `<h1>Invoice 0417</h1><p>Fjord shoot, two days on location. Payment is due within 30 days.</p>
   ${renderTable(['Item', 'Quantity', 'Amount'], ['Photography', '2 days', '2,400.00'], ['Retouching', '14 pictures', '840.00'], ['Boat hire', '1 day', '380.00'], ['Total', '', '3,620.00'])}`
]

export async function generatePdfs (page) {
  for (const [path, pages] of [['Inbox/Q3 board report.pdf', REPORT_PAGES], ['Clients/Fjord shoot/Invoice.pdf', INVOICE_PAGES]]) {
    await page.setContent(STYLE + pages.map(content => `<section>${content}</section>`).join(''))
    await page.pdf({ path: getOutputPath(path), format: 'A4', printBackground: true })
  }
}
