// Biometrics, with the device passcode as the fallback.

import ReactNativeBiometrics from 'react-native-biometrics'

// iOS reports an LAError as text. Android reports only a localized sentence, so other languages give 'failed'.
const LOCKED_OUT_PATTERN = /Code=-8\b|too many attempts/i
const SYSTEM_CANCELLED_PATTERN = /Code=-[49]\b|cancell?ed/i

export const authenticator = {
  /** Resolves with 'success', 'cancelled', 'lockedOut' or 'failed'. */
  async authenticate ({ reason }) {
    try {
      const { success } = await new ReactNativeBiometrics({ allowDeviceCredentials: true }).simplePrompt({ promptMessage: reason })
      return success ? 'success' : 'cancelled'
    } catch (error) {
      if (LOCKED_OUT_PATTERN.test(error.message)) return 'lockedOut'
      return SYSTEM_CANCELLED_PATTERN.test(error.message) ? 'cancelled' : 'failed'
    }
  }
}
