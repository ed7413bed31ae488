import { findInDocument, getDocumentFrame, isInViewport, openDocument, openSearchResult, scrollDocumentToEnd } from '#dev/automation/documents.js'
import { getButton } from '#dev/automation/organize.js'
import { openSeededFile, submitPassword } from '#dev/automation/viewer.js'
import { openApp } from '#test/support/chromium/open-app.js'
import { createDoc, createPpt, encryptPackage } from '#test/support/compound-file-fixtures.js'
import { addDrawing, createDocx, createParagraph, createWorkbook, PAGE_BREAK } from '#test/support/document-fixtures.js'

const SLIDES_PATH = 'dev/sample-library/files/Work/Launch plan.pptx'
const FAILURE_MESSAGE = "Can't preview this file."

describe('Word', () => {
  test('shows pages that fit the screen, and a reading view', async () => {
    const { page } = await openApp()
    const frame = await openDocument(page, { name: 'a.docx', content: createDocx(createParagraph('One') + PAGE_BREAK + createParagraph('Two')) })
    expect(await frame.locator('.page-frame').evaluateAll(frames => frames.map(({ offsetWidth }) => offsetWidth))).toEqual([366, 366])
    await getButton(page, 'Show reading view').tap()
    expect(await frame.locator('.reading').textContent()).toBe('OneTwo')
  })

  test('aligns a right-to-left paragraph to the right in both views', async () => {
    const { page } = await openApp()
    const frame = await openDocument(page, { name: 'a.docx', content: createDocx(createParagraph('مرحبا', '<w:bidi/><w:jc w:val="left"/>')) })
    const getLayout = paragraph => `${getComputedStyle(paragraph).direction} ${getComputedStyle(paragraph).textAlign}`
    expect(await frame.locator('.pages p').evaluate(getLayout)).toBe('rtl start')
    await getButton(page, 'Show reading view').tap()
    expect(await frame.locator('.reading p').evaluate(getLayout)).toBe('rtl start')
  })

  test('marks a match that spans runs', async () => {
    const { page } = await openApp()
    const content = createDocx('<w:p><w:r><w:t>quar</w:t></w:r><w:r><w:rPr><w:b/></w:rPr><w:t>terly</w:t></w:r></w:p>')
    const frame = await openDocument(page, { name: 'a.docx', content })
    await findInDocument(page, 'quarter')
    await page.getByText('1 of 1').waitFor()
    expect(await frame.locator('mark.current').allTextContents()).toEqual(['quar', 'ter'])
  })

  test('asks for the password until it is right', async () => {
    const { page } = await openApp()
    await openSeededFile(page, { name: 'a.docx', content: encryptPackage(createDocx(createParagraph('Salaries')), { password: 'ferry' }) })
    await submitPassword(page, 'boat')
    await page.getByText('Incorrect password.').waitFor()
    await submitPassword(page, 'ferry')
    expect(await getDocumentFrame(page).locator('.pages p').textContent()).toBe('Salaries')
  })
})

describe('tables', () => {
  const workbook = { name: 'a.xlsx', content: createWorkbook({ Costs: [['Fuel', { t: 'n', v: 1234.5, z: '#,##0.00' }]], Notes: [['Dry dock']], Blank: [] }) }

  test('shows formatted values and switches sheets', async () => {
    const { page } = await openApp()
    const frame = await openDocument(page, workbook)
    expect(await frame.getByRole('cell').allTextContents()).toEqual(['Fuel', '1,234.50'])
    await page.getByRole('tab', { name: 'Notes' }).tap()
    await frame.getByRole('cell', { name: 'Dry dock' }).waitFor()
    await page.getByRole('tab', { name: 'Blank' }).tap()
    await page.getByText('This sheet has no values.').waitFor()
  })

  test('says that charts are left out while their sheet is selected', async () => {
    const { page } = await openApp()
    await openDocument(page, { ...workbook, content: addDrawing(workbook.content, ['chart']) })
    const notice = page.getByText('This sheet’s charts aren’t shown.')
    expect(await notice.count()).toBe(1)
    await page.getByRole('tab', { name: 'Notes' }).tap()
    await notice.waitFor({ state: 'detached' })
  })

  test('finds a value on another sheet and selects its tab', async () => {
    const { page } = await openApp()
    await openDocument(page, workbook)
    await findInDocument(page, 'dock')
    await page.getByText('1 of 1').waitFor()
    await getButton(page, 'Close find').tap()
    expect(await page.getByRole('tab', { name: 'Notes' }).getAttribute('aria-selected')).toBe('true')
  })

  test('opens a search result on its sheet', async () => {
    const { page } = await openApp()
    const frame = await openSearchResult(page, workbook, 'dock')
    expect(await frame.locator('.has-current-match').textContent()).toBe('Dry dock')
  })

  test('shows the whole value of a tapped cell', async () => {
    const { page } = await openApp()
    const value = 'A remark that is far too long for any column of the table'
    const frame = await openDocument(page, { name: 'a.tsv', content: `${value}\tb` })
    await frame.getByRole('cell').first().tap()
    expect(await page.getByText(value).textContent()).toBe(value)
  })

  test('keeps the header in view at the end of 200,000 rows, with few of them mounted', async () => {
    const { page } = await openApp()
    const rows = Array.from({ length: 200_000 }, (_, index) => `${index};r${index}`)
    const frame = await openDocument(page, { name: 'a.csv', content: ['id;label', ...rows].join('\n') })
    await scrollDocumentToEnd(page)
    expect(await isInViewport(frame.getByText('r199999'))).toBe(true)
    expect(await isInViewport(frame.locator('.labelled').getByText('label'))).toBe(true)
    expect(await frame.getByRole('row').count()).toBeLessThan(300)
  })

  test('toggles a CSV file to its raw text', async () => {
    const { page } = await openApp()
    const frame = await openDocument(page, { name: 'a.csv', content: '"a, b",c' })
    await getButton(page, 'Show raw text').tap()
    expect(await frame.locator('.line').textContent()).toBe('"a, b",c')
  })
})

