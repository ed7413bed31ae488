// Shows its children while the vault is unlocked, and the lock screen otherwise.

import { useSelector } from 'react-redux'

import { selectIsVaultUnlocked } from '#src/store/vault/slice.js'

import { VaultLockScreen } from './vault-lock-screen.js'

export function VaultGate ({ children = null }) {
  return useSelector(selectIsVaultUnlocked) ? children : <VaultLockScreen />
}
