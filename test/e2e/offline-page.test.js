// The page as the phones package it: loaded from a file:// URL, without the built-ins that iOS 16.0 lacks.

import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { launchBrowser } from '#dev/automation/browser.js'
import { createPdf, SHIFT_JIS_FONT } from '#dev/automation/create-pdf.js'
import { MAX_INPUT_BYTES, MAX_TABLE_BYTES } from '#src/core/offline-page/limits.js'
import { createPageSession } from '#src/core/offline-page/page-session.js'
import { MAX_PART_LENGTH } from '#src/core/offline-page/result-parts.js'
import { createDoc, encryptPackage } from '#test/support/compound-file-fixtures.js'
import { createDocx, createParagraph, createWorkbook } from '#test/support/document-fixtures.js'

const SLIDES = readFileSync('dev/sample-library/files/Work/Launch plan.pptx')
const DOCX = createDocx(createParagraph('harbour'))
const SAFARI_16_SCRIPT = readFileSync('test/support/chromium/imitate-safari-16.js', 'utf8')

let directory
let browser

beforeAll(async () => {
  directory = mkdtempSync(join(tmpdir(), 'sheaf-webview-'))
  execFileSync(process.execPath, ['scripts/build-webview.mjs', '--output', directory])
  browser = await launchBrowser()
})

afterEach(() => Promise.all(browser.contexts().map(context => context.close())))

afterAll(async () => {
  await browser.close()
  rmSync(directory, { recursive: true })
})

async function loadPage (content, { messageTarget = 'window', sizeBytes } = {}) {
  const bytes = Buffer.from(content)
  const readBase64 = jest.fn(async (path, { position, length }) => bytes.toString('base64', position, position + length))
  const appendResultPart = jest.fn()
  const session = createPageSession({
    fileSystem: { stat: async () => ({ sizeBytes: sizeBytes ?? bytes.length }), readBase64 },
    handlers: { appendResultPart }
  })
  const page = await browser.newPage()
  await page.exposeFunction('postToApp', session.receive)
  await page.addInitScript(`${SAFARI_16_SCRIPT}\nwindow.ReactNativeWebView = { postMessage: postToApp }`)
  await page.goto(`file://${directory}/index.html`)
  session.connect(data => page.evaluate(`${messageTarget}.dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(data)} }))`))
  const file = await session.openFile('file')
  return {
    page,
    readBase64,
    appendResultPart,
    run: (operationName, options = {}, timeoutMs = 60_000) => session.call('runOperation', { operationName, file, options, timeoutMs }),
    open: request => session.call('openDocument', { file, ...request })
  }
}

test.each([['iOS', 'window'], ['Android', 'document']])('answers the messages that %s dispatches on %s', async (os, messageTarget) => {
  const { run } = await loadPage('héllo wörld', { messageTarget })
  expect(await run('decodeText')).toEqual({ text: 'héllo wörld', encoding: 'utf-8' })
})

test('sends a large result in parts', async () => {
  const { run, appendResultPart } = await loadPage('a'.repeat(MAX_PART_LENGTH + 5))
  await run('decodeText', { encoding: 'utf-8' })
  expect(appendResultPart.mock.calls.map(([part]) => part.text.length)).toEqual([MAX_PART_LENGTH, 5])
})

test.each([['xlsx', MAX_TABLE_BYTES], ['docx', MAX_INPUT_BYTES]])('refuses an oversized %s file without reading it', async (format, maxSizeBytes) => {
  const { open, readBase64 } = await loadPage('', { sizeBytes: maxSizeBytes + 1 })
  await expect(open({ format })).rejects.toMatchObject({ code: 'TOO_LARGE' })
  expect(readBase64).not.toHaveBeenCalled()
})

test('runs the Worker, too, without the newer built-ins', async () => {
  const { page, run } = await loadPage('text')
  await run('decodeText')
  expect(await page.workers()[0].evaluate('typeof OffscreenCanvas')).toBe('undefined')
})

test('stops a Worker at its timeout and runs the next operation in a new one', async () => {
  const { run } = await loadPage(encryptPackage(DOCX, { password: 'x', declaredSpinCount: 2_000_000_000 }))
  await expect(run('openOfficeFile', { format: 'docx', password: 'x' }, 2000)).rejects.toMatchObject({ code: 'TIMEOUT' })
  expect(await run('decodeText', { maxBytes: 0 })).toMatchObject({ text: '' })
})

test.each([
  { format: 'pdf', content: createPdf({ pageStrings: ['<82a082a2>'], font: SHIFT_JIS_FONT }), expectedText: 'あい' },
  { format: 'docx', content: DOCX, expectedText: 'harbour' },
  { format: 'pptx', content: SLIDES, expectedText: 'Goals' }
])('extracts the text of a $format file', async ({ format, content, expectedText }) => {
  const { run } = await loadPage(content)
  expect(JSON.stringify(await run('buildIndexChunks', { format }))).toContain(expectedText)
})

test.each([
  [{ format: 'markdown' }, '# A `code` *harbour*\n\n```js\nlet a\n```'],
  [{ format: 'code', extension: 'swift' }, 'let harbour = 1'],
  [{ format: 'csv' }, 'a,harbour'],
  [{ format: 'rtf' }, '{\\rtf1 {\\b harbour}\\par}'],
  [{ format: 'doc' }, createDoc('harbour\r')],
  [{ format: 'docx', password: 'x' }, encryptPackage(DOCX, { password: 'x' })],
  [{ format: 'docx', mode: 'reading' }, DOCX],
  [{ format: 'xlsx' }, createWorkbook({ Sheet: [['harbour']] })]
])('renders %j', async (request, content) => {
  const { page, open } = await loadPage(content)
  await open(request)
  expect(await page.locator('.scroller').textContent()).toContain('harbour')
})

test('renders slides', async () => {
  const { page, open } = await loadPage(SLIDES)
  await open({ format: 'pptx' })
  expect(await page.locator('.scroller').textContent()).toContain('Night ferry')
})
