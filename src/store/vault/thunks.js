// What the screens can ask of the vault lock.

import { updateSettings } from '#src/store/settings.js'

/** Resolves with 'success', 'cancelled', 'failed', 'lockedOut' or 'noPasscode'. */
export function unlockVault () {
  return (dispatch, getState, { vaultLock }) => vaultLock.unlock()
}

export function lockVault () {
  return (dispatch, getState, { vaultLock }) => vaultLock.lock()
}

export function recordVaultActivity () {
  return (dispatch, getState, { vaultLock }) => vaultLock.recordActivity()
}

/** Returns the function that ends the activity. */
export function beginVaultActivity () {
  return (dispatch, getState, { vaultLock }) => vaultLock.beginActivity()
}

/** Hides the vault after an unlock. Its files stay in it. Resolves as unlockVault does. */
export function disableVault () {
  return async (dispatch, getState, { vaultLock }) => {
    const result = await vaultLock.unlock()
    if (result === 'success') {
      vaultLock.lock()
      dispatch(updateSettings({ isVaultEnabled: false }))
    }
    return result
  }
}
