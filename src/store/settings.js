// The user's settings, each stored under its own key as JSON.

import { createSlice } from '@reduxjs/toolkit'

export const DEFAULT_SETTINGS = {
  sortKey: 'name',
  sortDirection: 'asc',
  viewMode: 'list',
  theme: 'auto',
  isVaultEnabled: false,
  autoLockSeconds: 0,
  subtitleTextScale: 1
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, { payload: changes }) => ({ ...settings, ...changes })
  }
})

export const selectSettings = state => state.settings

export function readSettings (settingsStorage) {
  return Object.fromEntries(Object.entries(DEFAULT_SETTINGS).map(([key, defaultValue]) => {
    const json = settingsStorage.getString(key)
    return [key, json ? JSON.parse(json) : defaultValue]
  }))
}

export function updateSettings (changes) {
  return (dispatch, getState, { library }) => {
    for (const [key, value] of Object.entries(changes)) library.platform.settingsStorage.setString(key, JSON.stringify(value))
    dispatch(settingsSlice.actions.settingsChanged(changes))
  }
}
