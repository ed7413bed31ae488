// Paths through every screen, sheet, dialog and player of the sample library.
// A step is { locate(page), act(locator)? }: its screen counts as reached once the element shows. A step that is a function only arranges.

import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js'

import { createPdf } from '#dev/automation/create-pdf.js'
import { openDocument } from '#dev/automation/documents.js'
import { pickFiles } from '#dev/automation/files.js'
import { browseTo, chooseAddOption } from '#dev/automation/organize.js'
import { longPress, swipe } from '#dev/automation/touch.js'
import { setUnlockResult } from '#dev/automation/vault.js'
import { pauseAt } from '#dev/automation/video.js'
import { openSeededFile, submitPassword } from '#dev/automation/viewer.js'

const findControl = (role, name) => ({ locate: page => page.getByRole(role, { name, exact: true }) })
const findButton = name => findControl('button', name)
const findText = text => ({ locate: page => page.getByText(text) })
const tapControl = (role, name) => ({ ...findControl(role, name), act: control => control.tap() })
const tapButton = name => tapControl('button', name)
const tapButtons = (...names) => names.map(tapButton)
const tapTab = name => tapControl('tab', name)
const tapRadio = name => tapControl('radio', name)
const fillField = (label, text) => ({ locate: page => page.getByLabel(label), act: field => field.fill(text) })
const openPath = (...names) => page => browseTo(page, ...names)
const pressBack = page => page.evaluate(() => window.sheaf.platform.backButton.press())

const REPORT_MENU_LABEL = 'Actions for Q3 board report.pdf'
const OPEN_EPISODE = [openPath('Films', 'Northern Light S01E01.mkv'), page => pauseAt(page, 12_000)]

async function openEncryptedArchive (page) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { password: 'secret', useWebWorkers: false })
  await writer.add('a.txt', new Uint8ArrayReader(new Uint8Array(8)))
  await openSeededFile(page, { name: 'Locked.zip', content: await writer.close() })
}

async function importToFullDisk (page) {
  await page.evaluate(() => window.sheaf.controls.setDiskFull(true))
  await pickFiles(page, [{ name: 'a.bin' }], () => chooseAddOption(page, 'Import from Files'))
}

const stallCopies = page => page.evaluate(() => { window.sheaf.platform.fileSystem.copyFile = () => new Promise(() => {}) })
const failQueries = page => page.evaluate(() => { window.sheaf.library.database.query = () => Promise.reject(new Error('disk I/O error')) })

