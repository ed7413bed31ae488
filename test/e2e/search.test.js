import { seedDirectory, seedFiles } from '#dev/automation/files.js'
import { chooseItemAction, chooseOption, getButton, getDialog, getRow, openTab, submitName } from '#dev/automation/organize.js'
import { getResultRows, getSearchField, searchFor } from '#dev/automation/search.js'
import { getVideoTimeMs, waitForPlayback } from '#dev/automation/video.js'
import { openApp } from '#test/support/chromium/open-app.js'

const SAMPLE_DIRECTORY = 'dev/sample-library/files'

async function openSearch (files) {
  const { page } = await openApp({ route: '/search' })
  await seedFiles(page, files)
  return page
}

const listLabels = rows => rows.evaluateAll(elements => elements.map(element => element.getAttribute('aria-label')))
const createNumberedFiles = (count, stem, content) => Array.from({ length: count }, (_, index) => ({ name: `${stem} ${index}.txt`, content }))

test('shows recent files for a query of one character', async () => {
  const page = await openSearch([{ name: 'tide.txt' }])
  await searchFor(page, 'x')
  await getRow(page, 'tide.txt').waitFor()
  expect(await page.getByRole('heading', { name: 'Recent files' }).count()).toBe(1)
})

test('keeps every typed character and the focus while results arrive', async () => {
  const page = await openSearch([{ name: 'low tide.txt', content: 'x' }])
  await getSearchField(page).tap()
  await page.keyboard.type('low tide')
  await getResultRows(page, 'name').waitFor()
  expect(await getSearchField(page).inputValue()).toBe('low tide')
})

test('a late result of an earlier query does not replace the current one', async () => {
  const page = await openSearch([{ name: 'alpha.jpg' }, { name: 'beta.jpg' }])
  await page.evaluate(() => {
    const { database } = window.sheaf.platform
    const { query } = database
    const released = new Promise(resolve => { window.releaseAlpha = resolve })
    database.query = (sql, params) => params.includes('"alpha"*') ? released.then(() => query(sql, params)) : query(sql, params)
  })
  await searchFor(page, 'alpha')
  await searchFor(page, 'beta')
  await getResultRows(page, 'name').waitFor()

  await page.evaluate(() => window.releaseAlpha())
  await page.waitForFunction(() => Object.values(window.sheaf.store.getState().api.queries).every(({ status }) => status !== 'pending'))

  expect(await listLabels(getResultRows(page, 'name'))).toEqual([expect.stringMatching(/^beta\.jpg/)])
})

test('shows the indexing banner until the pending files are indexed', async () => {
  const page = await openSearch([])
  await page.evaluate(() => window.sheaf.controls.setAppState('background'))
  await seedFiles(page, createNumberedFiles(3, 'log', 'harbour'))
  await searchFor(page, 'harbour')
  await page.getByText('Indexing 3 files…').waitFor()

  await page.evaluate(() => window.sheaf.controls.setAppState('active'))

  await page.getByText(/^Indexing/).waitFor({ state: 'detached' })
  await getResultRows(page, 'content').nth(2).waitFor()
  expect(await getResultRows(page, 'content').count()).toBe(3)
})

test('offers to clear filters that leave no results', async () => {
  const page = await openSearch([{ name: 'fjord.jpg' }])
  await searchFor(page, 'fjord')
  await getButton(page, 'Filter by type').tap()
  await chooseOption(page, 'Audio')
  await getButton(page, 'Clear filters').tap()
  await getResultRows(page, 'name').waitFor()
  expect(await getSearchField(page).inputValue()).toBe('fjord')
})

test('filters by the folder that is picked', async () => {
  const page = await openSearch([{ name: 'plan a.jpg' }])
  await seedFiles(page, [{ name: 'plan b.jpg' }], { directoryId: (await seedDirectory(page, 'Work')).id })
  await searchFor(page, 'plan')
  await getButton(page, 'Filter by folder').tap()
  await chooseOption(page, 'Work')
  await getButton(getDialog(page), 'Search here').tap()
  await getButton(page, 'Remove filter: Work').waitFor()
  await getRow(page, 'plan a.jpg').waitFor({ state: 'hidden' })
  expect(await getRow(page, 'plan b.jpg').count()).toBe(1)
})

test('keeps the query and the filters after a visit to another tab', async () => {
  const page = await openSearch([{ name: 'fjord.jpg' }])
  await searchFor(page, 'fjord')
  await getButton(page, 'Filter by date').tap()
  await chooseOption(page, 'Past week')
  await openTab(page, 'Browse')
  await openTab(page, 'Search')
  await getButton(page, 'Remove filter: Past week').waitFor()
  expect(await getSearchField(page).inputValue()).toBe('fjord')
})

test('shows more name matches on request', async () => {
  const page = await openSearch([...createNumberedFiles(7, 'tide', 'x'), { name: 'notes.txt', content: 'tide' }])
  await searchFor(page, 'tide')
  await getButton(page, 'Show more').tap()
  await getRow(page, 'tide 6.txt').waitFor()
  expect(await getResultRows(page, 'name').count()).toBe(7)
})

test('loads further content matches while scrolling', async () => {
  const page = await openSearch(createNumberedFiles(45, 'log', 'harbour'))
  await searchFor(page, 'harbour')
  await page.getByText('45', { exact: true }).waitFor()
  await page.mouse.move(200, 500)
  const oldestRow = getRow(page, 'log 0.txt')
  while (!await oldestRow.isVisible()) await page.mouse.wheel(0, 400)
  expect(await oldestRow.getAttribute('aria-label')).toBe('log 0.txt, harbour, Inbox, line 1')
})

test('shows a rename from the result\'s menu at once', async () => {
  const page = await openSearch([{ name: 'draft.jpg' }])
  await searchFor(page, 'draft')
  await chooseItemAction(page, 'draft.jpg', 'Rename')
  await submitName(page, 'last draft.jpg')
  await getRow(page, 'last draft.jpg').waitFor()
  expect(await getResultRows(page, 'name').count()).toBe(1)
})

test('opens source code at the line of the hit, and returns to the results', async () => {
  const page = await openSearch([{ name: 'long.py', content: `${'total = 0\n'.repeat(400)}build_quarter_range()\n${'total = 1\n'.repeat(100)}` }])
  await searchFor(page, 'quarter')
  await getResultRows(page, 'content').tap()
  await page.getByText('1 of 1').waitFor()

  const { y } = await page.frameLocator('iframe:visible').last().getByText('build_quarter_range').boundingBox()
  expect(y).toBeGreaterThan(0)
  expect(y).toBeLessThan(page.viewportSize().height)

  await getButton(page, 'Back').tap()
  expect(await getSearchField(page).inputValue()).toBe('quarter')
})

test('opens a PDF at the page of the hit', async () => {
  const page = await openSearch([{ path: `${SAMPLE_DIRECTORY}/Inbox/Q3 board report.pdf` }])
  await searchFor(page, 'traffic peaked')
  await getResultRows(page, 'content').tap()
  expect(await page.getByText(/\d of 5/).innerText()).toContain('3 of 5')
})

test('plays a video from the line of dialogue that matched', async () => {
  const page = await openSearch(['mkv', 'en.srt'].map(extension => ({ path: `${SAMPLE_DIRECTORY}/Films/Northern Light S01E02.${extension}` })))
  await searchFor(page, 'only chart')
  await page.getByText('play from 0:31').tap()
  await waitForPlayback(page)
  expect(await getVideoTimeMs(page)).toBeGreaterThan(29_000)
})
