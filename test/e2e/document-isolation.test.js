// Documents that hold scripts, links and remote resources, all of which point at this test's own loopback server.

import { once } from 'node:events'
import { createServer } from 'node:http'

import { openDocument } from '#dev/automation/documents.js'
import { getButton } from '#dev/automation/organize.js'
import { openApp } from '#test/support/chromium/open-app.js'
import { createDocx } from '#test/support/document-fixtures.js'

const SCRIPT = 'top.hasScriptRun=true'
const SETTLE_DELAY_MS = 1000

let server
let serverUrl
let connectionCount

beforeEach(async () => {
  connectionCount = 0
  server = createServer((request, response) => response.end()).on('connection', () => connectionCount++)
  await once(server.listen(0, '127.0.0.1'), 'listening')
  serverUrl = `http://127.0.0.1:${server.address().port}`
})

afterEach(() => {
  server.closeAllConnections()
  server.close()
})

const createHtml = () => `<script>${SCRIPT}</script><script src="${serverUrl}/script"></script>
<img src="${serverUrl}/image" srcset="${serverUrl}/srcset 2x" onerror="${SCRIPT}"><img src="data:," onerror="${SCRIPT}">
<iframe src="${serverUrl}/frame"></iframe><video src="${serverUrl}/video" poster="${serverUrl}/poster" autoplay></video>
<link rel="stylesheet" href="${serverUrl}/style"><link rel="preconnect" href="${serverUrl}"><style>@import "${serverUrl}/import";</style>
<meta http-equiv="refresh" content="0; url=${serverUrl}/refresh"><object data="${serverUrl}/object"></object>
<div style="background: url(${serverUrl}/background)">styled</div><form action="${serverUrl}/form"><input type="image" src="${serverUrl}/input"></form>
<svg onload="${SCRIPT}"><image href="${serverUrl}/svg"/></svg>`

const createMarkdown = () => `[web link](${serverUrl}/link) [script link](javascript:${SCRIPT}) ![picture](${serverUrl}/picture)\n\n${createHtml()}`

function createWordFile () {
  const createLink = (id, text) => `<w:p><w:hyperlink r:id="${id}"><w:r><w:t>${text}</w:t></w:r></w:hyperlink></w:p>`
  const picture = `<w:p><w:r><w:drawing><wp:inline><wp:extent cx="914400" cy="914400"/><wp:docPr id="1" name="a"/><a:graphic><a:graphicData>
    <pic:pic><pic:blipFill><a:blip r:link="picture"/></pic:blipFill><pic:spPr/></pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r></w:p>`
  return createDocx(`${createLink('web', 'web link')}${picture}${createLink('script', 'script link')}<w:altChunk r:id="chunk"/>`, {
    relationships: [
      { id: 'web', type: 'hyperlink', target: `${serverUrl}/link`, isExternal: true },
      { id: 'script', type: 'hyperlink', target: `javascript:${SCRIPT}`, isExternal: true },
      { id: 'picture', type: 'image', target: `${serverUrl}/picture`, isExternal: true },
      { id: 'chunk', type: 'aFChunk', target: 'chunk.html' }
    ],
    parts: { 'word/chunk.html': createHtml() }
  })
}

async function tapLinks (page, frame) {
  await frame.getByText('web link').tap()
  await page.getByText(`${serverUrl}/link`).waitFor()
  await getButton(page, 'Cancel').tap()
  await frame.getByText('script link').tap()
}

// The sanitizer turns a script link into plain text. Word's pages keep it as a link, which the app refuses with a toast.
async function dismissRefusalToast (page) {
  const toast = page.getByText('Only web and email links can be opened.')
  await toast.tap()
  await toast.waitFor({ state: 'detached' })
}

async function expectNoEffect (page, frame) {
  await page.waitForTimeout(SETTLE_DELAY_MS)
  expect({
    connectionCount,
    hasScriptRun: await page.evaluate(() => window.hasScriptRun === true),
    pathname: await frame.locator('body').evaluate(() => window.location.pathname),
    windowCount: page.context().pages().length
  }).toEqual({ connectionCount: 0, hasScriptRun: false, pathname: '/webview/index.html', windowCount: 1 })
}

// Chromium logs what the policy blocks, even in markup that the sanitizer only parses. Other problems still fail the test.
function takePolicyReports (problems) {
  const isReport = problem => problem.includes('Content Security Policy')
  return problems.splice(0, problems.length, ...problems.filter(problem => !isReport(problem))).filter(isReport)
}

test('a Markdown file runs nothing and requests nothing', async () => {
  const { page, problems } = await openApp()
  const frame = await openDocument(page, { name: 'a.md', content: createMarkdown() })
  await tapLinks(page, frame)
  await expectNoEffect(page, frame)
  takePolicyReports(problems)
})

test('a DOCX file runs nothing and requests nothing, in either view', async () => {
  const { page, problems } = await openApp()
  const frame = await openDocument(page, { name: 'a.docx', content: createWordFile() })
  await tapLinks(page, frame)
  await dismissRefusalToast(page)
  await getButton(page, 'Show reading view').tap()
  await getButton(page, 'Show pages').waitFor()
  await tapLinks(page, frame)
  await expectNoEffect(page, frame)
  takePolicyReports(problems)
})

test('an HTML file shows as source', async () => {
  const { page } = await openApp()
  const frame = await openDocument(page, { name: 'a.html', content: createHtml() })
  expect(await frame.locator('.line').allTextContents()).toEqual(createHtml().split('\n'))
  await expectNoEffect(page, frame)
})

test('the content security policy stops markup that the sanitizer never saw', async () => {
  const { page, problems } = await openApp()
  const frame = await openDocument(page, { name: 'a.txt', content: 'text' })
  const markup = `<img src="${serverUrl}/image" onerror="${SCRIPT}"><div style="height: 9px; background: url(${serverUrl}/background)"></div>`
  await frame.locator('body').evaluate((body, html) => body.insertAdjacentHTML('afterbegin', html), markup)
  await expectNoEffect(page, frame)
  expect(takePolicyReports(problems)).toHaveLength(3)
})
