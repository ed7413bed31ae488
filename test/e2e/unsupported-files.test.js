import { readFileSync } from 'node:fs'

import { createPdf } from '#dev/automation/create-pdf.js'
import { getButton } from '#dev/automation/organize.js'
import { performTouch } from '#dev/automation/touch.js'
import { createPicture, openSeededFile, waitForImage } from '#dev/automation/viewer.js'
import { openApp } from '#test/support/chromium/open-app.js'
import { createPixelTiff, createRadianceFile } from '#test/support/image-fixtures.js'

const UNKNOWN_FILE = { name: 'model.blend', content: Uint8Array.of(0, 1, 2, 0, 254, 255) }
const getFailureHeading = page => page.getByRole('heading', { name: "Can't preview this file." })

async function tapAndGetShareRequest (page, buttonName) {
  await getButton(page, buttonName).tap()
  const request = await page.waitForFunction(() => window.sheaf.platform.shareSheet.getRequests()[0])
  return request.evaluate(({ files, mimeType }) => ({ names: files.map(file => file.name), mimeType }))
}

test('Share on the card of an unknown type shares the file under its name', async () => {
  const { page } = await openApp()
  await openSeededFile(page, UNKNOWN_FILE)
  await page.getByRole('heading', { name: 'No preview' }).waitFor()
  expect(await tapAndGetShareRequest(page, 'Share')).toEqual({ names: ['model.blend'] })
})

test('"Open in…" passes the file with its MIME type', async () => {
  const { page } = await openApp()
  await openSeededFile(page, UNKNOWN_FILE)
  expect(await tapAndGetShareRequest(page, 'Open in…')).toEqual({ names: ['model.blend'], mimeType: 'application/octet-stream' })
})

test.each([
  ['empty.jpg', ''],
  ['empty.pdf', ''],
  ['empty.nef', ''],
  ['empty.mkv', ''],
  ['empty.mp3', ''],
  ['document.flac', createPdf({ pageCount: 1 })],
  ['truncated.mp4', readFileSync('dev/sample-library/files/Inbox/Coast at dusk.mp4').subarray(0, 200)],
  ['text.png', 'This is not a picture.'],
  ['text.pdf', 'This is not a document.'],
  ['malformed.svg', '<svg xmlns="http://www.w3.org/2000/svg"><g>'],
  ['truncated.pdf', createPdf({ pageCount: 2 }).subarray(0, 60)],
  ['truncated.tif', createPixelTiff({ width: 1, height: 1, pixels: [[1, 2, 3]] }).slice(0, -2)],
  ['oversized.hdr', createRadianceFile({ resolution: '-Y 60000 +X 60000', data: [] })]
])('%s shows the failure card', async (name, content) => {
  const { page } = await openApp()
  await openSeededFile(page, { name, content })
  await getFailureHeading(page).waitFor()
  expect(await getButton(page, 'Open in…').isVisible()).toBe(true)
})

test('a swipe continues past a damaged image', async () => {
  const { page } = await openApp()
  const content = await createPicture(page)
  await openSeededFile(page, { name: 'truncated.jpg', content: content.subarray(0, 40) }, { name: 'intact.jpg', content })
  await getFailureHeading(page).hover({ trial: true })
  await performTouch(page, { from: { x: 50, y: 250 }, dx: 300 })
  await waitForImage(page, 'intact.jpg')
  expect(await getFailureHeading(page).count()).toBe(0)
})
