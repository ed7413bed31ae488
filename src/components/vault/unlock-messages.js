// What the user reads when an unlock did not succeed, by its result.

export const UNLOCK_MESSAGES = {
  cancelled: 'Unlock was cancelled.',
  failed: 'Your device couldn’t confirm that it’s you. Try again.',
  lockedOut: 'Too many attempts. Wait a moment, or lock and unlock your device, then try again.',
  noPasscode: 'Set a device passcode to use the vault.'
}
