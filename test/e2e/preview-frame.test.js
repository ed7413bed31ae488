import { pickFiles } from '#dev/automation/files.js'
import { openApp } from '#test/support/chromium/open-app.js'

async function openFrame () {
  const { page } = await openApp({ viewport: { width: 1280, height: 920 }, hasTouch: false, isMobile: false })
  await page.goto(`${process.env.PREVIEW_URL}/?library=empty`)
  const app = page.frameLocator('iframe')
  await app.getByRole('tablist').waitFor()
  return { page, app }
}

test('a file shared from the controls panel appears in the Inbox', async () => {
  const { page, app } = await openFrame()
  await pickFiles(page, [{ name: 'shared.txt' }], () => page.getByRole('button', { name: 'Share files' }).click())
  expect(await app.getByTestId('item-row').textContent()).toContain('shared.txt')
})

test('the page title is below the status bar of the frame', async () => {
  const { page, app } = await openFrame()
  const statusBar = await page.locator('.status-bar').boundingBox()
  const title = await app.getByRole('heading', { name: 'Inbox' }).boundingBox()
  expect(title.y).toBeGreaterThan(statusBar.y + statusBar.height)
})
