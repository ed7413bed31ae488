import { pickFiles } from '#dev/automation/files.js'
import { getButton, getDialog, openTab } from '#dev/automation/organize.js'
import { openApp } from '#test/support/chromium/open-app.js'

const IMAGE = { name: 'logo.svg', content: '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8"><circle cx="4" cy="4" r="3"/></svg>' }

test('acceptance 10: an image imported twice is one duplicate group, and deleting one copy leaves a single file', async () => {
  const { page } = await openApp()
  await pickFiles(page, [IMAGE, IMAGE], () => getButton(page, 'Import from Files').tap())
  await page.getByText('logo (2).svg').waitFor()

  await openTab(page, 'Storage')
  await page.getByText('1 group · 2 files').waitFor()
  await getButton(page, 'Review').tap()
  await page.getByRole('checkbox', { name: 'logo (2).svg' }).tap()
  await getButton(page, 'Delete').tap()
  await getButton(getDialog(page), 'Delete').tap()
  await page.getByRole('heading', { name: 'No duplicates' }).waitFor()

  await openTab(page, 'Inbox')
  await page.getByText(/^1 file · /).waitFor()
  expect(await page.getByText(/^logo.*\.svg$/).allTextContents()).toEqual(['logo.svg'])
})
