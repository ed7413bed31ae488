import { NativeModules } from 'react-native'

const simplePrompt = jest.fn()
NativeModules.ReactNativeBiometrics = { simplePrompt }
const { authenticator } = require('#src/platform/authenticator.js')

const authenticate = () => authenticator.authenticate({ reason: 'Unlock' })

test('allows the device passcode', async () => {
  simplePrompt.mockResolvedValue({ success: true })
  expect(await authenticate()).toBe('success')
  expect(simplePrompt).toHaveBeenCalledWith(expect.objectContaining({ allowDeviceCredentials: true, promptMessage: 'Unlock' }))
})

test('reports the user\'s cancellation', async () => {
  simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' })
  expect(await authenticate()).toBe('cancelled')
})

test.each([
  ['Error Domain=com.apple.LocalAuthentication Code=-8 "Biometry is locked out."', 'lockedOut'],
  ['Error Domain=com.apple.LocalAuthentication Code=-4 "Caller moved to background."', 'cancelled'],
  ['Error Domain=com.apple.LocalAuthentication Code=-1 "Application retry limit exceeded."', 'failed'],
  ['Too many attempts. Use screen lock instead.', 'lockedOut'],
  ['Zu viele Versuche.', 'failed']
])('maps the rejection %j to %s', async (message, expected) => {
  simplePrompt.mockRejectedValue(new Error(message))
  expect(await authenticate()).toBe(expected)
})
