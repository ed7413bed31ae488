// Mirrors the vault lock for the screens. Slices that may hold vault data clear it on vaultLocked.

import { createSlice } from '@reduxjs/toolkit'

export const vaultSlice = createSlice({
  name: 'vault',
  initialState: { isUnlocked: false, lockedAt: null },
  reducers: {
    vaultUnlocked: () => ({ isUnlocked: true, lockedAt: null }),
    vaultLocked: (state, { payload: lockedAt }) => ({ isUnlocked: false, lockedAt })
  }
})

export const { vaultUnlocked, vaultLocked } = vaultSlice.actions

export const selectIsVaultUnlocked = state => state.vault.isUnlocked
export const selectVaultLockedAt = state => state.vault.lockedAt
