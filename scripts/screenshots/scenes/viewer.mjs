// The image gallery, the PDF viewer and the Unsupported card.

import { createPdf } from '#dev/automation/create-pdf.js'
import { browseTo, getButton, getRow } from '#dev/automation/organize.js'
import { doubleTap, openSeededFile, submitPassword, waitForImage } from '#dev/automation/viewer.js'
import { createPixelTags, createTiff } from '#test/support/image-fixtures.js'

const EMPTY_LIBRARY = { library: 'empty' }
const LOCKED_PDF = { name: 'Payslip December.pdf', content: createPdf({ pageCount: 1, password: 'harbour' }) }
const BINARY_CONTENT = new Uint8Array(2_400_000)
const TRANSPARENT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 90">
  <circle cx="60" cy="45" r="28" fill="white" stroke="black" stroke-width="3"/><path d="M32 45h56M60 17v56" stroke="black" stroke-width="3"/>
</svg>`

const createGradientPage = tags => createPixelTags({ width: 60, height: 80, pixels: Array.from({ length: 60 * 80 }, (_, index) => [90, 120, 140 + index / 60]), tags })
const TWO_PAGE_TIFF = { name: 'Scan 14.tiff', content: createTiff([createGradientPage({ next: 1 }), createGradientPage()]) }
const OVERSIZED_TIFF = { name: 'Harbour survey.tiff', content: createTiff([createGradientPage({ 256: 12_000, 257: 9000 })]) }

async function openPhoto (page) {
  await browseTo(page, 'Clients', 'Fjord shoot', 'DSC_9.jpg')
  return waitForImage(page, 'DSC_9.jpg')
}

async function openReport (page) {
  await getRow(page, 'Q3 board report.pdf').tap()
  await page.getByTestId('pdf-page-1').locator('canvas').waitFor()
}

const createSeededScene = (name, file, arrange) => ({
  name,
  options: EMPTY_LIBRARY,
  async arrange (page) {
    await openSeededFile(page, file)
    await arrange(page)
  }
})

// The stalled member of the platform keeps the viewer in its loading state.
const createLoadingScene = (name, file, stallPlatform) => ({
  name,
  options: EMPTY_LIBRARY,
  async arrange (page) {
    await page.evaluate(stallPlatform)
    await openSeededFile(page, file)
  }
})

const waitForHeading = name => page => page.getByRole('heading', { name }).waitFor()

export const scenes = [
  { name: 'image', arrange: openPhoto },
  {
    name: 'image-zoomed',
    async arrange (page) {
      const image = await openPhoto(page)
      await image.tap()
      await getButton(page, 'Back').waitFor({ state: 'hidden' })
      await doubleTap(page, { x: 200, y: page.viewportSize().height / 2 })
    }
  },
  { name: 'image-menu', arrange: page => openPhoto(page).then(() => getButton(page, 'More actions').tap()) },
  createSeededScene('image-transparent', { name: 'mark.svg', content: TRANSPARENT_SVG }, page => waitForImage(page, 'mark.svg')),
  createSeededScene('image-pages', TWO_PAGE_TIFF, page => waitForImage(page, TWO_PAGE_TIFF.name)),
  createSeededScene('image-too-large', OVERSIZED_TIFF, waitForHeading("Can't preview this file.")),
  createLoadingScene('image-loading', { name: 'Scan 14.tiff' }, () => { window.sheaf.platform.conversionWorker.run = () => new Promise(() => {}) }),
  createSeededScene('image-failed', { name: 'IMG_0412.jpg', content: BINARY_CONTENT }, waitForHeading("Can't preview this file.")),
  { name: 'pdf', arrange: openReport },
  { name: 'pdf-go-to-page', arrange: page => openReport(page).then(() => page.getByText(/^Page 1 of/).tap()) },
  createLoadingScene('pdf-loading', LOCKED_PDF, () => { window.sheaf.platform.PdfView = () => null }),
  createSeededScene('pdf-password', LOCKED_PDF, waitForHeading('Locked PDF')),
  createSeededScene('pdf-incorrect-password', LOCKED_PDF, page => submitPassword(page, 'harbor').then(() => page.getByRole('alert').waitFor())),
  createSeededScene('failed', { name: 'Contract.pdf', content: BINARY_CONTENT }, waitForHeading("Can't preview this file.")),
  createSeededScene('unsupported', { name: 'Ferry terminal, north elevation, revision 12 (final).blend', content: BINARY_CONTENT }, waitForHeading('No preview'))
]
