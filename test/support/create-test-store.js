// A store with an open library on stand-ins. Each store is shut down after its test, or its timers would keep Jest alive.

import { setTimeout as waitForTimeout } from 'node:timers/promises'

import { api } from '#src/store/api.js'
import { createStore } from '#src/store/create-store.js'
import { launchApi } from '#src/store/library/launch-api.js'
import { lockVault } from '#src/store/vault/thunks.js'

import { createTestPlatform } from './create-test-platform.js'

// RTK Query starts a timer of this length after any action, and Jest kills a worker that takes as long to exit.
const SUBSCRIPTION_SYNC_DELAY_MS = 500

const stores = []

afterEach(() => {
  for (const store of stores.splice(0)) {
    store.dispatch(lockVault())
    store.dispatch(api.util.resetApiState())
  }
})

afterAll(() => waitForTimeout(SUBSCRIPTION_SYNC_DELAY_MS))

/** Returns { store, library, platform }. */
export async function createTestStore (platformOptions) {
  const platform = await createTestPlatform(platformOptions)
  const { store, library } = createStore(platform)
  stores.push(store)
  await store.dispatch(launchApi.endpoints.openLibrary.initiate()).unwrap()
  return { store, library, platform }
}
