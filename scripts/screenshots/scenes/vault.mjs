// The vault: locked in each way, empty and filled, and its settings.

import { getRow, openTab } from '#dev/automation/organize.js'
import { enableVault, openVault, setAppState, setUnlockResult } from '#dev/automation/vault.js'

const SAMPLE_DIRECTORY = 'dev/sample-library/files'

const openAfterPrompt = result => async page => {
  await setUnlockResult(page, result)
  await openVault(page)
}

export const scenes = [
  { name: 'cancelled', arrange: openAfterPrompt('cancelled') },
  { name: 'failed', arrange: openAfterPrompt('failed') },
  { name: 'locked-out', arrange: openAfterPrompt('lockedOut') },
  { name: 'empty', arrange: openVault },
  {
    name: 'files',
    arrange: page => openVault(page, [
      { path: `${SAMPLE_DIRECTORY}/Clients/Fjord shoot/DSC_2.jpg`, name: 'Cabin.jpg' },
      { name: 'Recovery codes.txt' },
      { path: `${SAMPLE_DIRECTORY}/Films/Northern Light S01E01.mkv`, name: 'Rough cut.mkv' }
    ])
  },
  {
    name: 'covered',
    async arrange (page) {
      await page.evaluate(() => window.sheaf.updateSettings({ autoLockSeconds: 60 }))
      await openVault(page, [{ name: 'Recovery codes.txt' }])
      await getRow(page, 'Recovery codes.txt').waitFor()
      await setAppState(page, 'background')
    }
  },
  {
    name: 'off',
    async arrange (page) {
      await openVault(page, [{ name: 'Recovery codes.txt' }])
      await getRow(page, 'Recovery codes.txt').waitFor()
      await openTab(page, 'Settings')
      await page.getByRole('switch', { name: 'Use vault' }).tap()
      // A tap dismisses the toast, which would cover the page's button.
      await page.getByRole('alert').tap()
      await openTab(page, 'Browse')
    }
  },
  {
    name: 'no-passcode',
    async arrange (page) {
      await enableVault(page)
      await page.evaluate(() => window.sheaf.controls.setHasPasscode(false))
      await openTab(page, 'Settings')
    }
  }
]
