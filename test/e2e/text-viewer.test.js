import { findInDocument, getScroller, isInViewport, openDocument, openSearchResult, scrollDocumentToEnd, waitForDocument } from '#dev/automation/documents.js'
import { chooseOption, getButton, getRow } from '#dev/automation/organize.js'
import { waitUntilIndexed } from '#dev/automation/search.js'
import { swipe } from '#dev/automation/touch.js'
import { MAX_READ_BYTES } from '#src/core/offline-page/limits.js'
import { BLOCK_BYTES } from '#src/webview/text/text-blocks.js'
import { openApp } from '#test/support/chromium/open-app.js'

const createLines = (count, createLine) => Array.from({ length: count }, (_, index) => createLine(index + 1)).join('\n')
const canScrollSideways = page => getScroller(page).evaluate(scroller => scroller.scrollWidth > scroller.clientWidth)

test('highlights code, numbers its lines and names its language', async () => {
  const { page } = await openApp()
  const frame = await openDocument(page, { name: 'main.py', content: 'import os\n\ndef main():\n    pass\n' })
  expect(await frame.locator('[data-line="3"] .hljs-keyword').textContent()).toBe('def')
  expect(await page.getByText(/^Python · 4 lines/).count()).toBe(1)
})

test('omits the language from the summary on a narrow screen', async () => {
  const { page } = await openApp({ viewport: { width: 320, height: 568 } })
  await openDocument(page, { name: 'main.py', content: 'import os\nimport sys' })
  expect(await page.getByText('2 lines · 20 B', { exact: true }).count()).toBe(1)
})

test('wraps long lines on request', async () => {
  const { page } = await openApp()
  await openDocument(page, { name: 'main.js', content: 'call(); '.repeat(40) })
  expect(await canScrollSideways(page)).toBe(true)
  await getButton(page, 'Wrap lines').tap()
  await getScroller(page).locator('.wrapped').waitFor()
  expect(await canScrollSideways(page)).toBe(false)
})

test('decodes again in the encoding that the user picks', async () => {
  const { page } = await openApp()
  const frame = await openDocument(page, { name: 'a.txt', content: 'é' })
  await getButton(page, 'More actions').tap()
  await chooseOption(page, 'Text encoding')
  await chooseOption(page, 'Western European')
  expect(await frame.getByText('Ã©').textContent()).toBe('Ã©')
})

test('follows a change of theme while open', async () => {
  const { page } = await openApp({ colorScheme: 'light' })
  const frame = await openDocument(page, { name: 'a.txt', content: 'text' })
  await page.evaluate(() => window.sheaf.updateSettings({ theme: 'dark' }))
  expect(await frame.locator('html.dark').evaluate(html => getComputedStyle(html).backgroundColor)).toBe('rgb(21, 18, 15)')
})

test.each([
  ['a.md', '.reading p'],
  ['a.txt', '.line'],
  ['a.py', '.line'],
  ['a.csv', '[role="cell"]']
])('follows the system text size while %s is open', async (name, selector) => {
  const { page } = await openApp()
  const frame = await openDocument(page, { name, content: 'text' })
  const getFontSize = () => frame.locator(selector).evaluate(element => parseFloat(getComputedStyle(element).fontSize))
  const defaultFontSize = await getFontSize()
  await page.evaluate(() => window.sheaf.controls.setFontScale(2))
  await frame.locator('html[style*="font-size: 32px"]').waitFor()
  expect(await getFontSize()).toBe(2 * defaultFontSize)
})

test('finds text without regard to case or accents, in blocks that are not mounted', async () => {
  const { page } = await openApp()
  const content = createLines(30_000, number => number % 10_000 === 0 ? `Résumé ${number}` : `line ${number}`)
  const frame = await openDocument(page, { name: 'a.log', content })
  await findInDocument(page, 'ESUME')
  await page.getByText('1 of 3', { exact: true }).waitFor()
  await getButton(page, 'Previous match').tap()
  await page.getByText('3 of 3').waitFor()
  expect(await isInViewport(frame.locator('[data-line="30000"] mark.current'))).toBe(true)
})

describe('a word that is cut between two blocks of a long line', () => {
  const file = { name: 'a.txt', content: `${'.'.repeat(BLOCK_BYTES - 3)}harbour${'.'.repeat(BLOCK_BYTES)}` }

  test('is counted once and marked on both sides of the cut', async () => {
    const { page } = await openApp()
    const frame = await openDocument(page, file)
    await findInDocument(page, 'harbour')
    await page.getByText('1 of 1', { exact: true }).waitFor()
    expect(await frame.locator('mark').allTextContents()).toEqual(['har', 'bour'])
  })

  test('is marked when a search result opens', async () => {
    const { page } = await openApp()
    const frame = await openSearchResult(page, file, 'harbour')
    expect(await isInViewport(frame.locator('mark.current'))).toBe(true)
  })
})

test('opens a search result at its line with the term marked', async () => {
  const { page } = await openApp()
  const content = createLines(9000, number => number === 7000 ? 'build_quarter_range()' : `x = ${number}`)
  const mark = (await openSearchResult(page, { name: 'a.py', content }, 'quarter')).locator('[data-line="7000"] mark.current')
  expect([await mark.textContent(), await isInViewport(mark)]).toEqual(['quarter', true])
})

