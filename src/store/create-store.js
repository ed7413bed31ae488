// Builds the Redux store and the library, and connects the library's events to the store.

import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { createLibrary } from '#src/core/library/create-library.js'
import { createVaultLock } from '#src/core/vault/vault-lock.js'

import { api } from './api.js'
import { audioSlice } from './audio/slice.js'
import { jobsSlice } from './jobs.js'
import { launchApi } from './library/launch-api.js'
import { readSettings, selectSettings, settingsSlice } from './settings.js'
import { toastsSlice } from './toasts.js'
import { forwardVaultEvents } from './vault/forward-vault-events.js'
import { vaultSlice } from './vault/slice.js'

const reducer = combineSlices(api, launchApi, audioSlice, jobsSlice, settingsSlice, toastsSlice, vaultSlice)

export function createStore (platform) {
  const library = createLibrary(platform)
  const vaultLock = createVaultLock(library, { getAutoLockSeconds: () => selectSettings(store.getState()).autoLockSeconds })

  const store = configureStore({
    reducer,
    preloadedState: { settings: readSettings(platform.settingsStorage) },
    middleware: getDefaultMiddleware => getDefaultMiddleware({
      thunk: { extraArgument: { library, vaultLock, abortControllersByJobId: new Map() } },
      // These development checks walk the whole state on each action, which is too slow for long listings.
      immutableCheck: false,
      serializableCheck: false
    }).concat(api.middleware, launchApi.middleware)
  })
  library.events.on('itemsChanged', () => store.dispatch(api.util.invalidateTags(['Items'])))
  forwardVaultEvents(library, store)
  return { store, library }
}
