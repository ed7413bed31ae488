import { seedFiles } from '#dev/automation/files.js'
import { performTouch, swipe } from '#dev/automation/touch.js'
import { openApp } from '#test/support/chromium/open-app.js'

const tapTab = (page, name) => page.getByRole('tab', { name }).tap()
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true })
const pressBack = page => page.evaluate(() => window.sheaf.platform.backButton.press())
const swipeFromEdge = (page, dx) => performTouch(page, { from: { x: 4, y: 400 }, dx })

async function openLicenses (options) {
  const { page } = await openApp(options)
  await tapTab(page, 'Settings')
  await page.getByRole('button', { name: 'Open-source licences' }).tap()
  await page.getByText('Maintenance').waitFor({ state: 'detached' })
  return page
}

async function openLicenseSheet (options) {
  const page = await openLicenses(options)
  await page.getByRole('button', { name: 'SQLite' }).tap()
  // A trial tap waits until the sheet has stopped moving.
  await page.getByRole('button', { name: 'Close' }).tap({ trial: true })
  return page
}

function waitForScrollOffset (page, expectedOffset) {
  return page.waitForFunction(offset => Math.max(...[...document.querySelectorAll('div')].map(element => element.scrollTop)) === offset, expectedOffset)
}

async function scrollBy (page, offset) {
  await page.mouse.move(200, 300)
  await page.mouse.wheel(0, offset)
  await waitForScrollOffset(page, offset)
  await page.waitForTimeout(200)
}

test('a tab keeps its route and scroll position', async () => {
  const page = await openLicenses()
  await scrollBy(page, 3000)
  await tapTab(page, 'Inbox')
  await waitForScrollOffset(page, 0)
  await tapTab(page, 'Settings')
  await waitForScrollOffset(page, 3000)
  expect(await getHeading(page, 'Open-source licences').count()).toBe(1)
})

test('tapping the active tab returns to its root', async () => {
  const page = await openLicenses()
  await tapTab(page, 'Settings')
  await getHeading(page, 'Settings').waitFor()
  expect(await page.getByRole('button', { name: 'Back' }).count()).toBe(0)
})

test('a full-screen route hides the tabs and returns to the page that opened it', async () => {
  const { page } = await openApp()
  await seedFiles(page, [{ name: 'data.bin' }])
  await page.getByText('data.bin').tap()
  await page.getByRole('tablist').waitFor({ state: 'hidden' })
  await page.getByRole('button', { name: 'Back' }).tap()
  expect(await page.getByRole('tab', { selected: true }).textContent()).toBe('Inbox')
})

test('Android back closes the sheet, then goes back, then leaves the app', async () => {
  const page = await openLicenseSheet({ os: 'android' })
  expect(await pressBack(page)).toBe(true)
  await getHeading(page, 'Open-source licences').waitFor()
  expect(await pressBack(page)).toBe(true)
  await getHeading(page, 'Settings').waitFor()
  expect(await pressBack(page)).toBe(false)
})

test('an edge swipe goes back on iOS', async () => {
  const page = await openLicenses()
  await swipeFromEdge(page, 280)
  await page.getByText('libVLC').waitFor({ state: 'detached' })
  expect(await getHeading(page, 'Settings').count()).toBe(1)
})

test('a short edge swipe stays on the page', async () => {
  const page = await openLicenses()
  await swipeFromEdge(page, 30)
  await page.getByText('Maintenance').waitFor({ state: 'detached' })
  expect(await getHeading(page, 'Open-source licences').count()).toBe(1)
})

test('an edge swipe does nothing on Android', async () => {
  const page = await openLicenses({ os: 'android' })
  await swipeFromEdge(page, 280)
  expect(await page.getByText('Maintenance').count()).toBe(0)
})

test('a pushed page does not slide under reduced motion', async () => {
  const { page } = await openApp({ reducedMotion: 'reduce' })
  await tapTab(page, 'Settings')
  const positions = await page.getByRole('button', { name: 'About privacy' }).evaluate(button => new Promise(resolve => {
    const leftEdges = []
    function recordFrame () {
      leftEdges.push(document.querySelector('[aria-label="Back"]')?.getBoundingClientRect().left)
      if (leftEdges.length < 20) requestAnimationFrame(recordFrame)
      else resolve(leftEdges.filter(left => left < window.innerWidth))
    }
    button.click()
    recordFrame()
  }))
  expect(new Set(positions).size).toBe(1)
})

test('dragging a sheet down closes it', async () => {
  const page = await openLicenseSheet()
  await swipe(page.getByTestId('sheet-header'), { dy: 110 })
  await page.getByTestId('sheet-header').waitFor({ state: 'detached' })
  expect(await getHeading(page, 'Open-source licences').count()).toBe(1)
})

test('tapping outside a sheet closes it', async () => {
  const page = await openLicenseSheet()
  await page.touchscreen.tap(200, 200)
  await page.getByTestId('sheet-header').waitFor({ state: 'detached' })
  expect(await page.getByRole('dialog').count()).toBe(0)
})

test('locking the vault removes a presented overlay', async () => {
  const page = await openLicenseSheet()
  await page.evaluate(() => window.sheaf.library.events.emit('vaultLocked'))
  await page.getByTestId('sheet-header').waitFor({ state: 'detached' })
  expect(await page.getByRole('dialog').count()).toBe(0)
})
