// The Settings tab and the pages behind it.

const openSettings = page => page.getByRole('tab', { name: 'Settings' }).tap()

async function tapButtons (page, ...names) {
  await openSettings(page)
  for (const name of names) await page.getByRole('button', { name }).tap()
}

export const scenes = [
  {
    name: 'main',
    async arrange (page) {
      await page.evaluate(() => window.sheaf.updateSettings({ isVaultEnabled: true }))
      await openSettings(page)
    }
  },
  { name: 'sort', arrange: page => tapButtons(page, 'Default sort') },
  { name: 'privacy', arrange: page => tapButtons(page, 'About privacy') },
  { name: 'licenses', arrange: page => tapButtons(page, 'Open-source licences') },
  { name: 'license', arrange: page => tapButtons(page, 'Open-source licences', 'libVLC') }
]
