// Unlocks the vault, and locks it again after inactivity or in the background.

export const IDLE_TIMEOUT_MS = 60_000
// Android reports the result of its passcode screen before the app is in the foreground again.
const PROMPT_RETURN_TIMEOUT_MS = 5000

/**
 * Emits vaultUnlocked and vaultLocked. With an auto-lock delay, backgrounding emits vaultLockScheduled,
 * and either vaultLocked or vaultLockCancelled follows.
 */
export function createVaultLock (library, { getAutoLockSeconds }) {
  const { appState, authenticator, deviceInfo, monotonicClock, privacyCover } = library.platform
  let lockTimer = null
  let activityCount = 0
  let pendingUnlock = null
  // A promise of the monotonic time at which the auto-lock delay ends, or null when no lock is scheduled.
  let lockDeadline = null
  let appStateChangeCount = 0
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
    lockDeadline = null
    if (!library.isVaultUnlocked) return
    library.isVaultUnlocked = false
    library.events.emit('vaultLocked')
    endSession()
  }

  function restartIdleTimer () {
    if (!library.isVaultUnlocked || lockDeadline) return
    clearTimeout(lockTimer)
    if (activityCount === 0) lockTimer = setTimeout(lock, IDLE_TIMEOUT_MS)
  }

  function handleBackground (minDelayMs = 0) {
    if (!library.isVaultUnlocked || lockDeadline) return
    const delayMs = Math.max(minDelayMs, getAutoLockSeconds() * 1000)
    if (delayMs === 0) return lock()
    lockDeadline = monotonicClock.getTimeMs().then(timeMs => timeMs + delayMs)
    clearTimeout(lockTimer)
    lockTimer = setTimeout(lock, delayMs)
    library.events.emit('vaultLockScheduled')
  }

  // Timers do not run while the app is suspended, and the wall clock can be set back.
  async function handleForeground () {
    if (!library.isVaultUnlocked) return endSession()
    if (!lockDeadline) return
    const initialChangeCount = appStateChangeCount
    const [deadlineMs, timeMs] = await Promise.all([lockDeadline, monotonicClock.getTimeMs()])
    // The app left the foreground during the read, so timeMs may be arbitrarily old. The next return decides.
    if (appStateChangeCount !== initialChangeCount) return
    if (timeMs >= deadlineMs) return lock()
    lockDeadline = null
    restartIdleTimer()
    library.events.emit('vaultLockCancelled')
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
    }
    if (appState.getState() === 'background') handleBackground(result === 'success' ? PROMPT_RETURN_TIMEOUT_MS : 0)
    return result
  }

  // On Android the passcode screen itself sends the app to the background.
  appState.subscribe(state => {
    appStateChangeCount++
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
