import { createPdf } from '#dev/automation/create-pdf.js'
import { getButton } from '#dev/automation/organize.js'
import { performTouch } from '#dev/automation/touch.js'
import { openSeededFile, submitPassword } from '#dev/automation/viewer.js'
import { openApp } from '#test/support/chromium/open-app.js'

async function openPdf (options) {
  const { page } = await openApp()
  await openSeededFile(page, { name: 'report.pdf', content: createPdf(options) })
  return page
}

const getCanvas = (page, pageNumber) => page.getByTestId(`pdf-page-${pageNumber}`).locator('canvas')

async function goToPage (page, text) {
  await page.getByText(/^Page \d+ of/).tap()
  await page.getByRole('textbox').fill(text)
  await getButton(page, 'Go').tap()
}

test('draws the text of the first page and no distant page', async () => {
  const page = await openPdf({ pageCount: 40 })
  const hasInk = await getCanvas(page, 1).evaluate(canvas => canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data.includes(0))
  expect({ hasInk, distantCanvasCount: await getCanvas(page, 20).count() }).toEqual({ hasInk: true, distantCanvasCount: 0 })
})

test('the indicator follows scrolling', async () => {
  const page = await openPdf({ pageCount: 40 })
  await getCanvas(page, 1).waitFor()
  await performTouch(page, { from: { x: 195, y: 700 }, dy: -550 })
  await page.getByText('Page 1 of 40').waitFor({ state: 'hidden' })
  expect(await page.getByText(/^Page \d+ of 40$/).isVisible()).toBe(true)
})

test('Go to page scrolls to that page', async () => {
  const page = await openPdf({ pageCount: 40 })
  await goToPage(page, '27')
  await page.getByText('Page 27 of 40').waitFor()
  expect((await getCanvas(page, 27).boundingBox()).y).toBeLessThan(100)
})

test('Go to page refuses a page that does not exist', async () => {
  const page = await openPdf({ pageCount: 40 })
  await goToPage(page, '41')
  expect(await page.getByRole('alert').textContent()).toBe('Enter a page from 1 to 40.')
})

test('Next page reaches the last page and is then disabled', async () => {
  const page = await openPdf({ pageCount: 2 })
  await getButton(page, 'Next page').tap()
  await page.getByText('Page 2 of 2').waitFor()
  expect(await getButton(page, 'Next page').isDisabled()).toBe(true)
})

test('an encrypted PDF refuses an incorrect password and opens with the correct one', async () => {
  const page = await openPdf({ pageCount: 3, password: 'harbour' })
  await submitPassword(page, 'harbor')
  expect(await page.getByRole('alert').textContent()).toBe('Incorrect password.')
  await submitPassword(page, 'harbour')
  await page.getByText('Page 1 of 3').waitFor()
  await getCanvas(page, 1).waitFor()
})
