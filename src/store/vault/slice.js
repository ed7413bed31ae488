// Mirrors the vault lock for the screens. Slices that may hold vault data clear it on vaultLocked.

import { createSlice } from '@reduxjs/toolkit'

export const vaultSlice = createSlice({
  name: 'vault',
  initialState: { isUnlocked: false },
  reducers: {
    vaultUnlocked: () => ({ isUnlocked: true }),
    vaultLocked: () => ({ isUnlocked: false })
  }
})

export const { vaultUnlocked, vaultLocked } = vaultSlice.actions

export const selectIsVaultUnlocked = state => state.vault.isUnlocked
