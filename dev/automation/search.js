// Drives the Search tab.

export const getSearchField = page => page.getByRole('textbox', { name: 'Search files' })

export async function searchFor (page, query) {
  if (!await getSearchField(page).isVisible()) await page.getByRole('tab', { name: 'Search' }).click()
  await getSearchField(page).fill(query)
}

export async function waitUntilIndexed (page) {
  const countPendingFiles = () => page.evaluate(async () => {
    const rows = await window.sheaf.library.database.query("SELECT id FROM non_vault_files WHERE index_state = 'pending'")
    return rows.length
  })
  while (await countPendingFiles() > 0) await page.waitForTimeout(100)
}

/** group is 'name', 'content' or 'recent'. */
export const getResultRows = (page, group) => page.getByTestId(`${group}-result`)
