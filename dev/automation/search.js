// Drives the Search tab.

import { openTab } from './organize.js'

export const getSearchField = page => page.getByRole('textbox', { name: 'Search files' })

export async function searchFor (page, query) {
  if (!await getSearchField(page).isVisible()) await openTab(page, 'Search')
  await getSearchField(page).fill(query)
}

export async function waitUntilIndexed (page) {
  const listPendingFiles = () => page.evaluate(() => window.sheaf.library.database.query("SELECT id FROM non_vault_files WHERE index_state = 'pending'"))
  while ((await listPendingFiles()).length > 0) await page.waitForTimeout(100)
}

/** group is 'name', 'content' or 'recent'. */
export const getResultRows = (page, group) => page.getByTestId(`${group}-result`)
