import { pickFiles } from '#dev/automation/files.js'
import { openApp } from '#test/support/chromium/open-app.js'

const IMAGE = { name: 'logo.svg', content: '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8"><circle cx="4" cy="4" r="3"/></svg>' }

test('acceptance 10: an image imported twice is one duplicate group, and deleting one copy leaves a single file', async () => {
  const { page } = await openApp()
  const tapButton = name => page.getByRole('button', { name, exact: true }).tap()
  await pickFiles(page, [IMAGE, IMAGE], () => tapButton('Import from Files'))
  await page.getByText('logo (2).svg').waitFor()

  await page.getByRole('tab', { name: 'Storage' }).tap()
  await page.getByText('1 group · 2 files').waitFor()
  await tapButton('Review')
  await page.getByRole('checkbox', { name: 'logo (2).svg' }).tap()
  await tapButton('Delete')
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap()
  await page.getByRole('heading', { name: 'No duplicates' }).waitFor()

  await page.getByRole('tab', { name: 'Inbox' }).tap()
  await page.getByText(/^1 file · /).waitFor()
  expect(await page.getByText(/^logo.*\.svg$/).allTextContents()).toEqual(['logo.svg'])
})
