// screenControls through the real JavaScript of its three libraries, down to their native modules.

import { NativeModules } from 'react-native'

const createEmitterMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() })

Object.assign(NativeModules, {
  OrientationDirector: { lockTo: jest.fn(), unlock: jest.fn() },
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  SheafScreen: { getBrightness: async () => 0.4, setBrightness: jest.fn(), restoreBrightness: jest.fn(), setImmersive: jest.fn() },
  VolumeManager: { getVolume: jest.fn(), setVolume: jest.fn(), ...createEmitterMethods() },
  VolumeManagerSilentListener: createEmitterMethods()
})

// The libraries read NativeModules as they load.
const { screenControls } = require('#src/platform/screen-controls.js')

afterEach(() => jest.clearAllMocks())

test.each([[true, 'activate'], [false, 'deactivate']])('setKeepAwake(%s) calls %s', async (isEnabled, methodName) => {
  await screenControls.setKeepAwake(isEnabled)

  expect(NativeModules.ReactNativeKCKeepAwake[methodName]).toHaveBeenCalledTimes(1)
})

test.each([[-0.2, 0], [0, 0], [0.6, 0.6], [1.3, 1]])('setBrightness(%s) sets %s', async (brightness, expectedBrightness) => {
  await screenControls.setBrightness(brightness)

  expect(NativeModules.SheafScreen.setBrightness).toHaveBeenCalledWith(expectedBrightness)
})

test('setBrightness(null) restores the system brightness', async () => {
  await screenControls.setBrightness(null)

  expect(NativeModules.SheafScreen.restoreBrightness).toHaveBeenCalledTimes(1)
  expect(NativeModules.SheafScreen.setBrightness).not.toHaveBeenCalled()
})

test.each([
  ['iOS', { volume: 0.5 }],
  ['Android', { volume: 0.5, music: 0.5, ring: 1, alarm: 0.8 }]
])('getVolume reads the media volume on %s', async (_, nativeResult) => {
  NativeModules.VolumeManager.getVolume.mockResolvedValue(nativeResult)

  expect(await screenControls.getVolume()).toBe(0.5)
})

test('setVolume sets the media volume, in range and without the system overlay', async () => {
  await screenControls.setVolume(1.2)

  expect(NativeModules.VolumeManager.setVolume).toHaveBeenCalledWith(1, { type: 'music', showUI: false, playSound: false })
})

test.each([['portrait', 1], ['landscape', 5]])('setOrientation(%s) locks to the native value %s', async (orientation, expectedValue) => {
  await screenControls.setOrientation(orientation)

  expect(NativeModules.OrientationDirector.lockTo).toHaveBeenCalledWith(expectedValue)
})

test('setOrientation(null) follows the device again', async () => {
  await screenControls.setOrientation(null)

  expect(NativeModules.OrientationDirector.unlock).toHaveBeenCalledTimes(1)
})

test.each([true, false])('setImmersive(%s) reaches the native module', async isImmersive => {
  await screenControls.setImmersive(isImmersive)

  expect(NativeModules.SheafScreen.setImmersive).toHaveBeenCalledWith(isImmersive)
})
