// Unlocks the vault, and locks it again after inactivity or in the background.

export const IDLE_TIMEOUT_MS = 60_000

export function createVaultLock (library, { getAutoLockSeconds }) {
  const { appState, authenticator, deviceInfo, monotonicClock, privacyCover } = library.platform
  let lockTimer = null
  let activityCount = 0
  let pendingUnlock = null
  // A promise of the monotonic time at which the app went to the background, or null in the foreground.
  let backgroundedAt = null
  let hasSessionToEnd = false

  // Waits for the foreground. In the background the last vault screen may not be redrawn yet,
  // and an app that received a shared vault file may still be reading its copy.
  async function endSession () {
    if (!hasSessionToEnd || appState.getState() !== 'active') return
    hasSessionToEnd = false
    await privacyCover.setEnabled(false)
    await library.fileSystem.remove(library.paths.getShareDirectory({ isVault: true }))
  }

  function lock () {
    clearTimeout(lockTimer)
    backgroundedAt = null
    if (!library.isVaultUnlocked) return
    library.isVaultUnlocked = false
    library.events.emit('vaultLocked')
    endSession()
  }

  function restartIdleTimer () {
    if (!library.isVaultUnlocked || backgroundedAt) return
    clearTimeout(lockTimer)
    if (activityCount === 0) lockTimer = setTimeout(lock, IDLE_TIMEOUT_MS)
  }

  function handleBackground () {
    if (!library.isVaultUnlocked || backgroundedAt) return
    const delayMs = getAutoLockSeconds() * 1000
    if (delayMs === 0) return lock()
    backgroundedAt = monotonicClock.getTimeMs()
    clearTimeout(lockTimer)
    lockTimer = setTimeout(lock, delayMs)
  }

  // Timers do not run while the app is suspended, and the wall clock can be set back.
  async function handleForeground () {
    if (!library.isVaultUnlocked) return endSession()
    if (!backgroundedAt) return
    const [startMs, endMs] = await Promise.all([backgroundedAt, monotonicClock.getTimeMs()])
    if (endMs - startMs >= getAutoLockSeconds() * 1000) return lock()
    if (appState.getState() === 'background') return
    backgroundedAt = null
    restartIdleTimer()
  }

  async function authenticate () {
    if (!await deviceInfo.hasPasscode()) return 'noPasscode'
    const result = await authenticator.authenticate({ reason: 'Unlock the vault' })
    if (result === 'success') {
      await privacyCover.setEnabled(true)
      library.isVaultUnlocked = true
      hasSessionToEnd = true
      restartIdleTimer()
      library.events.emit('vaultUnlocked')
    } else if (appState.getState() === 'background') {
      handleBackground()
    }
    return result
  }

  // On Android the passcode screen itself sends the app to the background.
  appState.subscribe(state => {
    if (state === 'background' && !pendingUnlock) handleBackground()
    if (state === 'active') handleForeground()
  })

  return {
    lock,
    recordActivity: restartIdleTimer,

    unlock () {
      pendingUnlock ??= authenticate().finally(() => { pendingUnlock = null })
      return pendingUnlock
    },

    /** Suspends the idle timeout, as playback does, until the returned function is called. */
    beginActivity () {
      activityCount++
      restartIdleTimer()
      return () => {
        activityCount--
        restartIdleTimer()
      }
    }
  }
}
