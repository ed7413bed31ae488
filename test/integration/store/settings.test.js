import { createStore } from '#src/store/create-store.js'
import { DEFAULT_SETTINGS, selectSettings, updateSettings } from '#src/store/settings.js'
import { createTestStore } from '#test/support/create-test-store.js'

test('a changed setting survives a restart, and the others keep their defaults', async () => {
  const { store, platform } = await createTestStore()
  store.dispatch(updateSettings({ viewMode: 'grid', autoLockSeconds: 60 }))
  expect(selectSettings(createStore(platform).store.getState())).toEqual({ ...DEFAULT_SETTINGS, viewMode: 'grid', autoLockSeconds: 60 })
})
