// Shows its children while the vault is unlocked, and the lock screen otherwise.

import { useSelector } from 'react-redux'

import { useSettings } from '#src/hooks/use-settings.js'
import { selectIsVaultUnlocked } from '#src/store/vault/slice.js'

import { VaultLockScreen } from './vault-lock-screen.js'
import { VaultOffScreen } from './vault-off-screen.js'

export function VaultGate ({ children = null }) {
  const [{ isVaultEnabled }] = useSettings()
  const isUnlocked = useSelector(selectIsVaultUnlocked)
  if (isUnlocked) return children
  return isVaultEnabled ? <VaultLockScreen /> : <VaultOffScreen />
}
