// Inbox, Browse, directories, categories, collections, and their sheets and dialogs.

import { pickFiles, seedDirectory, seedFiles } from '#dev/automation/files.js'
import {
  browseTo, chooseAddOption, chooseItemAction, chooseOption, getButton, getRow, selectItems, submitName
} from '#dev/automation/organize.js'
import { swipe } from '#dev/automation/touch.js'
import { enableVault } from '#dev/automation/vault.js'

const EMPTY_LIBRARY = { library: 'empty' }
const REPORT_NAME = 'Q3 board report.pdf'
const LONG_NAMES = [
  'Minutes of the extraordinary general meeting, second revision (final) v12.docx',
  '第三四半期の取締役会報告書と来年度の事業計画についての補足資料.pdf',
  'تقرير مجلس الإدارة للربع الثالث من السنة المالية.txt'
]
const LONG_DIRECTORY_NAMES = ['Correspondence with the harbour authority about the extension, 2019 to 2027', '顧客との契約書および関連する補足資料', 'Договоры']
const MAX_LENGTH_NAME = `${'Appendix to the minutes, '.repeat(10)}.docx`

const updateSettings = (page, changes) => page.evaluate(changes => window.sheaf.updateSettings(changes), changes)
const openShoot = page => browseTo(page, 'Clients', 'Fjord shoot')
const runInSequence = (...steps) => async page => { for (const step of steps) await step(page) }
const enableGrid = page => updateSettings(page, { viewMode: 'grid' })
const tapButton = name => page => getButton(page, name).tap()
const chooseReportAction = name => page => chooseItemAction(page, REPORT_NAME, name)
const selectPhotos = page => selectItems(page, ['DSC_2.jpg', 'DSC_9.jpg', 'DSC_11.jpg'])

function markVideoPartlyPlayed (page) {
  return page.evaluate(async () => {
    const { database, events } = window.sheaf.library
    await database.executeBatch([{ sql: "UPDATE files SET duration_ms = 2700000, position_ms = 1080000 WHERE extension = 'mp4'", params: [] }])
    events.emit('itemsChanged')
  })
}

// Replaces the database's answers, and then opens a listing that is not cached.
const openWithQuery = mode => async page => {
  await browseTo(page)
  await getRow(page, 'Work').waitFor()
  await page.evaluate(mode => {
    const { database } = window.sheaf.library
    const { query } = database
    const replaceQuery = () => mode === 'pending' ? new Promise(() => {}) : Promise.reject(new Error('disk I/O error'))
    database.query = (sql, params) => sql.includes('key_0') ? replaceQuery() : query(sql, params)
  }, mode)
  await getRow(page, 'Work').tap()
}

async function importToFullDisk (page) {
  await page.evaluate(() => window.sheaf.controls.setDiskFull(true))
  await pickFiles(page, [{ name: 'Contract.pdf' }, { name: LONG_NAMES[0] }], () => chooseAddOption(page, 'Import from Files'))
}

async function importDeniedPhotos (page) {
  await page.evaluate(() => window.sheaf.controls.setHasPhotoPermission(false))
  await chooseAddOption(page, 'Import photos')
}

async function openEmptyCollection (page) {
  await browseTo(page, 'New collection')
  await submitName(page, 'Receipts')
  await getRow(page, 'Receipts').tap()
}

// Nests the directories, and puts the files into the innermost.
async function seedLongNames (page) {
  let parentId
  for (const name of LONG_DIRECTORY_NAMES) parentId = (await seedDirectory(page, name, { parentId })).id
  await seedFiles(page, [...LONG_NAMES, MAX_LENGTH_NAME].map(name => ({ name })), { directoryId: parentId })
}

const openLongNames = runInSequence(seedLongNames, page => browseTo(page, ...LONG_DIRECTORY_NAMES))

async function showJobAndToast (page) {
  await chooseItemAction(page, REPORT_NAME, 'Copy')
  await chooseOption(page, 'Work')
  await page.evaluate(() => { window.sheaf.platform.fileSystem.copyFile = () => new Promise(() => {}) })
  await getButton(page, 'Copy here').tap()
  await chooseItemAction(page, 'DSC_4417.jpg', 'Add to collection')
  await chooseOption(page, 'Reading list')
}

