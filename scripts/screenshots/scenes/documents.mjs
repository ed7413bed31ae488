// The document viewer: each renderer, and each of its states.

import { findInDocument, getDocumentFrame, openDocument, waitForDocument } from '#dev/automation/documents.js'
import { chooseOption, getButton } from '#dev/automation/organize.js'
import { openSeededFile } from '#dev/automation/viewer.js'
import { createPpt, encryptPackage } from '#test/support/compound-file-fixtures.js'
import { addDrawing, createDocx, createWorkbook } from '#test/support/document-fixtures.js'

const createScene = (name, arrange) => ({ name, options: { library: 'empty' }, arrange })

function createSampleScene (name, samplePath, arrange) {
  return createScene(name, async page => {
    await openDocument(page, { path: `dev/sample-library/files/${samplePath}` })
    await arrange?.(page)
  })
}

const createModeStep = label => async page => {
  await getButton(page, label).tap()
  await getButton(page, label).waitFor({ state: 'detached' })
  await waitForDocument(page)
}

async function showEncodings (page) {
  await getButton(page, 'More actions').tap()
  await chooseOption(page, 'Text encoding')
}

const OLD_SLIDES = [{ title: 'Winter timetable', body: 'Four crossings a day\rLast ferry at 18:15' }, { title: 'Fares', body: 'Residents pay half' }]
const CHART_WORKBOOK = addDrawing(createWorkbook({ Passengers: [['Route', 'May', 'June'], ['North pier', 1840, 3120]], 時刻表: [], 'Fares and concessions': [] }), ['chart', 'image'])
const MULTILINGUAL_TEXT = 'The ferry leaves the north pier at a quarter past five.\n\nフェリーは五時十五分に北の桟橋を出ます。\n\nتغادر العبارة الرصيف الشمالي في الخامسة والربع.\n'

export const scenes = [
  createSampleScene('code-find', 'Work/scripts/reports.py', page => findInDocument(page, 'quarter')),
  createSampleScene('log', 'Work/scripts/server.log'),
  createSampleScene('encodings', 'Work/scripts/server.log', showEncodings),
  createSampleScene('markdown', 'Work/Notes/planning.md'),
  createSampleScene('markdown-raw', 'Work/Notes/planning.md', createModeStep('Show raw text')),
  createSampleScene('rtf', 'Work/Notes/Meeting notes.rtf'),
  createSampleScene('word-pages', 'Clients/Harbour ferries/Proposal.docx'),
  createSampleScene('word-reading', 'Clients/Harbour ferries/Proposal.docx', createModeStep('Show reading view')),
  createSampleScene('excel', 'Inbox/Budget 2027.xlsx', page => getDocumentFrame(page).getByRole('cell').nth(1).tap()),
  createSampleScene('csv-no-matches', 'Work/Finance/expenses.csv', page => findInDocument(page, 'zeppelin')),
  createSampleScene('slides', 'Work/Launch plan.pptx'),
  createScene('text-only', page => openDocument(page, { name: 'Timetable 2003.ppt', content: createPpt(OLD_SLIDES) })),
  createScene('excel-charts', page => openDocument(page, { name: 'Passengers.xlsx', content: CHART_WORKBOOK })),
  createScene('text', page => openDocument(page, { name: '北の桟橋の冬の時刻表についての覚え書き（最終版）.txt', content: MULTILINGUAL_TEXT })),
  createScene('link', async page => {
    const frame = await openDocument(page, { name: 'links.md', content: '[Timetable](https://example.com/ferries/north-pier/winter-timetable?day=monday)' })
    await frame.getByRole('link').tap()
    await page.getByText('Open in another app?').waitFor()
  }),
  createScene('loading', async page => {
    await page.evaluate(() => { window.sheaf.platform.WebView = () => null })
    await openSeededFile(page, { name: 'Contract.docx', content: createDocx('') })
  }),
  createScene('empty', page => openDocument(page, { name: 'notes.txt', content: '' })),
  createScene('password', async page => {
    await openSeededFile(page, { name: 'Salaries.docx', content: encryptPackage(createDocx(''), { password: 'ferry' }) })
    await page.getByLabel('Password', { exact: true }).waitFor()
  })
]
