// Mirrors the vault lock for the screens. Slices that may hold vault data clear it on vaultLocked.

import { createSlice } from '@reduxjs/toolkit'

export const vaultSlice = createSlice({
  name: 'vault',
  initialState: { isUnlocked: false, isLockScheduled: false, lockedAt: null },
  reducers: {
    vaultUnlocked: state => ({ ...state, isUnlocked: true, lockedAt: null }),
    vaultLockScheduled: state => ({ ...state, isLockScheduled: true }),
    vaultLockCancelled: state => ({ ...state, isLockScheduled: false }),
    // A scheduled lock has no lockedAt: it may be applied on return, but it fell due while the user was away.
    vaultLocked: (state, { payload: lockedAt }) => ({ isUnlocked: false, isLockScheduled: false, lockedAt: state.isLockScheduled ? null : lockedAt })
  }
})

export const { vaultUnlocked, vaultLockScheduled, vaultLockCancelled, vaultLocked } = vaultSlice.actions

export const selectIsVaultUnlocked = state => state.vault.isUnlocked
export const selectIsVaultLockScheduled = state => state.vault.isLockScheduled
export const selectVaultLockedAt = state => state.vault.lockedAt
