import { getRow } from '#dev/automation/organize.js'
import { typography } from '#src/styles/typography.js'
import { seedNamedFiles } from '#test/support/chromium/listing.js'
import { openApp } from '#test/support/chromium/open-app.js'

const LONG_NAME = 'Minutes of the extraordinary general meeting v12.docx'

let page
beforeEach(async () => {
  ({ page } = await openApp({ viewport: { width: 320, height: 568 } }))
  await seedNamedFiles(page, [LONG_NAME])
})

const setFontScale = scale => page.evaluate(scale => window.sheaf.controls.setFontScale(scale), scale)
const getFontSize = locator => locator.evaluate(element => parseFloat(getComputedStyle(element).fontSize))

test('a long name keeps its start and its extension', async () => {
  const name = getRow(page, LONG_NAME).locator('[data-truncated-text]')
  await name.tap({ trial: true })
  expect(await name.getAttribute('data-truncated-text')).toMatch(/^Min.*….*docx$/)
})

test('a long name wraps at font scale 2, and keeps its start and its extension', async () => {
  await setFontScale(2)
  const { height } = await page.getByText('Minutes of the extr…ing v12.docx').boundingBox()
  expect(height).toBeGreaterThanOrEqual(2 * 2 * typography.body.lineHeight)
})

test('rows follow the system font size', async () => {
  await setFontScale(2)
  expect(await getFontSize(page.getByText(/^Minutes.*….*docx$/))).toBe(30)
})

test('tab labels stop growing at their maxFontSizeMultiplier', async () => {
  await setFontScale(2)
  expect(await getFontSize(page.getByRole('tab').getByText('Settings'))).toBeCloseTo(11 * 1.15)
})