export const TOURS = {
  'the Inbox': [
    { ...findButton(/^DSC_4417\.jpg,/), act: row => swipe(row, { dx: -150 }) },
    ...tapButtons('Add to collection', /^Reading list,/),
    tapControl('alert', /Reading list$/),
    { ...findButton(/^Q3 board report\.pdf,/), act: longPress },
    ...tapButtons('More', 'Close', 'Cancel', 'Add', 'New folder', 'Cancel'),
    importToFullDisk,
    findButton('OK')
  ],
  'the item actions': [
    ...tapButtons(REPORT_MENU_LABEL, 'Info'),
    findButton(/^Show in folder/),
    ...tapButtons('Close', REPORT_MENU_LABEL, 'Delete', 'Cancel', REPORT_MENU_LABEL, 'Rename', 'Cancel'),
    stallCopies,
    ...tapButtons(REPORT_MENU_LABEL, 'Copy', /^Work,/, 'Copy here'),
    findButton('Cancel')
  ],
  'Browse and its directories': [
    tapTab('Browse'),
    ...tapButtons(/^Clients,/, /^Fjord shoot,/, /^Sort by/, 'Close', 'Folder actions', 'Close', 'Show as grid'),
    { ...findButton(/^DSC_2\.jpg,/), act: longPress },
    ...tapButtons('Cancel', 'Go to Browse', /^Large files,/),
    findButton('Import from Files'),
    tapButton('Back'),
    failQueries,
    tapButton(/^Work,/),
    findButton('Try again')
  ],
  'a collection': [
    openPath('Portfolio picks'),
    ...tapButtons(/^Actions for/, 'Change position'),
    findButton('Move to top'),
    ...tapButtons('Close', 'Collection actions'),
    findButton('Delete collection')
  ],
  Search: [
    tapTab('Search'),
    fillField('Search files', 'quarter'),
    findText('Content matches'),
    ...tapButtons('Filter by date', 'Past year', 'Filter by folder'),
    findButton(/^Work,/),
    ...tapButtons('Close', 'Filter by type', 'Archives'),
    findButton('Clear filters')
  ],
  Storage: [
    tapTab('Storage'),
    tapButton(/largest files$/),
    findButton(/^Actions for/),
    ...tapButtons('Back', 'Review', /^Keep one/, 'Delete'),
    findButton('Cancel')
  ],
  Settings: [
    tapTab('Settings'),
    ...tapButtons(/^Default sort/, 'Close', 'About privacy', 'Back', 'Open-source licences', /^SQLite/),
    findButton('Close')
  ],
  'the vault': [
    tapTab('Settings'),
    tapControl('switch', 'Use vault'),
    tapButton(/^Open vault/),
    page => page.getByRole('button', { name: 'Lock vault' }).waitFor().then(() => setUnlockResult(page, 'cancelled')),
    tapButton('Lock vault'),
    findButton('Unlock')
  ],
  'the video player': [
    ...OPEN_EPISODE,
    ...tapButtons('Search transcript', 'Close search', 'More actions', 'Close'),
    tapButton('Play'),
    page => pauseAt(page, 39_000),
    tapButton('Play'),
    findButton('Play next')
  ],
  'the full-screen video player': [
    ...OPEN_EPISODE,
    ...tapButtons('Full screen', 'Lock controls', 'Unlock controls'),
    page => page.setViewportSize({ width: 568, height: 320 }),
    tapButton(/^Subtitles:/),
    findButton('Load subtitle file…')
  ],
  'the track sheet': [
    ...OPEN_EPISODE,
    tapButton(/^Audio: (?!loading)/),
    tapRadio('Speed'),
    tapRadio('Subtitles'),
    ...tapButtons(/^Encoding/, 'Back to subtitles', 'Load subtitle file…'),
    findButton('Choose from Files')
  ],
  'the audio player, its queue and the mini player': [
    openPath('Audio', '01 First Light.mp3'),
    ...tapButtons('Pause', /^Speed,/),
    tapRadio('0.5×'),
    ...tapButtons(/^Sleep timer/, 'Close', /^Queue actions for/, 'Remove from queue'),
    pressBack,
    findButton('Close player')
  ],
  'the image viewer': [openPath('Images', 'DSC_4417.jpg'), findButton(/^Show /), tapButton('More actions'), findButton('Info')],
  'the PDF viewer': [...tapButtons(/^Q3 board report\.pdf,/, /Go to page$/), findButton('Cancel')],
  'the code viewer': [
    openPath('Code & Text', 'migrate_orders.py'),
    tapButton('Find in document'),
    fillField('Text to find', 'def'),
    findButton('Next match')
  ],
  'the Markdown viewer': [
    page => openDocument(page, { name: 'Notes.md', content: '# Notes' }),
    tapButton('Show raw text'),
    findButton('Show rendered'),
    ...tapButtons('More actions', /^Text encoding/),
    findButton(/^Unicode/)
  ],
  'the spreadsheet viewer': [page => openDocument(page, { name: 'Costs.xlsx', path: 'dev/sample-library/files/Inbox/Budget 2027.xlsx' }), findButton('Find in document')],
  'the slide viewer': [openPath('Work', 'Launch plan.pptx'), findButton('Show reading view')],
  'the password form': [
    page => openSeededFile(page, { name: 'Locked.pdf', content: createPdf({ pageCount: 1, password: 'a' }) }),
    page => submitPassword(page, 'b'),
    findText('Incorrect password.')
  ],
  'the Unsupported card': [page => openSeededFile(page, { name: 'model.blend', content: new Uint8Array(8) }), findButton('Open in…')],
  'the archive sheet': [openEncryptedArchive, tapButton('Extract here'), findButton('Extract')]
}
