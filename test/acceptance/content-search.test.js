import { seedFiles } from '#dev/automation/files.js'
import { getResultRows, searchFor } from '#dev/automation/search.js'
import { openApp } from '#test/support/chromium/open-app.js'

test('acceptance 6: a Markdown file with "quarterly" in its text appears under "Content matches" with a snippet', async () => {
  const { page } = await openApp()
  await seedFiles(page, [{ name: 'notes.md', content: '# Notes\n\nMove the quarterly review to Monday.\n' }])

  await searchFor(page, 'quarter')

  const row = getResultRows(page, 'content')
  await page.getByRole('heading', { name: 'Content matches' }).waitFor()
  expect(await row.getAttribute('aria-label')).toBe('notes.md, Move the quarterly review to Monday., Inbox, line 3')
  expect(await row.getByTestId('search-highlight').innerText()).toBe('quarter')
  expect(await page.getByRole('heading', { name: 'Name matches' }).count()).toBe(0)
})