describe('PowerPoint', () => {
  test('draws the pictures and charts of slides', async () => {
    const { page } = await openApp()
    const frame = await openDocument(page, { path: SLIDES_PATH })
    await frame.locator('[data-segment="0"] :is(img[src^="blob:"], [style*="blob:"])').first().waitFor()
    expect(await frame.locator('[data-segment="2"] canvas').first().evaluate(canvas => canvas.width)).toBeGreaterThan(0)
  })

  test('opens a search result at its slide', async () => {
    const { page } = await openApp({ viewport: { width: 844, height: 390 } })
    const frame = await openSearchResult(page, { path: SLIDES_PATH }, 'expected')
    expect(await isInViewport(frame.locator('[data-segment="2"] mark.current'))).toBe(true)
  })
})

test('shows the emphasis of an RTF file', async () => {
  const { page } = await openApp()
  const frame = await openDocument(page, { name: 'a.rtf', content: '{\\rtf1 plain {\\b strong}\\par}' })
  expect(await frame.locator('b').textContent()).toBe('strong')
})

test.each([
  { name: 'a.doc', content: createDoc('Old letter\r'), expectedText: 'Old letter' },
  { name: 'a.ppt', content: createPpt([{ title: 'Old slide', body: '' }]), expectedText: 'Old slide' }
])('shows $name as text and says so', async ({ name, content, expectedText }) => {
  const { page } = await openApp()
  const frame = await openDocument(page, { name, content })
  expect(await frame.locator('p').allTextContents()).toEqual([expectedText])
  expect(await page.getByText(/^Text only\./).count()).toBe(1)
})

test('hands a text-only document to another app from its notice', async () => {
  const { page } = await openApp()
  await openDocument(page, { name: 'a.doc', content: createDoc('Old letter\r') })
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Open in another app').tap()])
  expect(download.suggestedFilename()).toBe('a.doc')
})

describe('failures', () => {
  test.each([
    { name: 'truncated.docx', content: createDocx(createParagraph('x')).slice(0, 300) },
    { name: 'malformed.docx', content: createDocx('', { parts: { 'word/document.xml': '<w:document' } }) },
    { name: 'mislabelled.pptx', content: 'plain text' },
    { name: 'empty.xlsx', content: '' }
  ])('ends at the Unsupported card for $name', async file => {
    const { page } = await openApp()
    await openSeededFile(page, file)
    expect(await page.getByText(FAILURE_MESSAGE).textContent()).toBe(FAILURE_MESSAGE)
  })

  test('says that a DOC file is encrypted', async () => {
    const { page } = await openApp()
    await openSeededFile(page, { name: 'a.doc', content: createDoc('x', { isEncrypted: true }) })
    expect(await page.getByText(/is encrypted/).textContent()).toContain('older format')
  })

  test('reloads once after the renderer dies, and then ends at the Unsupported card', async () => {
    const { page } = await openApp()
    const frame = await openDocument(page, { name: 'a.txt', content: 'text' })
    const terminateRenderer = () => frame.locator('body:not([data-is-ending]) .line').evaluate(() => {
      document.body.dataset.isEnding = 'true'
      setTimeout(() => window.location.replace('about:blank'))
    })
    await terminateRenderer()
    await terminateRenderer()
    expect(await page.getByText(FAILURE_MESSAGE).textContent()).toBe(FAILURE_MESSAGE)
  })
})
