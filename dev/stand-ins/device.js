// Stand-ins for the device's own state and small services. Each setter exists for the preview's controls and for tests.

import { createEmitter } from '#src/core/utilities/create-emitter.js'

export function createFakeDeviceInfo ({ fileSystem, os }) {
  const deviceInfo = {
    os,
    appVersion: '1.0.0',
    getFreeBytes: async () => fileSystem.getFreeBytes(),
    hasPasscode: async () => deviceInfo.isPasscodeSet,
    async openSettings () { deviceInfo.openSettingsCount++ },
    isPasscodeSet: true,
    openSettingsCount: 0
  }
  return deviceInfo
}

export function createFakeAppState () {
  const events = createEmitter()
  let currentState = 'active'
  return {
    getState: () => currentState,
    subscribe: listener => events.on('change', listener),
    setState (state) {
      currentState = state
      events.emit('change', state)
    }
  }
}

export function createFakeAuthenticator () {
  const authenticator = {
    async authenticate () {
      authenticator.promptCount++
      return authenticator.result
    },
    result: 'success',
    promptCount: 0
  }
  return authenticator
}

export function createFakePrivacyCover () {
  const privacyCover = {
    async setEnabled (isEnabled) { privacyCover.isEnabled = isEnabled },
    isEnabled: false
  }
  return privacyCover
}

export function createFakeMonotonicClock () {
  let offsetMs = 0
  return {
    getTimeMs: async () => performance.now() + offsetMs,
    // The time passes as it does in a suspended app: no timer fires.
    advance (durationMs) { offsetMs += durationMs }
  }
}

export function createFakeIncomingFiles () {
  const events = createEmitter()
  return { subscribe: listener => events.on('incoming', listener), notify: () => events.emit('incoming') }
}

/** A service whose one method has no effect that the app can observe. */
export function createCallCounter (methodName) {
  const service = { async [methodName] () { service.callCount++ }, callCount: 0 }
  return service
}

export function createMemorySettingsStorage () {
  const values = new Map()
  return { getString: key => values.get(key) ?? null, setString (key, value) { values.set(key, value) } }
}
