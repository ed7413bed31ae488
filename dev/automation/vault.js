// Steps on the vault, shared by the Chromium tests and the screenshots.

import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'

import { seedFiles } from './files.js'
import { browseTo } from './organize.js'

export const enableVault = page => page.evaluate(() => window.sheaf.updateSettings({ isVaultEnabled: true }))
export const setUnlockResult = (page, result) => page.evaluate(result => window.sheaf.controls.setUnlockResult(result), result)
export const setAppState = (page, state) => page.evaluate(state => window.sheaf.controls.setAppState(state), state)

/** Puts the files into the vault and opens it. The prompt ends as setUnlockResult says. */
export async function openVault (page, files = []) {
  await enableVault(page)
  await seedFiles(page, files, { directoryId: VAULT_DIRECTORY_ID })
  await browseTo(page, 'Vault')
}
