// Keeps the store in step with the vault lock and with moves into the vault.

import { api } from '#src/store/api.js'

import { dropVaultData } from './drop-vault-data.js'
import { vaultLockCancelled, vaultLocked, vaultLockScheduled, vaultUnlocked } from './slice.js'

export function forwardVaultEvents (library, { dispatch }) {
  library.events.on('vaultUnlocked', () => {
    dispatch(vaultUnlocked())
    dispatch(api.util.invalidateTags(['Items']))
  })
  library.events.on('vaultLockScheduled', () => dispatch(vaultLockScheduled()))
  library.events.on('vaultLockCancelled', () => dispatch(vaultLockCancelled()))
  library.events.on('vaultLocked', () => {
    dispatch(vaultLocked(Date.now()))
    dispatch(dropVaultData())
  })
  library.events.on('filesMovedToVault', ({ fileIds }) => {
    if (!library.isVaultUnlocked) dispatch(dropVaultData(fileIds))
  })
}
