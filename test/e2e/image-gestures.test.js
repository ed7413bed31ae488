import { seedFiles } from '#dev/automation/files.js'
import { chooseOption, getButton, getRow } from '#dev/automation/organize.js'
import { performTouch } from '#dev/automation/touch.js'
import { createPicture, doubleTap, pinch, waitForImage } from '#dev/automation/viewer.js'
import { openApp } from '#test/support/chromium/open-app.js'

const CENTER = { x: 195, y: 422 }

// Inbox lists the newest file first, so the images are in the order c, a, b, with a text file among them.
async function openGallery (name, size) {
  const { page } = await openApp()
  const content = await createPicture(page, size)
  for (const fileName of ['b.jpg', 'notes.txt', 'a.jpg', 'c.jpg']) await seedFiles(page, [{ name: fileName, content }])
  await getRow(page, name).tap()
  return { page, image: await waitForImage(page, name) }
}

async function waitForBox (image, predicate) {
  await image.page().waitForFunction(`(${predicate})(document.querySelector('[aria-label="${await image.getAttribute('aria-label')}"][role="img"]').getBoundingClientRect())`)
}

const swipeBy = (page, dx) => performTouch(page, { from: { x: CENTER.x - dx / 2, y: CENTER.y }, dx })

test('a double tap zooms in on the tapped point, and a second one restores the fitted size', async () => {
  const { page, image } = await openGallery('a.jpg')
  await doubleTap(page, { x: 39, y: CENTER.y })
  await waitForBox(image, box => box.height >= 843)
  const { x, width } = await image.boundingBox()
  expect((39 - x) / width).toBeCloseTo(0.1, 1)

  await doubleTap(page, CENTER)
  await waitForBox(image, box => box.width === 390 && box.x === 0)
})

test('spreading two fingers zooms in without turning the page', async () => {
  const { page, image } = await openGallery('a.jpg')
  await pinch(page, { center: CENTER, fromDistance: 80, toDistance: 320 })
  await waitForBox(image, box => box.width > 700)
  expect(await page.getByText(/^2 of 3/).isVisible()).toBe(true)
})

test('a pinch below the fitted size springs back', async () => {
  const { page, image } = await openGallery('a.jpg')
  await pinch(page, { center: CENTER, fromDistance: 320, toDistance: 60 })
  await waitForBox(image, box => box.width === 390)
  expect((await image.boundingBox()).x).toBe(0)
})

test('a drag pans a zoomed image without turning the page', async () => {
  const { page, image } = await openGallery('a.jpg')
  await doubleTap(page, CENTER)
  await waitForBox(image, box => box.height >= 843)
  await swipeBy(page, 250)
  await waitForBox(image, box => box.x > -250 && box.x <= 0)
  expect(await page.getByText(/^2 of 3/).isVisible()).toBe(true)
})

test('zooming in on a large image adds a layer at its full resolution', async () => {
  const { page, image } = await openGallery('a.jpg', { width: 3000, height: 2000 })
  await doubleTap(page, CENTER)
  expect(await image.locator('img').nth(1).evaluate(element => element.offsetWidth)).toBe(3000)
})

test('swipes follow the order of the listing and skip other types', async () => {
  const { page } = await openGallery('c.jpg')
  for (const name of ['a.jpg', 'b.jpg']) {
    await swipeBy(page, -280)
    await waitForImage(page, name)
  }
  expect(await page.getByText(/^3 of 3 · 600×400/).isVisible()).toBe(true)
})

test('a swipe before the first image stays on it', async () => {
  const { page, image } = await openGallery('c.jpg')
  await swipeBy(page, 280)
  await waitForBox(image, box => box.x === 0)
  expect(await page.getByText(/^1 of 3/).isVisible()).toBe(true)
})

test('both neighbours load before any swipe', async () => {
  const { page } = await openGallery('a.jpg')
  const loadedImages = page.locator('[role="img"][aria-busy="false"]')
  await loadedImages.nth(2).waitFor({ state: 'attached' })
  expect(await loadedImages.evaluateAll(images => images.map(image => image.ariaLabel))).toEqual(['c.jpg', 'a.jpg', 'b.jpg'])
})

test('Back leaves the gallery in one step after a tap on the filmstrip', async () => {
  const { page } = await openGallery('c.jpg')
  await getButton(page, 'Show b.jpg').tap()
  await waitForImage(page, 'b.jpg')
  await getButton(page, 'Back').tap()
  await getRow(page, 'notes.txt').waitFor()
  expect(await page.getByRole('img', { name: /jpg$/ }).count()).toBe(0)
})

test('a tap hides the header, and another shows it', async () => {
  const { page, image } = await openGallery('a.jpg')
  await image.tap()
  await getButton(page, 'Back').waitFor({ state: 'hidden' })
  await image.tap()
  await getButton(page, 'Back').waitFor()
  expect(await getButton(page, 'Show b.jpg').isVisible()).toBe(true)
})

test('deleting the image from the header menu leaves the viewer', async () => {
  const { page } = await openGallery('a.jpg')
  await getButton(page, 'More actions').tap()
  await chooseOption(page, 'Delete')
  await page.getByText(/will be deleted/).waitFor()
  await getButton(page, 'Delete').last().tap()
  await getRow(page, 'notes.txt').waitFor()
  expect(await getRow(page, 'a.jpg').count()).toBe(0)
})
