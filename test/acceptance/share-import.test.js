// A file that is shared to Sheaf before its first launch.

import { readFileSync } from 'node:fs'

import { formatSize } from '#src/core/formats/format-values.js'
import { openApp } from '#test/support/chromium/open-app.js'

const NO_BREAK_SPACE = '\u00a0'
const PDF_BYTES = readFileSync('dev/sample-library/files/Inbox/Q3 board report.pdf')

function sharePdf (controls, base64) {
  const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0))
  return controls.shareFiles({ files: [{ name: 'Report.pdf', bytes }] })
}

function hasDarkPixels (canvas) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height)
  return data.some((value, index) => index % 4 === 0 && value < 100 && data[index + 3] === 255)
}

test('acceptance 1: a PDF shared on a fresh install is in Inbox with its size, and its pages render', async () => {
  const { page } = await openApp({ library: 'empty', beforeLaunch: [sharePdf, PDF_BYTES.toString('base64')] })

  const row = page.getByRole('button', { name: /^Report\.pdf/ })
  expect(await row.innerText()).toContain(formatSize(PDF_BYTES.length).replace(' ', NO_BREAK_SPACE))

  await row.tap()

  expect(await page.getByTestId('pdf-page-1').locator('canvas').evaluate(hasDarkPixels)).toBe(true)
})
