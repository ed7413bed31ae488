import { getRow } from '#dev/automation/organize.js'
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

test.each([1, 2])('a long name keeps its start and its extension at font scale %d', async fontScale => {
  await setFontScale(fontScale)
  const name = getRow(page, LONG_NAME).locator('[data-truncated-text]')
  await name.tap({ trial: true })
  expect(await name.getAttribute('data-truncated-text')).toMatch(/^Min.*….*docx$/)
})

test('rows follow the system font size', async () => {
  await setFontScale(2)
  expect(await getFontSize(page.getByText(LONG_NAME))).toBe(30)
})

test('tab labels stop growing at their maxFontSizeMultiplier', async () => {
  await setFontScale(2)
  expect(await getFontSize(page.getByRole('tab').getByText('Settings'))).toBeCloseTo(11 * 1.15)
})