export const scenes = [
  { name: 'inbox', arrange: markVideoPartlyPlayed },
  { name: 'inbox-swipe', arrange: page => swipe(getRow(page, 'brand-assets-2027.zip'), { dx: -150 }) },
  { name: 'inbox-empty', options: EMPTY_LIBRARY },
  { name: 'inbox-long-names', options: EMPTY_LIBRARY, arrange: page => seedFiles(page, LONG_NAMES.map(name => ({ name }))) },
  { name: 'inbox-selection', arrange: page => selectItems(page, [REPORT_NAME, 'DSC_4417.jpg']) },
  { name: 'browse', arrange: runInSequence(enableVault, browseTo) },
  { name: 'browse-empty', options: EMPTY_LIBRARY, arrange: browseTo },
  { name: 'browse-long-names', options: EMPTY_LIBRARY, arrange: runInSequence(seedLongNames, browseTo) },
  { name: 'browse-selection', arrange: runInSequence(browseTo, page => selectItems(page, ['Clients', 'Films'])) },
  { name: 'add-menu', arrange: runInSequence(browseTo, tapButton('Add')) },
  { name: 'invalid-name', arrange: runInSequence(page => chooseAddOption(page, 'New folder'), page => submitName(page, 'Q3/Q4')) },
  { name: 'directory-list', arrange: openShoot },
  { name: 'directory-grid', arrange: runInSequence(enableGrid, openShoot) },
  { name: 'directory-grid-selection', arrange: runInSequence(enableGrid, openShoot, selectPhotos) },
  { name: 'directory-long-names', options: EMPTY_LIBRARY, arrange: openLongNames },
  { name: 'directory-grid-long-names', options: EMPTY_LIBRARY, arrange: runInSequence(enableGrid, openLongNames) },
  { name: 'directory-missing', options: { ...EMPTY_LIBRARY, route: '/browse/directory/missing' } },
  { name: 'directory-empty', options: EMPTY_LIBRARY, arrange: runInSequence(page => seedDirectory(page, 'Work'), page => browseTo(page, 'Work')) },
  { name: 'directory-loading', arrange: openWithQuery('pending') },
  { name: 'directory-error', arrange: openWithQuery('rejected') },
  { name: 'selection-menu', arrange: runInSequence(enableVault, openShoot, selectPhotos, tapButton('More')) },
  { name: 'sort', arrange: runInSequence(openShoot, tapButton('Sort by Name, Ascending')) },
  { name: 'item-menu', arrange: runInSequence(enableVault, tapButton(`Actions for ${REPORT_NAME}`)) },
  { name: 'info', arrange: page => chooseItemAction(page, 'Coast at dusk.mp4', 'Info') },
  { name: 'rename', arrange: chooseReportAction('Rename') },
  { name: 'move', arrange: runInSequence(chooseReportAction('Move'), page => chooseOption(page, 'Work')) },
  { name: 'move-long-name', options: EMPTY_LIBRARY, arrange: runInSequence(openLongNames, page => chooseItemAction(page, MAX_LENGTH_NAME, 'Move')) },
  { name: 'job-and-toast', arrange: showJobAndToast },
  { name: 'delete', arrange: runInSequence(page => browseTo(page, 'Clients'), page => chooseItemAction(page, 'Fjord shoot', 'Delete')) },
  { name: 'import-failures', arrange: importToFullDisk },
  { name: 'photos-denied', arrange: importDeniedPhotos },
  { name: 'category', arrange: page => browseTo(page, 'Documents') },
  { name: 'category-empty', arrange: page => browseTo(page, 'Large files') },
  { name: 'collection', arrange: page => browseTo(page, 'Portfolio picks') },
  { name: 'collection-empty', arrange: openEmptyCollection },
  { name: 'collection-picker', arrange: chooseReportAction('Add to collection') }
]
