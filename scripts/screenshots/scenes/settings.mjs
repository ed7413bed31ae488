// The Settings tab and the pages behind it.

import { openTab } from '#dev/automation/organize.js'
import { waitUntilIndexed } from '#dev/automation/search.js'
import { enableVault, setAppState } from '#dev/automation/vault.js'

const openSettings = page => openTab(page, 'Settings')

async function tapButtons (page, ...names) {
  await openSettings(page)
  for (const name of names) await page.getByRole('button', { name }).tap()
}

export const scenes = [
  {
    name: 'main',
    async arrange (page) {
      await enableVault(page)
      await waitUntilIndexed(page)
      await openSettings(page)
    }
  },
  {
    name: 'rebuilding',
    async arrange (page) {
      await waitUntilIndexed(page)
      await setAppState(page, 'background')
      await tapButtons(page, 'Rebuild search index')
    }
  },
  { name: 'sort', arrange: page => tapButtons(page, 'Default sort') },
  { name: 'privacy', arrange: page => tapButtons(page, 'About privacy') },
  { name: 'licenses', arrange: page => tapButtons(page, 'Open-source licences') },
  { name: 'license', arrange: page => tapButtons(page, 'Open-source licences', 'libVLC') }
]
