import { IDLE_TIMEOUT_MS } from '#src/core/vault/vault-lock.js'
import { selectSettings, updateSettings } from '#src/store/settings.js'
import { selectIsVaultLockScheduled, selectIsVaultUnlocked } from '#src/store/vault/slice.js'
import { beginVaultActivity, disableVault, recordVaultActivity, unlockVault } from '#src/store/vault/thunks.js'
import { createTestStore } from '#test/support/create-test-store.js'

let store, platform
beforeEach(async () => {
  ({ store, platform } = await createTestStore())
  store.dispatch(updateSettings({ isVaultEnabled: true }))
  jest.useFakeTimers()
})
afterEach(() => jest.useRealTimers())

const isUnlocked = () => selectIsVaultUnlocked(store.getState())
const isCovered = () => selectIsVaultLockScheduled(store.getState())

// A suspended app runs no timers.
async function suspendApp (durationMs) {
  platform.appState.setState('background')
  await jest.advanceTimersByTimeAsync(0)
  platform.monotonicClock.advance(durationMs)
  platform.appState.setState('active')
  await jest.advanceTimersByTimeAsync(0)
}

test.each(['cancelled', 'failed', 'lockedOut'])('stays locked when the prompt ends as %s', async result => {
  platform.authenticator.result = result
  await store.dispatch(unlockVault())
  expect(isUnlocked()).toBe(false)
})

test('stays locked without a prompt when the device has no passcode', async () => {
  platform.deviceInfo.isPasscodeSet = false
  expect(await store.dispatch(unlockVault())).toBe('noPasscode')
  expect(platform.authenticator.promptCount).toBe(0)
})

describe('while unlocked', () => {
  beforeEach(() => store.dispatch(unlockVault()))

  test('covers the app switcher', () => {
    expect(platform.privacyCover.isEnabled).toBe(true)
  })

  test('locks after the idle timeout', () => {
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS)
    expect(isUnlocked()).toBe(false)
  })

  test('a touch restarts the idle timeout', () => {
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1)
    store.dispatch(recordVaultActivity())
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1)
    expect(isUnlocked()).toBe(true)
  })

  test('the idle timeout starts when playback ends', () => {
    const endActivity = store.dispatch(beginVaultActivity())
    jest.advanceTimersByTime(10 * IDLE_TIMEOUT_MS)
    expect(isUnlocked()).toBe(true)
    endActivity()
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS)
    expect(isUnlocked()).toBe(false)
  })

  test('locks in the background by default, even during playback', () => {
    store.dispatch(beginVaultActivity())
    platform.appState.setState('background')
    expect(isUnlocked()).toBe(false)
  })

  test('keeps the cover until the app returns from the background', () => {
    platform.appState.setState('background')
    expect(platform.privacyCover.isEnabled).toBe(true)
    platform.appState.setState('active')
    expect(platform.privacyCover.isEnabled).toBe(false)
  })

  test('stays unlocked when the app is only inactive', () => {
    platform.appState.setState('inactive')
    expect(isUnlocked()).toBe(true)
  })

  test('stays unlocked within the auto-lock delay', async () => {
    store.dispatch(updateSettings({ autoLockSeconds: 300 }))
    await suspendApp(299_000)
    expect(isUnlocked()).toBe(true)
  })

  test('locks after the auto-lock delay although the clock was set back', async () => {
    store.dispatch(updateSettings({ autoLockSeconds: 60 }))
    const suspension = suspendApp(61_000)
    jest.setSystemTime(Date.now() - 3_600_000)
    await suspension
    expect(isUnlocked()).toBe(false)
  })

  test('is never uncovered between backgrounding and a lock on return', async () => {
    store.dispatch(updateSettings({ autoLockSeconds: 60 }))
    const visibilities = []
    store.subscribe(() => visibilities.push(isUnlocked() && !isCovered()))
    await suspendApp(61_000)
    expect(new Set(visibilities)).toEqual(new Set([false]))
  })

  test('is uncovered after a return within the auto-lock delay', async () => {
    store.dispatch(updateSettings({ autoLockSeconds: 60 }))
    await suspendApp(1000)
    expect(isCovered()).toBe(false)
  })

  test('is not uncovered by a time that was read before the last suspension', async () => {
    store.dispatch(updateSettings({ autoLockSeconds: 60 }))
    for (const state of ['background', 'active', 'background']) platform.appState.setState(state)
    platform.monotonicClock.getTimeMs = () => new Promise(() => {})
    platform.appState.setState('active')
    await jest.advanceTimersByTimeAsync(0)
    expect(isCovered()).toBe(true)
  })

  test('the passcode screen of a second prompt does not lock it', async () => {
    platform.authenticator.authenticate = async () => {
      platform.appState.setState('background')
      platform.appState.setState('active')
      return 'cancelled'
    }
    await store.dispatch(unlockVault())
    expect(isUnlocked()).toBe(true)
  })
})

describe('when the prompt succeeds in the background', () => {
  beforeEach(() => {
    platform.authenticator.authenticate = async () => {
      platform.appState.setState('background')
      return 'success'
    }
    return store.dispatch(unlockVault())
  })

  test('is unlocked after an immediate return, as from Android\'s passcode screen', async () => {
    await suspendApp(500)
    expect([isUnlocked(), isCovered()]).toEqual([true, false])
  })

  test('is locked after a later return', async () => {
    await suspendApp(30_000)
    expect(isUnlocked()).toBe(false)
  })
})

test('stays enabled when the unlock for turning it off fails', async () => {
  platform.authenticator.result = 'failed'
  await store.dispatch(disableVault())
  expect(selectSettings(store.getState()).isVaultEnabled).toBe(true)
})

test('is locked after it is turned off', async () => {
  await store.dispatch(disableVault())
  expect([selectSettings(store.getState()).isVaultEnabled, isUnlocked()]).toEqual([false, false])
})