test('keeps the visible line in place when earlier lines mount above it', async () => {
  const { page } = await openApp()
  const frame = await openDocument(page, { name: 'a.log', content: createLines(12_000, number => `line ${number}`) })
  await scrollDocumentToEnd(page)
  await frame.locator('[data-line="12000"]').waitFor()
  const firstNumber = await frame.locator('.line').first().evaluate(line => {
    line.scrollIntoView()
    return Number(line.textContent.slice(5))
  })
  expect(await frame.locator(`[data-line="${firstNumber - 1}"]`).textContent()).toBe(`line ${firstNumber - 1}`)
  expect(await isInViewport(frame.locator(`[data-line="${firstNumber}"]`))).toBe(true)
})

test('jumps through a long file when the scroll handle is dragged', async () => {
  const { page } = await openApp()
  const frame = await openDocument(page, { name: 'a.log', content: createLines(100_000, number => `line ${number}`) })
  // The handle shows only while the content scrolls.
  await getScroller(page).evaluate(scroller => setInterval(() => scroller.dispatchEvent(new Event('scroll')), 200))
  // The handle's position is final only after the page transition.
  await frame.owner().hover({ trial: true })
  await swipe(frame.locator('.scroll-handle.visible'), { dx: 0, dy: 400 })
  expect(await frame.getByText(/^line [4-6]\d{4}$/).first().textContent()).toMatch(/^line/)
})

test('shows the end of a 5 MB single line', async () => {
  const { page } = await openApp()
  const frame = await openDocument(page, { name: 'data.json', content: `[${'123456789,'.repeat(500_000)}"finish"]` })
  await scrollDocumentToEnd(page)
  await frame.getByText('"finish"]').waitFor()
  expect((await frame.locator('.lines').textContent()).length).toBeLessThan(200_000)
})

test('opens a 50 MB log from one read, and scrolls to its end with few lines mounted', async () => {
  const { page } = await openApp()
  await page.evaluate(() => {
    const base64 = btoa(`${'a request was served without incident'.padEnd(99)}\n`.repeat(500_000) + 'the last line')
    return window.sheaf.importFiles({ files: [{ name: 'huge.log', base64 }] })
  })
  await waitUntilIndexed(page)
  await page.evaluate(() => {
    const { fileSystem } = window.sheaf.library
    const { readBase64 } = fileSystem
    window.readLengths = []
    fileSystem.readBase64 = (path, range) => window.readLengths.push(range.length) && readBase64(path, range)
  })
  await getRow(page, 'huge.log').tap()
  const frame = await waitForDocument(page)
  expect(await page.evaluate(() => window.readLengths)).toEqual([MAX_READ_BYTES])

  await scrollDocumentToEnd(page)
  expect(await isInViewport(frame.getByText('the last line'))).toBe(true)
  expect(await frame.locator('.line').count()).toBeLessThan(1500)
})

test('renders Markdown tables, task lists and code, and toggles to the raw text', async () => {
  const { page } = await openApp()
  const frame = await openDocument(page, { name: 'a.md', content: '| A |\n|---|\n| 1 |\n\n- [x] done\n\n```js\nconst a = 1\n```' })
  expect(await frame.locator('td, .hljs-keyword').allTextContents()).toEqual(['1', 'const'])
  expect(await frame.getByRole('checkbox').isChecked()).toBe(true)
  await getButton(page, 'Show raw text').tap()
  expect(await frame.locator('.line[data-line="1"]').textContent()).toBe('| A |')
})

test('scrolls to the heading that a Markdown link names', async () => {
  const { page } = await openApp()
  const frame = await openDocument(page, { name: 'a.md', content: `[Go](#next-steps)\n\n${'text\n\n'.repeat(100)}## Next steps` })
  await frame.getByText('Go').tap()
  expect(await isInViewport(frame.getByRole('heading'))).toBe(true)
})

test('ignores a tap on a Markdown anchor that has no address', async () => {
  const { page } = await openApp()
  const frame = await openDocument(page, { name: 'a.md', content: '<a name="top">Top</a> [site](https://example.com)' })
  await frame.getByText('Top').tap()
  await frame.getByText('site').tap()
  await page.getByText('Open in another app?').waitFor()
  expect(await page.getByText('Only web and email links can be opened.').count()).toBe(0)
})

test('opens Markdown over the size limit as plain text, and says so', async () => {
  const { page } = await openApp()
  const frame = await openDocument(page, { name: 'a.md', content: `# Title\n${'word '.repeat(20)}\n`.repeat(20_000) })
  expect(await frame.locator('.line').first().textContent()).toBe('# Title')
  expect(await page.getByText('Shown as plain text because it is over 2 MB.').count()).toBe(1)
})

test.each(['photo.txt', 'photo.csv', 'photo.md'])('says that a picture named %s is not text', async name => {
  const { page } = await openApp()
  await openDocument(page, { name, path: 'dev/sample-library/files/Inbox/DSC_4417.jpg' })
  expect(await page.getByText(/^This doesn’t look like text/).count()).toBe(1)
})
